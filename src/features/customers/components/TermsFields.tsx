import { STANDARD_TERMS, type StandardTerms } from '@route-sales/core';
import { type ReactElement, useState } from 'react';

import { Row } from '@/components/layout';
import { FormEntry, PickField, type PickOption } from '@/components/ui';

import type { CustomerForm } from '../hooks/useCustomerForm';

type Choice = StandardTerms | 'other';

const OPTIONS = [
  ...Object.entries(STANDARD_TERMS).map(([value, { label }]) => ({ value, label })),
  { value: 'other', label: 'Other terms' },
] as PickOption<Choice>[];

interface TermsFieldsProps {
  form: CustomerForm;
  readOnly: boolean;
  hint?: string;
}

/** One of the standard terms, or any other name with its days to pay. */
export function TermsFields({ form, readOnly, hint }: TermsFieldsProps): ReactElement {
  const [choice, setChoice] = useState<Choice>(() => {
    const terms = form.getValues('terms');
    return Object.hasOwn(STANDARD_TERMS, terms) ? (terms as StandardTerms) : 'other';
  });
  function choose(picked: Choice): void {
    setChoice(picked);
    const standard = picked !== 'other';
    form.setValue('terms', standard ? picked : '', { shouldDirty: true });
    form.setValue('termsDays', standard ? String(STANDARD_TERMS[picked].days) : '', { shouldDirty: true });
  }
  return (
    <>
      <PickField label="Terms" options={OPTIONS} value={choice} onChange={choose} readOnly={readOnly} hint={hint} />
      {choice === 'other' && (
        <Row alignTop>
          <FormEntry grow control={form.control} name="terms" label="Name of terms" readOnly={readOnly} />
          <FormEntry
            grow
            control={form.control}
            name="termsDays"
            label="Days to pay"
            keypad="digits"
            readOnly={readOnly}
          />
        </Row>
      )}
    </>
  );
}
