import Big from 'big.js';

// A stand-in for a QuickBooks company file, built from Intuit's schemas and public documents. It shares no
// arithmetic with the product. Records are kept under QuickBooks' own field names.

export class Refused extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}

export const many = (value) => (value === undefined ? [] : [value].flat());
export const cents = (amount) => Number(Big(amount ?? 0).times(100));
export const dollars = (value) => Big(value).div(100).toFixed(2);
export const refTo = (entry) => ({ ListID: entry.ListID, FullName: entry.FullName });
const sum = (values) => values.reduce((a, b) => a + b, 0);
const SIGNS = { Invoice: 1, Check: 1, CreditMemo: -1, ReceivePayment: -1, SalesOrder: 0 };
const nameSpace = (type) => (type.startsWith('Item') ? 'Item' : type === 'Vendor' ? 'Customer' : type);

export function companyFile({ now = () => new Date(), name = 'Test Distributing' } = {}) {
  let serial = 0;
  const names = new Set();
  const file = {
    name,
    path: `C:\\Books\\${name}.qbw`,
    /** What the edition or the preferences leave out: types of record, and "SalesTax". */
    lacks: [],
    require(feature) {
      if (file.lacks.includes(feature)) throw new Refused(3250, 'This feature is not enabled.');
    },
    lists: new Map(),
    txns: new Map(),
    deleted: [],
    /** Credits set against debts: { from, to, cents }. */
    links: [],
    /** The PC is in Chicago. Its clock follows daylight saving, but the offset that it reports does not. */
    clock: () => now().toLocaleString('sv', { timeZone: 'America/Chicago' }).replace(' ', 'T'),
    touch: (record, fields = {}) =>
      Object.assign(record, fields, { TimeModified: `${file.clock()}-06:00`, EditSequence: String(++serial) }),
    created: () => file.touch({ TimeCreated: `${file.clock()}-06:00` }),
    find: (FullName) => [...file.lists.values()].find((entry) => entry.FullName === FullName),
    resolve(ref) {
      const entry = file.lists.get(ref?.ListID);
      if (!entry) throw new Refused(3140, `There is an invalid reference to "${ref?.ListID}".`);
      return entry;
    },
    add(type, Name, fields = {}) {
      const FullName = fields.ParentRef ? `${fields.ParentRef.FullName}:${Name}` : Name;
      const key = `${nameSpace(type)} ${FullName.toLowerCase()}`;
      if (names.has(key)) throw new Refused(3100, `The name "${Name}" of the list element is already in use.`);
      names.add(key);
      const entry = { type, ListID: `8${++serial}-1`, ...file.created(), Name, FullName, IsActive: 'true', ...fields };
      file.lists.set(entry.ListID, entry);
      return entry;
    },
    addItem: (Name, SalesPrice, fields = {}) =>
      file.add('ItemInventory', Name, { SalesTaxCodeRef: refTo(taxed), SalesPrice, ...fields }),
    addTxn(type, fields) {
      const txn = { type, TxnID: `${++serial}-2`, ...file.created(), TxnDate: file.clock().slice(0, 10), ...fields };
      file.txns.set(txn.TxnID, txn);
      return txn;
    },
    /** An invoice, credit memo or payment entered in the office. */
    enter: (type, customer, total, fields = {}) =>
      file.addTxn(type, { CustomerRef: refTo(customer), total, ...fields }),
    remove(record) {
      if (record.ListID) names.delete(`${nameSpace(record.type)} ${record.FullName.toLowerCase()}`);
      file.lists.delete(record.ListID);
      file.txns.delete(record.TxnID);
      file.unlink(record);
      file.deleted.push(record);
    },
    unlink: (txn) => (file.links = file.links.filter(({ from, to }) => from !== txn && to !== txn)),
    openCents: (txn) =>
      txn.total - sum(file.links.filter(({ from, to }) => from === txn || to === txn).map((link) => link.cents)),
    balanceOf: (customer) =>
      sum([...file.txns.values()].map((t) => (t.CustomerRef.ListID === customer.ListID ? SIGNS[t.type] * t.total : 0))),
    /** Each member of a group is rounded alone. */
    taxOn(taxableCents, item) {
      const members = item.type === 'ItemSalesTaxGroup' ? item.ItemSalesTaxRef.map(file.resolve) : [item];
      return sum(members.map(({ TaxRate }) => Number(Big(TaxRate).times(taxableCents).div(100).round(0))));
    },
  };
  file.add('Account', 'Accounts Receivable', { AccountType: 'AccountsReceivable' });
  file.add('Account', 'Checking', { AccountType: 'Bank' });
  file.add('Account', 'Undeposited Funds', {
    AccountType: 'OtherCurrentAsset',
    SpecialAccountType: 'UndepositedFunds',
  });
  file.add('Account', 'Sales', { AccountType: 'Income' });
  for (const method of ['Cash', 'Check', 'Visa']) file.add('PaymentMethod', method, { PaymentMethodType: method });
  file.add('StandardTerms', 'Due on receipt', { StdDueDays: '0' });
  for (const days of ['15', '30', '60']) file.add('StandardTerms', `Net ${days}`, { StdDueDays: days });
  const taxed = file.add('SalesTaxCode', 'Tax', { IsTaxable: 'true' });
  file.add('SalesTaxCode', 'Non', { IsTaxable: 'false' });
  file.add('ItemSalesTax', 'State tax', { TaxRate: '8.00' });
  return file;
}
