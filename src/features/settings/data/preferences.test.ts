import { newCompany } from '@route-sales/core';
import { addMaster, sellingPhone } from '@tests/phone';
import { expect, test } from 'vitest';

import { updateDevice } from '@/features/records/data/device';

import { getPreferences, setPreferences } from './preferences';

test("preferences belong to the user, and an admin's lock binds only drivers", async () => {
  const phone = await sellingPhone();
  await addMaster(phone, 'company', newCompany({ name: 'Test Distributing', lockedPriceOverride: false }));
  await setPreferences(phone, { allowPriceOverride: true, defaultDocType: 'order' });
  expect(await phone.database.read(getPreferences)).toMatchObject({ allowPriceOverride: true, locked: [] });

  const user = { id: phone.newId(), email: 'driver@example.com', role: 'driver', routeId: null } as const;
  await phone.database.write((tx) => updateDevice(tx, { user }));
  await setPreferences(phone, { allowPriceOverride: true });
  expect(await phone.database.read(getPreferences)).toMatchObject({
    defaultDocType: 'invoice',
    allowPriceOverride: false,
    locked: ['allowPriceOverride'],
  });
});
