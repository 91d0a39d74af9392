import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';

import { FormEntry } from '@/components/ui';

import { encryptionWarning } from '../hooks/useHostSettings';

interface AddressEntryProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  placeholder: string;
  hint?: string;
}

/** An address of the host, which says when the link to it would be unencrypted. */
export function AddressEntry<Values extends FieldValues, Output>(
  props: AddressEntryProps<Values, Output>,
): ReactElement {
  const typed = useWatch({ control: props.control, name: props.name });
  return <FormEntry {...props} keypad="url" hint={encryptionWarning(typed) ?? props.hint} />;
}
