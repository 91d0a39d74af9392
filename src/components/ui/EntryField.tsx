import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TOUCH_TARGET, palette, space, typeface } from '@/config/tokens';

import { type FieldChrome, FieldFrame } from './FieldFrame';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KEYPADS = {
  text: {},
  code: VERBATIM,
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  // The decimal pad on iOS has no minus sign.
  signed: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric', selectTextOnFocus: true },
  digits: { inputMode: 'numeric' },
  phone: { inputMode: 'tel' },
  email: { ...VERBATIM, inputMode: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  password: { ...VERBATIM, secureTextEntry: true },
} satisfies Record<string, TextInputProps>;

export interface EntryFieldProps extends FieldChrome, TextInputProps {
  keypad?: keyof typeof KEYPADS;
  /** A button inside the box, such as Scan. */
  trailing?: ReactNode;
  submitCount?: number;
  ref?: Ref<TextInput>;
}

export function EntryField({
  label,
  error,
  hint,
  grow,
  keypad = 'text',
  trailing,
  submitCount,
  ...input
}: EntryFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, error, hint, grow, focused, submitCount }} readOnly={input.readOnly}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.placeholder}
        {...KEYPADS[keypad]}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[inputStyles.input, input.multiline && inputStyles.multiline]}
      />
      {trailing}
    </FieldFrame>
  );
}

export const inputStyles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.gap,
    fontFamily: typeface.medium,
    fontSize: 16,
    color: palette.text,
    // The frame shows focus, so the browser's own ring is not needed.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 76, paddingVertical: space.gap, textAlignVertical: 'top' },
});
