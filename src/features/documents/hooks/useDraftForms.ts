import {
  type Draft,
  type DraftLine,
  type LineChanges,
  RuleError,
  discountEntry,
  documentLineSchema,
  documentSchema,
  priceEntry,
  quantityEntry,
  textField,
} from '@route-sales/core';
import type { RefObject } from 'react';
import { z } from 'zod';

import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { type EntryForm, useEntryForm } from '@/hooks/useEntryForm';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { SignatureReader } from '@/services/signature/port';
import { askToConfirm } from '@/store/feedback';

import { discardDraft, setDraftDetails } from '../data/drafts';
import { changeLine } from '../data/editLines';
import { signDraft } from '../data/finalize';

type FormOf<Schema extends z.ZodObject> = EntryForm<z.input<Schema>, z.output<Schema>>;

const blankAsNull = z.string().transform((typed) => typed.trim() || null);

const lineSchema = z.object({
  qty: quantityEntry,
  discountPct: z
    .string()
    .transform((typed) => typed.trim() || '0')
    .pipe(discountEntry),
  overridePrice: blankAsNull.pipe(priceEntry.nullable()),
  returnReason: documentLineSchema.shape.returnReason,
});

export function useLineForm(draftId: string, line: DraftLine, onSaved: () => void): FormOf<typeof lineSchema> {
  const context = useDataContext();
  const override = line.priceSource === 'override' ? line.unitPrice : null;
  const initial = {
    qty: line.qty,
    discountPct: line.discountPct === '0' ? '' : line.discountPct,
    overridePrice: override ?? '',
    returnReason: line.returnReason,
  };
  return useEntryForm(lineSchema, initial, async ({ qty, discountPct, overridePrice, returnReason }) => {
    const changes: LineChanges = { qty, returnReason };
    const wantedOverride = overridePrice === line.listPrice ? null : overridePrice;
    if (discountPct !== line.discountPct) changes.discountPct = discountPct;
    if (overridePrice !== override) changes.overridePrice = wantedOverride;
    await changeLine(context, draftId, line.lineNo, changes);
    onSaved();
  });
}

const detailsSchema = z.object({
  type: documentSchema.shape.type,
  poNumber: blankAsNull.pipe(textField('code').nullable()),
  note: blankAsNull.pipe(textField('note').nullable()),
});

export function useDetailsForm(draft: Draft, onSaved: () => void): FormOf<typeof detailsSchema> {
  const context = useDataContext();
  const initial = { type: draft.type, poNumber: draft.poNumber ?? '', note: draft.note ?? '' };
  return useEntryForm(detailsSchema, initial, async (details) => {
    await setDraftDetails(context, draft.id, details);
    onSaved();
  });
}

export function useDiscardDraft({ id, type }: Draft, onDiscarded: () => void): Action<[]> {
  const context = useDataContext();
  const navigation = useRootNavigation();
  return useAction('Could not discard the draft', async () => {
    const confirmed = await askToConfirm({
      title: `Discard this ${type}?`,
      message: 'Its lines will be deleted. It has no number yet, so none is used up.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (!confirmed) return;
    await discardDraft(context, id);
    onDiscarded();
    navigation.goBack();
  });
}

export function useSigning(draftId: string, pad: RefObject<SignatureReader | null>, onSigned: () => void): Action<[]> {
  const context = useDataContext();
  return useAction('Not signed yet', async () => {
    const image = await pad.current?.read();
    if (!image) throw new RuleError('Ask the customer to sign in the box.');
    await signDraft(context, draftId, image);
    onSigned();
  });
}
