import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { corner, palette, space } from '@/config/tokens';

import { ActionButton } from './ActionButton';
import { inputStyles } from './EntryField';
import { Glyph } from './Glyph';

interface SearchPillProps extends TextInputProps {
  /** The placeholder and the accessible name, such as "Search items". */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** Fills the row that it is put in. */
export function SearchPill({ label, ...input }: SearchPillProps): ReactElement {
  return (
    <View style={styles.pill}>
      <Glyph name="search-outline" color={palette.textSoft} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        {...input}
        style={[inputStyles.input, styles.input]}
      />
      {input.value !== '' && (
        <ActionButton
          label="Clear search"
          icon="close-circle"
          iconOnly
          variant="plain"
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.gap,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
  },
  input: { paddingHorizontal: space.sm },
});
