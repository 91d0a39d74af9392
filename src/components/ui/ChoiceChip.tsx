import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { TOUCH_TARGET, corner, palette, space } from '@/config/tokens';

import { Typography } from './Typography';

interface ChoiceChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` for one of several; `checkbox` for a filter of its own. */
  role?: 'radio' | 'checkbox';
}

export function ChoiceChip({ label, selected, onPress, role = 'radio' }: ChoiceChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Typography variant="label" color={selected ? 'onDark' : 'text'}>
          {label}
        </Typography>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    minWidth: TOUCH_TARGET + space.sm,
    alignItems: 'center',
  },
  selected: { backgroundColor: palette.action, borderColor: palette.action },
  pressed: { opacity: 0.7 },
});
