import { expect, test } from 'vitest';

import { sendInBatches } from './batches';
import { packLines, unpackLines } from './upload';

const entry = (record) =>
  ({ kind: 'documents', id: 'id', revision: 1, editedSince: 0, beforeJoin: false, record }) as const;
const invoices = (count, fields = {}) =>
  Array.from({ length: count }, () => entry({ lines: Array(20).fill({}), ...fields }));

async function batchSizes(entries, elapsedMs) {
  const sizes = [];
  await sendInBatches(entries, async (batch) => (sizes.push(batch.length), elapsedMs));
  return sizes;
}

test('batches grow on a quick link, stay small on a slow one, and always hold a record', async () => {
  expect(await batchSizes(invoices(220), 50)).toEqual([7, 172, 41]);
  expect(await batchSizes(invoices(20), 2_000)).toEqual([7, 7, 6]);
  expect(await batchSizes(invoices(2, { signature: 'x'.repeat(300_000) }), 50)).toEqual([1, 1]);
  expect(await batchSizes([], 50)).toEqual([]);
});

test('the likely batch is the next after a quick answer, and a slow link is offered one only once', async () => {
  async function sending(elapsedMs) {
    const [batches, offers] = [[], []];
    await sendInBatches(invoices(220), async (batch, _, likelyNext) => {
      batches.push(batch);
      offers.push(likelyNext());
      return elapsedMs;
    });
    expect(new Set(batches.flat()).size).toBe(220);
    return offers.filter(({ length }) => length > 0).map((offer) => batches.includes(offer));
  }
  expect(await sending(50)).toEqual([true, true]);
  expect(await sending(2_000)).toEqual([false]);
});

test('lines sent as columns arrive as they were, optional fields included', () => {
  const sent = entry({
    lines: [
      { lineNo: 1, qty: '2', taxable: false },
      { lineNo: 4, qty: '1', taxable: true, sourceLineNo: 2 },
    ],
  });
  expect(unpackLines(JSON.parse(JSON.stringify(packLines(sent))))).toEqual(sent);
  expect(packLines(entry({ lines: JSON.stringify(sent.record.lines) }))).toEqual(packLines(sent));
  expect(unpackLines(sent)).toBe(sent);
});
