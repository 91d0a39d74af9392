import type { Company } from '@route-sales/core';

import { getCompany } from '@/features/records/data/device';
import { saveMaster } from '@/features/records/data/masterRecords';
import type { DataContext } from '@/services/database/database';

export function nameCompany({ database }: DataContext, details: Pick<Company, 'name' | 'taxRate'>): Promise<void> {
  return database.write(async (tx) => saveMaster(tx, 'company', [{ ...(await getCompany(tx)), ...details }]));
}
