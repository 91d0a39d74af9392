import { BLANK_DRAFT, type Draft, type DraftBody, type DocumentType, RuleError, isBlank } from '@route-sales/core';
import { upsertRows } from '@route-sales/sql';

import type { DataContext, Database, Db } from '@/services/database/database';
import type { DraftRow } from '@/services/database/tables';

export type DraftStart = Pick<Draft, 'type' | 'customerId' | 'sourceDocumentId'>;

export function draftOf({ id, type, customerId, sourceDocumentId, body }: DraftRow): Draft {
  return { ...(body as DraftBody), id, type, customerId, sourceDocumentId };
}

export async function findDraft(db: Db, id: string): Promise<Draft | null> {
  const row = await db.selectFrom('drafts').selectAll().where('id', '=', id).executeTakeFirst();
  return row ? draftOf(row) : null;
}

export async function hasDraft(db: Db, id: string): Promise<boolean> {
  return (await db.selectFrom('drafts').select('id').where('id', '=', id).executeTakeFirst()) !== undefined;
}

export async function getDraft(db: Db, id: string): Promise<Draft> {
  const draft = await findDraft(db, id);
  if (!draft) throw new RuleError('This draft has been finalized or discarded');
  return draft;
}

export async function findResumable(db: Db, { type, customerId, sourceDocumentId }: DraftStart): Promise<Draft | null> {
  const row = await db
    .selectFrom('drafts')
    .selectAll()
    .where('type', '=', type)
    .where('customerId', '=', customerId)
    .where('sourceDocumentId', 'is', sourceDocumentId)
    .orderBy('updatedAt', 'desc')
    .executeTakeFirst();
  return row ? draftOf(row) : null;
}

export function blankDraft(context: DataContext, start: DraftStart): Draft {
  return { ...BLANK_DRAFT, ...start, id: context.newId() };
}

export async function storeDraft(tx: Db, context: DataContext, draft: Draft): Promise<void> {
  const { id, type, customerId, sourceDocumentId, ...body } = draft;
  const row = { id, type, customerId, sourceDocumentId, updatedAt: context.now().toISOString(), body };
  await upsertRows(tx, 'drafts', ['id'], [row satisfies DraftRow]);
}

export async function deleteDraft(tx: Db, id: string): Promise<void> {
  await tx.deleteFrom('drafts').where('id', '=', id).execute();
}

export interface EditingContext extends DataContext {
  /** Hears of an accepted edit while the disk is still busy with it, and of the draft as it was if saving fails. */
  showDraft?: (draft: Draft) => void;
}

const lastEdits = new WeakMap<Database, { draft: Draft; writes: number }>();

/** Spares a long draft being read and parsed again after each edit, unless something else has written a draft since. */
export async function currentDraft(db: Db, database: Database, id: string): Promise<Draft | null> {
  const last = lastEdits.get(database);
  return last?.draft.id === id && last.writes === database.writesTo('drafts') ? last.draft : findDraft(db, id);
}

/** One edit, read and saved in one transaction, so that edits made in quick succession each count. */
export async function editDraft(
  context: EditingContext,
  id: string,
  edit: (draft: Draft, tx: Db) => Draft | Promise<Draft>,
): Promise<Draft> {
  const { database } = context;
  let replaced: Draft | null = null;
  try {
    const saved = await database.write(async (tx) => {
      const before = (await currentDraft(tx, database, id)) ?? (await getDraft(tx, id));
      const draft = await edit(before, tx);
      if (draft !== before) {
        replaced = before;
        context.showDraft?.(draft);
        await storeDraft(tx, context, draft);
      }
      return { draft, writes: database.writesTo('drafts') };
    });
    lastEdits.set(database, saved);
    return saved.draft;
  } catch (error) {
    if (replaced) context.showDraft?.(replaced);
    throw error;
  }
}

export async function checkCanSellTo(db: Db, customerId: string): Promise<void> {
  const customer = await db
    .selectFrom('customers')
    .select(['name', 'active'])
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow();
  if (!customer.active) throw new RuleError(`${customer.name} is inactive. Make the customer active to sell to them.`);
}

/** Returns the id of the customer's unfinished draft of that type, or of a new one. */
export function startDraft(context: DataContext, type: DocumentType, customerId: string): Promise<string> {
  return context.database.write(async (tx) => {
    const start = { type, customerId, sourceDocumentId: null };
    const unfinished = await findResumable(tx, start);
    if (unfinished) return unfinished.id;
    if (type !== 'return') await checkCanSellTo(tx, customerId);
    const draft = blankDraft(context, start);
    await storeDraft(tx, context, draft);
    return draft.id;
  });
}

export function discardDraft({ database }: DataContext, id: string): Promise<void> {
  return database.write((tx) => deleteDraft(tx, id));
}

export function discardIfBlank({ database }: DataContext, id: string): Promise<void> {
  return database.write(async (tx) => {
    const draft = await findDraft(tx, id);
    if (draft && isBlank(draft)) await deleteDraft(tx, id);
  });
}

export type DraftDetails = Pick<Draft, 'type' | 'poNumber' | 'note'>;

export function setDraftDetails(context: DataContext, id: string, details: Partial<DraftDetails>): Promise<Draft> {
  return editDraft(context, id, (draft) => {
    const { type = draft.type } = details;
    if (type === draft.type) return { ...draft, ...details };
    if (draft.sourceDocumentId !== null || [type, draft.type].includes('return')) {
      throw new RuleError('Only a new order or invoice can change its type', 'type');
    }
    return { ...draft, ...details, signature: null };
  });
}
