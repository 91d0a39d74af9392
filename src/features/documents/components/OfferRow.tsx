import { type ReactElement, memo, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui';
import { TOUCH_TARGET, corner, palette, space } from '@/config/tokens';

import type { ItemToAdd } from '../data/addLines';
import type { Offer } from '../hooks/editorRows';

interface OfferRowProps extends Offer {
  onAdd: (adding: ItemToAdd) => void;
}

export const OFFER_HEIGHT = 57;

/** An item that one tap adds. It is only an outline, which tells it from a line. */
export const OfferRow = memo(function OfferRow({ name, detail, onAdd, ...adding }: OfferRowProps): ReactElement {
  // A search's answer can rewrite the row under the finger, and the new item is not the one that was pressed.
  const pressedId = useRef<string>(null);
  function add(): void {
    if ((pressedId.current ?? adding.itemId) === adding.itemId) onAdd(adding);
    pressedId.current = null;
  }
  return (
    <Pressable
      role="button"
      aria-label={`Add ${name}, ${detail}`}
      onPressIn={() => (pressedId.current = adding.itemId)}
      onPress={add}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.text}>
        <Typography variant="strong" numberOfLines={2}>
          {name}
        </Typography>
        <Typography variant="caption" numberOfLines={2}>
          {detail}
        </Typography>
      </View>
      <Typography variant="heading" color="action" amount>
        {`+${adding.qty}`}
      </Typography>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.sm,
    paddingHorizontal: space.gap,
    borderWidth: 1,
    borderRadius: corner.control,
    borderColor: palette.fieldBorder,
  },
  text: { flex: 1 },
  pressed: { backgroundColor: palette.actionTint },
});
