import { balanceOf } from '../ledger/account';
import { paymentPostings } from '../ledger/postings';
import { Decimal, centsToDecimal } from '../money/decimal';
import { DOCUMENT_TYPE_LABELS, RETURN_REASON_LABELS, type SalesDocument } from '../records/document';
import { PAYMENT_METHOD_LABELS, type Payment } from '../records/payment';
import { termsLabel } from '../records/terms';
import { typedPrice } from '../text/entries';
import type { Catalog } from './catalog';
import { cellOfText as text } from './cellText';
import { csvText } from './csvText';

export type DocumentToExport = Omit<SalesDocument, 'signature'>;

function table<Entry>(records: readonly Entry[] = [], columns: Record<string, (record: Entry) => string>): string {
  const cellsOf = Object.values(columns);
  return csvText([Object.keys(columns), ...records.map((record) => cellsOf.map((cellOf) => cellOf(record)))]);
}

function byId<Entry extends { id: string }>(records: readonly Entry[] = []): Map<string | null, Entry> {
  return new Map(records.map((record) => [record.id, record]));
}

const yesNo = (flag: boolean): string => (flag ? 'yes' : 'no');
const degrees = (value: number | null): string => (value === null ? '' : Decimal(value).toFixed());

/** With `balances`, in cents by customer id, it adds a column that an import ignores. */
export function customersCsv(catalog: Catalog, balances?: ReadonlyMap<string, number>): string {
  const [routes, levels] = [byId(catalog.routes), byId(catalog.priceLevels)];
  return table(catalog.customers, {
    name: ({ name }) => text(name),
    address: ({ address }) => text(address),
    email: ({ email }) => text(email),
    phone: ({ phone }) => text(phone),
    route: ({ routeId }) => text(routes.get(routeId)?.name ?? null),
    terms: ({ terms }) => text(termsLabel(terms)),
    creditLimit: ({ creditLimitCents }) => centsToDecimal(creditLimitCents),
    code: ({ code }) => text(code),
    priceLevel: ({ priceLevelId }) => text(levels.get(priceLevelId)?.name ?? null),
    taxable: ({ taxable }) => yesNo(taxable),
    stopOrder: ({ stopOrder }) => String(stopOrder),
    openingBalance: ({ openingBalanceCents }) => centsToDecimal(openingBalanceCents),
    lat: ({ lat }) => degrees(lat),
    lng: ({ lng }) => degrees(lng),
    active: ({ active }) => yesNo(active),
    ...(balances && { balance: ({ id }: { id: string }) => centsToDecimal(balances.get(id) ?? 0) }),
  });
}

export function itemsCsv({ items }: Catalog): string {
  return table(items, {
    code: ({ code }) => text(code),
    barcode: ({ barcode }) => text(barcode),
    name: ({ name }) => text(name),
    category: ({ category }) => text(category),
    price: ({ basePrice }) => typedPrice(basePrice),
    taxable: ({ taxable }) => yesNo(taxable),
    active: ({ active }) => yesNo(active),
  });
}

/** In the order of the catalog's customers, and then of its items. */
export function pricesCsv(catalog: Catalog): string {
  const [customers, items] = [byId(catalog.customers), byId(catalog.items)];
  const places = new Map([...customers.keys(), ...items.keys()].map((id, place) => [id, place]));
  const apart = (a: string, b: string): number => (places.get(a) ?? 0) - (places.get(b) ?? 0);
  const prices = [...(catalog.customerPrices ?? [])].sort(
    (a, b) => apart(a.customerId, b.customerId) || apart(a.itemId, b.itemId),
  );
  return table(prices, {
    customer: ({ customerId }) => text(customers.get(customerId)?.name ?? null),
    customerCode: ({ customerId }) => text(customers.get(customerId)?.code ?? null),
    itemCode: ({ itemId }) => text(items.get(itemId)?.code ?? null),
    price: (record) => typedPrice(record.price),
  });
}

/** A return's amounts are negative, so that a column adds up to net sales. */
function signed({ type }: DocumentToExport, cents: number): string {
  return centsToDecimal(type === 'return' ? 0 - cents : cents);
}

const DOCUMENT_IDENTITY: Record<string, (document: DocumentToExport) => string> = {
  type: ({ type }) => DOCUMENT_TYPE_LABELS[type],
  number: ({ number }) => number,
  date: ({ localDate }) => localDate,
  status: ({ status }) => status,
  customer: ({ customerName }) => text(customerName),
};

/** One row for each order, invoice and return. */
export function documentsCsv(documents: readonly DocumentToExport[]): string {
  return table(documents, {
    ...DOCUMENT_IDENTITY,
    terms: ({ terms }) => text(termsLabel(terms)),
    dueDate: ({ dueDate }) => dueDate,
    subtotal: (document) => signed(document, document.subtotalCents),
    tax: (document) => signed(document, document.taxCents),
    total: (document) => signed(document, document.totalCents),
    poNumber: ({ poNumber }) => text(poNumber),
    note: ({ note }) => text(note),
  });
}

/** One row for each line of each document. */
export function documentLinesCsv(documents: readonly DocumentToExport[]): string {
  const lines = documents.flatMap((document) => document.lines.map((line) => ({ ...document, line })));
  return table(lines, {
    ...DOCUMENT_IDENTITY,
    itemCode: ({ line }) => text(line.itemCode),
    itemName: ({ line }) => text(line.itemName),
    quantity: ({ type, line }) => (type === 'return' ? `-${line.qty}` : line.qty),
    unitPrice: ({ line }) => typedPrice(line.unitPrice),
    discountPercent: ({ line }) => line.discountPct,
    lineTotal: (document) => signed(document, document.line.lineTotalCents),
    taxable: ({ line }) => yesNo(line.taxable),
    returnReason: ({ line }) => (line.returnReason ? RETURN_REASON_LABELS[line.returnReason] : ''),
  });
}

/** Money has its own column, so that a charge on account is never added up as collected. */
export function paymentsCsv(payments: readonly Payment[], { customers }: Catalog): string {
  const customersById = byId(customers);
  return table(payments, {
    date: ({ localDate }) => localDate,
    customer: ({ customerId }) => text(customersById.get(customerId)?.name ?? null),
    method: ({ method }) => PAYMENT_METHOD_LABELS[method],
    status: ({ status }) => status,
    amount: ({ amountCents }) => centsToDecimal(amountCents),
    collected: (payment) => centsToDecimal(0 - balanceOf(paymentPostings(payment))),
    checkNo: ({ checkNo }) => text(checkNo),
    cardRef: ({ cardRef }) => text(cardRef),
    appliedTo: ({ allocations }) => text(allocations.map(({ number, kind }) => number || kind).join(' ')),
  });
}
