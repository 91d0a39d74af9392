import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { HostError } from '@/services/api/host';

import { OtherCompanyError, addressForSession, chooseHost } from './chooseHost';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const after = (ms, outcome) => () => new Promise((resolve) => setTimeout(resolve, ms)).then(outcome);
const answers = (ms, companyId = 'ours') => after(ms, () => ({ companyId }));
const fails = (ms, code = 'unreachable') => after(ms, () => Promise.reject(new HostError(code, `${code} at ${ms}`)));
const SILENT = fails(20_000);

/** What was chosen or thrown, after how long, and which addresses were asked. */
async function choose(hosts) {
  const [asked, startedAt] = [[], Date.now()];
  const connect = (url) => ({ describe: () => (asked.push(url), hosts[url]()) });
  const addresses = { hostUrl: 'usual', cableUrl: hosts.cable ? 'cable' : null, hostCompanyId: 'ours' };
  const result = chooseHost(connect, addresses)
    .catch((error) => error)
    .then((outcome) => ({ outcome, ms: Date.now() - startedAt, asked }));
  await vi.runAllTimersAsync();
  return result;
}

test('a healthy usual address is used, and the cable is not even asked', async () => {
  expect(await choose({ usual: answers(400), cable: answers(5) })).toEqual({
    outcome: 'usual',
    ms: 400,
    asked: ['usual'],
  });
});

test.each([
  ['refuses at once', fails(10), 15],
  ['is silent', SILENT, 1_505],
  ['belongs to another company', answers(10, 'theirs'), 15],
])('the cable is used when the usual address %s', async (_, usual, ms) => {
  expect(await choose({ usual, cable: answers(5) })).toMatchObject({ outcome: 'cable', ms });
});

test('a slow usual address is still used when the cable is silent or another company’s', async () => {
  for (const cable of [SILENT, answers(5, 'theirs')]) {
    expect(await choose({ usual: answers(9_000), cable })).toMatchObject({ outcome: 'usual', ms: 9_000 });
  }
});

test('with no network, an unplugged cable costs three seconds', async () => {
  const outcome = { code: 'unreachable', message: 'unreachable at 10' };
  expect(await choose({ usual: fails(10), cable: SILENT })).toMatchObject({ outcome, ms: 3_010 });
});

test('another company’s host is never chosen', async () => {
  expect((await choose({ usual: answers(10, 'theirs') })).outcome).toBeInstanceOf(OtherCompanyError);
  expect((await choose({ usual: fails(10), cable: answers(5, 'theirs') })).outcome).toMatchObject({ url: 'cable' });
});

test('an app that is too old hears so over the cable', async () => {
  expect((await choose({ usual: fails(10), cable: fails(5, 'protocol') })).outcome.code).toBe('protocol');
});

test.each([
  ['https://sales.example.com', null, 0],
  ['http://127.0.0.1:8080', null, 0],
  ['http://192.168.1.5:8080', null, 1],
  ['https://sales.example.com', 'http://192.168.42.10', 1],
])('an open session at %s with cable %s asks for the company %i times', async (hostUrl, cableUrl, times) => {
  const describe = vi.fn(async () => ({ companyId: 'ours' }));
  expect(await addressForSession(() => ({ describe }), { hostUrl, cableUrl, hostCompanyId: 'ours' })).toBe(hostUrl);
  expect(describe).toHaveBeenCalledTimes(times);
});
