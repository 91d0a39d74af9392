import { RuleError, instantField, localDateField } from '@route-sales/core';
import { randomUUID } from 'node:crypto';

import { hashToken, randomSecret } from '../../auth/secrets';
import type { Store } from '../../database/store';
import { openLink } from '../link';
import { ENDPOINT } from './endpoint';
import { rewindWatermarks } from './reading/watermarks';
import { TXN_TYPES } from './transactions';
import { writeXml } from './wire/xml';

export const SYSTEM_ID = 'quickbooks';

const USER_NAME = 'route-sales';
const RUN_EVERY_MINUTES = 10;

export interface Connection {
  userName: string;
  password: string;
  startsFrom: string;
  /** The file that the office adds to the Web Connector. It holds no password. */
  qwc: string;
}

function endpointAt(serverUrl: string): string {
  const url = URL.canParse(serverUrl) ? new URL(serverUrl) : null;
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    throw new RuleError(`"${serverUrl}" is not a web address. Give one such as https://sales.example.com`);
  }
  if (url.protocol === 'http:' && url.hostname !== 'localhost') {
    throw new RuleError(
      'The Web Connector refuses plain HTTP except to localhost. Use an https:// address, or http://localhost with the port if QuickBooks runs on this computer',
    );
  }
  if (url.username || url.password || url.search || url.hash) {
    throw new RuleError('Give the address alone, without a user name, "?" or "#"');
  }
  return url.origin + url.pathname.replace(/\/+$/, '').replace(new RegExp(`${ENDPOINT}$`), '') + ENDPOINT;
}

function startOf(from: string): string {
  if (localDateField.safeParse(from).success) return from;
  if (instantField.safeParse(from).success) return new Date(from).toISOString();
  throw new RuleError(`"${from}" is not a date. Write it as 2025-03-31`);
}

/** Connecting again gives a new password and keeps everything else, the company file included. */
export async function connect(store: Store, serverUrl: string, from?: string): Promise<Connection> {
  const url = endpointAt(serverUrl);
  const startsFrom = from === undefined ? undefined : startOf(from);
  const password = randomSecret(18);
  const newGuid = (): string => `{${randomUUID().toUpperCase()}}`;
  const secrets = { passwordHash: hashToken(password), ticketHash: null };
  const { ownerId, fileId } = await store.write(async (change) => {
    await openLink(change, SYSTEM_ID, startsFrom);
    if (startsFrom) await rewindWatermarks(change.db, Object.keys(TXN_TYPES), startsFrom);
    return change.db
      .insertInto('quickbooksLink')
      .values({ userName: USER_NAME, ownerId: newGuid(), fileId: newGuid(), mayMove: 0, ...secrets })
      .onConflict((conflict) => conflict.column('userName').doUpdateSet(secrets))
      .returning(['ownerId', 'fileId'])
      .executeTakeFirstOrThrow();
  });
  const QBWCXML = {
    AppName: 'Route Sales',
    AppID: '',
    AppURL: url,
    AppDescription: 'Posts route sales and payments, and reads customers, items and balances.',
    AppSupport: url,
    UserName: USER_NAME,
    OwnerID: ownerId,
    FileID: fileId,
    QBType: 'QBFS',
    Scheduler: { RunEveryNMinutes: RUN_EVERY_MINUTES },
    IsReadOnly: false,
  };
  const link = await store.db.selectFrom('accountingLink').select('startsFrom').executeTakeFirstOrThrow();
  return { userName: USER_NAME, password, ...link, qwc: `<?xml version="1.0"?>\n${writeXml({ QBWCXML })}\n` };
}

export async function expectMove(store: Store): Promise<void> {
  const { numUpdatedRows } = await store.write(({ db }) =>
    db.updateTable('quickbooksLink').set({ mayMove: 1 }).executeTakeFirst(),
  );
  if (!numUpdatedRows) throw new RuleError('QuickBooks is not connected');
}
