import { PAYMENT_METHOD_LABELS } from '@route-sales/core';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Glyph, type GlyphName, Typography } from '@/components/ui';
import { TOUCH_TARGET, corner, palette, space } from '@/config/tokens';

import type { TenderValues } from '../hooks/tenderSchema';

type Method = TenderValues['method'];

const ICONS: Record<Method, GlyphName> = {
  cash: 'cash-outline',
  check: 'create-outline',
  card: 'card-outline',
  account: 'book-outline',
};

interface MethodPickerProps {
  methods: Method[];
  value: Method;
  onChange: (method: Method) => void;
}

export function MethodPicker({ methods, value, onChange }: MethodPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Payment method" style={styles.row}>
      {methods.map((method) => {
        const selected = method === value;
        return (
          <Pressable
            key={method}
            role="radio"
            aria-checked={selected}
            aria-label={PAYMENT_METHOD_LABELS[method]}
            onPress={() => onChange(method)}
            style={({ pressed }) => [styles.tile, selected && styles.selected, pressed && styles.pressed]}
          >
            <Glyph name={ICONS[method]} color={selected ? palette.action : palette.textSoft} />
            <Typography variant="label" color={selected ? 'action' : 'text'}>
              {PAYMENT_METHOD_LABELS[method]}
            </Typography>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: TOUCH_TARGET + space.sm,
    padding: 6,
    borderWidth: 2,
    borderRadius: corner.control,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.action, backgroundColor: palette.actionTint },
  pressed: { opacity: 0.7 },
});
