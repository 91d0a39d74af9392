import { linkedOffice } from '@tests/quickbooks/office';
import { aPayment } from '@tests/quickbooks/sales';
import { expect, test, vi } from 'vitest';

import { buildProgram } from '../cli/program';

const office = linkedOffice();
const { run, arrive, invoice, posted } = office;

async function quickbooks(...args) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  try {
    await buildProgram((work) => work(office.server.store)).parseAsync(['quickbooks', ...args], { from: 'user' });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}

test('status explains what is held, and retry and already-entered release it', async () => {
  const sales = ['1', '2', '3'].map((qty) => invoice(qty));
  office.refuse('InvoiceAdd', 3171, 'Closed.\u009b');
  await arrive(...sales);
  await run();
  const status = await quickbooks('status');
  expect(status).toContain(`  Invoice ${sales[0].number}, Shop (${sales[0].id})\n    Its date is in a closed`);
  expect(status).not.toContain('\u009b');

  office.file.intercept = null;
  await quickbooks('already-entered', sales[2].id);
  expect(await quickbooks('retry', sales[1].id)).toBe('1 record will be tried on the next run.');
  await run();
  expect(posted()).toEqual(['Invoice 2160']);
  await quickbooks('retry');
  await run();
  expect(posted()).toEqual(['Invoice 2160', 'Invoice 1080']);
  await expect(quickbooks('retry', sales[0].id)).rejects.toThrow('No held record');
  await expect(quickbooks('already-entered', sales[0].id)).rejects.toThrow('not waiting');
  await expect(quickbooks('already-entered', 'R07-1')).rejects.toThrow('has the id R07-1');
});

test('set chooses an account by name', async () => {
  await expect(quickbooks('set', 'deposit', 'Checking')).rejects.toThrow('receivables, deposits');
  await expect(quickbooks('set', 'deposits', 'Sales')).rejects.toThrow('Undeposited Funds; Checking');
  await quickbooks('set', 'deposits', 'checking');
  expect(await quickbooks('status')).toContain('(deposits): Checking');
  await arrive(aPayment('cash', office.customer, 100));
  await run();
  expect([...office.file.txns.values()][0].DepositToAccountRef.ListID).toBe(office.file.find('Checking').ListID);
});

test('moved accepts the same company under a new path, once, and never another company', async () => {
  const at = (path, name = office.file.name) => run({ file: { ...office.file, path, name } });
  expect((await at('D:\\New.qbw')).error).toContain('quickbooks moved');
  await quickbooks('moved');
  expect((await at('D:\\Other.qbw', 'Other')).error).toContain('linked to');
  expect((await at('D:\\New.qbw')).error).toBeNull();
  expect((await at('E:\\Copy.qbw')).error).toContain('linked to');
});
