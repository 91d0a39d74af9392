// What a database holds, read with plain SQL. Nothing in this folder takes arithmetic from the product.
import type { Inspector } from '../world/files';

/** A document, payment or route day. */
export interface Activity {
  id: string;
  /** A document's type, a payment's method, or "day". */
  kind: string;
  number: string | null;
  status: string;
  closed: 0 | 1;
  cents: number;
  /** By name, which outlasts the merging of two ids. */
  customer: string | null;
  /** The parts that never change. */
  content: string;
}

export interface Holdings {
  activity: Map<string, Activity>;
  /** By customer name. */
  openings: Map<string, number>;
  /** Each price and telephone number, under a key such as "special price/LOAF/Corner Market". */
  values: Map<string, string>;
}

const ACTIVITY = `
  select d.id, type as kind, number, status, "closedReason" is not null as closed, "totalCents" as cents,
    c.name as customer, concat_ws(' ', type, number, "totalCents", "createdAt", d."userId", json_array_length(lines),
      length(signature)) as content
  from documents d left join customers c on c.id = "customerId"
  union all
  select p.id, method, null, status, 0, "amountCents", c.name, concat_ws(' ', method, "amountCents", "createdAt", p."userId")
  from payments p left join customers c on c.id = "customerId"
  union all
  select id, 'day', null, status, 0, 0, null, concat_ws(' ', "openedAt", "openingCashCents") from "routeDays"`;

const VALUES = `
  select 'price/' || code as key, "basePrice" as value from items
  union all select 'telephone/' || name, coalesce(phone, 'none for ' || name) from customers
  union all select 'special price/' || i.code || '/' || c.name, price
    from "customerPrices" join customers c on c.id = "customerId" join items i on i.id = "itemId"`;

export function holdingsOf(inspector: Inspector): Holdings {
  const customers = inspector.rows('select name, "openingBalanceCents" from customers');
  return {
    activity: new Map(inspector.rows(ACTIVITY).map((row) => [row.id, row])),
    openings: new Map(customers.map(({ name, openingBalanceCents }) => [name, openingBalanceCents])),
    values: new Map(inspector.rows(VALUES).map(({ key, value }) => [key, value])),
  };
}

const SIGNS = { invoice: 1, return: -1, cash: -1, check: -1, card: -1 };

export function effectOf({ kind, status, cents }: Activity): number {
  return status === 'finalized' || status === 'approved' ? (SIGNS[kind] ?? 0) * cents : 0;
}

export function totalFor(customer: string, records: Iterable<Activity>): number {
  let total = 0;
  for (const record of records) if (record.customer === customer) total += effectOf(record);
  return total;
}

const STAGES = { pending: 0, open: 0, finalized: 1, approved: 1, declined: 1, settled: 2, voided: 3 };

/** A record only ever moves to a higher stage. */
export const stageOf = ({ status, closed }: Activity): number => STAGES[status] + closed;

export function describe({ id, kind, number, status, closed, cents }: Activity): string {
  return `${closed ? 'closed ' : ''}${status} ${kind} ${number ?? ''} of ${cents} (${id})`;
}
