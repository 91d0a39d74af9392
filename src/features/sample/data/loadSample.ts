import { type CatalogKind, newCompany } from '@route-sales/core';

import { getDevice, updateDevice } from '@/features/records/data/device';
import { saveMaster } from '@/features/records/data/masterRecords';
import { LOCAL_ADMIN } from '@/features/setup/data/standalone';
import type { DataContext } from '@/services/database/database';

import { sampleCatalog } from './sampleCatalog';
import { saveSampleHistory } from './sampleHistory';
import { SAMPLE_COMPANY } from './sampleLists';

/** Opens the sample company from first-run setup. A device that is set up already is left alone. */
export function loadSample(context: DataContext): Promise<void> {
  return context.database.write(async (tx) => {
    if ((await getDevice(tx)).mode !== null) return;
    await saveMaster(tx, 'company', [newCompany(SAMPLE_COMPANY)], true);
    const catalog = sampleCatalog(context);
    for (const kind of Object.keys(catalog) as CatalogKind[]) await saveMaster(tx, kind, catalog[kind], true);
    await saveSampleHistory(tx, context, catalog);
    const user = { ...LOCAL_ADMIN, routeId: catalog.routes[0]?.id ?? null };
    await updateDevice(tx, { mode: 'sample', user, premium: true, cardReader: 'practice' });
  });
}
