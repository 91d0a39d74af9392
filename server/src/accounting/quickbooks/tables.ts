import type { LedgerEntry } from '@route-sales/core';

export type TxnType = 'SalesOrder' | 'Invoice' | 'CreditMemo' | 'ReceivePayment' | 'Check';

export interface ConnectorRow {
  userName: string;
  passwordHash: string;
  ownerId: string;
  fileId: string;
  /** Null until the first session binds the link. */
  companyFile: string | null;
  companyName: string | null;
  /** 1 while the office expects the file under a new path or company name. */
  mayMove: number;
  /** The latest session, which replaces any earlier one. It lives here because any server process may get its calls. */
  ticketHash: string | null;
  session: string | null;
}

/** What QuickBooks last said about a transaction that carries an ExternalGUID or may be a hand-entered copy of ours. */
export interface TransactionRow {
  /** The id of the record that the GUID stands for, or else one derived from the TxnID. */
  id: string;
  type: TxnType;
  txnId: string;
  customerRef: string;
  refNumber: string;
  date: string;
  cents: number;
  /** The total that QuickBooks gave it when it was added, if that answer arrived. */
  addedCents: number | null;
  deleted: number;
  /** When it turned up in QuickBooks although this server had no memory of posting it. */
  foundAt: string | null;
}

/** An unpaid invoice or an unused credit. */
export interface OpenRow extends LedgerEntry {
  txnId: string;
  customerRef: string;
}

export interface QuickBooksTables {
  quickbooksLink: ConnectorRow;
  /** A copy of QuickBooks' lists, as JSON. A staged row has changed since the last publication. */
  quickbooksLists: { kind: string; id: string; data: string; staged: number };
  quickbooksTransactions: TransactionRow;
  quickbooksOpen: OpenRow;
}
