import { type Customer, type Draft, type DraftFacts, type Returnable, taxRatesFor } from '@route-sales/core';

import { type ItemQuote, quoteItems } from '@/features/pricing/data/quotes';
import { getCompany } from '@/features/records/data/device';
import type { Db } from '@/services/database/database';

import { type StoredDocument, findDocument, returnableOn } from './documents';
import type { DraftStart } from './drafts';

/** What a draft depends on besides its lines. */
export interface DraftSetting {
  customer: Customer & { isSample: boolean };
  taxRates: string[];
  /** The order being delivered, or the invoice that goods come back on. */
  source: StoredDocument | null;
  returnable: Returnable | null;
}

export interface StoredFacts extends DraftSetting, DraftFacts {
  quotes: Map<string, ItemQuote>;
}

export async function returnableFor(db: Db, { type, sourceDocumentId }: DraftStart): Promise<Returnable | null> {
  const invoice = type === 'return' && sourceDocumentId ? await findDocument(db, sourceDocumentId) : null;
  return invoice && returnableOn(db, invoice);
}

export async function draftSetting(db: Db, { customerId, sourceDocumentId }: DraftStart): Promise<DraftSetting> {
  const customer = await db.selectFrom('customers').selectAll().where('id', '=', customerId).executeTakeFirstOrThrow();
  const source = sourceDocumentId ? await findDocument(db, sourceDocumentId) : null;
  return {
    customer,
    taxRates: taxRatesFor(customer, (await getCompany(db)).taxRate),
    source,
    returnable: source?.type === 'invoice' ? await returnableOn(db, source) : null,
  };
}

export function quoteLines(db: Db, { customerId, lines }: Draft): Promise<Map<string, ItemQuote>> {
  return quoteItems(
    db,
    customerId,
    lines.map((line) => line.itemId),
  );
}

export async function draftFacts(db: Db, draft: Draft): Promise<StoredFacts> {
  return { ...(await draftSetting(db, draft)), quotes: await quoteLines(db, draft) };
}

/** A transaction with a sample customer or item is practice: it never uploads, and the wipe removes it. */
export function isPractice({ lines }: Draft, { customer, source, quotes }: StoredFacts): boolean {
  return customer.isSample || source?.isSample === true || lines.some((line) => quotes.get(line.itemId)?.isSample);
}
