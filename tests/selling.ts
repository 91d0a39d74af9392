import { balanceOf } from '@route-sales/core';

import { addItem, returnEverything } from '@/features/documents/data/addLines';
import { discardDraft, startDraft } from '@/features/documents/data/drafts';
import { changeLine } from '@/features/documents/data/editLines';
import { finalizeDraft } from '@/features/documents/data/finalize';
import { startReturn } from '@/features/documents/data/fromDocument';
import { accountOf } from '@/features/records/data/accounts';
import { getPreferences, setPreferences } from '@/features/settings/data/preferences';

import { addItem as addCatalogueItem, addCustomer, sellingPhone } from './phone';

/** Lines are `{ itemId, qty, discountPct?, overridePrice?, returnReason? }`, each on a line of its own. */
export async function fillDraft(phone, draftId, lines) {
  for (const { itemId, qty, discountPct, overridePrice, returnReason } of lines) {
    const draft = await addItem(phone, draftId, { itemId, qty: String(qty), separate: true });
    if ((discountPct ?? overridePrice ?? returnReason) === undefined) continue;
    await changeLine(phone, draftId, draft.lines[0].lineNo, { discountPct, overridePrice, returnReason });
  }
  return draftId;
}

/** A refused sale leaves no draft behind for the next one to resume. */
async function fillAndFinalize(phone, draftId, lines) {
  try {
    await (lines ? fillDraft(phone, draftId, lines) : returnEverything(phone, draftId));
    return await finalizeDraft(phone, draftId);
  } catch (error) {
    await discardDraft(phone, draftId);
    throw error;
  }
}

/** Writes and finalizes a document through the real commands. An override turns that preference on. */
export async function sell(phone, { type = 'invoice', customerId, lines }: any) {
  if (lines.some((line) => line.overridePrice != null)) {
    const { allowPriceOverride } = await phone.database.read(getPreferences);
    if (!allowPriceOverride) await setPreferences(phone, { allowPriceOverride: true });
  }
  return fillAndFinalize(phone, await startDraft(phone, type, customerId), lines);
}

/** A return against an invoice: of the lines given, or of all that is left. */
export async function takeBack(phone, invoiceId, lines?) {
  return fillAndFinalize(phone, await startReturn(phone, invoiceId), lines);
}

/** A selling phone with one customer and one item, and short ways to read it. */
export async function aStop({ customer: customerFields = {}, item: itemFields = {}, ...options } = {}) {
  const phone = await sellingPhone(options);
  const customer = await addCustomer(phone, customerFields);
  const item = await addCatalogueItem(phone, itemFields);
  const read = (query, ...args) => phone.database.read((db) => query(db, ...args));
  return {
    ...{ phone, customer, item, read },
    sellItem: (qty = 1, type = 'invoice', line = {}) =>
      sell(phone, { type, customerId: customer.id, lines: [{ itemId: item.id, qty, ...line }] }),
    draftOf: async (qty = 1, type = 'invoice') =>
      fillDraft(phone, await startDraft(phone, type, customer.id), [{ itemId: item.id, qty }]),
    balance: async () => balanceOf(await read(accountOf, customer.id)),
  };
}
