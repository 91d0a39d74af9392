import { addPayment } from '@/features/payments/data/paymentRecords';
import { findOpenDay } from '@/features/route/data/openDay';

export const openDayId = async (phone) => (await phone.database.read(findOpenDay)).id;

/** A payment on the customer's account, for no invoice in particular unless `fields` say so. */
export function collect(phone, customerId, method, amountCents, fields = {}) {
  const payment = { customerId, documentId: null, method, amountCents, isSample: false, ...fields };
  return phone.database.write((tx) => addPayment(tx, phone, payment));
}
