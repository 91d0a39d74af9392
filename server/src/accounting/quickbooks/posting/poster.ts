import { randomBytes } from 'node:crypto';

import type { Change } from '../../../database/store';
import { flagPosting } from '../../flags';
import { loadChoices, mayPost } from '../../link';
import { loadPostings, nextWaiting, updatePosting } from '../../queue';
import type { PostingRow } from '../../tables';
import { loadSetup } from '../lists';
import { addWitnesses } from '../reading/rollback';
import { settingValue } from '../settings';
import { loadKnown, readTransaction, saveKnown, saveOpen } from '../transactions';
import { idInGuid } from '../wire/ids';
import { type Reply, returned, writeMessage, writeRequests } from '../wire/qbxml';
import { BadMessage, textAt } from '../wire/xml';
import { planDocument } from './documents';
import { linkAdded, planCustomer, planItem } from './listEntries';
import { planPayment } from './payments';
import { type Effect, type Plan, type PlanContext, type Work, hold } from './plan';
import { describeRefusal, meansAbsent, meansUnavailable, natureOf } from './refusals';
import { readSnapshots } from './snapshots';

const TRIES = 5;
const NEVER_ANSWERED = "The update broke off each time that this was sent. The Web Connector's log may say why.";
const PLANNERS = { customers: planCustomer, items: planItem, documents: planDocument, payments: planPayment };

/** A session's one pass through the queue. A record that cannot go on is left behind for the next session. */
export interface Posting {
  position: string;
  work: Work | null;
  /** What the request in flight does, or null if it only looks. */
  effect: Effect | null;
  /** The last write whose answer QuickBooks still keeps. */
  messageSetId?: string;
  /** Something was written or settled, so balances and open invoices need reading again. */
  balancesMoved: boolean;
}

export type Refused = PlanContext['refused'];

type Shared = Omit<PlanContext, 'row' | 'work'>;

async function sharedContext(change: Change, refused: Refused): Promise<Shared> {
  const [setup, choices] = [await loadSetup(change.db), await loadChoices(change.db)];
  if (!setup) throw new Error('Posting began before the company file was read');
  return { change, setup, refused, setting: (key) => settingValue(setup, choices, key) };
}

export async function rowInHand({ db }: Change, { work }: Posting): Promise<PostingRow | undefined> {
  return work ? (await loadPostings(db, [work.id])).get(work.id) : undefined;
}

async function leave({ db }: Change, posting: Posting, row: PostingRow, fields: Partial<PostingRow>): Promise<void> {
  posting.work = null;
  // An admin may have marked it as entered by hand while its request was out.
  if (row.state !== 'waiting') return;
  const listEntryDone = fields.state === 'needless' && (row.kind === 'customers' || row.kind === 'items');
  if (listEntryDone) await db.deleteFrom('postings').where('id', '=', row.id).execute();
  else await updatePosting(db, row.id, { problem: null, suspected: 0, ...fields });
}

/** A write is stored first. One that was never answered goes out again byte for byte, under its old id. */
async function storeWrite(
  change: Change,
  posting: Posting,
  row: PostingRow,
  plan: Extract<Plan, { write: object }>,
): Promise<string> {
  const unanswered = row.request?.includes(writeRequests(plan.write)) ? row.request : null;
  const add = randomBytes(11).toString('hex');
  const request = unanswered ?? writeMessage(plan.write, { add, clear: posting.messageSetId });
  await updatePosting(change.db, row.id, { request, sent: 1, failures: row.failures + Number(row.request !== null) });
  posting.balancesMoved = true;
  posting.messageSetId = /newMessageSetID="(\w+)"/.exec(request)?.[1];
  posting.effect = plan.effect;
  return request;
}

/** Its write has gone unanswered time after time, and nothing behind it in the queue has had a turn. */
function endsEveryRun({ request, failures }: PostingRow): boolean {
  return request !== null && failures + 1 >= TRIES;
}

/** The next request, or null when this session has nothing more to post. */
export async function nextPost(change: Change, posting: Posting, refused: Refused): Promise<string | null> {
  if (!(await mayPost(change.db, change.now))) return null;
  let shared: Shared | undefined;
  for (;;) {
    const inHand = await rowInHand(change, posting);
    const row = inHand?.state === 'waiting' ? inHand : await nextWaiting(change.db, posting.position);
    if (!row) return null;
    if (posting.work?.id !== row.id) posting.work = { id: row.id, snapshots: null, plain: false, done: [] };
    if (row !== inHand) posting.position = row.position;
    shared ??= await sharedContext(change, refused);
    const planned = await PLANNERS[row.kind]({ ...shared, row, work: posting.work });
    const plan = 'write' in planned && endsEveryRun(row) ? hold(NEVER_ANSWERED) : planned;
    if ('write' in plan) return storeWrite(change, posting, row, plan);
    posting.effect = null;
    if ('look' in plan) return writeMessage(plan.look);
    posting.balancesMoved ||= 'problem' in plan ? plan.suspected === 1 : row.sent === 1;
    await leave(change, posting, row, { ...plan, request: null });
  }
}

async function noteSuccess(context: PlanContext, effect: Effect, reply: Reply): Promise<void> {
  const { change, row, work } = context;
  if ('followUp' in effect) return void work.done.push(effect.followUp);
  if ('removes' in effect) {
    const known = [...(await loadKnown(change.db, [row.id])).values()];
    await saveKnown(
      change.db,
      known.map((txn) => (effect.removes === 'void' ? { ...txn, cents: 0 } : { ...txn, deleted: 1 })),
    );
    return void work.done.push('removed');
  }
  const [added] = returned([reply], effect.adds);
  if (!added || (idInGuid(textAt(added, 'ExternalGUID')) ?? row.id) !== row.id) {
    throw new BadMessage('The response is not about the record that was sent.');
  }
  if (effect.adds === 'Customer' || effect.adds === 'ItemNonInventory') return linkAdded(context, added);
  const facts = readTransaction(effect.adds, added);
  await saveKnown(change.db, [{ id: row.id, ...facts, addedCents: facts.cents, foundAt: null }]);
  await addWitnesses(change.db, [{ id: row.id, type: facts.type }]);
  await saveOpen(change.db, effect.adds, [added]);
}

async function noteRefusal(context: PlanContext, posting: Posting, effect: Effect | null, reply: Reply): Promise<void> {
  const { change, row, work } = context;
  const nature = natureOf(reply);
  const failures = row.failures + Number(nature !== 'locked');
  const problem = describeRefusal(reply);
  if (nature !== 'lasting' && failures < TRIES) return leave(change, posting, row, { problem, failures });
  if (effect && 'followUp' in effect) {
    work.done.push(effect.followUp);
    return flagPosting(change, row, 'unapplied', `${effect.otherwise} QuickBooks said: ${reply.message}`);
  }
  if (effect && 'adds' in effect) {
    if (effect.adds === 'SalesOrder' && meansUnavailable(reply.code)) {
      return leave(change, posting, row, { state: 'needless' });
    }
    if (!work.plain && effect.plainerOn?.includes(reply.code)) return void (work.plain = true);
  }
  return leave(change, posting, row, { state: 'held', problem, failures });
}

export async function takePostReplies(
  change: Change,
  posting: Posting,
  refused: Refused,
  replies: readonly Reply[],
): Promise<void> {
  const { work, effect } = posting;
  const [row, reply] = [await rowInHand(change, posting), replies[0]];
  if (!work || !row || !reply) return;
  work.snapshots = effect ? null : readSnapshots(replies);
  // A look that failed says nothing, whereas one that found nothing says that the transaction is gone.
  const refusal = replies.find(({ failed, code }) => failed && (effect || !meansAbsent(code)));
  if (!effect && !refusal) return;
  await updatePosting(change.db, row.id, { request: null });
  const context = { ...(await sharedContext(change, refused)), row, work };
  if (refusal) await noteRefusal(context, posting, effect, refusal);
  else if (effect) await noteSuccess(context, effect, reply);
}

/**
 * QuickBooks gave an error in place of an answer. `unread` means that it did not act. Otherwise nobody knows, and
 * the next run looks; a record that ends run after run is held, so that it cannot block the rest for ever.
 */
export async function noteNoAnswer(change: Change, posting: Posting, message: string, unread: boolean): Promise<void> {
  const row = await rowInHand(change, posting);
  if (!row) return;
  const failures = row.failures + 1;
  const state = unread || failures >= TRIES ? 'held' : 'waiting';
  const problem = `QuickBooks ${unread ? 'could not read the request' : 'did not answer the request'}. It said: ${message}`;
  posting.messageSetId = undefined;
  await leave(change, posting, row, { state, problem, failures, request: null });
}
