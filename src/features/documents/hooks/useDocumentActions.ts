import { documentTitle, formatCents, textField } from '@route-sales/core';
import { z } from 'zod';

import { useEnsureDay } from '@/features/route/hooks/useEnsureDay';
import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { type EntryForm, useEntryForm } from '@/hooks/useEntryForm';
import { ask, askToConfirm, showToast } from '@/store/feedback';

import { type DocumentView, documentView } from '../data/documentView';
import { startDelivery, startReturn } from '../data/fromDocument';
import { closeOrder, correctInvoice, voidDocument } from '../data/undoDocument';
import { useOpenEditor } from './useOpenEditor';

export type DocumentActions = Record<'deliver' | 'takeBack' | 'correct' | 'makeVoid', Action<[]>>;

/** Resolves to whether the money went back, or to null when the driver keeps the document. */
async function askAboutVoid(view: DocumentView): Promise<boolean | null> {
  const { document, moneyCents, toCardCents, toCashCents, followers } = view;
  const title = `Void ${documentTitle(document)}?`;
  const returnsStand = followers.some(({ status }) => status === 'finalized') ? ' Its returns still stand.' : '';
  const effect = `The ${document.type} keeps its number, and this cannot be undone.${returnsStand}`;
  if (moneyCents === 0) {
    const question = { title, message: effect, confirmLabel: 'Void', cancelLabel: 'Keep it', destructive: true };
    return (await askToConfirm(question)) ? false : null;
  }
  const refunded = document.type === 'return';
  const money = formatCents(moneyCents);
  const asked = refunded ? `Did the ${money} refund come back?` : `Did the ${money} go back to the customer?`;
  const toCard = toCardCents > 0 && `Refund ${formatCents(toCardCents)} on the card terminal.`;
  const toCash = toCashCents > 0 && `${formatCents(toCashCents)} was part of a larger payment and goes back in cash.`;
  const answer = await ask({
    title,
    message: [asked, toCard, toCash, effect].filter(Boolean).join(' '),
    choices: [
      { value: 'back', label: refunded ? 'Yes, it came back' : 'Yes, handed back', variant: 'danger' },
      { value: 'kept', label: refunded ? 'No, they owe it' : 'No, keep as credit', variant: 'danger' },
    ],
    cancelLabel: 'Do not void',
  });
  return answer && answer === 'back';
}

export function useDocumentActions(view: DocumentView): DocumentActions {
  const context = useDataContext();
  const openEditor = useOpenEditor();
  const ensureDay = useEnsureDay();
  const { id } = view.document;
  const title = documentTitle(view.document);
  return {
    deliver: useAction('Could not start the delivery', () => openEditor(() => startDelivery(context, id))),
    takeBack: useAction('Could not start the return', () => openEditor(() => startReturn(context, id))),
    correct: useAction('Could not correct the invoice', async () => {
      const confirmed = await askToConfirm({
        title: `Correct ${title}?`,
        message: 'A return will cancel it in full, and a new invoice will open with the same lines for you to change.',
        confirmLabel: 'Return and rewrite',
      });
      if (!confirmed || !(await ensureDay())) return;
      const { reversal, draftId } = await correctInvoice(context, id);
      await openEditor(async () => draftId);
      showToast(`${documentTitle(reversal)} cancels ${title}`);
    }),
    makeVoid: useAction('Could not void', async () => {
      // The screen's own view is out of date for a moment after a payment.
      const moneyWentBack = await askAboutVoid(await context.database.read((db) => documentView(db, id)));
      if (moneyWentBack !== null) await voidDocument(context, id, moneyWentBack);
    }),
  };
}

const closingSchema = z.object({ reason: textField('note') });
type Closing = z.infer<typeof closingSchema>;

export function useCloseOrderForm(orderId: string, onClosed: () => void): EntryForm<Closing, Closing> {
  const context = useDataContext();
  return useEntryForm(closingSchema, { reason: '' }, async ({ reason }) => {
    await closeOrder(context, orderId, reason);
    onClosed();
  });
}
