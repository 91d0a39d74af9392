import { fractionToPercent, taxRateEntry, textField, wholeNumberEntry } from '@route-sales/core';
import { z } from 'zod';

import { optionalEmail, optionalText, requiredText } from '@/features/records/hooks/entryRules';
import { type RecordForm, useRecordForm } from '@/features/records/hooks/useRecordForm';
import { useDataContext } from '@/hooks/useDataContext';
import { type Loadable, useStored } from '@/hooks/useStored';
import { askToConfirm } from '@/store/feedback';

import { COUNTERS, type CompanySettings, getCompanySettings, updateCompany } from '../data/company';

const counter = wholeNumberEntry('The next number', 1, 99_999_999);
const preferenceLock = z.string().transform((choice) => (choice === '' ? null : choice === 'true'));

const rules = z.object({
  name: requiredText('Company name', 'name'),
  address: textField('address').trim(),
  phone: optionalText('code'),
  email: optionalEmail,
  taxRate: taxRateEntry,
  lockedPriceOverride: preferenceLock,
  lockedRequireSignature: preferenceLock,
  nextInvoiceNo: counter,
  nextOrderNo: counter,
  nextReturnNo: counter,
});

const RAISE_QUESTION = {
  title: 'Skip to the new numbers?',
  message: 'A number can never be lowered again.',
  confirmLabel: 'Raise numbers',
};

export function useCompanySettings(): Loadable<CompanySettings> {
  return useStored(getCompanySettings);
}

export function useCompanyForm({ company, ...counters }: CompanySettings): RecordForm<typeof rules> {
  const context = useDataContext();
  const initial = {
    name: company.name,
    address: company.address,
    phone: company.phone ?? '',
    email: company.email ?? '',
    taxRate: fractionToPercent(company.taxRate),
    lockedPriceOverride: String(company.lockedPriceOverride ?? ''),
    lockedRequireSignature: String(company.lockedRequireSignature ?? ''),
    nextInvoiceNo: String(counters.nextInvoiceNo),
    nextOrderNo: String(counters.nextOrderNo),
    nextReturnNo: String(counters.nextReturnNo),
  };
  return useRecordForm(rules, initial, {
    async update(changes) {
      const raises = COUNTERS.some((name) => (changes[name] ?? 0) > counters[name]);
      return (!raises || (await askToConfirm(RAISE_QUESTION))) && updateCompany(context, changes);
    },
  });
}
