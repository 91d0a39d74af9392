import type { Db } from '../../../database/store';
import { type ListedCustomer, loadListed } from '../lists';

type Customers = ReadonlyMap<string, ListedCustomer>;

/** QuickBooks nests jobs four deep under a customer. */
const MOST_LEVELS = 5;

/** A customer or job, and then each one that it is a job of. */
function lineageOf(entry: ListedCustomer, all: Customers): ListedCustomer[] {
  const lineage = [entry];
  let parent = all.get(entry.parentRef);
  for (; parent && !parent.deleted && lineage.length < MOST_LEVELS; parent = all.get(parent.parentRef))
    lineage.push(parent);
  return lineage;
}

function underParent(parent: ListedCustomer, job: ListedCustomer): ListedCustomer {
  const { termsRef, termsName } = job.termsRef ? job : parent;
  return {
    ...job,
    name: `${parent.name}:${job.name.split(':').at(-1)}`,
    termsRef,
    termsName,
    taxCodeRef: job.taxCodeRef || parent.taxCodeRef,
    taxItemRef: job.taxItemRef || parent.taxItemRef,
    creditLimitCents: job.creditLimitCents || parent.creditLimitCents,
  };
}

/** One customer, or one job with what it takes from its customer. */
export async function loadWithParents(db: Db, listId: string): Promise<ListedCustomer | undefined> {
  const related = new Map<string, ListedCustomer>();
  for (let id = listId; id && !related.has(id);) {
    const found = await loadListed(db, 'customers', id);
    if (!found) break;
    related.set(id, found);
    id = found.parentRef;
  }
  const entry = related.get(listId);
  return entry && lineageOf(entry, related).reduceRight(underParent);
}

/**
 * The changed customers and all of their jobs, which QuickBooks does not count as modified with them. Each job takes
 * from its customer what it leaves blank: most have no tax code of their own.
 */
export function withTheirJobs(changed: Customers, all: Customers): ListedCustomer[] {
  return [...all.values()]
    .map((entry) => lineageOf(entry, all))
    .filter((lineage) => lineage.some(({ listId }) => changed.has(listId)))
    .map((lineage) => lineage.reduceRight(underParent));
}
