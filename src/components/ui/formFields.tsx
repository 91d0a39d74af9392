import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController, useFormState } from 'react-hook-form';

import { EntryField, type EntryFieldProps } from './EntryField';
import { Notice } from './Notice';
import { PickField, type PickFieldProps } from './PickField';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormEntry<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & EntryFieldProps,
): ReactElement {
  const { control, name, ...entry } = props;
  const { field, fieldState, formState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <EntryField
      {...entry}
      {...{ ref, value, onBlur }}
      onChangeText={onChange}
      submitCount={formState.submitCount}
      error={fieldState.error?.message}
    />
  );
}

export function FormPick<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Omit<PickFieldProps, 'value' | 'onChange'>,
): ReactElement {
  const { control, name, ...pick } = props;
  const { field, fieldState } = useController({ control, name });
  return <PickField {...pick} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

export function FormSwitch<Values extends FieldValues, Output>(
  props: Bound<Values, Output> & Omit<SwitchRowProps, 'value' | 'onChange'>,
): ReactElement {
  const { control, name, ...row } = props;
  const { field } = useController({ control, name });
  return <SwitchRow {...row} value={field.value} onChange={field.onChange} />;
}

/** Shows a failed save that belongs to no one field. */
export function FormFailure<Values extends FieldValues, Output>(
  props: Pick<Bound<Values, Output>, 'control'>,
): ReactElement | null {
  const message = useFormState(props).errors.root?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}
