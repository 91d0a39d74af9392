import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useMemo, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { TOUCH_TARGET, corner, palette, space } from '@/config/tokens';

import { ActionButton } from './ActionButton';
import { Glyph, type GlyphName } from './Glyph';
import type { PickFieldProps } from './PickField';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

interface PickChipProps<Value extends string> extends Pick<
  PickFieldProps<Value>,
  'label' | 'options' | 'value' | 'onChange'
> {
  icon?: GlyphName;
  /** Fills the chip, to show that it is narrowing the list. */
  selected?: boolean;
}

/** A list's sort or filter: a chip that opens the platform's picker. */
export function PickChip<Value extends string>(props: PickChipProps<Value>): ReactElement {
  const { label, options, value, onChange, icon = 'chevron-down', selected } = props;
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const chosen = options.find((option) => option.value === value)?.label;
  const ink = selected ? 'onDark' : 'text';
  const chip = (
    <View aria-hidden style={[styles.chip, selected && styles.selected, open && styles.open]}>
      <Typography variant="label" color={ink} numberOfLines={1} style={styles.text}>
        {chosen}
      </Typography>
      <Glyph name={icon} size={16} color={palette[ink]} />
    </View>
  );
  const picker = { 'aria-label': label, selectedValue: value, onValueChange: (picked: Value) => onChange(picked) };
  const items = useMemo(() => options.map((option) => <Picker.Item key={option.value} {...option} />), [options]);

  // On iOS the picker is a wheel, shown in a sheet. Elsewhere it is a menu, laid unseen over the chip.
  if (Platform.OS === 'ios') {
    return (
      <>
        <Pressable
          role="combobox"
          aria-label={label}
          aria-valuetext={chosen}
          onPress={() => setOpen(true)}
          style={styles.target}
        >
          {chip}
        </Pressable>
        {open && (
          <Sheet title={label} onClose={close} footer={<ActionButton label="Done" onPress={close} />}>
            <Picker {...picker}>{items}</Picker>
          </Sheet>
        )}
      </>
    );
  }
  return (
    <View style={styles.target}>
      {chip}
      <Picker {...picker} prompt={label} onFocus={() => setOpen(true)} onBlur={close} style={styles.unseen}>
        {items}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.gap,
    paddingVertical: 9,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: palette.action, borderColor: palette.action },
  open: { borderColor: palette.title },
  text: { maxWidth: 160 },
  unseen: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', opacity: 0 },
});
