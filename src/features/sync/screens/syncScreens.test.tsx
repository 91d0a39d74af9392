import { addEventListener } from '@react-native-community/netinfo';
import { COMPANY_ROW_ID, UNNAMED_COMPANY, newCompany } from '@route-sales/core';
import { act, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '@tests/native/renderApp';
import { freshPhone } from '@tests/phone';
import { aStop } from '@tests/selling';

import { signIn } from '@/features/auth/data/signIn';
import { getDevice, updateDevice } from '@/features/records/data/device';
import { storeMaster } from '@/features/records/data/masterRecords';
import { HostError } from '@/services/api/host';

import { runSync } from '../data/runSync';
import { useSyncStatus } from '../hooks/syncStatus';

// The engine has its own tests, against the real server. These are about what the screens make of its outcomes.
jest.mock('../data/runSync', () => ({ ...jest.requireActual('../data/runSync'), runSync: jest.fn() }));
jest.mock('@/features/auth/data/signIn');
jest.mock('@/services/secrets/secrets', () => ({ secrets: { get: async () => null, set: async () => {} } }));
jest.mock('@/services/api/httpHost', () => ({
  httpHost: (url) => ({ describe: async () => ({ companyId: url.includes('rival') ? 'theirs' : 'ours' }) }),
}));

const DRIVER = { id: COMPANY_ROW_ID, email: 'driver@example.com', role: 'driver', routeId: null };
const JOINED = { mode: 'synced', hostUrl: 'http://10.0.0.5', hostCompanyId: 'ours', licenseKey: 'KEY', user: DRIVER };
const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const shows = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const refuse = (code, message = code) => runSync.mockRejectedValue(new HostError(code, message));
const network = (state) => act(async () => addEventListener.mock.lastCall[0](state));

async function openWithASale(device = {}) {
  const { phone, sellItem } = await aStop({ now: () => new Date(2026, 2, 5, 9) });
  await sellItem();
  await phone.database.write((tx) => updateDevice(tx, { ...JOINED, ...device }));
  renderApp(phone);
  return phone;
}

beforeEach(() => {
  useSyncStatus.setState(useSyncStatus.getInitialState());
  runSync.mockReset().mockResolvedValue();
  signIn.mockReset().mockImplementation(async ({ database }) => {
    await database.write((tx) => updateDevice(tx, { user: DRIVER }));
    return true;
  });
});

test('with no signal the last user is admitted, sees what waits, and syncs when the network returns', async () => {
  refuse('unreachable', 'The host did not answer.');
  await openWithASale();
  await shows('Host out of reach');
  await network({ isConnected: false, type: 'none' });
  await userEvent.press(screen.getByText('Offline'));
  await shows('Invoice R07-1');
  await shows('The host did not answer.');

  await press('Sync now');
  expect(runSync).toHaveBeenCalledTimes(2);
  runSync.mockResolvedValue();
  await network({ isConnected: true, type: 'cellular' });
  expect(runSync).toHaveBeenCalledTimes(3);
  expect(screen.queryByText('The host did not answer.')).toBeNull();
});

test('an ended session asks for a password once, and is not forgotten when the signal goes', async () => {
  refuse('signed_out');
  await openWithASale();
  await shows('1 transaction saved on this device will sync once you sign in.');
  expect(screen.queryByLabelText('Host URL')).toBeNull();
  await press('Keep working offline');
  for (const code of ['unreachable', 'signed_out']) {
    refuse(code);
    await press('Sync now');
    await shows('Your session has ended');
    expect(screen.queryByLabelText('Password')).toBeNull();
  }

  runSync.mockResolvedValue();
  await press('Sign in');
  await userEvent.paste(await screen.findByLabelText('Password'), 'secret');
  await press('Sign in');
  await shows('1 unsynced');
  expect(screen.queryByText('Your session has ended')).toBeNull();
  const remembered = { hostUrl: JOINED.hostUrl, licenseKey: 'KEY', email: DRIVER.email, password: 'secret' };
  expect(signIn).toHaveBeenCalledWith(expect.anything(), remembered, expect.any(Function));
});

test('Settings shows the host, the license and the user, and changing company asks first', async () => {
  const phone = await openWithASale({ licenseValidUntil: '2026-03-08' });
  await userEvent.press(await screen.findByLabelText('Settings'));
  for (const fact of ['http://10.0.0.5 Not encrypted', '3 days left', 'Driver · device prefix R07']) await shows(fact);

  await press('Sign out');
  await shows(/1 unsynced transaction will go up/);
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await press('Change host or license key');
  expect(await phone.database.read(getDevice)).toMatchObject({ user: null, prefix: 'R07', nextInvoiceNo: 2 });

  const typed = { 'Host URL': 'https://rival.example.com', 'E-mail': DRIVER.email, Password: 'secret' };
  for (const [label, value] of Object.entries(typed)) await userEvent.paste(screen.getByLabelText(label), value);
  await press('Sign in');
  await shows('Change to another company?');
  await press('Cancel');
  expect(signIn).not.toHaveBeenCalled();
  await press('Sign in');
  await press('Erase and change');
  await shows('1 unsynced');
});

test('a database restored from another phone sells nothing until it has signed in', async () => {
  await openWithASale({ installationId: COMPANY_ROW_ID });
  await shows('Sign in to start your route.');
  await shows('1 transaction saved on this device will sync once you sign in.');
  expect(screen.queryByText('Keep working offline')).toBeNull();
});

test.each([
  ['license_required', 'License required', /Ask the office to renew/],
  ['protocol', 'An update is needed', 'Update the app.'],
  ['device_revoked', 'The office has revoked this device', /Your work is kept/],
])('%s says what to do, and selling goes on', async (code, title, advice) => {
  refuse(code, 'Update the app.');
  await openWithASale();
  for (const text of [title, advice, '1 unsynced', 'Corner Market']) await shows(text);
});

test('a driver cannot sell before the first download has ended and the company has a name', async () => {
  const phone = await freshPhone();
  await phone.database.write((tx) => updateDevice(tx, JOINED));
  const arrives = (name) => () => phone.database.write((tx) => storeMaster(tx, 'company', [newCompany({ name })]));
  refuse('unreachable');
  renderApp(phone);
  await shows('The host is out of reach');
  expect(screen.queryByLabelText('Customers')).toBeNull();

  let finish;
  runSync.mockImplementation((_, onProgress) => {
    onProgress({ phase: 'download', done: 16_250, total: 65_000 });
    return new Promise((resolve) => (finish = resolve)).then(arrives(UNNAMED_COMPANY));
  });
  await press('Try again');
  await shows('Receiving 16,250 of 65,000');
  await act(async () => finish());
  await shows('Waiting for the office');
  expect(screen.queryByLabelText('Customers')).toBeNull();

  runSync.mockImplementation(arrives('Hilltop Snacks'));
  await press('Check again');
  expect(await screen.findByLabelText('Customers')).toBeOnTheScreen();
});
