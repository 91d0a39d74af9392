import { startRelay } from '@tests/relay';
import { ADMIN, DRIVER, PASSWORD, startServer } from '@tests/server';
import { addCustomer, addMaster } from '@tests/phone';
import { syncedPhone } from '@tests/syncedPhone';
import { expect, onTestFinished, test, vi } from 'vitest';

import { getDevice } from '@/features/records/data/device';
import { runSync } from '@/features/sync/data/runSync';
import { httpHost } from '@/services/api/httpHost';

import { addLicense } from '../../../../server/src/licenses/licenses';
import { changeHost } from './changeHost';
import { signInAt } from './signInAt';
import { signOut, signOutIfCopied } from './signOut';

async function aServer() {
  const server = await startServer();
  onTestFinished(() => server.stop());
  return server;
}

async function aPhone() {
  const server = await aServer();
  const phone = { ...(await syncedPhone(server)), connect: httpHost };
  const settings = { hostUrl: server.url, cableUrl: null, licenseKey: server.licenseKey };
  const dead = await startRelay(server);
  dead.stop();
  return { server, phone, settings, deadUrl: dead.url, device: () => phone.database.read(getDevice) };
}

test('a new address, key and unplugged cable are saved, and the session and prefix carry on', async () => {
  const { server, phone, deadUrl, device } = await aPhone();
  const [{ prefix }, moved] = [await device(), await startRelay(server)];
  const licenseKey = await addLicense(server.store, { validUntil: '2998-01-31', premium: false });
  const settings = { hostUrl: moved.url, cableUrl: deadUrl, licenseKey };
  await changeHost(phone, settings);
  await runSync(phone);
  expect(await device()).toMatchObject({ ...settings, prefix, licenseValidUntil: '2998-01-31' });
});

test('a wrong address or key names its field and changes nothing', async () => {
  const [{ phone, settings, deadUrl, device }, other] = [await aPhone(), await aServer()];
  for (const [field, value, message] of [
    ['hostUrl', deadUrl, 'host URL'],
    ['hostUrl', other.url, 'another company'],
    ['cableUrl', other.url, 'another company'],
    ['licenseKey', 'AAAA-BBBB', 'unknown or has expired'],
  ]) {
    const refusal = { field, message: expect.stringContaining(message) };
    await expect(changeHost(phone, { ...settings, [field]: value })).rejects.toMatchObject(refusal);
  }
  expect(await device()).toMatchObject(settings);
});

test('only a database that has left its phone is signed out, and it then gets a prefix of its own', async () => {
  const { phone, settings, device } = await aPhone();
  await signOutIfCopied(phone);
  await signOutIfCopied({ ...phone, secrets: { get: () => Promise.reject(new Error('locked')) } });
  const original = await device();
  expect(original.user).toMatchObject({ email: ADMIN });

  await phone.secrets.set('installation', '');
  await signOutIfCopied(phone);
  expect((await device()).user).toBeNull();
  await signInAt(phone, { ...settings, email: ADMIN, password: PASSWORD }, vi.fn());
  expect((await device()).prefix).not.toBe(original.prefix);
});

test('after a sign-out another user signs in over the cable, and sends the work that was left', async () => {
  const { server, phone, settings, device } = await aPhone();
  const usual = await startRelay(server);
  await changeHost(phone, { ...settings, hostUrl: usual.url, cableUrl: server.url });
  usual.stop();
  const customer = await addCustomer(phone);
  await signOut(phone);
  await expect(runSync(phone)).rejects.toMatchObject({ code: 'signed_out' });

  const details = { hostUrl: usual.url, licenseKey: server.licenseKey, email: DRIVER, password: PASSWORD };
  expect(await signInAt(phone, details, vi.fn())).toBe(true);
  await runSync(phone);
  expect(await device()).toMatchObject({ hostUrl: usual.url, cableUrl: server.url, user: { email: DRIVER } });
  expect(await server.store.db.selectFrom('customers').select('id').execute()).toEqual([{ id: customer.id }]);
});

test('a lapsed license keeps no user out, and after its renewal only the new work goes up', async () => {
  const { server, phone, settings, device } = await aPhone();
  const setLastDay = (validUntil) => server.store.db.updateTable('licenses').set({ validUntil }).execute();
  const signInWith = (licenseKey) =>
    signInAt(phone, { ...settings, licenseKey, email: DRIVER, password: PASSWORD }, vi.fn());
  await runSync(phone);
  await setLastDay('2020-01-01');
  await signOut(phone);
  await expect(signInWith('AAAA-BBBB')).rejects.toMatchObject({ field: 'licenseKey' });
  await signInWith(server.licenseKey);
  expect((await device()).user).toMatchObject({ email: DRIVER });
  const customer = await addCustomer(phone);
  await expect(runSync(phone)).rejects.toMatchObject({ code: 'license_required' });

  await setLastDay('2999-12-31');
  const upload = vi.spyOn(phone.host, 'upload');
  await runSync(phone);
  expect(upload.mock.lastCall[1]).toMatchObject([{ id: customer.id }]);
  expect(await server.store.db.selectFrom('customers').select('id').execute()).toEqual([{ id: customer.id }]);

  // A copy of the database has no prefix of its own to sell under.
  await setLastDay('2020-01-01');
  await phone.secrets.set('installation', '');
  for (let attempt = 1; attempt <= 2; attempt++) {
    await expect(signInWith(server.licenseKey)).rejects.toMatchObject({ field: 'licenseKey' });
  }
});

test('a driver signs in over an admin’s unsent edits only by choice', async () => {
  const { server, phone, settings, device } = await aPhone();
  const ask = vi.fn().mockResolvedValue(false);
  const signInAs = (email) => signInAt(phone, { ...settings, email, password: PASSWORD }, vi.fn(), ask);
  const customer = await addCustomer(phone);
  await runSync(phone);
  await addMaster(phone, 'customers', { ...customer, creditLimitCents: 50_000 });
  await server.store.db.deleteFrom('sessions').execute();
  expect(await signInAs(DRIVER)).toBe(false);
  expect((await device()).user).toMatchObject({ email: ADMIN });

  await signInAs(ADMIN);
  await runSync(phone);
  const held = server.store.db.selectFrom('customers').select('creditLimitCents');
  expect(await held.execute()).toEqual([{ creditLimitCents: 50_000 }]);

  await addCustomer(phone, { name: 'Depot Diner' });
  ask.mockResolvedValue(true);
  expect(await signInAs(DRIVER)).toBe(true);
  expect(ask.mock.calls).toEqual([[1], [1]]);
});

test('another company’s host gets no password until the user agrees to the change', async () => {
  const [{ phone, settings, device }, other] = [await aPhone(), await aServer()];
  await runSync(phone);
  const details = { hostUrl: other.url, licenseKey: other.licenseKey, email: ADMIN, password: PASSWORD };
  expect(await signInAt(phone, details, async () => false)).toBe(false);
  expect(await other.store.db.selectFrom('sessions').selectAll().execute()).toEqual([]);
  expect(await device()).toMatchObject(settings);
});
