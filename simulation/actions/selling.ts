import { addItem, returnEverything } from '@/features/documents/data/addLines';
import { startDraft } from '@/features/documents/data/drafts';
import { finalizeDraft, signDraft } from '@/features/documents/data/finalize';
import { startDelivery, startReturn } from '@/features/documents/data/fromDocument';
import { closeOrder, correctInvoice, voidDocument } from '@/features/documents/data/undoDocument';
import { markStop } from '@/features/route/data/stops';
import { settleDay } from '@/features/settlement/data/settleDay';

import type { Phone } from '../world/Phone';
import type { World } from '../world/World';
import type { Command } from './Action';

/** Two of these do not fit in one upload. */
const LARGE_SIGNATURE_BYTES = 100_000;

export const anyRow = ({ random }: World, phone: Phone, query: string): any => random.pick(phone.inspector.rows(query));
export const anyCustomer = (world: World, phone: Phone): any =>
  anyRow(world, phone, 'select id, name, phone from customers order by name, id');
export const anyItem = (world: World, phone: Phone): any =>
  anyRow(world, phone, 'select id, code, "basePrice" from items order by code, id');
export const anyDocument = (world: World, phone: Phone, type: string): any =>
  anyRow(world, phone, `select * from documents where type = '${type}' and status = 'finalized' order by id`);

async function finalize({ random }: World, { context }: Phone, draftId: string): Promise<string> {
  if (random.chance(0.25)) {
    const image = random.bytes(random.chance(0.2) ? LARGE_SIGNATURE_BYTES : 30).toString('base64');
    await signDraft(context, draftId, `data:image/png;base64,${image}`);
  }
  const { id, type, number, customerName, totalCents } = await finalizeDraft(context, draftId);
  return `${type} ${number} (${id}) of ${totalCents} for ${customerName}`;
}

async function fillDraft(
  world: World,
  phone: Phone,
  type: 'order' | 'invoice' | 'return',
): Promise<string | undefined> {
  const [customer, item] = [anyCustomer(world, phone), anyItem(world, phone)];
  if (!customer || !item) return;
  const draftId = await startDraft(phone.context, type, customer.id);
  await addItem(phone.context, draftId, { itemId: item.id, qty: world.random.pick(['1', '2', '2.5', '12']) });
  return draftId;
}

const write = (weight: number, type: 'order' | 'invoice' | 'return'): Command => ({
  weight,
  async run(world, phone) {
    const draftId = await fillDraft(world, phone, type);
    return draftId && `writes ${await finalize(world, phone, draftId)}`;
  },
});

export const SELLING: Command[] = [
  write(14, 'invoice'),
  write(6, 'order'),
  write(2, 'return'),
  { weight: 2, run: async (world, phone) => (await fillDraft(world, phone, 'invoice')) && 'leaves a draft' },
  {
    weight: 2,
    async run(world, phone) {
      const draft = anyRow(world, phone, 'select id from drafts order by id');
      return draft && `finishes ${await finalize(world, phone, draft.id)}`;
    },
  },
  {
    weight: 5,
    async run(world, phone) {
      const order = anyDocument(world, phone, 'order');
      if (!order) return;
      return `delivers ${order.number} on ${await finalize(world, phone, await startDelivery(phone.context, order.id))}`;
    },
  },
  {
    weight: 4,
    async run(world, phone) {
      const order = anyDocument(world, phone, 'order');
      if (order) await closeOrder(phone.context, order.id, `Closed by ${phone.name}`);
      return order && `closes order ${order.number}`;
    },
  },
  {
    weight: 4,
    async run(world, phone) {
      const invoice = anyDocument(world, phone, 'invoice');
      if (!invoice) return;
      const draftId = await startReturn(phone.context, invoice.id);
      if (world.random.chance(0.5)) await returnEverything(phone.context, draftId);
      else await addItem(phone.context, draftId, { itemId: JSON.parse(invoice.lines)[0].itemId });
      return `takes back from ${invoice.number} on ${await finalize(world, phone, draftId)}`;
    },
  },
  {
    weight: 1,
    async run(world, phone) {
      const invoice = anyDocument(world, phone, 'invoice');
      if (invoice) await correctInvoice(phone.context, invoice.id);
      return invoice && `corrects ${invoice.number}`;
    },
  },
  {
    weight: 8,
    async run(world, phone) {
      const unsent = `select id, type, number from documents join outbox using (id) where not "reachedHost" order by id`;
      const document = anyRow(world, phone, unsent) ?? anyDocument(world, phone, 'invoice');
      if (document) await voidDocument(phone.context, document.id, world.random.chance(0.5));
      return document && `voids ${document.type} ${document.number}`;
    },
  },
  {
    weight: 2,
    async run(world, phone) {
      const customer = anyCustomer(world, phone);
      if (customer) await markStop(phone.context, customer.id, 'skipped', 'Shut');
      return customer && `skips ${customer.name}`;
    },
  },
  {
    weight: 3,
    async run(world, phone) {
      const day = anyRow(world, phone, `select id from "routeDays" where status = 'open'`);
      const counts = { countedCashCents: world.random.between(0, 20_000), countedChecksCents: 0 };
      await settleDay(phone.context, day.id, counts);
      return 'settles its day';
    },
  },
];
