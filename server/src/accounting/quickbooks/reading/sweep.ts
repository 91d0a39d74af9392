import { deleteRows, isAmong } from '@route-sales/sql';

import type { Change } from '../../../database/store';
import { loadLink } from '../../link';
import { reopenPostings } from '../../queue';
import { type Lists, stage } from '../lists';
import type { TransactionRow, TxnType } from '../tables';
import { type TransactionFacts, loadKnown, readTransaction, saveKnown, saveOpen } from '../transactions';
import { idInGuid, isOurs } from '../wire/ids';
import { type XmlNode, textAt } from '../wire/xml';

/** The numbers that phones give documents, and that the link gives payments. */
const OUR_NUMBER = /^([A-Z0-9]{3}-R?\d+|RS-[\dA-F]{8})$/;

export function namesakeKey(type: string, refNumber: string): string {
  return `${type} ${refNumber}`;
}

function differs(known: TransactionRow, facts: TransactionFacts): boolean {
  return (Object.keys(facts) as (keyof TransactionFacts)[]).some((field) => known[field] !== facts[field]);
}

/**
 * Notes a page of recently modified transactions. Every run reads these before it writes or reads a balance, which
 * settles a write whose answer was lost, finds what a restored server has forgotten, and shows the office's edits.
 */
export async function noteTransactions(change: Change, type: TxnType, nodes: readonly XmlNode[]): Promise<void> {
  if (nodes.length === 0) return;
  const { db, now } = change;
  const seen = nodes.map((node) => ({
    id: idInGuid(textAt(node, 'ExternalGUID')),
    facts: readTransaction(type, node),
  }));
  const known = await loadKnown(
    db,
    seen.flatMap(({ id }) => id ?? []),
  );
  const startDate = (await loadLink(db))?.startsFrom.slice(0, 10) ?? '';
  const rows: TransactionRow[] = [];
  const namesakes: [string, Lists['namesakes']][] = [];
  for (const { id, facts } of seen) {
    const before = id ? known.get(id) : undefined;
    if (!id) {
      if (OUR_NUMBER.test(facts.refNumber)) {
        namesakes.push([namesakeKey(type, facts.refNumber), { txnId: facts.txnId, deleted: false }]);
      }
    } else if (!before) {
      // The start is in UTC and the transaction's date is local, so it can fall a day before.
      const sinceStart = Date.parse(facts.date) >= Date.parse(startDate) - 86_400_000;
      rows.push({ id, ...facts, addedCents: null, foundAt: isOurs(id) && sinceStart ? now.toISOString() : null });
    } else if (differs(before, facts)) rows.push({ ...before, ...facts });
  }
  await saveKnown(db, rows);
  await reopenPostings(
    db,
    rows.map(({ id }) => id),
  );
  await stage(db, 'namesakes', namesakes);
  if (type !== 'Invoice') await saveOpen(db, type, nodes);
}

export async function noteDeletions({ db }: Change, nodes: readonly XmlNode[]): Promise<void> {
  if (nodes.length === 0) return;
  const txnIds = nodes.map((node) => textAt(node, 'TxnID'));
  const known = await db
    .selectFrom('quickbooksTransactions')
    .selectAll()
    .where(isAmong(db, 'txnId', txnIds))
    .execute();
  const newlyDeleted = known.filter(({ deleted }) => !deleted).map((row) => ({ ...row, deleted: 1 }));
  await saveKnown(db, newlyDeleted);
  await reopenPostings(
    db,
    newlyDeleted.map(({ id }) => id),
  );
  await deleteRows(db, 'quickbooksOpen', ['txnId'], txnIds);
  // A deletion shows no GUID. One that was never seen alive can be told only by its number.
  const knownIds = new Set(known.map(({ txnId }) => txnId));
  const unknown = nodes.filter((node) => textAt(node, 'RefNumber') && !knownIds.has(textAt(node, 'TxnID')));
  await stage(
    db,
    'namesakes',
    unknown.map((node) => [
      namesakeKey(textAt(node, 'TxnDelType'), textAt(node, 'RefNumber')),
      { txnId: textAt(node, 'TxnID'), deleted: true },
    ]),
  );
}
