import { updateDevice } from '@/features/records/data/device';
import type { DataContext } from '@/services/database/database';
import type { Secrets } from '@/services/secrets/port';

/** Forgets the session and deletes nothing else. Returns its token, for the host to be told if it can be reached. */
export async function signOut({ database, secrets }: DataContext & { secrets: Secrets }): Promise<string | null> {
  const token = await secrets.get('session');
  await secrets.set('session', '');
  await database.write((tx) => updateDevice(tx, { user: null }));
  return token;
}
