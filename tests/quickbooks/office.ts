import { balanceOf } from '@route-sales/core';
import { afterEach, beforeEach } from 'vitest';

import { accountingStatus } from '../../server/src/accounting/status';
import { copyTables } from '../../server/src/backup/copyTables';
import { openStore } from '../../server/src/database/store';
import { loadAccounts } from '../../server/src/records/accounts';
import { startServer } from '../server';
import { Refused, linkQuickBooks } from './index';
import { requestProcessor } from './processor';
import { aCustomer, aDocument, anItem, arrive } from './sales';

/** Gives each test a linked server. Unless it is `empty`, the customer "Shop" and the item "LOAF" are in QuickBooks. */
export function linkedOffice({ empty = false } = {}): any {
  const office: any = {
    run: (options) => office.books.runSession(office.server.app, options),
    arrive: (...records) => arrive(office.server.store, ...records),
    invoice: (qty = '1', fields = {}) => aDocument('invoice', office.customer, office.item, qty, fields),
    account: async ({ id } = office.customer) => (await loadAccounts(office.server.store.db, [id])).get(id),
    balance: async (customer) => balanceOf(await office.account(customer)),
    status: async () => (await accountingStatus(office.server.store)).link,
    flags: async () => (await office.status()).flags.map(({ message }) => message),
    posted: () => office.books.transactions().map(({ type, totalCents }) => `${type} ${totalCents}`),
    txn: (number) => [...office.file.txns.values()].find(({ RefNumber }) => RefNumber === number),
    refuse(name, code, message = 'No.', when = (_) => true) {
      office.file.intercept = (asked, request) => {
        if (asked === name && when(request)) throw new Refused(code, message);
      };
    },
    /** A run that QuickBooks carries out up to and including this request, whose answer never arrives. */
    async runLosing(name) {
      const carryOut = requestProcessor(office.file);
      const lost = new Error('The line dropped');
      function process(request) {
        const response = carryOut(request);
        if (request.includes(`<${name}Rq`)) throw lost;
        return response;
      }
      const ending = await office.run({ process }).catch((error) => error);
      if (ending !== lost) throw new Error(`The run sent no ${name}`, { cause: ending });
    },
    /** Backs the server up, and gives the step that restores it. */
    async backUp() {
      const [{ store }, copy] = [office.server, await openStore({ sqlitePath: ':memory:' })];
      await store.read((db) => copy.write((change) => copyTables(db, change.db)));
      return () => copy.read((db) => store.write((change) => copyTables(db, change.db)));
    },
  };
  beforeEach(async () => {
    const server = await startServer();
    const books = await linkQuickBooks(server.store);
    Object.assign(office, { server, books, file: books.file, customer: aCustomer('Shop'), item: anItem('LOAF', '10') });
    if (empty) return;
    office.shop = books.file.add('Customer', 'Shop');
    await server.save('customers', [office.customer]);
    await server.save('items', [office.item]);
    await office.run();
  });
  afterEach(() => office.server.stop());
  return office;
}

export const voided = (record) => ({ ...record, revision: record.revision + 1, status: 'voided' });
