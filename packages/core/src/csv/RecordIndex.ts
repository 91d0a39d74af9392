import { matchKey } from '../text/fold';

/** Finds records by a code or a name, ignoring case and spacing, and follows them as an import changes them. */
export class RecordIndex<Entry extends { id: string }> {
  private readonly groups = new Map<string, Map<string, Entry>>();

  constructor(
    records: readonly Entry[] = [],
    private readonly textOf: (record: Entry) => string | null,
  ) {
    for (const record of records) this.put(record);
  }

  /** Stops at two, which is enough to tell none from one from several. */
  find(text: string): Entry[] {
    const [first, second] = this.groups.get(matchKey(text))?.values() ?? [];
    return [first, second].filter((record) => record !== undefined);
  }

  put(record: Entry, replaces?: Entry): void {
    if (replaces) this.groups.get(matchKey(this.textOf(replaces) ?? ''))?.delete(replaces.id);
    const key = matchKey(this.textOf(record) ?? '');
    if (key) this.groups.set(key, (this.groups.get(key) ?? new Map<string, Entry>()).set(record.id, record));
  }
}
