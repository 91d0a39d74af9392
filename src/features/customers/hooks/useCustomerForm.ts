import {
  type Customer,
  STANDARD_TERMS,
  amountEntry,
  centsToDecimal,
  emailListEntry,
  fractionToPercent,
  latitudeEntry,
  longitudeEntry,
  stopOrderEntry,
  taxRateEntry,
  taxRatesField,
  textField,
  wholeNumberEntry,
} from '@route-sales/core';
import { z } from 'zod';

import { optionalText, orBlank, requiredText } from '@/features/records/hooks/entryRules';
import { type RecordForm, useRecordForm } from '@/features/records/hooks/useRecordForm';
import { useDataContext } from '@/hooks/useDataContext';
import { type Loadable, useStored } from '@/hooks/useStored';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { type CustomerFormData, getCustomerFormData } from '../data/customerForm';
import { createCustomer, updateCustomer } from '../data/saveCustomer';

/** The members of a tax group are joined by plus signs. */
const ownTaxRates = z
  .string()
  .transform((typed) => typed.split('+'))
  .transform((percents, context) =>
    percents.map((percent) => {
      const { data, error } = taxRateEntry.safeParse(percent);
      if (error) context.addIssue({ code: 'custom', message: error.issues[0]?.message });
      return data ?? '0';
    }),
  )
  .pipe(taxRatesField);

const orZero = (rule: z.ZodType<number, string>): z.ZodType<number, string> =>
  orBlank(rule).transform((cents) => cents ?? 0);

const rules = z.object({
  name: requiredText('Name', 'name'),
  address: textField('address').trim(),
  phone: optionalText('code'),
  email: orBlank(emailListEntry),
  code: optionalText('code'),
  routeId: orBlank(z.string()),
  stopOrder: orBlank(stopOrderEntry),
  lat: orBlank(latitudeEntry),
  lng: orBlank(longitudeEntry),
  priceLevelId: orBlank(z.string()),
  terms: requiredText('A name for the terms', 'code'),
  termsDays: wholeNumberEntry('Days to pay', 0, 1_000),
  creditLimitCents: orZero(amountEntry('Credit limit', 'zeroOrMore')),
  openingBalanceCents: orZero(amountEntry('Opening balance', 'any')),
  taxable: z.boolean(),
  taxRates: orBlank(ownTaxRates),
  active: z.boolean(),
});

export type CustomerForm = RecordForm<typeof rules>;

function typedValues(customer: Partial<Customer>): z.input<typeof rules> {
  return {
    name: customer.name ?? '',
    address: customer.address ?? '',
    phone: customer.phone ?? '',
    email: customer.email ?? '',
    code: customer.code ?? '',
    routeId: customer.routeId ?? '',
    stopOrder: String(customer.stopOrder || ''),
    lat: String(customer.lat ?? ''),
    lng: String(customer.lng ?? ''),
    priceLevelId: customer.priceLevelId ?? '',
    terms: customer.terms ?? 'cod',
    termsDays: String(customer.termsDays ?? STANDARD_TERMS.cod.days),
    creditLimitCents: customer.creditLimitCents ? centsToDecimal(customer.creditLimitCents) : '',
    openingBalanceCents: '',
    taxable: customer.taxable ?? true,
    taxRates: customer.taxRates?.map(fractionToPercent).join(' + ') ?? '',
    active: customer.active ?? true,
  };
}

export function useCustomerFormData(customerId: string | undefined): Loadable<CustomerFormData> {
  return useStored(getCustomerFormData, customerId ?? null);
}

/** `routeId` is the route that a new customer starts on. */
export function useCustomerForm(customer: CustomerFormData['customer'], routeId: string | null): CustomerForm {
  const context = useDataContext();
  const navigation = useRootNavigation();
  return useRecordForm(
    rules,
    typedValues(customer ?? { routeId }),
    customer
      ? {
          update: (changes) => updateCustomer(context, customer.id, changes),
          removable: { kind: 'customers', record: customer, onDeleted: () => navigation.popToTop() },
        }
      : { create: (entry) => createCustomer(context, entry) },
  );
}
