import { hashToken, randomSecret } from '../../auth/secrets';
import type { Change, Db, Store } from '../../database/store';
import { LICENSE_NEEDED, mayPost, recordRun } from '../link';
import { type Greeting, checkCompany } from './companyFile';
import { noteNoAnswer, rowInHand } from './posting/poster';
import { type Run, RunStopped, isPosting, needsReplies, newRun, nextRequest, percentDone, takeReplies } from './run';
import type { ConnectorRow } from './tables';
import type { Reply } from './wire/qbxml';
import { BadMessage } from './wire/xml';

export const UNKNOWN_TICKET = 'That ticket is unknown, or its session has ended. Start the update again.';

const INTERRUPTED =
  "The update was interrupted, and the next one carries on. If that stops too, the Web Connector's log says why.";
/** QuickBooks could not parse the request, and so did nothing. */
const PARSE_ERROR = '0x80040400';
const FAILED = -1;
const COMPLETE = 100;

interface Session {
  /** Null until the company file has been checked. */
  run: Run | null;
  /** Made when the answer before it arrived, since that call must say whether there is more. */
  request: string | null;
  sent: boolean;
  error: string | null;
}

/** What came back for a request: QuickBooks' replies, or the error that the Web Connector got instead. */
export type Outcome = { replies: Reply[] } | { hresult: string; message: string };

export function linkWithTicket(db: Db, ticket: string): Promise<ConnectorRow | undefined> {
  return db.selectFrom('quickbooksLink').selectAll().where('ticketHash', '=', hashToken(ticket)).executeTakeFirst();
}

/** One call is one transaction, so a call that fails changes nothing. */
function inSession<T>(
  store: Store,
  ticket: string,
  work: (change: Change, session: Session, link: ConnectorRow) => Promise<T>,
): Promise<T> {
  return store.write(async (change) => {
    const link = await linkWithTicket(change.db, ticket);
    if (!link?.session) throw new BadMessage(UNKNOWN_TICKET);
    const session: Session = JSON.parse(link.session);
    const result = await work(change, session, link);
    await change.db
      .updateTable('quickbooksLink')
      .set({ session: JSON.stringify(session) })
      .execute();
    return result;
  });
}

async function stop(change: Change, session: Session, error: string): Promise<number> {
  Object.assign(session, { error, request: null, sent: false });
  await recordRun(change, error);
  return FAILED;
}

async function prepare(change: Change, session: Session, run: Run): Promise<number> {
  Object.assign(session, { run, request: await nextRequest(change, run), sent: false });
  if (session.request) return percentDone(run);
  await recordRun(change, null);
  return COMPLETE;
}

/** A new session replaces the last, whose unanswered write its first reads will settle. */
export async function authenticate(store: Store, userName: string, password: string): Promise<string[]> {
  const link = await store.db
    .selectFrom('quickbooksLink')
    .select(['companyFile', 'mayMove'])
    .where('userName', '=', userName)
    .where('passwordHash', '=', hashToken(password))
    .executeTakeFirst();
  if (!link) return ['', 'nvu'];
  const ticket = randomSecret();
  const session: Session = { run: null, request: null, sent: false, error: null };
  const opened = { ticketHash: hashToken(ticket), session: JSON.stringify(session) };
  await store.write(({ db }) => db.updateTable('quickbooksLink').set(opened).execute());
  // Given a path, the Web Connector can open the file while QuickBooks is closed.
  return [ticket, link.mayMove ? '' : (link.companyFile ?? '')];
}

export function sendRequest(store: Store, ticket: string, greeting: Greeting): Promise<string> {
  return inSession(store, ticket, async (change, session, link) => {
    if (session.error) return '';
    if (!session.run) {
      const problem = await checkCompany(change, link, greeting);
      await (problem ? stop(change, session, problem) : prepare(change, session, newRun()));
    } else if (session.sent) {
      // The last request may have been carried out, and only reading from the start can tell.
      await prepare(change, session, newRun());
    } else if (isPosting(session.run) && (await rowInHand(change, session.run.posting))?.state !== 'waiting') {
      await prepare(change, session, session.run);
    }
    session.sent = session.request !== null;
    return session.request ?? '';
  });
}

function requireAnswersTo(request: string, replies: readonly Reply[]): void {
  const asked = [...request.matchAll(/<(\w+)Rq requestID=/g)].map(([, name]) => name);
  if (
    asked.sort().join() !==
    replies
      .map(({ name }) => name)
      .sort()
      .join()
  ) {
    throw new BadMessage('The response does not answer the request that was sent.');
  }
}

export function receiveResponse(store: Store, ticket: string, outcome: Outcome): Promise<number> {
  return inSession(store, ticket, async (change, session) => {
    const { run, request } = session;
    if (!run || !request || !session.sent) throw new BadMessage('No request is waiting for a response.');
    const replies = 'replies' in outcome ? outcome.replies : [];
    if (replies.length === 0 && needsReplies(run)) {
      const message = 'hresult' in outcome ? `${outcome.message} (${outcome.hresult})` : 'Its answer was empty.';
      const unread = 'hresult' in outcome && outcome.hresult.toLowerCase() === PARSE_ERROR;
      if (isPosting(run)) await noteNoAnswer(change, run.posting, message, unread);
      if (isPosting(run) && unread) return prepare(change, session, run);
      return stop(change, session, `QuickBooks did not carry out a request. ${message}`);
    }
    if (needsReplies(run)) requireAnswersTo(request, replies);
    try {
      await takeReplies(change, run, replies);
    } catch (error) {
      if (error instanceof RunStopped) return stop(change, session, error.message);
      throw error;
    }
    return prepare(change, session, run);
  });
}

export async function noteConnectionError(store: Store, ticket: string, message: string): Promise<void> {
  const error = `The Web Connector could not open the company file. It said: ${message} If the file was moved, run "route-sales quickbooks moved".`;
  await inSession(store, ticket, (change, session) => stop(change, session, error));
}

export async function lastError(store: Store, ticket: string): Promise<string> {
  const link = await linkWithTicket(store.db, ticket);
  return link?.session
    ? ((JSON.parse(link.session) as Session).error ?? 'There is nothing more to do.')
    : UNKNOWN_TICKET;
}

export async function endSession(db: Db): Promise<void> {
  await db.updateTable('quickbooksLink').set({ ticketHash: null }).execute();
}

export function closeSession(store: Store, ticket: string): Promise<string> {
  return inSession(store, ticket, async (change, session) => {
    if (session.request) await stop(change, session, INTERRUPTED);
    await endSession(change.db);
    if (session.error) return session.error;
    if (!(await mayPost(change.db, change.now))) return LICENSE_NEEDED;
    const held = await change.db.selectFrom('postings').select('id').where('state', '=', 'held').limit(1).execute();
    return held.length > 0 ? 'Done, but some records are held. See Accounting in Route Sales.' : 'OK';
  });
}
