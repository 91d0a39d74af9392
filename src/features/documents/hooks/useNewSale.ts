import { documentTitle } from '@route-sales/core';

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
 * Gives the props of a button that starts a sale, whose usual items are read while the finger is still down. A new
 * invoice first offers the orders that wait, so that none is billed twice.
 */
export function useNewSale(customerId: string): (type: 'order' | 'invoice') => SaleLink {
  const context = useDataContext();
  const openEditor = useOpenEditor();
  const { run } = useAction('Could not open the editor', async (type: 'order' | 'invoice') => {
    // The screen's own list is out of date for a moment after an order has been written.
    const { drafts, orders } = await context.database.read((db) => openWorkOf(db, customerId));
    const resumes = drafts.some((draft) => draft.type === type && draft.sourceDocumentId === null);
    const choice = type === 'invoice' && orders.length > 0 && !resumes ? await askWhichOrder(orders) : SEPARATE;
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
