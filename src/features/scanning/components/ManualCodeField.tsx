import { TEXT_LIMITS } from '@route-sales/core';
import { type ReactElement, useState } from 'react';

import { ActionButton, EntryField } from '@/components/ui';

/** For a torn label, or a device without a camera. */
export function ManualCodeField({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  function submit(): void {
    if (typed.trim() === '') return setError('Type the digits under the bars');
    onCode(typed.trim());
    setTyped('');
  }
  return (
    <EntryField
      label="Type a code"
      keypad="code"
      maxLength={TEXT_LIMITS.code}
      enterKeyHint="done"
      value={typed}
      error={error}
      onChangeText={(text) => {
        setTyped(text);
        setError(undefined);
      }}
      onSubmitEditing={submit}
      trailing={<ActionButton label="Use code" icon="arrow-forward" iconOnly variant="plain" onPress={submit} />}
    />
  );
}
