import {
  type DocumentLine,
  Decimal,
  RETURN_REASON_LABELS,
  type SalesDocument,
  centsToDecimal,
  documentTitle,
  formatPrice,
} from '@route-sales/core';

import type { Db } from '../../../database/store';
import { loadMaster } from '../../../records/master';
import { flagPosting } from '../../flags';
import { addMarks, clearMarks } from '../../marks';
import { reopenDeliveredOrder } from '../../queue';
import { loadDocuments, resolveAliases } from '../../records';
import type { Expected } from '../expected';
import { loadList } from '../lists';
import { loadWithParents } from '../reading/jobs';
import type { TransactionRow } from '../tables';
import { isGone, loadKnown } from '../transactions';
import { externalGuid } from '../wire/ids';
import { ref } from '../wire/qbxml';
import { LIMITS, fitText } from '../wire/text';
import {
  awaitRecords,
  compare,
  holdAsDuplicate,
  holdForDeleted,
  loadExpected,
  obstacleToAdding,
  planUnsentVoid,
  planVoid,
} from './guards';
import { termsRefOf } from './listEntries';
import { NEEDLESS, POSTED, type Plan, type PlanContext, waitFor } from './plan';
import { STATUS, meansUnavailable } from './refusals';
import { lookAt } from './snapshots';
import { taxCodeFor, taxItemCharging } from './tax';

/** The ListID for each item id, or the name of an item that has none yet. */
async function itemRefsOf(db: Db, { lines }: SalesDocument): Promise<Map<string, string> | string> {
  const ids = await resolveAliases(
    db,
    lines.map(({ itemId }) => itemId),
  );
  const items = await loadMaster(db, 'items', [...ids.values()]);
  const refs = new Map([...ids].map(([id, storedId]) => [id, items.get(storedId)?.externalRef ?? '']));
  return lines.find(({ itemId }) => !refs.get(itemId))?.itemName ?? refs;
}

/** Lines have no discount field, so the description says how the amount came about. */
function describeLine({ itemName, unitPrice, discountPct, returnReason }: DocumentLine): string {
  const discount = Decimal(discountPct).gt(0) ? ` (${formatPrice(unitPrice)} less ${discountPct}%)` : '';
  return fitText(itemName + discount + (returnReason ? ` - ${RETURN_REASON_LABELS[returnReason]}` : ''), LIMITS.memo);
}

type OrderLinks = Map<number, { TxnID: string; TxnLineID: string }>;

/** The order line that each invoice line delivers. Lines that the office has changed or closed are left unlinked. */
async function orderLinksOf(
  { change: { db }, work }: PlanContext,
  invoice: SalesDocument,
  known: TransactionRow,
  itemRefs: ReadonlyMap<string, string>,
  customerRef: string | null,
): Promise<OrderLinks> {
  const links: OrderLinks = new Map();
  const snapshot = work.snapshots?.[known.txnId];
  const [order] = await loadDocuments(db, [known.id]);
  if (!order || !snapshot || snapshot.customerRef !== customerRef) return links;
  // QuickBooks cannot link to what is closed or already invoiced, and may say so with no more than a warning.
  if (snapshot.closed || snapshot.invoiced) return links;
  const positions = new Map(order.lines.map(({ lineNo }, position) => [lineNo, position]));
  let last = -1;
  for (const { lineNo, sourceLineNo = 0, itemId } of invoice.lines) {
    const position = positions.get(sourceLineNo) ?? -1;
    const theirs = snapshot.lines[position];
    // QuickBooks takes linked lines only in the order's own sequence.
    if (!theirs || theirs.closed || theirs.itemRef !== itemRefs.get(itemId) || position <= last) continue;
    links.set(lineNo, { TxnID: known.txnId, TxnLineID: theirs.lineId });
    last = position;
  }
  return links;
}

async function hasPostedInvoice(db: Db, orderId: string): Promise<boolean> {
  const invoices = await db.selectFrom('documents').select('id').where('sourceDocumentId', '=', orderId).execute();
  const posted = await loadKnown(
    db,
    invoices.map(({ id }) => id),
  );
  return [...posted.values()].some((invoice) => !isGone(invoice));
}

/** Also notes the answer, since the office's invoice then stands for this one in the balance. */
async function checkBilledByOffice(
  { change: { db }, row, work }: PlanContext,
  order: TransactionRow,
): Promise<boolean> {
  const billed = Boolean(work.snapshots?.[order.txnId]?.invoiced) && !(await hasPostedInvoice(db, order.id));
  await (billed ? addMarks : clearMarks)(db, 'billed', [row.id]);
  return billed;
}

/** Another item at the printed rate keeps the total, but may owe the tax to another agency. */
function flagTaxItem({ change, row, setup }: PlanContext, expected: Expected, listId: string): Promise<void> {
  const name = setup.taxItems.find((item) => item.listId === listId)?.name;
  const message = `${expected.title} for ${expected.customerName} goes to QuickBooks with the tax item ${name}, because the customer's own does not charge the printed rate. Check that this is the right agency.`;
  return flagPosting(change, row, 'tax', message);
}

async function planAdd(context: PlanContext, document: SalesDocument, expected: Expected): Promise<Plan> {
  const { change, row, work, setup, setting } = context;
  const { type, customerRef } = expected;
  const orderIds = document.type === 'invoice' && document.sourceDocumentId ? [document.sourceDocumentId] : [];
  const obstacle = (await obstacleToAdding(context, expected)) ?? (await awaitRecords(context, orderIds));
  if (obstacle) return obstacle;
  const itemRefs = await itemRefsOf(change.db, document);
  if (typeof itemRefs === 'string') return waitFor(`the item ${itemRefs}`);
  const items = await loadList(change.db, 'items', [...itemRefs.values()]);
  const deleted = [...items.values()].find((item) => item.deleted);
  if (deleted) return holdForDeleted(`item ${deleted.name}`);
  const [order] = work.plain ? [] : (await loadKnown(change.db, orderIds)).values();
  if (order && !work.snapshots) return lookAt([order]);
  if (order && !row.retried && (await checkBilledByOffice(context, order))) {
    return holdAsDuplicate(`The office has made an invoice from sales order ${order.refNumber}`);
  }
  const links = order && (await orderLinksOf(context, document, order, itemRefs, customerRef));

  const customer = await loadWithParents(change.db, customerRef ?? '');
  const ownTaxItemRef = setup.salesTax && (customer?.taxItemRef || setup.salesTax.itemRef);
  const taxed = document.taxRates.length > 0;
  const taxItemRef = taxed ? taxItemCharging(setup, document.taxRates, customer?.taxItemRef) : undefined;
  if (taxItemRef && ownTaxItemRef && taxItemRef !== ownTaxItemRef && document.taxCents > 0 && type !== 'SalesOrder') {
    await flagTaxItem(context, expected, taxItemRef);
  }
  // With no item at the printed rate, QuickBooks charges its own and the difference is flagged.
  const taxable = taxed && (taxItemRef !== undefined || document.taxCents > 0);
  const lines = document.lines.map((line) => ({
    ItemRef: links?.has(line.lineNo) ? undefined : ref(itemRefs.get(line.itemId)),
    Desc: describeLine(line),
    // Given these two and no rate, QuickBooks does not price the line itself.
    Quantity: Decimal(line.qty).round(5).toFixed(),
    Amount: centsToDecimal(line.lineTotalCents),
    SalesTaxCodeRef: ref(taxCodeFor(setup, line.taxable, items.get(itemRefs.get(line.itemId) ?? '')?.taxCodeRef)),
    LinkToTxn: links?.get(line.lineNo),
  }));
  const add = {
    CustomerRef: ref(customerRef),
    ARAccountRef: type === 'SalesOrder' ? undefined : ref(setting('receivables')),
    TxnDate: document.localDate,
    RefNumber: expected.refNumber,
    PONumber: fitText(document.poNumber, LIMITS.poNumber) || undefined,
    ...(type !== 'CreditMemo' && { TermsRef: ref(termsRefOf(setup, document.terms)), DueDate: document.dueDate }),
    ItemSalesTaxRef: ref(taxItemRef ?? ownTaxItemRef),
    IsManuallyClosed: document.closedReason === null ? undefined : true,
    Memo: fitText([`Route Sales ${expected.title}`, document.note].filter(Boolean).join(': '), LIMITS.memo),
    IsToBePrinted: false,
    CustomerSalesTaxCodeRef: ref(taxCodeFor(setup, taxable, customer?.taxCodeRef)),
    ExternalGUID: externalGuid(document.id),
    [`${type}LineAdd`]: lines,
  };
  const plainerOn = links?.size ? [STATUS.notFound, STATUS.badValue] : [];
  return { write: { [`${type}AddRq`]: { [`${type}Add`]: add } }, effect: { adds: type, plainerOn } };
}

/** An order has one invoice, so what a short delivery leaves over is closed rather than back-ordered. */
async function planClosing({ change, work }: PlanContext, order: SalesDocument, known: TransactionRow): Promise<Plan> {
  const finished =
    order.status === 'voided' || order.closedReason !== null || (await hasPostedInvoice(change.db, order.id));
  if (!finished || work.done.includes('close')) return POSTED;
  if (!work.snapshots) return lookAt([known]);
  const snapshot = work.snapshots[known.txnId];
  if (!snapshot || snapshot.closed) return POSTED;
  const SalesOrderMod = { TxnID: known.txnId, EditSequence: snapshot.editSequence, IsManuallyClosed: true };
  return {
    write: { SalesOrderModRq: { SalesOrderMod } },
    effect: { followUp: 'close', otherwise: `${documentTitle(order)} could not be closed. Close it in QuickBooks.` },
  };
}

export async function planDocument(context: PlanContext): Promise<Plan> {
  const { change, row, refused } = context;
  const [document] = await loadDocuments(change.db, [row.id]);
  if (!document) return NEEDLESS;
  const { type, status, sourceDocumentId } = document;
  const expected = await loadExpected(context, document);
  const known = (await loadKnown(change.db, [row.id])).get(row.id);
  if (!known) {
    const noOrders = type === 'order' && meansUnavailable(refused.SalesOrderQuery);
    if (noOrders) return NEEDLESS;
    return status === 'voided' ? planUnsentVoid(context, expected) : planAdd(context, document, expected);
  }
  if (status === 'voided' && type !== 'order') return planVoid(context, known, expected);
  const edited = await compare(context, known, expected);
  if (type === 'invoice' && sourceDocumentId) await reopenDeliveredOrder(change.db, sourceDocumentId);
  return type === 'order' && !edited ? planClosing(context, document, known) : POSTED;
}
