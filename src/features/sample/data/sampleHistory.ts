import {
  type Customer,
  type DocumentType,
  type Payment,
  type RouteDay,
  type SalesDocument,
  allocateInOrder,
  dayTotals,
  documentNumber,
  documentPostings,
  documentTotals,
  dueDateOf,
  localDateOf,
  quotedLine,
  settlementOf,
  taxRatesFor,
} from '@route-sales/core';
import { addMinutes, set, subDays } from 'date-fns';

import { quoteItems } from '@/features/pricing/data/quotes';
import { saveActivity } from '@/features/records/data/activityRecords';
import { getCompany } from '@/features/records/data/device';
import { LOCAL_ADMIN } from '@/features/setup/data/standalone';
import type { DataContext, Db } from '@/services/database/database';

import type { SampleCatalog } from './sampleCatalog';

/** The history has a prefix of its own, so it uses none of the device's numbers. */
const PREFIX = 'SMP';
/** Each route was driven this many days ago, and the second route a day before that. */
const DAYS_AGO = [20, 8, 1];
const OPENING_CASH_CENTS = 10_000;
const MINUTES_PER_STOP = 40;

interface Visit {
  day: RouteDay;
  customer: Customer;
  at: Date;
  round: number;
}

function stamp({
  day,
  customer,
  at,
}: Visit): Omit<Pick<Payment, keyof Payment & keyof SalesDocument>, 'id' | 'status'> {
  const { id: routeDayId, userId, localDate } = day;
  return { revision: 1, customerId: customer.id, routeDayId, userId, createdAt: at.toISOString(), localDate };
}

class History {
  private readonly counts = { order: 0, invoice: 0, return: 0 };
  private readonly lastInvoices = new Map<string, SalesDocument>();
  private documents: SalesDocument[] = [];
  private payments: Payment[] = [];

  constructor(
    private readonly tx: Db,
    private readonly context: DataContext,
    private readonly catalog: SampleCatalog,
    private readonly taxRate: string,
  ) {}

  /** A customer buys the same few items each time, in quantities that vary. */
  private async write(type: DocumentType, visit: Visit): Promise<SalesDocument> {
    const { customer, day, round } = visit;
    const { items, customers, customerPrices } = this.catalog;
    const taste = customers.indexOf(customer);
    const special = customerPrices.filter(({ customerId }) => customerId === customer.id).map(({ itemId }) => itemId);
    const usual = items.filter(({ id }, place) => (place + taste) % 6 === 0 || special.includes(id));
    const quotes = await quoteItems(
      this.tx,
      customer.id,
      usual.map(({ id }) => id),
    );
    const lines = usual
      .flatMap(({ id }) => quotes.get(id) ?? [])
      .map((quote, place) => {
        const lots = 1 + ((taste + place + round) % 3);
        return { ...quotedLine(quote, String(quote.taxable ? lots : lots * 6)), lineNo: place + 1 };
      });
    const taxRates = taxRatesFor(customer, this.taxRate);
    const document: SalesDocument = {
      ...stamp(visit),
      ...documentTotals(lines, taxRates),
      ...{ type, lines, taxRates, sourceDocumentId: null, closedReason: null, poNumber: null, note: null },
      id: this.context.newId(),
      number: documentNumber(PREFIX, type, ++this.counts[type]),
      status: 'finalized',
      customerName: customer.name,
      customerAddress: customer.address,
      terms: customer.terms,
      dueDate: dueDateOf(day.localDate, customer.termsDays),
      signature: null,
    };
    await saveActivity(this.tx, 'documents', { ...document, isSample: true });
    this.documents.push(document);
    return document;
  }

  private async pay(method: 'cash' | 'check' | 'account', invoice: SalesDocument, visit: Visit): Promise<void> {
    const payment: Payment = {
      ...stamp(visit),
      ...{ method, tenderedCents: null, cardRef: null, reversesPaymentId: null },
      id: this.context.newId(),
      documentId: method === 'check' ? null : invoice.id,
      status: 'approved',
      amountCents: invoice.totalCents,
      checkNo: method === 'check' ? String(1040 + this.counts.invoice) : null,
      allocations: method === 'account' ? [] : allocateInOrder(documentPostings(invoice), invoice.totalCents),
    };
    await saveActivity(this.tx, 'payments', { ...payment, isSample: true });
    this.payments.push(payment);
  }

  /** COD customers pay cash. The others charge, and clear their last invoice by check, except each route's last stop. */
  private async call(visit: Visit, paysLate: boolean): Promise<void> {
    const { customer, round } = visit;
    const previous = this.lastInvoices.get(customer.id);
    if (previous && customer.terms !== 'cod' && !paysLate) await this.pay('check', previous, visit);
    if (paysLate && round === 1) return;
    const invoice = await this.write('invoice', visit);
    this.lastInvoices.set(customer.id, invoice);
    await this.pay(customer.terms === 'cod' ? 'cash' : 'account', invoice, visit);
    // Leaves an order on each route to try delivering.
    if (round === DAYS_AGO.length - 1 && customer.stopOrder === 3) await this.write('order', visit);
  }

  async drive(routeId: string, round: number, date: Date): Promise<void> {
    [this.documents, this.payments] = [[], []];
    const openedAt = set(date, { hours: 7, minutes: 0, seconds: 0, milliseconds: 0 });
    const stops = this.catalog.customers.filter((customer) => customer.routeId === routeId);
    const day: RouteDay = {
      ...{ routeId, revision: 1, status: 'settled', settlement: null },
      id: this.context.newId(),
      userId: LOCAL_ADMIN.id,
      openedAt: openedAt.toISOString(),
      localDate: localDateOf(openedAt),
      openingCashCents: OPENING_CASH_CENTS,
      stops: stops.map(({ id }) => ({ customerId: id, status: 'visited', reason: null })),
    };
    for (const customer of stops) {
      const at = addMinutes(openedAt, customer.stopOrder * MINUTES_PER_STOP);
      await this.call({ day, customer, at, round }, customer === stops.at(-1));
    }
    const totals = dayTotals(day, this.documents, this.payments);
    const counts = { countedCashCents: totals.expectedCashCents, countedChecksCents: totals.expectedChecksCents };
    const settlement = settlementOf(totals, counts, addMinutes(openedAt, (stops.length + 1) * MINUTES_PER_STOP));
    await saveActivity(this.tx, 'routeDays', { ...day, settlement, isSample: true });
  }
}

/** Three settled days on each route, priced as the editor would price them. The catalog is stored already. */
export async function saveSampleHistory(tx: Db, context: DataContext, catalog: SampleCatalog): Promise<void> {
  const history = new History(tx, context, catalog, (await getCompany(tx)).taxRate);
  for (const [round, daysAgo] of DAYS_AGO.entries()) {
    for (const [routeNo, route] of [...catalog.routes.entries()].reverse()) {
      await history.drive(route.id, round, subDays(context.now(), daysAgo + routeNo));
    }
  }
}
