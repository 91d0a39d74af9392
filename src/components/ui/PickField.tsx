import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';

import { palette, space } from '@/config/tokens';

import { ActionButton } from './ActionButton';
import { inputStyles } from './EntryField';
import { type FieldChrome, FieldFrame } from './FieldFrame';
import { Glyph } from './Glyph';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

export interface PickOption<Value extends string = string> {
  value: Value;
  label: string;
}

export interface PickFieldProps<Value extends string = string> extends FieldChrome {
  options: readonly PickOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  readOnly?: boolean;
}

export function PickField<Value extends string>(props: PickFieldProps<Value>): ReactElement {
  const { options, value, onChange, readOnly, ...chrome } = props;
  const [wheelOpen, setWheelOpen] = useState(false);
  const picker = (
    <Picker
      aria-label={chrome.label}
      enabled={!readOnly}
      selectedValue={value}
      onValueChange={(picked) => onChange(picked)}
      style={Platform.OS !== 'ios' && [inputStyles.input, styles.menu]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );
  if (Platform.OS !== 'ios') {
    return (
      <FieldFrame {...chrome} readOnly={readOnly}>
        {picker}
      </FieldFrame>
    );
  }
  // On iOS the picker is a tall wheel, so it opens in a sheet.
  return (
    <FieldFrame {...chrome} readOnly={readOnly}>
      <Pressable
        role="combobox"
        aria-label={chrome.label}
        disabled={readOnly}
        onPress={() => setWheelOpen(true)}
        style={styles.opener}
      >
        <Typography style={styles.chosen}>{options.find((option) => option.value === value)?.label}</Typography>
        <Glyph name="chevron-down" color={palette.textSoft} />
      </Pressable>
      {wheelOpen && (
        <Sheet
          title={chrome.label}
          onClose={() => setWheelOpen(false)}
          footer={<ActionButton label="Done" onPress={() => setWheelOpen(false)} />}
        >
          {picker}
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  menu: { borderWidth: 0, backgroundColor: palette.clear, marginRight: space.sm, paddingHorizontal: space.sm },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', paddingHorizontal: space.gap },
  chosen: { flex: 1 },
});
