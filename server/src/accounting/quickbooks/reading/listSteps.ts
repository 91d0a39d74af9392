import type { Db } from '../../../database/store';
import { type LinkedKind, type Lists, loadList, stage, stageDeleted } from '../lists';
import { type Requests, returned } from '../wire/qbxml';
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
import { ALL, PAGE, type ReadStep } from './readStep';
import { modifiedSince } from './watermarks';

function stageListed<Kind extends LinkedKind>(db: Db, kind: Kind, records: readonly Lists[Kind][]): Promise<void> {
  return stage(
    db,
    kind,
    records.map((record) => [record.listId, record]),
  );
}

export const setup: ReadStep = {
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

export const priceLevels: ReadStep = {
  ask: async ({ db }) => ({ PriceLevelQueryRq: { ...ALL, FromModifiedDate: await modifiedSince(db, 'PriceLevel') } }),
  take: ({ db }, replies) => stageListed(db, 'priceLevels', returned(replies, 'PriceLevel').map(readLevel)),
  featuresMayBeOff: true,
};

async function changedEntries(db: Db, query: string, fields: readonly string[]): Promise<Requests> {
  const FromModifiedDate = await modifiedSince(db, query);
  return { [`${query}QueryRq`]: { MaxReturned: PAGE, ...ALL, FromModifiedDate, IncludeRetElement: fields } };
}

export const customers: ReadStep = {
  ask: ({ db }) => changedEntries(db, 'Customer', CUSTOMER_FIELDS),
  async take({ db }, replies) {
    const records = returned(replies, 'Customer').map(readCustomer);
    const copies = await loadList(
      db,
      'customers',
      records.map(({ listId }) => listId),
    );
    for (const record of records) {
      for (const field of ['address', 'phone', 'email'] as const) {
        if (typeof copies.get(record.listId)?.[field] === 'string') record[field] ??= '';
      }
    }
    await stageListed(db, 'customers', records);
  },
};

export const items: ReadStep = {
  ask: ({ db }) => changedEntries(db, 'Item', ITEM_FIELDS),
  take: ({ db }, replies) =>
    stageListed(db, 'items', SELLABLE_TYPES.flatMap((type) => returned(replies, type)).map(readItem)),
};

/** Each list has a query of its own, so that one which the edition lacks hides no other's deletions. */
export const deletedEntries: ReadStep = {
  ask: async () => ({
    ListDeletedQueryRq: ['Customer', 'PriceLevel', ...SELLABLE_TYPES].map((ListDelType) => ({ ListDelType })),
  }),
  async take({ db }, replies) {
    const deleted = returned(replies, 'ListDeleted');
    for (const [kind, type] of [
      ['customers', 'Customer'],
      ['priceLevels', 'PriceLevel'],
      ['items', 'Item'],
    ] as const) {
      const ofKind = deleted.filter((node) => textAt(node, 'ListDelType').startsWith(type));
      if (ofKind.length > 0)
        await stageDeleted(
          db,
          kind,
          ofKind.map((node) => textAt(node, 'ListID')),
        );
    }
  },
  featuresMayBeOff: true,
};
