import { type ReactElement, memo, useImperativeHandle, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { corner, palette, space } from '@/config/tokens';
import type { SearchField } from '@/hooks/useTypedSearch';

import { ActionButton } from './ActionButton';
import { inputStyles } from './EntryField';
import { Glyph } from './Glyph';

interface SearchPillProps extends SearchField, Omit<TextInputProps, 'onChangeText'> {
  /** The placeholder and the accessible name, such as "Search items". */
  label: string;
  /** Shows the button that clears it. */
  searching: boolean;
}

/** Fills the row that it is put in, and keeps its own text. */
export const SearchPill = memo(function SearchPill(props: SearchPillProps): ReactElement {
  const { ref, label, searching, onChangeText, ...input } = props;
  const field = useRef<TextInput>(null);
  function clear(): void {
    field.current?.clear();
    onChangeText('');
  }
  useImperativeHandle(ref, () => ({ clear }));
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
        ref={field}
        onChangeText={onChangeText}
        style={[inputStyles.input, styles.input]}
      />
      {searching && <ActionButton label="Clear search" icon="close-circle" iconOnly variant="plain" onPress={clear} />}
    </View>
  );
});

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
