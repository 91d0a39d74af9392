import {
  AMOUNT_LIMIT_CENTS,
  type Customer,
  Decimal,
  type Item,
  type PriceLevel,
  STANDARD_TERMS,
  TEXT_LIMITS,
  monthlyTerms,
  newCustomer,
  newItem,
  taxRatesField,
} from '@route-sales/core';

import type { CompanySetup, ListedCustomer, ListedItem, ListedLevel } from '../lists';
import { LIMITS, addressLines, fitName, fitText, nameSuffix } from '../wire/text';

const MAX_TERMS_DAYS = 1_000;

/** What a QuickBooks record becomes in the app: `ours` if it has a partner there, else a new record with `id`. */
export interface Target<Record> {
  id: string;
  ours?: Record;
  updatedAt: string;
}

function cut(text: string, limit: keyof typeof TEXT_LIMITS): string {
  return text.slice(0, TEXT_LIMITS[limit]).replace(/[\ud800-\udbff]$/, '');
}

/** A name that had to be shortened or respelled on its way out stays whole here, until the office changes it. */
function keptName(ours: string | undefined, id: string, theirs: string, limit: number): string {
  const same = ours !== undefined && ['', nameSuffix(id)].some((suffix) => fitName(ours, limit, suffix) === theirs);
  return same ? ours : cut(theirs, 'name');
}

type Terms = Pick<CompanySetup['terms'][number], 'name' | 'days' | 'dueDay'>;

export function termsOf({ name, days, dueDay }: Terms): Pick<Customer, 'terms' | 'termsDays'> {
  const termsDays = Math.min(Math.max(Math.trunc(days), 0), MAX_TERMS_DAYS);
  if (dueDay) return { terms: monthlyTerms(name, dueDay), termsDays };
  const plain = name.toLowerCase().replace(/\W/g, '');
  if (days === 0 && ['', 'cod', 'dueonreceipt', 'cashondelivery'].includes(plain))
    return { terms: 'cod', termsDays: 0 };
  const standard = Object.entries(STANDARD_TERMS).some(([key, terms]) => key === plain && terms.days === days);
  return { terms: standard ? plain : cut(name, 'code'), termsDays };
}

function isTaxable(setup: CompanySetup, taxCodeRef: string): boolean | undefined {
  return setup.taxCodes.find(({ listId }) => listId === taxCodeRef)?.taxable;
}

function taxRatesOf(setup: CompanySetup, taxItemRef: string): string[] | null {
  if (!setup.salesTax) return [];
  const wanted = taxItemRef || setup.salesTax.itemRef;
  return taxRatesField.safeParse(setup.taxItems.find(({ listId }) => listId === wanted)?.rates).data ?? null;
}

/** The app's own details stay where QuickBooks has never had any, or has them as they were shortened for it. */
function contactChanges({ name, address, phone, email }: ListedCustomer, ours?: Customer): Partial<Customer> {
  const changes: Partial<Customer> = {};
  // QuickBooks starts an address with the customer's name, which the paper prints already.
  const place = address?.startsWith(`${name}\n`) ? address.slice(name.length + 1) : address;
  if (place !== null && place !== addressLines(ours?.address ?? '').join('\n')) changes.address = cut(place, 'address');
  if (phone !== null && phone !== fitText(ours?.phone ?? '', LIMITS.phone)) changes.phone = cut(phone, 'code') || null;
  if (email !== null) changes.email = cut(email, 'name') || null;
  return changes;
}

export function customerOf(
  theirs: ListedCustomer,
  { id, ours, updatedAt }: Target<Customer>,
  setup: CompanySetup,
  levelIds: ReadonlyMap<string, string>,
): Customer {
  const terms = setup.terms.find(({ listId }) => listId === theirs.termsRef);
  // A level that exists only in the app is a price set there, and QuickBooks has nothing to say against it.
  const appLevelId =
    ours?.priceLevelId && ![...levelIds.values()].includes(ours.priceLevelId) ? ours.priceLevelId : null;
  return {
    ...(ours ?? newCustomer({ id, name: theirs.name, updatedAt })),
    ...termsOf(terms ?? { name: theirs.termsName, days: Number(/net ?(\d+)/i.exec(theirs.termsName)?.[1] ?? 0) }),
    externalRef: theirs.listId,
    code: ours?.code ?? (cut(theirs.accountNumber, 'code') || null),
    name: keptName(ours?.name, id, theirs.name, LIMITS.customerName),
    ...contactChanges(theirs, ours),
    priceLevelId: levelIds.get(theirs.priceLevelRef) ?? appLevelId,
    creditLimitCents: Math.min(Math.max(theirs.creditLimitCents, 0), AMOUNT_LIMIT_CENTS - 1),
    taxable: isTaxable(setup, theirs.taxCodeRef) ?? true,
    taxRates: taxRatesOf(setup, theirs.taxItemRef),
    active: theirs.active,
    updatedAt,
  };
}

export function itemOf(theirs: ListedItem, { id, ours, updatedAt }: Target<Item>, setup: CompanySetup): Item {
  const path = theirs.name.split(':');
  const name = theirs.description.replace(/\s+/g, ' ') || path.at(-1) || theirs.name;
  const sameBarcode = theirs.barcode === '' || fitText(ours?.barcode ?? '', LIMITS.barcode) === theirs.barcode;
  const owned = {
    code: keptName(ours?.code, id, theirs.name, LIMITS.itemName),
    name: ours && fitText(ours.name, LIMITS.memo) === name ? ours.name : cut(name, 'name'),
    basePrice: theirs.price ?? '0',
  };
  return {
    ...(ours ?? newItem({ id, updatedAt, ...owned })),
    ...owned,
    externalRef: theirs.listId,
    // Most editions hold no barcodes, so one scanned in the app stays unless QuickBooks has its own.
    barcode: sameBarcode ? (ours?.barcode ?? null) : cut(theirs.barcode, 'code'),
    category: ours?.category ?? (cut(path.slice(0, -1).join(':'), 'name') || null),
    taxable: isTaxable(setup, theirs.taxCodeRef) ?? false,
    active: theirs.active && theirs.price !== null,
    updatedAt,
  };
}

export function levelOf(theirs: ListedLevel, { id }: Target<PriceLevel>, setup: CompanySetup): PriceLevel {
  const percent = Decimal(theirs.percent).round(5);
  const usable = percent.gte(-100) && percent.lt(10_000);
  return {
    id,
    externalRef: theirs.listId,
    name: cut(theirs.name, 'name'),
    percentAdjust: usable ? percent.toFixed() : '0',
    active: theirs.active && usable && !setup.priceLevelsOff,
  };
}
