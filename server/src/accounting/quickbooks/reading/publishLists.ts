import { type Customer, type Item, type LevelPrice, type MasterRecords, resolveUnitPrice } from '@route-sales/core';
import { chunksOf, isAmong } from '@route-sales/sql';

import type { Change, Db } from '../../../database/store';
import { loadMaster, removeMaster, saveMaster } from '../../../records/master';
import { addMarks } from '../../marks';
import type { MatchRule } from '../../matching';
import {
  type CompanySetup,
  type LinkedKind,
  type Listed,
  type ListedCustomer,
  type ListedItem,
  type ListedLevel,
  loadList,
  loadListed,
  stage,
} from '../lists';
import { isOurs } from '../wire/ids';
import { type Theirs, identify, linkedIds } from './identify';
import { withTheirJobs } from './jobs';
import { isUsablePrice } from './listRecords';
import { type Target, customerOf, itemOf, levelOf } from './masterRecords';

/** Few enough that a batch's garbage is collected young, which keeps down the peak memory of a first pull. */
const SAVED_AT_ONCE = 200;

const CUSTOMER_RULES: MatchRule<Customer, ListedCustomer>[] = [
  // Jobs may share their customer's account number, so the customer itself has the first claim to it.
  [(ours) => ours.code, (theirs) => (theirs.name.includes(':') ? null : theirs.accountNumber)],
  [(ours) => ours.name, (theirs) => theirs.name],
  [(ours) => ours.code, (theirs) => theirs.accountNumber],
];
const ITEM_RULES: MatchRule<Item, ListedItem>[] = [
  [(ours) => ours.code, (theirs) => theirs.name],
  [(ours) => ours.code, (theirs) => theirs.name.split(':').at(-1) ?? null],
  [(ours) => ours.name, (theirs) => theirs.name],
  // The description is what the app shows as the name. It is too weak to give a second partner to either side.
  [(ours) => (ours.externalRef ? null : ours.name), (theirs) => (isOurs(theirs.guidId) ? null : theirs.description)],
];

async function publish<Kind extends LinkedKind, Their extends Theirs>(
  change: Change,
  kind: Kind,
  records: Iterable<Their>,
  rules: readonly MatchRule<MasterRecords[Kind], Their>[],
  convert: (theirs: Their, target: Target<MasterRecords[Kind]>) => MasterRecords[Kind] | null,
): Promise<number> {
  const all = [...records];
  if (all.length === 0) return 0;
  const updatedAt = change.now.toISOString();
  let published = 0;
  for (const chunk of chunksOf([...(await identify(change.db, kind, all, rules))], SAVED_AT_ONCE)) {
    const stored = await loadMaster(
      change.db,
      kind,
      chunk.map(([, id]) => id),
    );
    const converted = chunk.flatMap(([theirs, id]) => convert(theirs, { id, ours: stored.get(id), updatedAt }) ?? []);
    const recovered = chunk.map(([, id]) => id).filter((id) => isOurs(id) && !stored.has(id));
    await addMarks(change.db, 'recovered', recovered);
    published += await saveMaster(change, kind, converted as MasterRecords[Kind][]);
  }
  return published;
}

async function pricesOf(db: Db, { perItem }: ListedLevel): Promise<Record<string, string>> {
  const itemRefs = perItem.map(({ itemRef }) => itemRef);
  const named = db.selectFrom('items').select(['id', 'externalRef', 'basePrice']);
  const items = new Map(
    (await named.where(isAmong(db, 'externalRef', itemRefs)).execute()).map((i) => [i.externalRef, i]),
  );
  const prices: Record<string, string> = {};
  for (const { itemRef, price, percent } of perItem) {
    const item = items.get(itemRef);
    if (!item) continue;
    const { unitPrice } = resolveUnitPrice({ basePrice: item.basePrice, levelPrice: price, percentAdjust: percent });
    if (isUsablePrice(unitPrice)) prices[item.id] = unitPrice;
  }
  return prices;
}

/** Changes only the prices that an earlier run put on the level, so one that was set in the app survives. */
async function publishLevelPrices(change: Change, level: ListedLevel, priceLevelId: string): Promise<void> {
  const { db } = change;
  const before = (await loadListed(db, 'levelPrices', level.listId)) ?? {};
  if (level.perItem.length === 0 && Object.keys(before).length === 0) return;
  const after = await pricesOf(db, level);
  const rows = await db.selectFrom('levelPrices').selectAll().where('priceLevelId', '=', priceLevelId).execute();
  const setInApp = new Set(rows.filter(({ itemId, price }) => before[itemId] !== price).map(({ itemId }) => itemId));
  const prices = Object.entries(after).map(([itemId, price]): LevelPrice => ({ priceLevelId, itemId, price }));
  await saveMaster(
    change,
    'levelPrices',
    prices.filter(({ itemId }) => !setInApp.has(itemId)),
  );
  const dropped = Object.keys(before).filter((itemId) => !(itemId in after) && !setInApp.has(itemId));
  await removeMaster(
    change,
    'levelPrices',
    dropped.map((itemId) => `${priceLevelId}:${itemId}`),
  );
  await stage(db, 'levelPrices', [[level.listId, after]]);
}

async function loadCustomers(db: Db, which: 'staged' | undefined): Promise<ListedCustomer[]> {
  const changed = await loadList(db, 'customers', which);
  return withTheirJobs(changed, which && changed.size > 0 ? await loadList(db, 'customers') : changed);
}

/** Turns what has been staged into the app's own levels, customers and items. */
export async function publishLists(change: Change, setup: CompanySetup): Promise<void> {
  const { db } = change;
  // New terms, rates or preferences change records that QuickBooks itself does not count as modified.
  const which = (await loadList(db, 'setup', 'staged')).size > 0 ? undefined : 'staged';
  const levels = await loadList(db, 'priceLevels', which);
  const nameRule: MatchRule<{ name: string }, Listed> = [(ours) => ours.name, (theirs) => theirs.name];
  await publish(change, 'priceLevels', levels.values(), [nameRule], (theirs, target) => levelOf(theirs, target, setup));
  const levelIds = await linkedIds(db, 'priceLevels');

  const customers = await loadCustomers(db, levels.size > 0 ? undefined : which);
  await publish(change, 'customers', customers, CUSTOMER_RULES, (theirs, target) =>
    customerOf(theirs, target, setup, levelIds),
  );
  const items = await loadList(db, 'items', which);
  const changedItems = await publish(change, 'items', items.values(), ITEM_RULES, (theirs, target) =>
    theirs.price === null && !target.ours ? null : itemOf(theirs, target, setup),
  );
  for (const level of (changedItems > 0 ? await loadList(db, 'priceLevels') : levels).values()) {
    const id = levelIds.get(level.listId);
    if (id) await publishLevelPrices(change, level, id);
  }
  await db.updateTable('quickbooksLists').set({ staged: 0 }).where('staged', '=', 1).execute();
}
