import { z } from 'zod';

import { documentSchema } from '../records/document';
import { decimalField, idField } from '../records/fields';
import { ledgerEntrySchema } from '../records/ledgerEntry';
import { MASTER_KINDS, MASTER_SCHEMAS } from '../records/master';
import { paymentSchema } from '../records/payment';
import { userSchema } from '../records/user';
import { ALIAS_KINDS } from './aliases';
import { type Columns, columnsSchema } from './columns';
import { licenseSchema } from './protocol';
import { keyField } from './upload';

/** About what a 100 kbit/s link carries well within the timeout of a call. */
export const TRANSFER_BYTES = 180_000;
export const HISTORY_DAYS = 90;
export const MAX_FOLLOWED_ROUTES = 200;
/** Stands for the customers who are on no route. */
export const NO_ROUTE = 'none';

const stampField = z.coerce.number().int().min(0);
const routeListField = z
  .string()
  .regex(/^((none|[0-9a-f-]{36})(,(?=.)|$))*$/i, 'must be route ids or "none", separated by commas')
  .max(MAX_FOLLOWED_ROUTES * 37);

export const downloadQuerySchema = z.object({
  since: stampField.default(0).describe('The `until` of the last page of the last completed download'),
  after: stampField.optional().describe('The `until` of the previous page of this download'),
  began: stampField.optional().describe('The `began` of the first page of this download'),
  routes: routeListField.optional().describe('Routes whose history the device holds as of `since`'),
  newRoutes: routeListField.optional().describe('Routes whose history it wants from the start'),
  pageBytes: z.coerce.number().int().min(1_000).optional().describe('Asks for a page smaller than the usual one'),
});

/** The server's short number for a customer or item. Prices are many, and ids would be most of their bytes. */
const serial = z.int().positive();

/** What a download carries, by the table that it comes from. */
export const DOWNLOAD_ROWS = {
  company: MASTER_SCHEMAS.company,
  logo: MASTER_SCHEMAS.logo,
  routes: MASTER_SCHEMAS.routes,
  priceLevels: MASTER_SCHEMAS.priceLevels,
  customers: MASTER_SCHEMAS.customers.extend({ serial }),
  items: MASTER_SCHEMAS.items.extend({ serial }),
  levelPrices: z.object({ priceLevelId: idField, item: serial, price: decimalField }),
  customerPrices: z.object({ customer: serial, item: serial, price: decimalField }),
  removals: z.object({ kind: z.enum(MASTER_KINDS), id: keyField }),
  aliases: z.object({ kind: z.enum(ALIAS_KINDS), id: idField, targetId: idField }),
  documents: documentSchema,
  payments: paymentSchema,
  accounts: z.object({ customerId: idField, balanceCents: z.int(), entries: z.array(ledgerEntrySchema) }),
  receipts: z.object({ id: idField, counted: z.array(ledgerEntrySchema) }),
};

export type DownloadSource = keyof typeof DOWNLOAD_ROWS;
export type DownloadRows = { [Source in DownloadSource]: z.infer<(typeof DOWNLOAD_ROWS)[Source]> };
export const DOWNLOAD_SOURCES = Object.keys(DOWNLOAD_ROWS) as DownloadSource[];

export type Changes = { [Source in DownloadSource]?: Columns<DownloadRows[Source]> };

const changesSchema = z.object(
  Object.fromEntries(DOWNLOAD_SOURCES.map((source) => [source, columnsSchema(DOWNLOAD_ROWS[source]).optional()])),
) as z.ZodType<Changes>;

export const downloadReplySchema = z.object({
  changes: changesSchema,
  until: z.int().describe('The timestamp that this page reaches'),
  more: z.boolean(),
  total: z.int().optional().describe('On the first of several pages: how many rows there are to come'),
  began: z.int().optional().describe('On the first of several pages: the latest timestamp when it was read'),
  syncToken: z.string(),
  license: licenseSchema,
  user: userSchema,
});

export type DownloadQuery = z.infer<typeof downloadQuerySchema>;
export type DownloadReply = z.infer<typeof downloadReplySchema>;
