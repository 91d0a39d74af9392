import type { Change } from '../../database/store';
import { type Posting, type Refused, nextPost, takePostReplies } from './posting/poster';
import { meansUnavailable } from './posting/refusals';
import { loadSetup } from './lists';
import { publishAccounts } from './reading/publishAccounts';
import { publishLists } from './reading/publishLists';
import { CHANGE_STEPS, READ_STEPS } from './reading/steps';
import { advanceWatermark, newestOf } from './reading/watermarks';
import { type Reply, type Requests, writeMessage } from './wire/qbxml';
import { children, textAt } from './wire/xml';

type Stage = keyof typeof READ_STEPS | 'publish' | 'post' | 'release' | 'stopIfSettled';

const BALANCES = ['balances', 'openInvoices', 'openCredits', 'publish'] as const;

/**
 * Reading comes first: it pairs existing records before any is added, and settles every unanswered write before
 * balances are read. Phones see none of it until "publish", which is one commit.
 */
const STAGES: readonly Stage[] = [
  ...(['setup', 'PriceLevel', 'Customer', 'Item', 'deletedEntries'] as const),
  ...(['Invoice', 'CreditMemo', 'ReceivePayment', 'Check', 'SalesOrder', 'deletedTransactions'] as const),
  'witnesses',
  ...BALANCES,
  ...(['post', 'release', 'stopIfSettled'] as const),
  ...BALANCES,
];

/** Where a session stands. It is stored as JSON between calls. */
export interface Run {
  stage: number;
  paging: { page: number; newest: string; iteratorId?: string };
  refused: Refused;
  posting: Posting;
}

/** QuickBooks refused something that the run cannot do without. The message is for the office. */
export class RunStopped extends Error {}

export function newRun(): Run {
  const posting = { position: '', work: null, effect: null, balancesMoved: false };
  return { stage: 0, paging: { page: 0, newest: '' }, refused: {}, posting };
}

export function isPosting(run: Run): boolean {
  return STAGES[run.stage] === 'post';
}

export function percentDone(run: Run): number {
  return Math.floor((100 * run.stage) / STAGES.length);
}

function nextStage(run: Run): void {
  run.stage += 1;
  run.paging = { page: 0, newest: '' };
}

function paged(requests: Requests, iteratorId: string | undefined): Requests {
  const iterator = { '@iterator': iteratorId ? 'Continue' : 'Start', '@iteratorID': iteratorId };
  return Object.fromEntries(
    Object.entries(requests).map(([name, body]) => [name, 'MaxReturned' in body ? { ...iterator, ...body } : body]),
  );
}

async function requestOf(change: Change, run: Run, stage: Stage): Promise<string | null> {
  switch (stage) {
    case 'publish': {
      const setup = await loadSetup(change.db);
      if (setup) await publishLists(change, setup);
      await publishAccounts(change);
      return null;
    }
    case 'post':
      return nextPost(change, run.posting, run.refused);
    case 'release': {
      const clear = run.posting.messageSetId;
      return clear ? writeMessage({ HostQueryRq: {} }, { clear }) : null;
    }
    case 'stopIfSettled':
      if (!run.posting.balancesMoved) run.stage = STAGES.length;
      return null;
    default: {
      const requests = await READ_STEPS[stage].ask(change);
      return requests && writeMessage(paged(requests, run.paging.iteratorId));
    }
  }
}

/** Goes on to the next thing that QuickBooks has to do. Null when the run is complete. */
export async function nextRequest(change: Change, run: Run): Promise<string | null> {
  for (let stage = STAGES[run.stage]; stage; stage = STAGES[run.stage]) {
    const request = await requestOf(change, run, stage);
    if (request) return request;
    nextStage(run);
  }
  return null;
}

async function takePage(
  change: Change,
  run: Run,
  stage: keyof typeof READ_STEPS,
  replies: readonly Reply[],
): Promise<void> {
  const step = READ_STEPS[stage];
  for (const { name, code, message } of replies.filter(({ failed }) => failed)) {
    const bearable = step.optional?.includes(name) || (step.featuresMayBeOff && meansUnavailable(code));
    if (!bearable) throw new RunStopped(`QuickBooks refused a request (${name}). It said: ${message} (${code})`);
    if (stage in CHANGE_STEPS) run.refused[name] = code;
  }
  const { paging } = run;
  if ((await step.take(change, replies, paging.page)) === 'restart') return void Object.assign(run, newRun());
  const [first] = replies;
  const records = Object.keys(first?.node ?? {}).flatMap((name) =>
    name.endsWith('Ret') ? children(first?.node, name) : [],
  );
  paging.newest = newestOf(records, paging.newest, change.now);
  if (Number(textAt(first?.node, '@iteratorRemainingCount')) > 0) {
    const iteratorId = textAt(first?.node, '@iteratorID');
    if (!iteratorId || records.length === 0) throw new RunStopped('QuickBooks broke off a list before its end.');
    run.paging = { ...paging, page: paging.page + 1, iteratorId };
    return;
  }
  if (stage in CHANGE_STEPS && !first?.failed) {
    await advanceWatermark(change.db, stage, paging.newest);
    await step.finish?.(change);
  }
  nextStage(run);
}

/** Whether the request in flight needs an answer at all. */
export function needsReplies(run: Run): boolean {
  return STAGES[run.stage] !== 'release';
}

export async function takeReplies(change: Change, run: Run, replies: readonly Reply[]): Promise<void> {
  const stage = STAGES[run.stage];
  if (stage === 'post') await takePostReplies(change, run.posting, run.refused, replies);
  else if (stage && stage in READ_STEPS) await takePage(change, run, stage as keyof typeof READ_STEPS, replies);
  else nextStage(run);
}
