import type { z } from 'zod';

import { documentSchema } from './document';
import { MASTER_SCHEMAS, type MasterKind } from './master';
import { paymentSchema } from './payment';
import { routeDaySchema } from './routeDay';

/** What a driver does, as opposed to master data. Keyed by table name, in the order that they upload. */
export const ACTIVITY_SCHEMAS = { routeDays: routeDaySchema, documents: documentSchema, payments: paymentSchema };

export type ActivityKind = keyof typeof ACTIVITY_SCHEMAS;
export type ActivityRecords = { [Kind in ActivityKind]: z.infer<(typeof ACTIVITY_SCHEMAS)[Kind]> };
export const ACTIVITY_KINDS = Object.keys(ACTIVITY_SCHEMAS) as ActivityKind[];

export type RecordKind = MasterKind | ActivityKind;

export const isMasterKind = (kind: RecordKind): kind is MasterKind => kind in MASTER_SCHEMAS;

export const RECORD_KIND_LABELS: Record<RecordKind, string> = {
  company: 'Company details',
  logo: 'Invoice logo',
  routes: 'Route',
  priceLevels: 'Price level',
  customers: 'Customer',
  items: 'Item',
  levelPrices: 'Level price',
  customerPrices: 'Customer price',
  routeDays: 'Route day',
  documents: 'Document',
  payments: 'Payment',
};
