import { Decimal, centsToDecimal } from '@route-sales/core';

import { loadMaster, saveMaster } from '../../../records/master';
import { carryHistory } from '../../history';
import { flagPosting } from '../../flags';
import { loadLink } from '../../link';
import { type CompanySetup, stage } from '../lists';
import { readCustomer, readItem } from '../reading/listRecords';
import { termsOf } from '../reading/masterRecords';
import { externalGuid } from '../wire/ids';
import { ref } from '../wire/qbxml';
import { LIMITS, billingLines, fitName, fitText, nameSuffix } from '../wire/text';
import type { XmlNode } from '../wire/xml';
import { NEEDLESS, type Plan, type PlanContext, hold } from './plan';
import { STATUS } from './refusals';
import { taxCodeFor, taxItemCharging } from './tax';

export function termsRefOf(setup: CompanySetup, terms: string, days?: number): string | undefined {
  const active = setup.terms.filter((entry) => entry.active);
  const named = active.find((entry) => termsOf(entry).terms === terms);
  return (named ?? active.find((entry) => entry.days === days && !entry.dueDay))?.listId;
}

export async function planCustomer({ change: { db }, row, work, setup }: PlanContext): Promise<Plan> {
  const customer = (await loadMaster(db, 'customers', [row.id])).get(row.id);
  if (!customer || customer.externalRef) return NEEDLESS;
  const levelId = customer.priceLevelId ?? '';
  const level = (await loadMaster(db, 'priceLevels', [levelId])).get(levelId);
  const company = await db.selectFrom('company').select('taxRate').executeTakeFirst();
  const Name = fitName(customer.name, LIMITS.customerName, work.plain ? nameSuffix(customer.id) : '');
  const address = Object.fromEntries(billingLines(Name, customer.address).map((line, n) => [`Addr${n + 1}`, line]));
  const openingCents = customer.openingBalanceCents + (await carryHistory(db, customer.id));
  const owing = openingCents !== 0;
  const CustomerAdd = {
    Name,
    IsActive: customer.active,
    BillAddress: 'Addr1' in address ? address : undefined,
    Phone: fitText(customer.phone, LIMITS.phone) || undefined,
    Email: fitText(customer.email, LIMITS.email) || undefined,
    TermsRef: ref(termsRefOf(setup, customer.terms, customer.termsDays)),
    OpenBalance: owing ? centsToDecimal(openingCents) : undefined,
    OpenBalanceDate: owing ? (await loadLink(db))?.startsFrom.slice(0, 10) : undefined,
    SalesTaxCodeRef: ref(taxCodeFor(setup, customer.taxable)),
    ItemSalesTaxRef: ref(taxItemCharging(setup, customer.taxRates ?? [company?.taxRate ?? '0'])),
    AccountNumber: fitText(customer.code, LIMITS.accountNumber) || undefined,
    CreditLimit: customer.creditLimitCents > 0 ? centsToDecimal(customer.creditLimitCents) : undefined,
    PriceLevelRef: ref(level?.externalRef),
    ExternalGUID: externalGuid(customer.id),
  };
  return { write: { CustomerAddRq: { CustomerAdd } }, effect: { adds: 'Customer', plainerOn: [STATUS.nameTaken] } };
}

/** New items are non-inventory parts, which need no cost or stock accounts. Their barcodes stay in the app. */
export async function planItem({ change: { db }, row, work, setup, setting }: PlanContext): Promise<Plan> {
  const item = (await loadMaster(db, 'items', [row.id])).get(row.id);
  if (!item || item.externalRef) return NEEDLESS;
  if (!setting('income')) return hold('QuickBooks has no income account for a new item. Add one, then retry.');
  const ItemNonInventoryAdd = {
    Name: fitName(item.code, LIMITS.itemName, work.plain ? nameSuffix(item.id) : ''),
    IsActive: item.active,
    SalesTaxCodeRef: ref(taxCodeFor(setup, item.taxable)),
    SalesOrPurchase: {
      Desc: fitText(item.name, LIMITS.memo),
      Price: Decimal(item.basePrice).round(5).toFixed(),
      AccountRef: ref(setting('income')),
    },
    ExternalGUID: externalGuid(item.id),
  };
  return {
    write: { ItemNonInventoryAddRq: { ItemNonInventoryAdd } },
    effect: { adds: 'ItemNonInventory', plainerOn: [STATUS.nameTaken] },
  };
}

export async function linkAdded({ change, row, work }: PlanContext, added: XmlNode): Promise<void> {
  const kind = row.kind === 'items' ? 'items' : 'customers';
  const listed = kind === 'items' ? readItem(added) : readCustomer(added);
  const record = (await loadMaster(change.db, kind, [row.id])).get(row.id);
  if (!record) return;
  await stage(change.db, kind, [[listed.listId, listed]]);
  await saveMaster(change, kind, [{ ...record, externalRef: listed.listId }]);
  if (work.plain) {
    const message = `QuickBooks already has that name, so ${record.name} was added as "${listed.name}". Merge the two there if they are the same.`;
    await flagPosting(change, row, 'renamed', message);
  }
}
