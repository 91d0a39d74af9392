import { z } from 'zod';

import {
  centsField,
  decimalField,
  idField,
  imageField,
  instantField,
  signedDecimalField,
  taxRateField,
  taxRatesField,
  textField,
} from './fields';

/** The company and its logo are single rows, under this id. */
export const COMPANY_ROW_ID = '00000000-0000-4000-8000-000000000000';

/** The record's id in the accounting system, which then owns some of its fields. */
const externalRef = textField('code').nullable();

export const companySchema = z.object({
  id: z.literal(COMPANY_ROW_ID),
  name: textField('name').min(1),
  address: textField('address'),
  phone: textField('code').nullable(),
  email: textField('name').nullable(),
  taxRate: taxRateField,
  /** When not null, an admin has locked this preference for drivers. */
  lockedPriceOverride: z.boolean().nullable(),
  lockedRequireSignature: z.boolean().nullable(),
});

export const logoSchema = z.object({ id: z.literal(COMPANY_ROW_ID), image: imageField });

export const routeSchema = z.object({ id: idField, name: textField('name').min(1), active: z.boolean() });

export const priceLevelSchema = z.object({
  id: idField,
  externalRef,
  name: textField('name').min(1),
  percentAdjust: signedDecimalField,
  active: z.boolean(),
});

export const customerSchema = z.object({
  id: idField,
  externalRef,
  code: textField('code').nullable(),
  name: textField('name').min(1),
  address: textField('address'),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  email: textField('name').nullable(),
  phone: textField('code').nullable(),
  routeId: idField.nullable(),
  stopOrder: z.int32().min(0),
  priceLevelId: idField.nullable(),
  /** "cod", "net15", "net30", or the accounting system's own name for other terms. */
  terms: textField('code').min(1),
  termsDays: z.int().min(0).max(1_000),
  /** 0 means no limit. */
  creditLimitCents: centsField.min(0),
  openingBalanceCents: centsField,
  taxable: z.boolean(),
  /** The customer's own rate, or the members of its tax group; null takes the company's. */
  taxRates: taxRatesField.nullable(),
  active: z.boolean(),
  updatedAt: instantField,
});

export const itemSchema = z.object({
  id: idField,
  externalRef,
  code: textField('name').min(1),
  barcode: textField('code').nullable(),
  name: textField('name').min(1),
  category: textField('name').nullable(),
  basePrice: decimalField,
  taxable: z.boolean(),
  active: z.boolean(),
  updatedAt: instantField,
});

export const levelPriceSchema = z.object({ priceLevelId: idField, itemId: idField, price: decimalField });
export const customerPriceSchema = z.object({ customerId: idField, itemId: idField, price: decimalField });

/** Keyed by table name, with every kind after the kinds that it refers to. */
export const MASTER_SCHEMAS = {
  company: companySchema,
  logo: logoSchema,
  routes: routeSchema,
  priceLevels: priceLevelSchema,
  customers: customerSchema,
  items: itemSchema,
  levelPrices: levelPriceSchema,
  customerPrices: customerPriceSchema,
};

export type MasterKind = keyof typeof MASTER_SCHEMAS;
export type MasterRecords = { [Kind in MasterKind]: z.infer<(typeof MASTER_SCHEMAS)[Kind]> };
export const MASTER_KINDS = Object.keys(MASTER_SCHEMAS) as MasterKind[];

export type Company = MasterRecords['company'];
export type Logo = MasterRecords['logo'];
export type Route = MasterRecords['routes'];
export type PriceLevel = MasterRecords['priceLevels'];
export type Customer = MasterRecords['customers'];
export type Item = MasterRecords['items'];
export type LevelPrice = MasterRecords['levelPrices'];
export type CustomerPrice = MasterRecords['customerPrices'];

export function masterKeyColumns(kind: MasterKind): readonly string[] {
  if (kind === 'levelPrices') return ['priceLevelId', 'itemId'];
  if (kind === 'customerPrices') return ['customerId', 'itemId'];
  return ['id'];
}

/** One string for any master record: its id or, for a price, its two ids joined by a colon. */
export function masterKey<Kind extends MasterKind>(kind: Kind, record: MasterRecords[Kind]): string {
  return masterKeyColumns(kind)
    .map((column) => (record as Record<string, unknown>)[column])
    .join(':');
}

export function masterFields<Kind extends MasterKind>(kind: Kind): (keyof MasterRecords[Kind] & string)[] {
  return Object.keys(MASTER_SCHEMAS[kind].shape) as (keyof MasterRecords[Kind] & string)[];
}

/** The fields in which two versions of a record differ. The time of the edit is not a difference. */
export function changedFields<Kind extends MasterKind>(
  kind: Kind,
  before: MasterRecords[Kind],
  after: MasterRecords[Kind],
): (keyof MasterRecords[Kind] & string)[] {
  return masterFields(kind).filter(
    (field) =>
      before[field] !== after[field] &&
      field !== 'updatedAt' &&
      JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );
}
