import { type SalesDocument, documentTitle, overReturned } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import type { Db } from '../database/store';
import type { ChangedSales, Verdict } from './flagVerdicts';

const COLUMNS = ['id', 'type', 'number', 'status', 'sourceDocumentId', 'lines', 'taxRates', 'taxCents'] as const;
type Linked = Pick<SalesDocument, (typeof COLUMNS)[number]>;

const verdictOn = (recordId: string, code: string, message: string | null): Verdict => ({
  kind: 'documents',
  recordId,
  code,
  message,
});

/** Two ids with one type and number are both kept, and both flagged. */
export async function checkNumbers(db: Db, { documents }: ChangedSales): Promise<Verdict[]> {
  if (documents.length === 0) return [];
  const numbers = documents.map(({ number }) => number);
  const numbered = await db
    .selectFrom('documents')
    .select(['id', 'type', 'number'])
    .where(isAmong(db, 'number', numbers))
    .execute();
  const uses = new Map<string, number>();
  for (const title of numbered.map(documentTitle)) uses.set(title, (uses.get(title) ?? 0) + 1);
  const changedTitles = new Set(documents.map(documentTitle));
  return numbered
    .filter((document) => changedTitles.has(documentTitle(document)) && uses.get(documentTitle(document)) !== 1)
    .map(({ id }) => verdictOn(id, 'repeated_number', 'Another document has this number'));
}

function checkDeliveries(order: Linked, invoices: readonly Linked[]): Verdict[] {
  const repeated = invoices.filter(({ status }) => status !== 'voided').length > 1;
  const message = `${documentTitle(order)} was delivered more than once`;
  return invoices.map(({ id, status }) =>
    verdictOn(id, 'delivered_twice', repeated && status !== 'voided' ? message : null),
  );
}

function checkReturns(invoice: Linked, returns: readonly Linked[]): Verdict[] {
  const title = documentTitle(invoice);
  const tooMuch = overReturned(invoice, returns) ? `More has come back than ${title} sold` : null;
  const ofVoid = invoice.status === 'voided' ? `${title} was voided, and this return against it stands` : null;
  return returns.flatMap(({ id, status }) => [
    verdictOn(id, 'over_returned', status === 'voided' ? null : tooMuch),
    verdictOn(id, 'return_of_void', status === 'voided' ? null : ofVoid),
  ]);
}

/** Holds each order or invoice that changed, or that a changed document was made from, beside all made from it. */
export async function checkSources(db: Db, { documents }: ChangedSales): Promise<Verdict[]> {
  if (documents.length === 0) return [];
  const load = (column: string, ids: string[]): Promise<Linked[]> =>
    db
      .selectFrom('documents')
      .select(COLUMNS)
      .where(isAmong(db, column, ids))
      .execute();
  const sourceIds = documents.flatMap(({ id, sourceDocumentId }) => (sourceDocumentId ? [id, sourceDocumentId] : [id]));
  const madeFrom = new Map<string, Linked[]>();
  for (const made of await load('sourceDocumentId', sourceIds)) {
    const siblings = madeFrom.get(made.sourceDocumentId as string);
    if (siblings) siblings.push(made);
    else madeFrom.set(made.sourceDocumentId as string, [made]);
  }
  if (madeFrom.size === 0) return [];
  return (await load('id', [...madeFrom.keys()])).flatMap((source) =>
    (source.type === 'order' ? checkDeliveries : checkReturns)(source, madeFrom.get(source.id) ?? []),
  );
}
