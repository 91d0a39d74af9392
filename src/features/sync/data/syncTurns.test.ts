import { setImmediate as tick } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';

import { deferredHost } from './deferredHost';
import { syncTurns } from './syncTurns';

test('requests made together share a run, and all that come during it share one more', async () => {
  const [turns, finishers] = [syncTurns(), []];
  const ask = (times) =>
    Array.from({ length: times }, () => turns.request(() => new Promise((finish) => finishers.push(finish))));
  ask(3);
  await tick();
  const later = ask(20);
  await tick();
  expect(finishers).toHaveLength(1);
  finishers[0]();
  await tick();
  finishers[1]();
  await Promise.all(later);
  expect(finishers).toHaveLength(2);
});

test('an interruption ends a stalled run, drops the waiting one, and holds the next back until it is over', async () => {
  const [turns, events] = [syncTurns(), []];
  const stalled = { upload: () => new Promise(() => {}) };
  turns.request((stop) =>
    deferredHost(async () => stalled, stop)
      .upload()
      .catch(({ code }) => events.push(code)),
  );
  await tick();
  turns.request(async () => events.push('dropped'));
  turns.interrupt(() => tick().then(() => events.push('signed out')));
  await turns.request(async () => events.push('next'));
  expect(events).toEqual(['unreachable', 'signed out', 'next']);
});

test('a run stopped while it looks for the host sends nothing', async () => {
  const [stopper, host] = [new AbortController(), { upload: vi.fn() }];
  const sent = deferredHost(() => tick(host), stopper.signal).upload();
  stopper.abort();
  await expect(sent).rejects.toThrow('interrupted');
  await tick();
  expect(host.upload).not.toHaveBeenCalled();
});
