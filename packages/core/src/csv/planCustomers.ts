import { RuleError } from '../errors';
import { newCustomer } from '../records/defaults';
import type { Customer, Route } from '../records/master';
import { nameKey } from '../text/fold';
import { blankIsTaxable } from './blankTaxable';
import type { Catalog, ImportPlan, Importer } from './catalog';
import { quoted } from './cellText';
import type { CustomerCsvRow } from './customersFile';
import { droppedZerosCheck } from './droppedZeros';
import { PlanBuilder, givenFields, onlyMatch } from './PlanBuilder';
import type { CsvContents } from './readRows';
import { RecordIndex } from './RecordIndex';
import { termsReader } from './terms';

/** Finds a route or a price level by name. The one that the customer has already wins over a namesake. */
class NamedRecords {
  readonly byName: RecordIndex<Route>;
  private readonly nameKeys: Map<string | null, string>;

  constructor(
    records: readonly Route[] = [],
    private readonly noun: string,
  ) {
    this.byName = RecordIndex.byName(records);
    this.nameKeys = new Map(records.map(({ id, name }) => [id, nameKey(name)]));
  }

  idOf(name: string, currentId: string | null): string | undefined {
    if (currentId && this.nameKeys.get(currentId) === nameKey(name)) return currentId;
    return onlyMatch(this.byName.find(name), this.noun, name)?.id;
  }
}

/** A blank cell clears a field that can be empty, and leaves any other as it is. */
function plainFields(row: CustomerCsvRow): Partial<Customer> {
  return givenFields({
    address: row.address === null ? '' : row.address,
    email: row.email,
    phone: row.phone,
    lat: row.lat,
    lng: row.lng,
    creditLimitCents: row.creditLimitCents ?? undefined,
    openingBalanceCents: row.openingBalanceCents ?? undefined,
    stopOrder: row.stopOrder ?? undefined,
    taxable: row.taxable ?? undefined,
    active: row.active ?? undefined,
  });
}

/** The rows' terms are as the file wrote them. */
export function planCustomers(contents: CsvContents<CustomerCsvRow>, catalog: Catalog, importer: Importer): ImportPlan {
  const { customers = [] } = catalog;
  const builder = new PlanBuilder(contents, importer);
  const readTerms = termsReader(customers);
  const checkZeros = droppedZerosCheck(customers);
  const byCode = RecordIndex.byCode(customers);
  const byName = RecordIndex.byName(customers);
  const uncodedByName = RecordIndex.byName(customers, ({ code, name }) => (code ? null : name));
  const routes = new NamedRecords(catalog.routes, 'route');
  const levels = new NamedRecords(catalog.priceLevels, 'price level');
  const taxable = blankIsTaxable(contents.rows);
  const updatedAt = importer.now.toISOString();

  const lastStops = new Map<string | null, number>();
  const noteStop = ({ routeId, stopOrder }: Customer): unknown =>
    lastStops.set(routeId, Math.max(stopOrder, lastStops.get(routeId) ?? 0));
  customers.forEach(noteStop);

  /** The customer that a row is about, and how its code or name changes. Whichever was matched on stays as stored. */
  function identify({ code, name }: CustomerCsvRow): [Customer | undefined, Partial<Customer>] {
    const coded = code ? onlyMatch(byCode.find(code), 'customer', code) : undefined;
    if (coded) return [coded, givenFields({ name })];
    if (!name) return [undefined, {}];
    // A code that is new goes to the customer of that name who has none yet.
    return [onlyMatch((code ? uncodedByName : byName).find(name), 'customer', name), code ? { code, name } : {}];
  }

  function create({ code, name }: CustomerCsvRow): Customer {
    if (!name) throw new RuleError('name required for a new customer');
    checkZeros(code, name);
    return newCustomer({ id: importer.newId(), name, taxable, updatedAt });
  }

  function levelId(name: string, currentId: string | null): string {
    const id = levels.idOf(name, currentId);
    if (!id) throw new RuleError(`price level ${quoted(name)} does not exist. Add it first`);
    return id;
  }

  return builder.eachRow((row) => {
    const [before, identity] = identify(row);
    const after: Customer = { ...(before ?? create(row)), ...identity, ...plainFields(row), updatedAt };
    const terms = row.terms && row.terms !== after.terms ? readTerms(row.terms) : null;
    if (terms && terms.terms !== after.terms) Object.assign(after, terms);
    if ((after.lat === null) !== (after.lng === null)) throw new RuleError('lat and lng must be given together');
    if (row.priceLevel !== undefined)
      after.priceLevelId = row.priceLevel && levelId(row.priceLevel, after.priceLevelId);

    let newRoute: Route | undefined;
    if (row.route !== undefined) after.routeId = row.route && (routes.idOf(row.route, after.routeId) ?? null);
    if (row.route && !after.routeId) {
      builder.checkMayCreate('routes');
      newRoute = { id: importer.newId(), name: row.route, active: true };
      after.routeId = newRoute.id;
    }
    const joinsRoute = after.routeId && after.routeId !== before?.routeId;
    if (joinsRoute && row.stopOrder == null) after.stopOrder = (lastStops.get(after.routeId) ?? 0) + 1;

    builder.accept(row, 'customers', before, after);
    for (const index of [byCode, byName, uncodedByName]) index.put(after, before);
    noteStop(after);
    if (newRoute) {
      builder.plan.save.routes.push(newRoute);
      routes.byName.put(newRoute);
    }
  });
}
