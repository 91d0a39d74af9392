import { getDevice, updateDevice } from '@/features/records/data/device';
import type { DataContext } from '@/services/database/database';
import type { Secrets } from '@/services/secrets/port';

type SessionContext = Pick<DataContext, 'database'> & { secrets: Secrets };

/** Forgets the session and deletes nothing else. Returns its token, for the host to be told if it can be reached. */
export async function signOut({ database, secrets }: SessionContext): Promise<string | null> {
  const token = await secrets.get('session');
  await secrets.set('session', '');
  await database.write((tx) => updateDevice(tx, { user: null }));
  return token;
}

/**
 * A database restored onto another phone comes without its secrets, and would repeat the original's numbers.
 * It keeps its work, but sells nothing until a sign-in has given it a prefix of its own.
 */
export async function signOutIfCopied(context: SessionContext): Promise<void> {
  const { mode, installationId } = await context.database.read(getDevice);
  if (mode !== 'synced' || !installationId) return;
  // A keystore that cannot be read just now proves nothing, and must not stop the day's selling.
  const kept = await context.secrets.get('installation').catch(() => installationId);
  if (kept !== installationId) await signOut(context);
}
