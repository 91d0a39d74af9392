import { zodResolver } from '@hookform/resolvers/zod';
import { RuleError } from '@route-sales/core';
import { type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { describeError } from '@/services/errors/describeError';

import { useAction } from './useAction';

export interface EntryForm<Values extends FieldValues, Output> extends UseFormReturn<Values, unknown, Output> {
  submit: () => void;
  submitting: boolean;
}

/**
 * A form whose rules are a zod schema. If `save` throws a `RuleError` that names a field, the message shows beside
 * that field; any other failure shows in `FormFailure`. What was typed always stays.
 */
export function useEntryForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  initial: NoInfer<Values>,
  save: (values: Output) => Promise<unknown>,
): EntryForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });
  const { run, busy } = useAction('Could not save', () =>
    form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        const field = error instanceof RuleError && error.field && error.field in initial ? error.field : null;
        const message = describeError(error);
        if (field) form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
        else form.setError('root', { message });
      }
    })(),
  );
  return { ...form, submit: run, submitting: busy };
}
