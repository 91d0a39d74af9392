import { RuleError, centsToDecimal } from '@route-sales/core';
import { balance, markSynced, pay, requestFor, sellFor, storedPayments } from '@tests/paying';
import { addCustomer, sellingPhone } from '@tests/phone';
import { takeBack } from '@tests/selling';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { voidDocument } from '@/features/documents/data/undoDocument';
import { customerBalanceCents } from '@/features/records/data/accounts';
import { updateDevice } from '@/features/records/data/device';
import { terminalReader } from '@/services/cardReader/terminalReader';

import { chargeCard } from './cards';
import { refundCredit } from './takePayment';
import { undoPayment } from './undoPayment';

// The independent ledger is `book.owed`: one number, moved only by what changed hands. It knows nothing of
// postings or allocations. `book.money` remembers the payments that could still be handed back.
const pickFrom = (list, pick) => list[pick % list.length];

const STEPS = {
  async sale({ phone, customer, book }, { cents }) {
    book.documents.push({ ...(await sellFor(phone, customer, centsToDecimal(cents))), effect: cents });
    book.owed += cents;
  },
  async order({ phone, customer, book }, { cents }) {
    book.documents.push({ ...(await sellFor(phone, customer, centsToDecimal(cents), 'order')), effect: 0 });
  },
  async looseReturn({ phone, customer, book }, { cents }) {
    book.documents.push({ ...(await sellFor(phone, customer, centsToDecimal(cents), 'return')), effect: -cents });
    book.owed -= cents;
  },
  async fullReturn({ phone, book }, { pick }) {
    const invoice = pickFrom(
      book.documents.filter(({ effect }) => effect > 0),
      pick,
    );
    if (!invoice) return;
    book.documents.push({ ...(await takeBack(phone, invoice.id)), effect: -invoice.effect });
    book.owed -= invoice.effect;
  },
  async payment({ phone, customer, book }, { cents, pick, flag, method }) {
    const target = pickFrom([...book.documents.filter(({ effect }) => effect > 0), customer], pick);
    const { id } = await pay(phone, target, method, cents, { withCredit: flag });
    const received = method === 'cash' || method === 'check' ? cents : 0;
    book.money.push({ id, received });
    book.owed -= received;
  },
  async card({ phone, customer, book }, { cents, flag }) {
    const reader = terminalReader(async () => ({ status: flag ? 'approved' : 'declined', reference: null }));
    const { id } = await chargeCard(phone, reader, requestFor(phone, customer, 'card', cents));
    if (!flag) return;
    book.money.push({ id, received: cents });
    book.owed -= cents;
  },
  async refund({ phone, customer, book }, { cents }) {
    const { id } = await refundCredit(phone, requestFor(phone, customer, 'cash', cents));
    book.money.push({ id, received: -cents });
    book.owed += cents;
  },
  async undo({ phone, book }, { pick, flag }) {
    const payment = pickFrom(book.money, pick);
    if (!payment) return;
    if (flag) await markSynced(phone, payment.id);
    await undoPayment(phone, payment.id);
    book.owed += payment.received;
    payment.received = 0;
  },
  async voidKeepingMoney({ phone, book }, { pick }) {
    const document = pickFrom(book.documents, pick);
    if (!document) return;
    await voidDocument(phone, document.id, false);
    book.owed -= document.effect;
    document.effect = 0;
  },
  async paidSaleHandedBack({ phone, customer }, { cents, flag }) {
    const invoice = await sellFor(phone, customer, centsToDecimal(cents));
    const { id } = await pay(phone, invoice, 'cash', Math.ceil(cents / 2), { withCredit: false });
    if (flag) await markSynced(phone, id);
    await voidDocument(phone, invoice.id, true);
  },
};

const step = fc.record({
  name: fc.constantFrom('sale', 'sale', 'payment', 'payment', ...Object.keys(STEPS)),
  cents: fc.integer({ min: 1, max: 20_000 }),
  pick: fc.nat(50),
  flag: fc.boolean(),
  method: fc.constantFrom('cash', 'check', 'account', 'credit'),
});

test("after any sales, returns, voids and payments, the balance equals an independent ledger's", async () => {
  let [done, refused] = [0, 0];
  const property = fc.asyncProperty(
    fc.integer({ min: -5_000, max: 20_000 }),
    fc.array(step, { minLength: 15, maxLength: 30 }),
    async (openingBalanceCents, steps) => {
      const phone = await sellingPhone();
      await phone.database.write((tx) => updateDevice(tx, { premium: true, cardReader: 'terminal' }));
      const customer = await addCustomer(phone, { openingBalanceCents });
      const book = { owed: openingBalanceCents, documents: [], money: [] };
      for (const { name, ...values } of steps) {
        await STEPS[name]({ phone, customer, book }, values).then(
          () => done++,
          (error) => (error instanceof RuleError ? refused++ : Promise.reject(error)),
        );
        expect(await balance(phone, customer)).toBe(book.owed);
      }
      const listed = await phone.database.read((db) =>
        db.selectFrom('customers').select(customerBalanceCents.as('cents')).execute(),
      );
      expect(listed).toEqual([{ cents: book.owed }]);
      const held = (await storedPayments(phone))
        .filter(({ status, method }) => status === 'approved' && method !== 'account')
        .reduce((sum, { amountCents }) => sum + amountCents, 0);
      expect(held).toBe(book.money.reduce((sum, { received }) => sum + received, 0));
      await phone.database.close();
    },
  );
  await fc.assert(property, { numRuns: 40 });
  expect(done).toBeGreaterThan(refused * 3);
});
