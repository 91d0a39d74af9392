import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FieldPath, PathValue } from 'react-hook-form';
import { z } from 'zod';

import type { Action } from '@/hooks/useAction';
import { type EntryForm, useEntryForm } from '@/hooks/useEntryForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';

import { type Removable, useRemoval } from './useRemoval';

/**
 * Reads only the fields that differ from how the form opened. What was not touched is neither checked nor written, so
 * a value from the accounting system that a person could not type does not block a save.
 */
function touchedFields<Rules extends z.ZodObject>(
  rules: Rules,
  opened: z.input<Rules>,
): z.ZodType<Partial<z.output<Rules>>, z.input<Rules>> {
  return z.custom<z.input<Rules>>().transform((typed, context) => {
    const touched = Object.keys(opened).filter((field) => typed[field] !== opened[field]);
    const read = z.object(Object.fromEntries(touched.map((field) => [field, rules.shape[field]]))).safeParse(typed);
    for (const { path, message } of read.error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
    return read.data as Partial<z.output<Rules>>;
  });
}

/** A save that resolves to false, because the user thought better of it, keeps the form open. */
type Saver<Output> =
  | { create: (values: Output) => Promise<unknown> }
  | { update: (changes: Partial<Output>) => Promise<unknown>; removable?: Removable };

export interface RecordForm<Rules extends z.ZodObject> extends EntryForm<z.input<Rules>, unknown> {
  removal: Action<[]>;
}

/** The form of a screen that adds or edits a record: it guards Back while there are changes, and closes once saved. */
export function useRecordForm<Rules extends z.ZodObject>(
  rules: Rules,
  initial: z.input<Rules>,
  saver: Saver<z.output<Rules>>,
): RecordForm<Rules> {
  type Values = z.input<Rules>;
  const navigation = useNavigation();
  const [opened] = useState(initial);
  const schema = 'create' in saver ? rules : touchedFields(rules, opened);
  const form = useEntryForm(schema as z.ZodType<unknown, Values>, opened, async (read) => {
    const values = read as z.output<Rules>;
    const saved = await ('create' in saver ? saver.create(values) : saver.update(values));
    if (saved !== false) navigation.goBack();
  });
  const removal = useRemoval('update' in saver ? saver.removable : undefined, () => {
    form.setValue('active' as FieldPath<Values>, false as PathValue<Values, FieldPath<Values>>, { shouldDirty: true });
    form.submit();
  });
  useLeaveGuard(form.formState.isDirty && !form.submitting && !removal.busy);
  return { ...form, removal };
}
