import { type Company, type User, newCompany } from '@route-sales/core';

import { updateDevice } from '@/features/records/data/device';
import { saveMaster } from '@/features/records/data/masterRecords';
import type { DataContext } from '@/services/database/database';

/** Standalone and sample modes need no sign-in. */
export const LOCAL_ADMIN: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: '',
  role: 'admin',
  routeId: null,
};

export interface StandaloneSetup extends Pick<Company, 'name' | 'taxRate'> {
  prefix: string;
}

export function setUpStandalone({ database }: DataContext, { prefix, ...company }: StandaloneSetup): Promise<void> {
  return database.write(async (tx) => {
    await saveMaster(tx, 'company', [newCompany(company)]);
    await updateDevice(tx, { mode: 'standalone', prefix, user: LOCAL_ADMIN });
  });
}
