import type { TxnType } from '../tables';
import { TXN_TYPES } from '../transactions';
import { type Reply, type Requests, centsAt, decimalAt, refAt, returned } from '../wire/qbxml';
import { children, textAt } from '../wire/xml';

/** A transaction as it stands just before a write that refers to it. */
export interface Snapshot {
  editSequence: string;
  customerRef: string;
  receivablesRef: string;
  openCents: number;
  /** For a credit memo or a payment: what it is applied to, by TxnID. */
  applied: Record<string, number>;
  /** For a payment: the office has given a discount with it. */
  discounted: boolean;
  /** For an order: closed by hand, or invoiced in full. */
  closed: boolean;
  /** For an order: invoiced, in full or in part. */
  invoiced: boolean;
  lines: { lineId: string; itemRef: string; closed: boolean }[];
}

export type Snapshots = Record<string, Snapshot>;

export interface TxnRef {
  type: TxnType;
  txnId: string;
}

const DETAILS: Partial<Record<TxnType, object>> = {
  SalesOrder: { IncludeLineItems: true },
  CreditMemo: { IncludeLinkedTxns: true },
  ReceivePayment: { IncludeLineItems: true },
};

const TYPES = Object.keys(TXN_TYPES) as TxnType[];

export function lookAt(transactions: readonly TxnRef[]): { look: Requests } {
  const look: Requests = {};
  for (const type of TYPES) {
    const txnIds = new Set(transactions.filter((txn) => txn.type === type).map(({ txnId }) => txnId));
    if (txnIds.size > 0) look[`${type}QueryRq`] = { TxnID: [...txnIds], ...DETAILS[type] };
  }
  return { look };
}

export function readSnapshots(replies: readonly Reply[]): Snapshots {
  const entries = TYPES.flatMap((type) =>
    returned(replies, type).map((node): [string, Snapshot] => {
      const { party, ledger } = TXN_TYPES[type];
      const links = [...children(node, 'LinkedTxn'), ...children(node, 'AppliedToTxnRet')];
      const [lines, fullyInvoiced] = [children(node, 'SalesOrderLineRet'), textAt(node, 'IsFullyInvoiced') === 'true'];
      const snapshot = {
        editSequence: textAt(node, 'EditSequence'),
        customerRef: refAt(node, party),
        receivablesRef: refAt(node, 'ARAccountRef'),
        openCents: ledger?.open ? centsAt(node, ledger.open) : 0,
        applied: Object.fromEntries(links.map((link) => [textAt(link, 'TxnID'), Math.abs(centsAt(link, 'Amount'))])),
        discounted: links.some((link) => centsAt(link, 'DiscountAmount') !== 0),
        closed: textAt(node, 'IsManuallyClosed') === 'true' || fullyInvoiced,
        invoiced: fullyInvoiced || lines.some((line) => decimalAt(line, 'Invoiced') !== '0'),
        lines: lines.map((line) => ({
          lineId: textAt(line, 'TxnLineID'),
          itemRef: refAt(line, 'ItemRef'),
          closed: textAt(line, 'IsManuallyClosed') === 'true',
        })),
      };
      return [textAt(node, 'TxnID'), snapshot];
    }),
  );
  return Object.fromEntries(entries);
}
