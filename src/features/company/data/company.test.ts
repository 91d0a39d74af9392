import { aStop } from '@tests/selling';
import { expect, test } from 'vitest';

import { updateDevice } from '@/features/records/data/device';
import { LOCAL_ADMIN } from '@/features/setup/data/standalone';

import { getCompanySettings, updateCompany } from './company';
import { getLogo, removeLogo, saveLogo } from './logo';

const PICTURE = 'data:image/png;base64,iVBORw0KGgo=';

test('a new tax rate and a raised counter apply to the next invoice', async () => {
  const { phone, sellItem } = await aStop();
  await updateCompany(phone, { taxRate: '0.05', nextInvoiceNo: 500 });
  expect(await sellItem()).toMatchObject({ number: 'R07-500', taxCents: 50 });
});

test('a lowered counter is refused, along with the rest of that save', async () => {
  const { phone, sellItem, read } = await aStop();
  await sellItem();
  await expect(updateCompany(phone, { name: 'Other', nextInvoiceNo: 1 })).rejects.toThrow('Enter 2 or more');
  expect(await read(getCompanySettings)).toMatchObject({ company: { name: 'Test Distributing' }, nextInvoiceNo: 2 });
});

test('only an admin changes the company or its logo', async () => {
  const { phone, read } = await aStop();
  await saveLogo(phone, PICTURE);
  await phone.database.write((tx) => updateDevice(tx, { user: { ...LOCAL_ADMIN, role: 'driver' } }));
  await expect(updateCompany(phone, { taxRate: '0' })).rejects.toThrow('Only an admin');
  await expect(removeLogo(phone)).rejects.toThrow('Only an admin');
  expect(await read(getLogo)).toBe(PICTURE);
});
