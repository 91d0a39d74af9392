import { loadLink } from '../../link';
import { clearList, stage } from '../lists';
import { meansAbsent } from '../posting/refusals';
import type { TransactionRow, TxnType } from '../tables';
import { TXN_TYPES, fieldsOf, saveOpen } from '../transactions';
import { type Requests, centsAt, returned } from '../wire/qbxml';
import { textAt } from '../wire/xml';
import { ALL, PAGE, type ReadStep } from './readStep';
import { doubtEverything, forgetUnseen, listWitnesses } from './rollback';
import { noteDeletions, noteTransactions } from './sweep';
import { advanceWatermark, beforeAnyPosting, modifiedSince } from './watermarks';

export function sweep(type: TxnType): ReadStep {
  return {
    async ask({ db, now }) {
      // Credit memos cannot be asked for by whether they are used up, so the first run reads them all.
      if (type !== 'CreditMemo' && !(await modifiedSince(db, type))) {
        const startsFrom = (await loadLink(db))?.startsFrom ?? now.toISOString();
        await advanceWatermark(db, type, await beforeAnyPosting(db, startsFrom, now));
      }
      const FromModifiedDate = await modifiedSince(db, type);
      const ModifiedDateRangeFilter = FromModifiedDate && { FromModifiedDate };
      return { [`${type}QueryRq`]: { MaxReturned: PAGE, ModifiedDateRangeFilter, IncludeRetElement: fieldsOf(type) } };
    },
    take: (change, replies) => noteTransactions(change, type, returned(replies, type)),
    finish: ({ db }) => forgetUnseen(db, type),
    optional: ['SalesOrderQuery', 'CheckQuery'],
  };
}

export const deletedTransactions: ReadStep = {
  ask: async () => ({ TxnDeletedQueryRq: Object.keys(TXN_TYPES).map((TxnDelType) => ({ TxnDelType })) }),
  take: (change, replies) => noteDeletions(change, returned(replies, 'TxnDeleted')),
  optional: ['TxnDeletedQuery'],
};

export const witnesses: ReadStep = {
  async ask({ db }) {
    const rows = await listWitnesses(db);
    const requests = [...new Set(rows.map(({ type }) => type))].map((type) => {
      const TxnID = rows.filter((row) => row.type === type).map(({ txnId }) => txnId);
      return [`${type}QueryRq`, { TxnID, IncludeRetElement: 'TxnID' }];
    });
    return rows.length > 0 ? Object.fromEntries(requests) : null;
  },
  async take({ db }, replies) {
    if (replies.some(({ failed, code }) => failed && !meansAbsent(code))) return undefined;
    const isThere = ({ type, txnId }: TransactionRow): boolean =>
      returned(replies, type).some((node) => textAt(node, 'TxnID') === txnId);
    if ((await listWitnesses(db)).every(isThere)) return undefined;
    await doubtEverything(db);
    return 'restart';
  },
  optional: Object.keys(TXN_TYPES).map((type) => `${type}Query`),
};

export const balances: ReadStep = {
  ask: async () => ({ CustomerQueryRq: { MaxReturned: 4 * PAGE, ...ALL, IncludeRetElement: ['ListID', 'Balance'] } }),
  async take({ db }, replies, page) {
    if (page === 0) await clearList(db, 'balances');
    const cents = returned(replies, 'Customer').map((node) => [textAt(node, 'ListID'), centsAt(node, 'Balance')]);
    await stage(db, 'balances', [[String(page), Object.fromEntries(cents)]]);
  },
};

export const openInvoices: ReadStep = {
  ask: async () => ({
    InvoiceQueryRq: {
      MaxReturned: PAGE,
      PaidStatus: 'NotPaidOnly',
      IncludeRetElement: [...fieldsOf('Invoice'), 'DueDate', 'IsPending'],
    },
  }),
  async take({ db }, replies, page) {
    if (page === 0) await db.deleteFrom('quickbooksOpen').where('kind', '=', 'invoice').execute();
    await saveOpen(db, 'Invoice', returned(replies, 'Invoice'));
  },
};

const CREDIT_TYPES = ['CreditMemo', 'ReceivePayment'] as const;

/** Using a credit may not count as modifying it, so those that were open are asked after by id. */
export const openCredits: ReadStep = {
  async ask({ db }) {
    const open = await db
      .selectFrom('quickbooksOpen')
      .select(['txnId', 'kind'])
      .where('kind', '!=', 'invoice')
      .execute();
    const requests: Requests = {};
    for (const type of CREDIT_TYPES) {
      const TxnID = open.filter(({ kind }) => kind === TXN_TYPES[type].ledger?.kind).map(({ txnId }) => txnId);
      if (TxnID.length > 0) requests[`${type}QueryRq`] = { TxnID, IncludeRetElement: fieldsOf(type) };
    }
    return open.length > 0 ? requests : null;
  },
  async take({ db }, replies) {
    // After a refusal the credits stay listed, or they would never be asked after again.
    if (replies.every(({ failed, code }) => !failed || meansAbsent(code))) {
      await db.deleteFrom('quickbooksOpen').where('kind', '!=', 'invoice').execute();
    }
    for (const type of CREDIT_TYPES) await saveOpen(db, type, returned(replies, type));
  },
  optional: ['CreditMemoQuery', 'ReceivePaymentQuery'],
};
