import { type Company, RuleError } from '@route-sales/core';

import { getCompany, getDevice, updateDevice } from '@/features/records/data/device';
import { reviseRecord } from '@/features/records/data/masterEdits';
import type { DataContext, Db } from '@/services/database/database';
import type { DeviceRow } from '@/services/database/tables';

export const COUNTERS = ['nextInvoiceNo', 'nextOrderNo', 'nextReturnNo'] as const;

type Counters = Pick<DeviceRow, (typeof COUNTERS)[number]>;
export type CompanyChanges = Partial<Omit<Company, 'id'> & Counters>;

export interface CompanySettings extends Counters, Pick<DeviceRow, 'prefix'> {
  company: Company;
}

export async function getCompanySettings(db: Db): Promise<CompanySettings> {
  const { prefix, nextInvoiceNo, nextOrderNo, nextReturnNo } = await getDevice(db);
  return { company: await getCompany(db), prefix, nextInvoiceNo, nextOrderNo, nextReturnNo };
}

/** A lower counter would issue a number twice. */
async function raiseCounters(tx: Db, wanted: Partial<Counters>): Promise<void> {
  const device = await getDevice(tx);
  for (const counter of COUNTERS) {
    const next = wanted[counter] ?? device[counter];
    if (next === device[counter]) continue;
    if (device.mode === 'synced') throw new RuleError('A synced device keeps its own count', counter);
    if (next < device[counter]) {
      throw new RuleError(`Numbers can be raised, never lowered. Enter ${device[counter]} or more.`, counter);
    }
    await updateDevice(tx, { [counter]: next });
  }
}

export function updateCompany({ database, now }: DataContext, changes: CompanyChanges): Promise<void> {
  return database.write(async (tx) => {
    const stored = await tx.selectFrom('company').selectAll().executeTakeFirstOrThrow();
    await reviseRecord(tx, 'company', stored, changes, now());
    await raiseCounters(tx, changes);
  });
}
