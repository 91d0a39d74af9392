import { Platform } from 'react-native';
import { gunzipSync, gzipSync } from 'node:zlib';

import { httpHost } from './httpHost';

/** What React Native's networking makes of a request: see NetworkingModule.kt and RCTNetworking.mm. */
function onTheWire({ data, headers }) {
  const encoding = headers['content-encoding'];
  if (Platform.OS === 'ios') return { encoding, bytes: Buffer.from(data) };
  return typeof data === 'string' ? { encoding, bytes: gzipSync(data) } : { bytes: Buffer.from(data) };
}

const credentials = { token: 'token', licenseKey: 'KEY', syncToken: 'sync' };
const text = 'Café 🚚 '.repeat(500);
const [login, records] = [{ email: 'a@example.com', password: text }, [{ kind: 'routes', record: { name: text } }]];

test.each([
  ['a sign-in', (host) => host.login(login), login],
  ['an upload', (host) => host.upload(credentials, records), { records }],
])('%s leaves a phone compressed once, and marked as such', async (_, call, body) => {
  let sent;
  const host = httpHost('https://host.invalid', async (request) => {
    sent = onTheWire(request);
    return { status: 401, data: { code: 'signed_out', message: 'Sign in again' } };
  });
  await expect(call(host)).rejects.toMatchObject({ code: 'signed_out' });
  expect(sent.encoding).toBe('gzip');
  expect(sent.bytes.length).toBeLessThan(200);
  expect(JSON.parse(gunzipSync(sent.bytes).toString())).toEqual(body);
});

test.each([
  [502, 'The host is not running just now'],
  [200, 'did not answer as a Route Sales host'],
])('a web page with the status %i says: %s', async (status, message) => {
  const host = httpHost('https://host.invalid', async () => ({ status, data: '<html></html>' }));
  await expect(host.describe()).rejects.toThrow(message);
});
