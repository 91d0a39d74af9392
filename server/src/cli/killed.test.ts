import { aCustomer } from '@tests/phone';
import { startServer } from '@tests/server';
import { installedServer } from '@tests/serverProcess';
import { aDevice, aDocument, aPayment } from '@tests/uploads';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';

import { openStore } from '../database/store';

const KILLS = 50;

test(
  `killing the server ${KILLS} times during uploads loses no acknowledged record`,
  { timeout: 300_000 },
  async () => {
    const installed = await installedServer();
    onTestFinished(() => installed.remove());
    const setUp = await startServer({ location: installed.location });
    const customer = aCustomer();
    await setUp.save('customers', [customer]);
    const senders = await Promise.all([1, 2, 3].map(async () => ({ device: await aDevice(setUp), unanswered: null })));
    // With no other connection open, each start has to recover the database by itself.
    await setUp.stop();

    const acknowledged = [];
    const newSales = () =>
      Array.from({ length: 5 }, () => aDocument(customer)).flatMap((sale) => [sale, aPayment(sale)]);
    /** As a phone does, it sends again what got no answer, and never what did. */
    async function sendNext(sender, url) {
      sender.device.url = url;
      sender.unanswered ??= newSales();
      await sender.device.send(...sender.unanswered);
      acknowledged.push(...sender.unanswered);
      sender.unanswered = null;
    }

    for (let kills = 0; kills < KILLS; kills++) {
      const { url, kill } = await installed.serve();
      const before = acknowledged.length;
      const sending = senders.map(async (sender) => {
        for (;;) await sendNext(sender, url);
      });
      const failures = Promise.allSettled(sending);
      await expect.poll(() => acknowledged.length, { interval: 1, timeout: 30_000 }).toBeGreaterThan(before);
      await setTimeout(kills % 25);
      await kill();
      expect(await failures).toMatchObject(senders.map(() => ({ reason: { code: 'unreachable' } })));
    }
    const { url } = await installed.serve();
    for (const sender of senders) await sendNext(sender, url);

    const store = await openStore(installed.location);
    onTestFinished(() => store.close());
    const idsIn = (table) => store.db.selectFrom(table).select('id').execute();
    const held = [...(await idsIn('documents')), ...(await idsIn('payments'))];
    expect(held.map(({ id }) => id).sort()).toEqual(acknowledged.map(({ id }) => id).sort());
    // Every invoice was paid, so one that was half stored or counted twice would leave something open.
    expect(await store.db.selectFrom('accounts').select(['balanceCents', 'entries']).execute()).toEqual([
      { balanceCents: 0, entries: [] },
    ]);
  },
);
