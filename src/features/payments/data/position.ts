import {
  type Customer,
  type LedgerEntry,
  type PayingPosition,
  RuleError,
  type SalesDocument,
  balanceOf,
  creditsOf,
  debtsOf,
  unpaidCentsOf,
} from '@route-sales/core';

import { accountOf } from '@/features/records/data/accounts';
import { getDevice } from '@/features/records/data/device';
import { getPreferences } from '@/features/settings/data/preferences';
import type { Db } from '@/services/database/database';

import { paymentsOfDocument } from './documentPayments';
import type { StoredPayment } from './paymentRecords';
import { type PendingCard, listPendingCards } from './pendingCards';

export interface PaymentTarget {
  customerId: string;
  /** The document in hand, or null for the whole account. */
  documentId: string | null;
}

export interface Position extends PayingPosition {
  customer: Pick<Customer, 'name' | 'terms'>;
  document: Pick<SalesDocument, 'id' | 'type' | 'number' | 'status' | 'totalCents'> | null;
  /** What is open besides the invoice in hand. A payment of more than that invoice goes on to these. */
  otherDebts: LedgerEntry[];
  /** What has been taken for the document so far. */
  payments: StoredPayment[];
  isSample: boolean;
  /** True while part of the invoice in hand is neither paid nor charged. */
  chargeable: boolean;
  takesCards: boolean;
  /** A card charge that may already have paid these debts. */
  pendingCard: PendingCard | null;
}

/** Practice never pays for a real sale, nor real money for a practice one: the wipe must leave real records whole. */
async function entriesOfKind(
  db: Db,
  customerId: string,
  account: LedgerEntry[],
  isSample: boolean,
): Promise<LedgerEntry[]> {
  const practice = await db
    .selectFrom('documents')
    .select('id')
    .where('customerId', '=', customerId)
    .where('isSample', '=', true)
    .unionAll(db.selectFrom('payments').select('id').where('customerId', '=', customerId).where('isSample', '=', true))
    .execute();
  const practiceIds = new Set(practice.map(({ id }) => id));
  return account.filter(({ id }) => practiceIds.has(id) === isSample);
}

async function takesCards(db: Db, isSample: boolean): Promise<boolean> {
  const { premium, cardReader } = await getDevice(db);
  const hasReader = cardReader === 'terminal' || (cardReader === 'practice' && isSample);
  return premium && hasReader && !(await getPreferences(db)).hideCard;
}

export async function getPosition(db: Db, { customerId, documentId }: PaymentTarget): Promise<Position> {
  const customer = await db
    .selectFrom('customers')
    .select(['name', 'terms', 'creditLimitCents', 'isSample'])
    .where('id', '=', customerId)
    .executeTakeFirst();
  const document = documentId
    ? await db
        .selectFrom('documents')
        .select(['id', 'customerId', 'type', 'number', 'status', 'totalCents', 'isSample'])
        .where('id', '=', documentId)
        .where('customerId', '=', customerId)
        .executeTakeFirst()
    : null;
  if (!customer || document === undefined) throw new RuleError('This sale is no longer on the device');

  const isSample = customer.isSample || Boolean(document?.isSample);
  const account = await accountOf(db, customerId);
  const entries = customer.isSample ? account : await entriesOfKind(db, customerId, account, isSample);
  const open = debtsOf(entries).filter(({ id }) => !document || id === document.id);
  const payments = document ? await paymentsOfDocument(db, document.id) : [];
  const unpaidCents = document ? unpaidCentsOf(document.id, open, payments) : 0;
  const pendingCard = (await listPendingCards(db)).find(
    (card) => card.customerId === customerId && (!document || card.allocations.some(({ id }) => id === document.id)),
  );
  return {
    customer,
    document,
    payments,
    isSample,
    balanceCents: balanceOf(account),
    creditLimitCents: customer.creditLimitCents,
    // An invoice that was charged in full can still be paid.
    debts: open.map((debt) => ({ ...debt, cents: unpaidCents || debt.cents })),
    otherDebts: document ? debtsOf(entries).filter(({ id }) => id !== document.id) : [],
    credits: creditsOf(entries),
    chargeable: unpaidCents > 0,
    takesCards: await takesCards(db, isSample),
    pendingCard: pendingCard ?? null,
  };
}
