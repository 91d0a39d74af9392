import { deleteRows, isAmong } from '@route-sales/sql';

import type { Change } from '../../../database/store';
import { loadLink } from '../../link';
import { clearMarks } from '../../marks';
import { reopenPostings } from '../../queue';
import { stage } from '../lists';
import { mayBeEnteredByHand, namesakeKey } from '../namesakes';
import type { TransactionRow, TxnType } from '../tables';
import { type TransactionFacts, loadKnown, readTransaction, saveKnown, saveOpen } from '../transactions';
import { derivedId, idInGuid, isOurs } from '../wire/ids';
import { type XmlNode, textAt } from '../wire/xml';
import { addWitnesses } from './rollback';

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
  const seen = nodes.map((node) => {
    const facts = readTransaction(type, node);
    return { guidId: idInGuid(textAt(node, 'ExternalGUID')), ownId: derivedId('transactions', facts.txnId), facts };
  });
  const known = await loadKnown(
    db,
    seen.flatMap(({ guidId, ownId }) => [guidId ?? ownId, ownId]),
  );
  const startDate = (await loadLink(db))?.startsFrom.slice(0, 10) ?? '';
  const [rows, added]: [TransactionRow[], TransactionRow[]] = [[], []];
  const seenIds: string[] = [];
  for (const { guidId, ownId, facts } of seen) {
    // A copy that the office made of one of ours may carry its GUID, and is the office's own.
    const id = guidId && (known.get(guidId)?.txnId ?? facts.txnId) === facts.txnId ? guidId : ownId;
    const before = known.get(id);
    seenIds.push(id);
    if (before ? !differs(before, facts) : id === ownId && !mayBeEnteredByHand(facts)) continue;
    // The start is in UTC and the transaction's date is local, so it can fall a day before.
    const sinceStart = Date.parse(facts.date) >= Date.parse(startDate) - 86_400_000;
    const row = {
      id,
      addedCents: null,
      foundAt: isOurs(id) && sinceStart ? now.toISOString() : null,
      ...before,
      ...facts,
    };
    known.set(id, row);
    rows.push(row);
    if (!before) added.push(row);
  }
  await saveKnown(db, rows);
  await addWitnesses(db, added);
  await clearMarks(db, 'unseen', seenIds);
  await reopenPostings(
    db,
    rows.map(({ id }) => id),
  );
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
      { txnId: textAt(node, 'TxnID'), created: textAt(node, 'TimeCreated').slice(0, 10) },
    ]),
  );
}
