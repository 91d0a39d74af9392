import { Refused, cents, many, refTo } from './companyFile';

function existing(file, txnId) {
  if (!file.txns.has(txnId)) throw new Refused(3120, `Object "${txnId}" specified in the request cannot be found.`);
  return file.txns.get(txnId);
}

function current(file, { TxnID, EditSequence }) {
  const txn = existing(file, TxnID);
  if (txn.EditSequence !== EditSequence) throw new Refused(3200, 'The provided edit sequence is out-of-date.');
  return txn;
}

const addSale = (type) => (file, add) => {
  file.require(type);
  if (add.ItemSalesTaxRef) file.require('SalesTax');
  const customer = file.resolve(add.CustomerRef);
  const lines = many(add[`${type}LineAdd`]).map((line, n) => {
    const source = line.LinkToTxn && existing(file, line.LinkToTxn.TxnID).lines[line.LinkToTxn.TxnLineID];
    if (source && line.ItemRef) throw new Refused(3153, 'A linked line cannot name an item.');
    if (source) source.Invoiced = line.Quantity;
    return { ...line, TxnLineID: String(n), ItemRef: refTo(file.resolve((source ?? line).ItemRef)) };
  });
  const isTaxed = (ref) => ref && file.resolve(ref).IsTaxable === 'true';
  const total = (some) => some.reduce((sum, line) => sum + cents(line.Amount), 0);
  const taxable = isTaxed(add.CustomerSalesTaxCodeRef) ? lines.filter((line) => isTaxed(line.SalesTaxCodeRef)) : [];
  const tax = file.lacks.includes('SalesTax') ? 0 : file.taxOn(total(taxable), file.resolve(add.ItemSalesTaxRef));
  return file.addTxn(type, { ...add, CustomerRef: refTo(customer), lines, tax, total: total(lines) + tax });
};

/** Checks every application before making any. */
function linksOf(file, applications, payment) {
  return many(applications).flatMap(({ TxnID, PaymentAmount, SetCredit }) => {
    const to = existing(file, TxnID);
    const links = [
      { from: payment, to, cents: cents(PaymentAmount) },
      ...many(SetCredit).map((set) => ({ from: existing(file, set.CreditTxnID), to, cents: cents(set.AppliedAmount) })),
    ].filter((link) => link.cents > 0);
    for (const link of links) {
      if (file.openCents(to) === 0) throw new Refused(3120, `Object "${TxnID}" cannot be found.`);
      if (link.cents > file.openCents(to) || (link.from !== payment && link.cents > file.openCents(link.from))) {
        throw new Refused(3210, 'You cannot pay more than the amount due.');
      }
    }
    return links;
  });
}

/** An invoice of exactly that amount, or else the oldest first. */
function autoApply(file, from) {
  const isDue = (txn) => txn.type === 'Invoice' && txn.CustomerRef.ListID === from.CustomerRef.ListID;
  const due = [...file.txns.values()].filter(isDue);
  for (const to of [...due.filter((txn) => file.openCents(txn) === from.total), ...due]) {
    const share = Math.min(file.openCents(from), file.openCents(to));
    if (share > 0) file.links.push({ from, to: file.touch(to), cents: share });
  }
}

/** Each returns the record that it made or changed, if there is one. */
export const WRITES = {
  CustomerAdd(file, { Name, OpenBalance, ...fields }) {
    if (fields.ItemSalesTaxRef) file.require('SalesTax');
    const customer = file.add('Customer', Name, fields);
    const opening = cents(OpenBalance);
    if (opening) file.enter(opening > 0 ? 'Invoice' : 'CreditMemo', customer, Math.abs(opening));
    return customer;
  },
  ItemNonInventoryAdd: (file, { Name, ...fields }) => file.add('ItemNonInventory', Name, fields),
  SalesOrderAdd: addSale('SalesOrder'),
  InvoiceAdd: addSale('Invoice'),
  CreditMemoAdd: addSale('CreditMemo'),
  CheckAdd: (file, add) =>
    file.enter('Check', file.resolve(add.ExpenseLineAdd.CustomerRef), cents(add.ExpenseLineAdd.Amount), add),
  ReceivePaymentAdd(file, add) {
    const customer = file.resolve(add.CustomerRef);
    const links = linksOf(file, add.AppliedToTxnAdd, null);
    // Applying a credit alone makes no transaction.
    const payment = add.TotalAmount && file.enter('ReceivePayment', customer, cents(add.TotalAmount), add);
    for (const link of links) file.links.push({ ...link, from: link.from ?? payment, to: file.touch(link.to) });
    if (add.IsAutoApply === 'true') autoApply(file, payment);
    return payment;
  },
  ReceivePaymentMod(file, mod) {
    const payment = current(file, mod);
    file.unlink(payment);
    file.links.push(...linksOf(file, mod.AppliedToTxnMod, payment));
    return file.touch(payment);
  },
  SalesOrderMod: (file, mod) => file.touch(current(file, mod), { IsManuallyClosed: mod.IsManuallyClosed }),
  TxnVoid: (file, { TxnID }) => void file.unlink(file.touch(existing(file, TxnID), { total: 0, tax: 0 })),
  TxnDel: (file, { TxnID }) => void file.remove(existing(file, TxnID)),
};
