import { type DocumentType, documentTitle } from '@route-sales/core';

import { useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { readAhead } from '@/services/database/readAhead';
import { ask } from '@/store/feedback';

import { startDraft } from '../data/drafts';
import { editorSetting } from '../data/editorView';
import { startDelivery } from '../data/fromDocument';
import { type OpenWorkList, openWorkOf } from '../data/openWork';
import { useOpenEditor } from './useOpenEditor';

const SEPARATE = 'separate';

/** Resolves to the id of the order to deliver, to `SEPARATE`, or to null when cancelled. */
function askWhichOrder(orders: OpenWorkList['orders']): Promise<string | null> {
  return ask({
    title: orders.length === 1 ? 'An order is waiting' : `${orders.length} orders are waiting`,
    message: 'A delivery keeps the ordered prices. A separate invoice leaves the order waiting.',
    choices: [
      ...orders.map((order) => ({ value: order.id, label: `Deliver ${documentTitle(order)}` })),
      { value: SEPARATE, label: 'Write a separate invoice', variant: 'secondary' },
    ],
  });
}

export interface SaleLink {
  onPressIn: () => void;
  onPress: () => void;
}

/**
 * Gives the props of a button that starts a sale or a return, whose usual items are read while the finger is still down. A new
 * invoice first offers the orders that wait, so that none is billed twice.
 */
export function useNewSale(customerId: string): (type: DocumentType) => SaleLink {
  const context = useDataContext();
  const openEditor = useOpenEditor();
  async function chooseOrder(): Promise<string | null> {
    // The screen's own list is out of date for a moment after an order has been written.
    const { drafts, orders } = await context.database.read((db) => openWorkOf(db, customerId));
    const resumes = drafts.some((draft) => draft.type === 'invoice' && draft.sourceDocumentId === null);
    return orders.length > 0 && !resumes ? askWhichOrder(orders) : SEPARATE;
  }
  const { run } = useAction('Could not open the editor', async (type: DocumentType) => {
    const choice = type === 'invoice' ? await chooseOrder() : SEPARATE;
    if (choice === null) return;
    await openEditor(() =>
      choice === SEPARATE ? startDraft(context, type, customerId) : startDelivery(context, choice),
    );
  });
  return (type) => ({
    onPressIn: () => void readAhead(context.database, editorSetting, { type, customerId, sourceDocumentId: null }),
    onPress: () => run(type),
  });
}
