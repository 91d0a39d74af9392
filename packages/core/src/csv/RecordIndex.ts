import { matchKey, nameKey } from '../text/fold';

/** Finds records by a code or a name, ignoring case and spacing, and follows them as an import changes them. */
export class RecordIndex<Entry extends { id: string }> {
  private readonly groups = new Map<string, Map<string, Entry>>();

  private constructor(
    records: readonly Entry[],
    private readonly textOf: (record: Entry) => string | null,
    private readonly keyOf: (text: string) => string,
  ) {
    for (const record of records) this.put(record);
  }

  static byCode<Entry extends { id: string; code: string | null }>(records: readonly Entry[] = []): RecordIndex<Entry> {
    return new RecordIndex(records, ({ code }) => code, matchKey);
  }

  /** `nameOf` gives null for a record to leave out. */
  static byName<Entry extends { id: string; name: string }>(
    records: readonly Entry[] = [],
    nameOf = (record: Entry): string | null => record.name,
  ): RecordIndex<Entry> {
    return new RecordIndex(records, nameOf, nameKey);
  }

  /** Stops at two, which is enough to tell none from one from several. */
  find(text: string): Entry[] {
    const [first, second] = this.groups.get(this.keyOf(text))?.values() ?? [];
    return [first, second].filter((record) => record !== undefined);
  }

  put(record: Entry, replaces?: Entry): void {
    if (replaces) this.groups.get(this.keyOf(this.textOf(replaces) ?? ''))?.delete(replaces.id);
    const key = this.keyOf(this.textOf(record) ?? '');
    if (key) this.groups.set(key, (this.groups.get(key) ?? new Map<string, Entry>()).set(record.id, record));
  }
}
