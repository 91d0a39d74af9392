import { chargeCard, checkCard, setCardReader } from '@/features/payments/data/cards';
import { listPendingCards } from '@/features/payments/data/pendingCards';
import { refundCredit, takePayment } from '@/features/payments/data/takePayment';
import { undoPayment } from '@/features/payments/data/undoPayment';
import { type CardReader, NO_ANSWER } from '@/services/cardReader/cardReader';

import type { Phone } from '../world/Phone';
import type { World } from '../world/World';
import type { Command } from './Action';
import { anyCustomer, anyDocument, anyRow } from './selling';

/** Leaves every charge pending at first. Whichever phone asks later hears the same answer. */
const SLOW_READER: CardReader = {
  practiceOnly: false,
  timeoutMs: null,
  charge: async () => NO_ANSWER,
  check: async (cents) => ({ status: cents % 3 === 0 ? 'declined' : 'approved', reference: 'A1' }),
};

/** For an invoice, in full or in part, or on the whole account. */
function anyRequest(world: World, phone: Phone) {
  const { random } = world;
  const invoice = random.chance(0.6) ? anyDocument(world, phone, 'invoice') : undefined;
  const customerId = invoice?.customerId ?? anyCustomer(world, phone)?.id;
  const amountCents = invoice && random.chance(0.5) ? invoice.totalCents : random.between(1, 3_000);
  return customerId && { id: world.newId(), customerId, documentId: invoice?.id ?? null, amountCents };
}

export const PAYING: Command[] = [
  {
    weight: 12,
    async run(world, phone) {
      const request = anyRequest(world, phone);
      if (!request) return;
      const method = world.random.pick(['cash', 'cash', 'cash', 'check', 'check', 'account', 'credit'] as const);
      await takePayment(phone.context, { ...request, method, checkNo: '1042', withCredit: world.random.chance(0.3) });
      return `takes ${request.amountCents} by ${method} (${request.id})`;
    },
  },
  {
    weight: 2,
    async run(world, phone) {
      const pending = world.random.pick(await phone.context.database.read(listPendingCards));
      if (pending)
        return `finds card ${pending.id} ${(await checkCard(phone.context, SLOW_READER, pending.id)).status}`;
      const request = anyRequest(world, phone);
      if (!request) return;
      await setCardReader(phone.context, 'terminal');
      await chargeCard(phone.context, SLOW_READER, request);
      return `charges ${request.amountCents} to a card (${request.id})`;
    },
  },
  {
    weight: 2,
    async run(world, phone) {
      const credit = anyDocument(world, phone, 'return');
      if (!credit) return;
      const refund = { id: world.newId(), amountCents: world.random.between(1, 200) };
      await refundCredit(phone.context, { ...refund, customerId: credit.customerId, documentId: null });
      return `refunds ${refund.amountCents} (${refund.id})`;
    },
  },
  {
    weight: 5,
    async run(world, phone) {
      const payment = anyRow(world, phone, `select id from payments where status = 'approved' order by id`);
      if (payment) await undoPayment(phone.context, payment.id);
      return payment && `undoes payment ${payment.id}`;
    },
  },
];
