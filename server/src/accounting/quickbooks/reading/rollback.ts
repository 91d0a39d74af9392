import { deleteRows } from '@route-sales/sql';

import type { Db } from '../../../database/store';
import { addMarks, clearMarks } from '../../marks';
import { holdAgain } from '../../queue';
import { loadList, loadListed, stage, stageDeleted } from '../lists';
import type { TransactionRow, TxnType } from '../tables';
import { isGone, loadKnown } from '../transactions';
import { isOurs } from '../wire/ids';
import { BEFORE_ANY_RECORD } from './watermarks';

// A company file that is restored from a backup loses its newest transactions, and lists none of them as deleted.
// So every run asks after the last few that the link added, and reads the whole file again if one is missing.

const WITNESSES = 20;
const LOST =
  'It was posted, but QuickBooks no longer has it: the company file may have been restored from a backup. Retry to send it again.';

/** Sales orders are left out, because the office can switch them off. */
export async function addWitnesses(db: Db, added: readonly Pick<TransactionRow, 'id' | 'type'>[]): Promise<void> {
  const ids = added.filter(({ id, type }) => isOurs(id) && type !== 'SalesOrder').map(({ id }) => id);
  if (ids.length === 0) return;
  const before = (await loadListed(db, 'witnesses', '')) ?? [];
  await stage(db, 'witnesses', [['', [...before, ...ids].slice(-WITNESSES)]]);
}

export async function listWitnesses(db: Db): Promise<TransactionRow[]> {
  const known = await loadKnown(db, (await loadListed(db, 'witnesses', '')) ?? []);
  return [...known.values()].filter(({ deleted }) => !deleted);
}

/** Takes everything for missing until the full read that follows has seen it. */
export async function doubtEverything(db: Db): Promise<void> {
  const known = await db.selectFrom('quickbooksTransactions').selectAll().execute();
  await addMarks(
    db,
    'unseen',
    known.filter((row) => !isGone(row)).map(({ id }) => id),
  );
  for (const kind of ['customers', 'items', 'priceLevels'] as const) await stageDeleted(db, kind);
  const queries = [...(await loadList(db, 'watermarks')).keys(), 'CreditMemo'];
  await stage(
    db,
    'watermarks',
    queries.map((query) => [query, BEFORE_ANY_RECORD]),
  );
  await stage(db, 'witnesses', [['', []]]);
}

/** After a complete read of one type: what it did not show is no longer in QuickBooks. */
export async function forgetUnseen(db: Db, type: TxnType): Promise<void> {
  const unseen = db.selectFrom('bookMarks').select('id').where('mark', '=', 'unseen');
  const lost = db.selectFrom('quickbooksTransactions').select('id').where('id', 'in', unseen).where('type', '=', type);
  const ids = (await lost.execute()).map(({ id }) => id);
  if (ids.length === 0) return;
  await deleteRows(db, 'quickbooksTransactions', ['id'], ids);
  await clearMarks(db, 'unseen', ids);
  await holdAgain(db, ids, LOST);
}
