import { type Company, UNNAMED_COMPANY } from '@route-sales/core';

import { getCompany } from '@/features/records/data/device';
import { saveMaster } from '@/features/records/data/masterRecords';
import type { DataContext, Db } from '@/services/database/database';

export async function companyIsUnnamed(db: Db): Promise<boolean> {
  return (await db.selectFrom('company').select('name').executeTakeFirst())?.name === UNNAMED_COMPANY;
}

export function nameCompany({ database }: DataContext, details: Pick<Company, 'name' | 'taxRate'>): Promise<void> {
  return database.write(async (tx) => saveMaster(tx, 'company', [{ ...(await getCompany(tx)), ...details }]));
}
