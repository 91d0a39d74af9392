import { COMPANY_ROW_ID } from '@route-sales/core';

import { requireMayCreate } from '@/features/records/data/masterEdits';
import { removeMaster, saveMaster } from '@/features/records/data/masterRecords';
import type { DataContext, Db } from '@/services/database/database';

/** A PNG data URL, or null when no logo is set. */
export async function getLogo(db: Db): Promise<string | null> {
  return (await db.selectFrom('logo').select('image').executeTakeFirst())?.image ?? null;
}

/** A picture that the user chose is theirs, even in place of the sample's. */
export function saveLogo({ database }: DataContext, image: string): Promise<void> {
  return database.write(async (tx) => {
    await requireMayCreate(tx, 'logo');
    await saveMaster(tx, 'logo', [{ id: COMPANY_ROW_ID, image }]);
  });
}

export function removeLogo({ database }: DataContext): Promise<void> {
  return database.write(async (tx) => {
    await requireMayCreate(tx, 'logo');
    const logo = await tx.selectFrom('logo').select('isSample').executeTakeFirst();
    if (logo) await removeMaster(tx, 'logo', [COMPANY_ROW_ID], logo.isSample);
  });
}
