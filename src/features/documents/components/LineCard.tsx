import { type DraftLine, formatCents } from '@route-sales/core';
import { type ReactElement, memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ActionButton, Typography } from '@/components/ui';
import { TOUCH_TARGET, corner, palette, space } from '@/config/tokens';

import type { LineCommands } from '../hooks/useLineCommands';
import { lineFacts } from './lineText';

interface LineCardProps {
  line: DraftLine;
  note: string | null;
  showPrices: boolean;
  onStep: LineCommands['step'];
  /** The step down from the last one. */
  onRemove: (lineNo: number) => void;
  onOpen: (lineNo: number, focusQuantity: boolean) => void;
}

export const LineCard = memo(function LineCard({
  line,
  note,
  showPrices,
  onStep,
  onRemove,
  onOpen,
}: LineCardProps): ReactElement {
  const { lineNo, itemName, qty } = line;
  const lastOne = Number(qty) <= 1;
  return (
    <View style={styles.card} testID={`line-${itemName}`}>
      <Pressable
        role="button"
        onPress={() => onOpen(lineNo, false)}
        style={({ pressed }) => [styles.text, pressed && styles.pressed]}
      >
        <Typography variant="strong" numberOfLines={3}>
          {itemName}
        </Typography>
        <Typography variant="caption" color={line.priceSource === 'override' && showPrices ? 'warning' : undefined}>
          {[...lineFacts(line, showPrices), note].filter(Boolean).join('\n')}
        </Typography>
      </Pressable>
      <View style={styles.end}>
        {showPrices && (
          <Typography variant="heading" amount testID={`figure-${itemName}`}>
            {formatCents(line.lineTotalCents)}
          </Typography>
        )}
        <View style={styles.stepper}>
          <ActionButton
            label={lastOne ? `Remove ${itemName}` : `One less ${itemName}`}
            icon={lastOne ? 'trash-outline' : 'remove'}
            iconOnly
            variant="tinted"
            onPress={() => (lastOne ? onRemove(lineNo) : onStep(lineNo, -1))}
          />
          <Pressable
            role="button"
            aria-label={`Quantity of ${itemName}: ${qty}`}
            onPress={() => onOpen(lineNo, true)}
            style={({ pressed }) => [styles.quantity, pressed && styles.pressed]}
          >
            <Typography variant="heading" color="title" amount>
              {qty}
            </Typography>
          </Pressable>
          <ActionButton
            label={`One more ${itemName}`}
            icon="add"
            iconOnly
            variant="tinted"
            onPress={() => onStep(lineNo, 1)}
          />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingRight: space.sm,
    borderWidth: 1,
    borderRadius: corner.control,
    borderColor: palette.border,
    backgroundColor: palette.card,
    // A scan moves every line down. With a transform of its own, a browser need not paint the card again.
    transform: [{ translateY: 0 }],
  },
  text: { flex: 1, gap: 2, paddingVertical: space.sm, paddingLeft: space.gap, paddingRight: space.xs },
  end: { gap: space.xs, paddingVertical: space.sm },
  stepper: { flexDirection: 'row', alignSelf: 'flex-end' },
  quantity: {
    minWidth: TOUCH_TARGET - space.xs,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
