import { RuleError } from '../errors';
import { type MasterRecords, changedFields, masterKey } from '../records/master';
import { fieldLock, mayCreate } from '../records/permissions';
import type { ImportPlan, ImportedKind, Importer } from './catalog';
import { quoted } from './cellText';
import { type CsvContents, tryRow } from './readRows';

const NOUNS = { routes: 'route', customers: 'customer', items: 'item', customerPrices: 'customer price' };

/** "creditLimitCents" → "credit limit" */
function fieldInWords(field: string): string {
  return field
    .replace(/^base|(Cents|Id|Days)$/g, '')
    .replace(/\B[A-Z]/g, ' $&')
    .toLowerCase();
}

/** The one record that `text` found, if any. Two are never merged or chosen between. */
export function onlyMatch<Entry>(matches: readonly Entry[], noun: string, text: string): Entry | undefined {
  if (matches.length > 1) throw new RuleError(`${quoted(text)} matches more than one ${noun}`);
  return matches[0];
}

/** The fields that a file gives a value, which are the only ones that an import touches. */
export function givenFields<Fields extends object>(fields: Fields): Partial<Fields> {
  const given: Partial<Fields> = {};
  for (const field in fields) if (fields[field] !== undefined) given[field] = fields[field];
  return given;
}

/** Collects what each row does, and holds every row to what the user may change. */
export class PlanBuilder<Row extends { row: number; code?: string | null }> {
  readonly plan: ImportPlan;
  private readonly rowOfRecord = new Map<string, number>();

  constructor(
    private readonly contents: CsvContents<Row>,
    private readonly importer: Importer,
  ) {
    const save = { routes: [], customers: [], items: [], customerPrices: [] };
    const { errors, ignoredColumns } = contents;
    this.plan = { save, created: 0, updated: 0, unchanged: 0, errors: [...errors], ignoredColumns };
  }

  /** Rows with a code go first: they may rename a record, and a name must find the same one on a second import. */
  eachRow(planRow: (row: Row) => void): ImportPlan {
    const { rows } = this.contents;
    for (const row of [...rows.filter(({ code }) => code), ...rows.filter(({ code }) => !code)]) {
      tryRow(row.row, this.plan.errors, () => planRow(row));
    }
    this.plan.errors.sort((a, b) => a.row - b.row);
    return this.plan;
  }

  checkMayCreate(kind: ImportedKind): void {
    if (!mayCreate(this.importer.role, kind)) throw new RuleError(`only an admin can add a ${NOUNS[kind]}`);
  }

  /** Takes a row's record into the plan, or throws the reason why not. */
  accept<Kind extends ImportedKind>(
    { row }: Row,
    kind: Kind,
    before: MasterRecords[Kind] | undefined,
    after: MasterRecords[Kind],
  ): void {
    const key = masterKey(kind, after);
    const otherRow = this.rowOfRecord.get(key);
    if (otherRow) throw new RuleError(`duplicate: the same ${NOUNS[kind]} as row ${otherRow}`);
    if (!before) this.checkMayCreate(kind);
    const changed = before ? changedFields(kind, before, after) : [];
    for (const field of changed) {
      const lock = before && fieldLock(this.importer.role, kind, before, field);
      if (lock) throw new RuleError(`${fieldInWords(field)} cannot be changed here. ${lock}`);
    }
    this.rowOfRecord.set(key, row);
    const outcome = !before ? 'created' : changed.length > 0 ? 'updated' : 'unchanged';
    this.plan[outcome] += 1;
    if (outcome !== 'unchanged') this.plan.save[kind].push(after);
  }
}
