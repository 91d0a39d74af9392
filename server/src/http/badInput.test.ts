import { COMPANY_ROW_ID, LICENSE_HEADER, SYNC_TOKEN_HEADER, UPLOAD_ORDER, newCompany } from '@route-sales/core';
import { aCustomer, anItem } from '@tests/phone';
import { ADMIN, startServer } from '@tests/server';
import { aDevice, aDocument, aPayment, aRouteDay, entryOf, headersOf, saleEntry } from '@tests/uploads';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';

/** As JSON text, since some are past what a JavaScript number can hold. */
const UNSTORABLE = ['"a\\u0000b"', '"a\\ud800b"', '1e400', '1e300', '-1e300', '9223372036854775808', '[[]]', '{"a":1}'];
const DOUBTFUL = ['null', 'true', '""', '-1', '0.5', '2147483648', '9007199254740991', `"${'9'.repeat(3000)}"`];
const BAD_IN_A_URL = [
  '%00',
  '%ED%A0%80',
  '1e400',
  '1e300',
  '-1',
  '9223372036854775808',
  '9007199254740991',
  '1.5',
  "'",
];

const [customer, item] = [aCustomer(), anItem()];
let server, device, headers, operations;

beforeAll(async () => {
  server = await startServer();
  await server.save('customers', [customer]);
  await server.save('items', [item]);
  device = await aDevice(server, ADMIN);
  headers = headersOf(device.credentials);
  // From the API's own description, so that a new route is tried too.
  operations = Object.entries(server.app.swagger().paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ path, method, parameters: [], ...operation })),
  );
});
afterAll(() => server.stop());

async function call(method, url, payload = undefined, extraHeaders = {}) {
  const type = payload === undefined ? {} : { 'content-type': 'application/json' };
  const reply = await server.app.inject({ method, url, payload, headers: { ...headers, ...type, ...extraHeaders } });
  return { status: reply.statusCode, ...reply.json() };
}

/** A value that a JSON schema allows, with every optional property. */
function sampleOf(schema) {
  if (schema.enum ?? schema.anyOf) return schema.enum?.[0] ?? sampleOf(schema.anyOf[0]);
  if (schema.type === 'array') return [];
  if (schema.type === 'object') {
    return Object.fromEntries(Object.entries(schema.properties ?? {}).map(([name, each]) => [name, sampleOf(each)]));
  }
  if (schema.type === 'string') return schema.format === 'uuid' ? randomUUID() : 'ABC';
  return schema.type === 'boolean' ? false : 1;
}

function pathsIn(value, path = []) {
  if (typeof value !== 'object' || value === null) return [path];
  const inner = Object.keys(value).flatMap((key) => pathsIn(value[key], [...path, key]));
  return inner.length > 0 ? inner : [path];
}

function jsonWith(value, path, json) {
  const copy = structuredClone(value);
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = '<here>';
  return JSON.stringify(copy).replace('"<here>"', () => json);
}

const nameOf = (path) => path.findLast((key) => !/^\d+$/.test(key));

test('a bad value in any body gets a 400 that names its field', async () => {
  const posts = operations.filter(({ requestBody }) => requestBody);
  expect(posts.length).toBeGreaterThan(5);
  for (const { path: url, requestBody } of posts) {
    const sample = url === '/sync/upload' ? { records: [{ ...entryOf('items', item), record: undefined }] } : null;
    const body = sample ?? sampleOf(requestBody.content['application/json'].schema);
    for (const path of pathsIn(body).filter((each) => nameOf(each) !== 'record')) {
      for (const json of [...UNSTORABLE, ...DOUBTFUL]) {
        const where = `${url} ${path.join('.')} = ${json.slice(0, 30)}`;
        const { status, message } = await call('POST', url, jsonWith(body, path, json));
        expect.soft(status, where).toBeLessThan(500);
        // A password is only ever hashed, so any text may be tried.
        if (DOUBTFUL.includes(json) || (nameOf(path) === 'password' && json.startsWith('"'))) continue;
        expect
          .soft({ status, message }, where)
          .toEqual({ status: 400, message: expect.stringContaining(nameOf(path)) });
      }
    }
    for (const whole of ['null', '[]', '7', '{"a":', '{"__proto__":{}}', '['.repeat(5000) + ']'.repeat(5000)]) {
      expect
        .soft(await call('POST', url, whole), url)
        .toMatchObject({ status: 400, message: expect.stringMatching(/^body/) });
    }
  }
});

test('a bad value in any address is refused by name, or finds nothing', async () => {
  let refused = 0;
  for (const { path, method, parameters } of operations) {
    const inUrl = parameters.filter((parameter) => parameter.in !== 'header');
    for (const parameter of inUrl) {
      for (const bad of BAD_IN_A_URL) {
        const valueOf = (name) =>
          name === parameter.name ? bad : sampleOf(inUrl.find((each) => each.name === name).schema);
        const url =
          path.replace(/{(\w+)}/g, (_, name) => valueOf(name)) +
          (parameter.in === 'query' ? `?${parameter.name}=${bad}` : '');
        const { status, message } = await call(method, url);
        expect.soft(status, url).toBeLessThan(500);
        if (status !== 400) continue;
        expect.soft(message, url).toMatch(new RegExp(`^(${parameter.name}|request): `));
        refused++;
      }
    }
  }
  expect(refused).toBeGreaterThan(50);
});

test.each(['authorization', LICENSE_HEADER, SYNC_TOKEN_HEADER])('a bad %s header is refused', async (name) => {
  for (const bad of ['', 'ÿþ', "' or 1=1 --", 'x'.repeat(5000)]) {
    expect([401, 403, 409]).toContain((await call('GET', '/sync/download', undefined, { [name]: bad })).status);
  }
});

const SAMPLES = {
  company: () => newCompany({ name: 'Test Distributing' }),
  logo: () => ({ id: COMPANY_ROW_ID, image: 'data:image/png;base64,AAAA' }),
  routes: () => ({ id: randomUUID(), name: 'North', active: true }),
  priceLevels: () => ({ id: randomUUID(), externalRef: null, name: 'Wholesale', percentAdjust: '-5', active: true }),
  customers: () => aCustomer({ taxRates: ['0.08'] }),
  items: () => anItem(),
  levelPrices: () => ({ priceLevelId: randomUUID(), itemId: item.id, price: '1' }),
  customerPrices: () => ({ customerId: customer.id, itemId: randomUUID(), price: '1' }),
  routeDays: () =>
    aRouteDay({
      status: 'settled',
      stops: [{ customerId: customer.id, status: 'skipped', reason: 'Closed' }],
      settlement: {
        ...{ settledAt: new Date().toISOString(), expectedCashCents: 0, expectedChecksCents: 0 },
        ...{ countedCashCents: 0, countedChecksCents: 0, varianceCents: 0 },
      },
    }),
  documents: () => aDocument(customer, { taxRates: ['0.08'] }),
  payments: () => aPayment(aDocument(customer)),
};

const rowsOf = (table) => server.store.db.selectFrom(table).selectAll().execute();

/** One record for each field and value, then a sound sale. Returns each bad record's answer. */
async function uploadWith(kind, values) {
  const cases = pathsIn(SAMPLES[kind]()).flatMap((path) => values.map((json) => ({ path, json })));
  const entries = cases.map(({ path, json }) => jsonWith(entryOf(kind, SAMPLES[kind]()), ['record', ...path], json));
  const sound = JSON.stringify(saleEntry(aDocument(customer, { type: 'order' })));
  const { status, results } = await call('POST', '/sync/upload', `{"records":[${[...entries, sound]}]}`);
  expect([status, results?.at(-1)]).toEqual([200, { status: 'stored' }]);
  return cases.map((each, position) => ({ ...each, result: results[position] }));
}

test.each(UPLOAD_ORDER)(
  'a bad field in %s is rejected by name, stores nothing and blocks no other record',
  async (kind) => {
    const held = async () => [
      (await rowsOf(kind)).filter(({ type }) => type !== 'order'),
      (await rowsOf('accounts')).filter(({ entries }) => entries.length > 0),
    ];
    const before = await held();
    for (const { path, json, result } of await uploadWith(kind, UNSTORABLE)) {
      const expected = { status: 'rejected', message: expect.stringContaining(nameOf(path)) };
      expect.soft(result, `${path.join('.')} = ${json}`).toEqual(expected);
    }
    expect(await held()).toEqual(before);
  },
);

test.each([
  ['nested too deeply to keep', '['.repeat(50_000) + ']'.repeat(50_000), 400, 'records.0.record.lines'],
  ['with a million faults', `[${Array(1_000_000).fill('{}')}]`, 413, '100,000 list entries'],
])('a record %s is refused', async (_, json, status, message) => {
  const body = jsonWith({ records: [saleEntry(aDocument(customer))] }, ['records', 0, 'record', 'lines'], json);
  expect(await call('POST', '/sync/upload', body)).toMatchObject({ status, message: expect.stringContaining(message) });
});

test('a record with many faults is rejected in one short line', async () => {
  const sale = aDocument(customer, { lines: Array(1_000).fill({}) });
  const lines = sale.lines.map((line) => ({ ...line, qty: 'one' }));
  const [{ message }] = await device.upload([saleEntry({ ...sale, lines })]);
  expect(message).toMatch(/^(lines\.\d\.qty: must be a decimal such as "12.5"; ){5}and 995 more$/);
});
