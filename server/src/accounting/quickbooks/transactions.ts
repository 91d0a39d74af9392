import { type LedgerEntry, localDateField } from '@route-sales/core';
import { deleteRows, isAmong, upsertRows } from '@route-sales/sql';

import type { Db } from '../../database/store';
import type { OpenRow, TransactionRow, TxnType } from './tables';
import { derivedId, idInGuid } from './wire/ids';
import { centsAt, refAt } from './wire/qbxml';
import { BadMessage, type XmlNode, textAt } from './wire/xml';

const COMMON_FIELDS = ['TxnID', 'TimeCreated', 'TimeModified', 'TxnDate', 'RefNumber', 'ExternalGUID'];

interface TypeRule {
  party: string;
  /** The fields that add up to its total. */
  totals: string[];
  /** How it stands on a customer's account, and the field that says how much of it is still open. */
  ledger?: { kind: LedgerEntry['kind']; sign: 1 | -1; open?: string };
}

export const TXN_TYPES: Record<TxnType, TypeRule> = {
  Invoice: {
    party: 'CustomerRef',
    totals: ['Subtotal', 'SalesTaxTotal'],
    ledger: { kind: 'invoice', sign: 1, open: 'BalanceRemaining' },
  },
  CreditMemo: {
    party: 'CustomerRef',
    totals: ['TotalAmount'],
    ledger: { kind: 'return', sign: -1, open: 'CreditRemaining' },
  },
  ReceivePayment: {
    party: 'CustomerRef',
    totals: ['TotalAmount'],
    ledger: { kind: 'payment', sign: -1, open: 'UnusedPayment' },
  },
  Check: { party: 'PayeeEntityRef', totals: ['Amount'], ledger: { kind: 'payment', sign: 1 } },
  SalesOrder: { party: 'CustomerRef', totals: ['TotalAmount'] },
};

export function fieldsOf(type: TxnType): string[] {
  const { party, totals, ledger } = TXN_TYPES[type];
  return [...COMMON_FIELDS, party, ...totals, ...(ledger?.open ? [ledger.open] : [])];
}

export type TransactionFacts = Omit<TransactionRow, 'id' | 'addedCents' | 'foundAt'>;

export function readTransaction(type: TxnType, node: XmlNode): TransactionFacts {
  const { party, totals } = TXN_TYPES[type];
  const txnId = textAt(node, 'TxnID');
  if (!/^[\w-]{1,64}$/.test(txnId)) throw new BadMessage('A transaction in the response has no usable TxnID.');
  return {
    type,
    txnId,
    customerRef: refAt(node, party),
    refNumber: textAt(node, 'RefNumber'),
    date: textAt(node, 'TxnDate'),
    cents: totals.reduce((sum, field) => sum + centsAt(node, field), 0),
    deleted: 0,
  };
}

export async function loadKnown(db: Db, ids: readonly string[]): Promise<Map<string, TransactionRow>> {
  const rows = await db
    .selectFrom('quickbooksTransactions')
    .selectAll()
    .where(isAmong(db, 'id', ids))
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

export function saveKnown(db: Db, rows: readonly TransactionRow[]): Promise<void> {
  return upsertRows(db, 'quickbooksTransactions', ['id'], [...new Map(rows.map((row) => [row.id, row])).values()]);
}

/** QuickBooks voids a transaction by zeroing it. */
export function isGone({ deleted, cents, addedCents }: TransactionRow): boolean {
  return deleted === 1 || (cents === 0 && addedCents !== 0);
}

export function dateOf(text: string): string | null {
  return localDateField.safeParse(text).data ?? null;
}

/** Notes how much of each of these invoices or credits is still open. */
export async function saveOpen(db: Db, type: TxnType, nodes: readonly XmlNode[]): Promise<void> {
  const { ledger } = TXN_TYPES[type];
  const field = ledger?.open;
  if (!field) return;
  const rows = nodes.map((node): OpenRow => {
    const { txnId, customerRef, refNumber, date } = readTransaction(type, node);
    return {
      txnId,
      id: idInGuid(textAt(node, 'ExternalGUID')) ?? derivedId('transactions', txnId),
      kind: ledger.kind,
      customerRef,
      number: ledger.kind === 'payment' ? '' : refNumber.slice(0, 20),
      date: dateOf(date),
      dueDate: dateOf(textAt(node, 'DueDate')),
      cents: textAt(node, 'IsPending') === 'true' ? 0 : ledger.sign * centsAt(node, field),
    };
  });
  const distinct = [...new Map(rows.map((row) => [row.txnId, row])).values()];
  const closed = distinct.filter(({ cents }) => cents === 0).map(({ txnId }) => txnId);
  await deleteRows(db, 'quickbooksOpen', ['txnId'], closed);
  await upsertRows(
    db,
    'quickbooksOpen',
    ['txnId'],
    distinct.filter(({ cents }) => cents !== 0),
  );
}
