import type { RegisterReply, RegisterRequest } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';
import { sql } from 'kysely';
import { randomInt, randomUUID } from 'node:crypto';

import { randomSecret } from '../auth/secrets';
import type { Session } from '../auth/sessions';
import type { Change, Db } from '../database/store';
import { Refusal } from '../http/refusal';

const PREFIX_CHARACTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
/** How long a token outlives a later one that its device has presented, in a stamp's microseconds: one day. */
const TOKEN_GRACE = 86_400_000_000;

/** Random, so that a restored server is unlikely to give out a prefix that it has forgotten. */
async function freePrefix(db: Db, wanted?: string): Promise<string> {
  const taken = new Set((await db.selectFrom('devices').select('prefix').execute()).map(({ prefix }) => prefix));
  let prefix = wanted;
  while (!prefix || taken.has(prefix)) {
    prefix = [24, 32, 32].map((choices) => PREFIX_CHARACTERS[randomInt(choices)]).join('');
  }
  return prefix;
}

/** A device, with the stamp of the sync token that it presented. */
export interface Caller {
  deviceId: string;
  tokenStamp: number;
}

/** A new token for each caller. Those that it let go of a while ago are forgotten. */
export async function issueSyncTokens(change: Change, callers: readonly Caller[]): Promise<string[]> {
  const { db } = change;
  const issuedAt = change.now.toISOString();
  const issued = callers.map(({ deviceId }) => ({
    deviceId,
    token: randomSecret(12),
    issuedAt,
    stamp: change.nextStamp(),
  }));
  const outlived = callers.map(
    ({ deviceId, tokenStamp }) => sql`"deviceId" = ${deviceId} and stamp < ${tokenStamp - TOKEN_GRACE}`,
  );
  await sql`delete from "syncTokens" where ${sql.join(outlived, sql` or `)}`.execute(db);
  await db.insertInto('syncTokens').values(issued).execute();
  const callerIds = isAmong(
    db,
    'id',
    callers.map(({ deviceId }) => deviceId),
  );
  await db.updateTable('devices').set({ lastSyncAt: issuedAt }).where(callerIds).execute();
  return issued.map(({ token }) => token);
}

export async function issueSyncToken(change: Change, caller: Caller): Promise<string> {
  return (await issueSyncTokens(change, [caller]))[0] as string;
}

export async function registerDevice(
  change: Change,
  session: Session,
  request: RegisterRequest,
): Promise<RegisterReply> {
  const { db, now } = change;
  const { installationId, originId = installationId } = request;
  const known = await db
    .selectFrom('devices')
    .selectAll()
    .where('installationId', '=', installationId)
    .executeTakeFirst();
  if (known && !known.active) throw new Refusal('device_revoked', 'The office has revoked this device');
  const { id, prefix } = known ?? { id: randomUUID(), prefix: await freePrefix(db, request.prefix) };
  const userId = session.user.id;
  await db
    .insertInto('devices')
    .values({ id, installationId, originId, prefix, userId, registeredAt: now.toISOString() })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ userId }))
    .execute();
  await db.updateTable('sessions').set({ deviceId: id }).where('tokenHash', '=', session.tokenHash).execute();
  const { companyId } = await db.selectFrom('host').select('companyId').executeTakeFirstOrThrow();
  return { prefix, companyId, syncToken: await issueSyncToken(change, { deviceId: id, tokenStamp: 0 }) };
}

/** A token that the server never issued means that the server was restored from a backup. */
export async function requireDevice(db: Db, { deviceId }: Session, token: string): Promise<Caller> {
  const issued = db
    .selectFrom('syncTokens')
    .select(['deviceId', 'stamp as tokenStamp'])
    .where('deviceId', '=', deviceId ?? '');
  const found = await issued.where('token', '=', token).executeTakeFirst();
  if (!found) throw new Refusal('register_again', 'Register this device, then send all of its records again');
  return found;
}

/** Devices of one origin hold copies of one database, and may revise each other's records. */
export async function originsOf(db: Db, of: readonly { deviceId: string }[]): Promise<Map<string, string>> {
  const ids = [...new Set(of.map(({ deviceId }) => deviceId))];
  const devices =
    ids.length > 1
      ? await db
          .selectFrom('devices')
          .select(['id', 'originId'])
          .where(isAmong(db, 'id', ids))
          .execute()
      : [];
  return new Map(devices.map(({ id, originId }) => [id, originId ?? id]));
}

/** Those of these devices whose database has also been on another. */
export async function copiedDevices(db: Db, of: readonly { deviceId: string }[]): Promise<Set<string>> {
  if (of.length === 0) return new Set();
  const copied = await db
    .selectFrom('devices')
    .innerJoin('devices as copy', 'copy.originId', 'devices.originId')
    .select('devices.id')
    .where(isAmong(db, 'devices.id', [...new Set(of.map(({ deviceId }) => deviceId))]))
    .whereRef('copy.id', '!=', 'devices.id')
    .execute();
  return new Set(copied.map(({ id }) => id));
}

/** This device and every other that holds a copy of its database. */
export async function withCopies(db: Db, deviceId: string): Promise<string[]> {
  const origin = db.selectFrom('devices').select('originId').where('id', '=', deviceId);
  return (await db.selectFrom('devices').select('id').where('originId', '=', origin).execute()).map(({ id }) => id);
}
