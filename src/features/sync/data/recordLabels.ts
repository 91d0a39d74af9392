import {
  RECORD_KIND_LABELS,
  type RecordKind,
  documentTitle,
  formatCents,
  formatDate,
  formatPrice,
  masterKeyColumns,
  paymentTitle,
  routeLabel,
} from '@route-sales/core';
import { hasKey, isAmong } from '@route-sales/sql';

import type { Db } from '@/services/database/database';

/** A record as its user knows it: "Invoice R07-3", "Corner Market", "$119.70". */
export interface RecordLabel {
  title: string;
  detail?: string;
  amount?: string;
}

type Labeller = (db: Db, ids: string[]) => Promise<[id: string, label: RecordLabel][]>;

const joined = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(' · ');

function single(kind: 'company' | 'logo'): Labeller {
  return async (db) =>
    (await db.selectFrom(kind).select('id').execute()).map(({ id }) => [id, { title: RECORD_KIND_LABELS[kind] }]);
}

function named(kind: 'routes' | 'priceLevels' | 'customers' | 'items'): Labeller {
  return async (db, ids) => {
    const rows = await db
      .selectFrom(kind)
      .select(['id', 'name'])
      .where(isAmong(db, 'id', ids))
      .execute();
    return rows.map(({ id, name }) => [id, { title: name, detail: RECORD_KIND_LABELS[kind] }]);
  };
}

function priced(kind: 'levelPrices' | 'customerPrices'): Labeller {
  const [owners, ownerId] =
    kind === 'levelPrices' ? (['priceLevels', 'priceLevelId'] as const) : (['customers', 'customerId'] as const);
  return async (db, ids) => {
    const rows = await db
      .selectFrom(kind)
      .innerJoin('items', 'items.id', 'itemId')
      .innerJoin(db.selectFrom(owners).select(['id', 'name']).as('owner'), (join) =>
        join.onRef('owner.id', '=', db.dynamic.ref(ownerId)),
      )
      .select(['owner.id', 'owner.name as ownerName', 'itemId', 'items.name as itemName', 'price'])
      .where(hasKey(db, masterKeyColumns(kind), ids))
      .execute();
    return rows.map(({ id, ownerName, itemId, itemName, price }) => [
      `${id}:${itemId}`,
      { title: itemName, detail: `Price for ${ownerName}`, amount: formatPrice(price) },
    ]);
  };
}

const LABELLERS: Record<RecordKind, Labeller> = {
  company: single('company'),
  logo: single('logo'),
  routes: named('routes'),
  priceLevels: named('priceLevels'),
  customers: named('customers'),
  items: named('items'),
  levelPrices: priced('levelPrices'),
  customerPrices: priced('customerPrices'),
  async routeDays(db, ids) {
    const days = await db
      .selectFrom('routeDays')
      .leftJoin('routes', 'routes.id', 'routeId')
      .select(['routeDays.id', 'localDate', 'status', 'routes.name'])
      .where(isAmong(db, 'routeDays.id', ids))
      .execute();
    return days.map(({ id, localDate, status, name }) => [
      id,
      { title: `Day of ${formatDate(localDate)}`, detail: joined(routeLabel(name), status === 'settled' && 'settled') },
    ]);
  },
  async documents(db, ids) {
    const documents = await db
      .selectFrom('documents')
      .select(['id', 'type', 'number', 'status', 'customerName', 'totalCents'])
      .where(isAmong(db, 'id', ids))
      .execute();
    return documents.map((document) => [
      document.id,
      {
        title: documentTitle(document),
        detail: joined(document.customerName, document.status === 'voided' && 'voided'),
        amount: formatCents(document.totalCents),
      },
    ]);
  },
  async payments(db, ids) {
    const payments = await db
      .selectFrom('payments')
      .leftJoin('customers', 'customers.id', 'customerId')
      .selectAll('payments')
      .select('customers.name')
      .where(isAmong(db, 'payments.id', ids))
      .execute();
    return payments.map((payment) => [
      payment.id,
      {
        title: paymentTitle(payment),
        detail: joined('Payment', payment.name, payment.status !== 'approved' && payment.status),
        amount: payment.method === 'credit' ? undefined : formatCents(payment.amountCents),
      },
    ]);
  },
};

/** Reads the labels of queued records of one kind. A record that is gone is queued as its removal. */
export async function labelRecords(db: Db, kind: RecordKind, ids: string[]): Promise<(id: string) => RecordLabel> {
  const labels = new Map(await LABELLERS[kind](db, ids));
  return (id) => labels.get(id) ?? { title: RECORD_KIND_LABELS[kind], detail: 'Removed' };
}
