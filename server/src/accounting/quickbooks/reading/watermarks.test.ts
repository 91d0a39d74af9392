import { linkQuickBooks } from '@tests/quickbooks';
import { startServer } from '@tests/server';
import { expect, test } from 'vitest';

test('an edit made in the hour that repeats when daylight saving ends is still read', async () => {
  let now = new Date('2025-11-02T06:50:00Z');
  const server = await startServer({ now: () => now });
  const books = await linkQuickBooks(server.store);
  const first = books.file.addItem('FIRST', '1.00');
  await books.runSession(server.app);
  now = new Date('2025-11-02T07:10:00Z');
  expect(books.file.addItem('SECOND', '1.00').TimeModified < first.TimeModified).toBe(true);
  const { requests } = await books.runSession(server.app);
  expect(requests.find((request) => request.includes('<ItemQueryRq'))).toContain('>2025-11-01T23:50:00<');
  expect(await server.store.db.selectFrom('items').select('id').execute()).toHaveLength(2);
  await server.stop();
});
