import type { Change, Db } from '../../../database/store';
import { loadLink } from '../../link';
import { type Lists, clearList, loadList, stage } from '../lists';
import { meansAbsent } from '../posting/refusals';
import type { TxnType } from '../tables';
import { TXN_TYPES, fieldsOf, saveOpen } from '../transactions';
import { type Reply, type Requests, centsAt, returned } from '../wire/qbxml';
import { textAt } from '../wire/xml';
import {
  CUSTOMER_FIELDS,
  ITEM_FIELDS,
  SELLABLE_TYPES,
  readCustomer,
  readItem,
  readLevel,
  readSetup,
} from './listRecords';
import { noteDeletions, noteTransactions } from './sweep';
import { advanceWatermark, beforeAnyPosting, modifiedSince } from './watermarks';

const PAGE = 500;

/** One message of queries. A query with `MaxReturned` is paged, and `take` is called for each page. */
export interface ReadStep {
  /** Null when there is nothing to ask. */
  ask(change: Change): Promise<Requests | null>;
  take(change: Change, replies: readonly Reply[], page: number): Promise<void>;
  /** The queries whose refusal does not stop the run. */
  optional?: readonly string[];
  /** Its lists do not exist where the edition or the preferences leave them out. */
  featuresMayBeOff?: boolean;
}

function stageListed<Kind extends 'customers' | 'items' | 'priceLevels'>(
  db: Db,
  kind: Kind,
  records: readonly Lists[Kind][],
): Promise<void> {
  return stage(
    db,
    kind,
    records.map((record) => [record.listId, record]),
  );
}

const ALL = { ActiveStatus: 'All' };

const setup: ReadStep = {
  ask: async () => ({
    PreferencesQueryRq: {},
    AccountQueryRq: {
      AccountType: ['AccountsReceivable', 'Bank', 'OtherCurrentAsset', 'Income'],
      IncludeRetElement: ['ListID', 'Name', 'FullName', 'IsActive', 'AccountType', 'SpecialAccountType'],
    },
    PaymentMethodQueryRq: {},
    TermsQueryRq: ALL,
    SalesTaxCodeQueryRq: ALL,
    ItemSalesTaxQueryRq: ALL,
    ItemSalesTaxGroupQueryRq: ALL,
  }),
  take: ({ db }, replies) => stage(db, 'setup', [['', readSetup(replies)]]),
  featuresMayBeOff: true,
};

const priceLevels: ReadStep = {
  ask: async ({ db }) => ({ PriceLevelQueryRq: { ...ALL, FromModifiedDate: await modifiedSince(db, 'PriceLevel') } }),
  take: ({ db }, replies) => stageListed(db, 'priceLevels', returned(replies, 'PriceLevel').map(readLevel)),
  featuresMayBeOff: true,
};

async function changedEntries(db: Db, query: string, fields: readonly string[]): Promise<Requests> {
  const FromModifiedDate = await modifiedSince(db, query);
  return { [`${query}QueryRq`]: { MaxReturned: PAGE, ...ALL, FromModifiedDate, IncludeRetElement: fields } };
}

const customers: ReadStep = {
  ask: ({ db }) => changedEntries(db, 'Customer', CUSTOMER_FIELDS),
  take: ({ db }, replies) => stageListed(db, 'customers', returned(replies, 'Customer').map(readCustomer)),
};

const items: ReadStep = {
  ask: ({ db }) => changedEntries(db, 'Item', ITEM_FIELDS),
  take: ({ db }, replies) =>
    stageListed(db, 'items', SELLABLE_TYPES.flatMap((type) => returned(replies, type)).map(readItem)),
};

const deletedEntries: ReadStep = {
  ask: async () => ({ ListDeletedQueryRq: { ListDelType: ['Customer', 'PriceLevel', ...SELLABLE_TYPES] } }),
  async take({ db }, replies) {
    const deleted = returned(replies, 'ListDeleted');
    for (const [kind, type] of [
      ['customers', 'Customer'],
      ['priceLevels', 'PriceLevel'],
      ['items', 'Item'],
    ] as const) {
      const ofKind = deleted.filter((node) => textAt(node, 'ListDelType').startsWith(type));
      if (ofKind.length === 0) continue;
      const copies = await loadList(
        db,
        kind,
        ofKind.map((node) => textAt(node, 'ListID')),
      );
      await stage(
        db,
        kind,
        [...copies].map(([listId, copy]) => [listId, { ...copy, active: false }]),
      );
    }
  },
};

function sweep(type: TxnType): ReadStep {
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
    optional: ['SalesOrderQuery', 'CheckQuery'],
  };
}

const deletedTransactions: ReadStep = {
  ask: async () => ({ TxnDeletedQueryRq: { TxnDelType: ['Invoice', 'CreditMemo', 'ReceivePayment', 'Check'] } }),
  take: (change, replies) => noteDeletions(change, returned(replies, 'TxnDeleted')),
  optional: ['TxnDeletedQuery'],
};

const balances: ReadStep = {
  ask: async () => ({ CustomerQueryRq: { MaxReturned: 4 * PAGE, ...ALL, IncludeRetElement: ['ListID', 'Balance'] } }),
  async take({ db }, replies, page) {
    if (page === 0) await clearList(db, 'balances');
    const cents = returned(replies, 'Customer').map((node) => [textAt(node, 'ListID'), centsAt(node, 'Balance')]);
    await stage(db, 'balances', [[String(page), Object.fromEntries(cents)]]);
  },
};

const openInvoices: ReadStep = {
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
const openCredits: ReadStep = {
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

/** The steps that read what has changed are named after their query, under which their watermark is kept. */
export const CHANGE_STEPS = {
  PriceLevel: priceLevels,
  Customer: customers,
  Item: items,
  Invoice: sweep('Invoice'),
  CreditMemo: sweep('CreditMemo'),
  ReceivePayment: sweep('ReceivePayment'),
  Check: sweep('Check'),
  SalesOrder: sweep('SalesOrder'),
};

export const READ_STEPS = {
  setup,
  ...CHANGE_STEPS,
  deletedEntries,
  deletedTransactions,
  balances,
  openInvoices,
  openCredits,
};
