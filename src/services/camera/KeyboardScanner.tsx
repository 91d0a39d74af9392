import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';

import { type KeyboardScannerProps, STRAY_KEY_PAUSE_MS } from './keystrokes';

const REFOCUS_MS = 200;
const RENEW_AFTER_CHARACTERS = 1_000;

/**
 * The field is never cleared, because clearing races the next scan: each scan is what was added since the last.
 * Once it is long and the scanner is idle, `onFull` asks for a new one.
 */
function ScanField({ onScan, onFull }: KeyboardScannerProps & { onFull: () => void }): ReactElement {
  const field = useRef<TextInput>(null);
  const typed = useRef({ length: 0, consumed: 0, at: 0 });

  useEffect(() => {
    // On Android, a field keeps the focus after its keyboard has been put away.
    let abandoned: unknown = null;
    const hiding = Keyboard.addListener('keyboardDidHide', () => (abandoned = TextInput.State.currentlyFocusedInput()));
    function tend(): void {
      const focused = TextInput.State.currentlyFocusedInput();
      if (!focused || (focused === abandoned && !Keyboard.isVisible())) field.current?.focus();
      abandoned = null;
      const { length, at } = typed.current;
      if (length > RENEW_AFTER_CHARACTERS && Date.now() - at > STRAY_KEY_PAUSE_MS) onFull();
    }
    // No event says that a dialog has closed or another field has gone.
    const timer = setInterval(tend, REFOCUS_MS);
    return () => {
      clearInterval(timer);
      hiding.remove();
    };
  }, [onFull]);

  function noteKeys(text: string): void {
    const { length, consumed, at } = typed.current;
    const start = Date.now() - at > STRAY_KEY_PAUSE_MS ? length : consumed;
    typed.current = { length: text.length, consumed: Math.min(start, text.length), at: Date.now() };
  }

  function endScan(text: string): void {
    const code = text.slice(typed.current.consumed).trim();
    typed.current = { length: text.length, consumed: text.length, at: Date.now() };
    if (code !== '') onScan(code);
  }

  return (
    <TextInput
      ref={field}
      testID="keyboard-scanner"
      aria-hidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      onChangeText={noteKeys}
      onSubmitEditing={({ nativeEvent }) => endScan(nativeEvent.text)}
      style={styles.unseen}
    />
  );
}

/**
 * Reads a scanner that acts as a keyboard, through an unseen field that holds the focus whenever no other field
 * wants it. Key events would not do: Android handhelds type through an input method.
 */
export function KeyboardScanner({ onScan }: KeyboardScannerProps): ReactElement {
  const [generation, setGeneration] = useState(0);
  const renew = useCallback(() => setGeneration((count) => count + 1), []);
  return <ScanField key={generation} onScan={onScan} onFull={renew} />;
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
