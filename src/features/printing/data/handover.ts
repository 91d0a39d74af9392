import {
  type Payment,
  type PrintSetting,
  type Printout,
  RuleError,
  balanceOf,
  changeCents,
  documentPrintout,
  paymentPrintout,
  settlementPrintout,
} from '@route-sales/core';

import { getLogo } from '@/features/company/data/logo';
import { wasDismissed } from '@/features/documents/data/dismissed';
import { amountDueCents, paymentsOfDocument } from '@/features/payments/data/documentPayments';
import { getPayment } from '@/features/payments/data/paymentRecords';
import { isReversed } from '@/features/payments/data/undoPayment';
import { accountOf } from '@/features/records/data/accounts';
import { getCompany, getDevice } from '@/features/records/data/device';
import { syncStatusOf } from '@/features/records/data/outbox';
import { dayReport } from '@/features/reports/data/dayReport';
import { findOpenDay } from '@/features/route/data/openDay';
import type { DataContext, Db } from '@/services/database/database';

export interface HandoverSubject {
  kind: 'document' | 'payment' | 'settlement';
  id: string;
}

export interface Handover {
  printout: Printout;
  /** Cash to give back, from the last cash payment if it was taken today. */
  changeDueCents: number;
  /** Null for the settlement slip, which goes to the company's address. */
  customerId: string | null;
  email: string | null;
}

export async function letterhead(db: Db): Promise<PrintSetting> {
  return { company: await getCompany(db), logo: await getLogo(db), isCopy: false, isPractice: false };
}

/** A record whose route day is not here came from another device, which printed the original. */
async function settingFor(
  db: Db,
  record: { id: string; routeDayId: string; isSample: boolean },
): Promise<PrintSetting> {
  const ownDay = await db.selectFrom('routeDays').select('id').where('id', '=', record.routeDayId).executeTakeFirst();
  const printed = await db.selectFrom('printed').select('id').where('id', '=', record.id).executeTakeFirst();
  return { ...(await letterhead(db)), isCopy: !ownDay || printed !== undefined, isPractice: record.isSample };
}

/** What the office dismissed counts for nothing, and would otherwise print as paid. */
async function voidIfDismissed<Sale extends { id: string; status: string }>(
  db: Db,
  kind: 'documents' | 'payments',
  record: Sale,
): Promise<Sale> {
  return wasDismissed(await syncStatusOf(db, kind, record.id)) ? { ...record, status: 'voided' } : record;
}

async function changeDue(db: Db, payments: readonly Payment[]): Promise<number> {
  const last = payments.findLast(({ method }) => method === 'cash');
  return last?.status === 'approved' && last.routeDayId === (await findOpenDay(db))?.id ? changeCents(last) : 0;
}

async function documentHandover(db: Db, id: string): Promise<Handover> {
  const stored = await db.selectFrom('documents').selectAll().where('id', '=', id).executeTakeFirst();
  if (!stored) throw new RuleError('This document is no longer on the device');
  const document = await voidIfDismissed(db, 'documents', stored);
  const source = await db
    .selectFrom('documents')
    .select(['type', 'number'])
    .where('id', '=', document.sourceDocumentId)
    .executeTakeFirst();
  const payments = await paymentsOfDocument(db, id);
  const standing = { payments, dueCents: await amountDueCents(db, document), source: source ?? null };
  const takenForThis = payments.filter((payment) => payment.documentId === id && document.status === 'finalized');
  return {
    printout: documentPrintout(document, standing, await settingFor(db, document)),
    changeDueCents: await changeDue(db, takenForThis),
    customerId: document.customerId,
    email: (
      await db.selectFrom('customers').selectAll().where('id', '=', document.customerId).executeTakeFirstOrThrow()
    ).email,
  };
}

async function paymentHandover(db: Db, id: string): Promise<Handover> {
  const payment = await voidIfDismissed(db, 'payments', await getPayment(db, id));
  const customer = await db
    .selectFrom('customers')
    .selectAll()
    .where('id', '=', payment.customerId)
    .executeTakeFirstOrThrow();
  const balanceCents = balanceOf(await accountOf(db, customer.id));
  const reversed = await isReversed(db, payment);
  return {
    printout: paymentPrintout({ ...payment, reversed }, { ...customer, balanceCents }, await settingFor(db, payment)),
    changeDueCents: reversed ? 0 : await changeDue(db, [payment]),
    customerId: customer.id,
    email: customer.email,
  };
}

async function settlementHandover(db: Db, id: string): Promise<Handover> {
  const report = await dayReport(db, id);
  const { prefix, user } = await getDevice(db);
  const driver = user?.id === report.day.userId ? user.email : null;
  const setting = await settingFor(db, { ...report.day, routeDayId: id });
  return {
    printout: settlementPrintout(report, { prefix, driver }, setting),
    changeDueCents: 0,
    customerId: null,
    email: setting.company.email,
  };
}

const HANDOVERS = { document: documentHandover, payment: paymentHandover, settlement: settlementHandover };

export function getHandover(db: Db, { kind, id }: HandoverSubject): Promise<Handover> {
  return HANDOVERS[kind](db, id);
}

/** From now on it prints as a COPY. The record itself is not touched. */
export async function markHandedOver({ database }: DataContext, id: string): Promise<void> {
  await database.write((tx) =>
    tx
      .insertInto('printed')
      .values({ id })
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}
