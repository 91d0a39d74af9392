import { signIn } from '@/features/auth/data/signIn';
import { startDay } from '@/features/route/data/openDay';
import { runSync } from '@/features/sync/data/runSync';
import { httpHost } from '@/services/api/httpHost';

import { freshPhone } from './phone';
import { ADMIN, PASSWORD } from './server';

/** A phone that has joined the server, synced once and started its day. */
export async function syncedPhone(server, email = ADMIN) {
  const kept = new Map();
  const secrets = {
    get: async (name) => kept.get(name) ?? null,
    set: async (name, value) => void kept.set(name, value),
  };
  const phone = { ...(await freshPhone()), host: httpHost(server.url), secrets };
  await signIn(phone, { hostUrl: server.url, licenseKey: server.licenseKey, email, password: PASSWORD });
  await runSync(phone);
  await startDay(phone, { routeId: null, openingCashCents: 5000 });
  return phone;
}
