import { nameKey } from '@route-sales/core';

/** A field of ours and a field of theirs that identify the same record when they agree. */
export type MatchRule<Ours, Theirs> = readonly [(ours: Ours) => string | null, (theirs: Theirs) => string | null];

/** Null marks a key that more than one record has. */
function byKey<T>(records: Iterable<T>, textOf: (record: T) => string | null): Map<string, T | null> {
  const found = new Map<string, T | null>();
  for (const record of records) {
    const key = nameKey(textOf(record) ?? '');
    if (key) found.set(key, found.has(key) ? null : record);
  }
  return found;
}

/** Pairs records rule by rule. A key that two records share, on either side, pairs nothing: nothing is ever merged. */
export function matchRecords<Ours, Theirs>(
  ours: readonly Ours[],
  theirs: readonly Theirs[],
  rules: readonly MatchRule<Ours, Theirs>[],
): Map<Theirs, Ours> {
  const pairs = new Map<Theirs, Ours>();
  const [oursLeft, theirsLeft] = [new Set(ours), new Set(theirs)];
  for (const [ourText, theirText] of rules) {
    if (oursLeft.size === 0) break;
    const ourKeys = byKey(oursLeft, ourText);
    for (const [key, their] of byKey(theirsLeft, theirText)) {
      const our = ourKeys.get(key);
      if (!our || !their) continue;
      pairs.set(their, our);
      oursLeft.delete(our);
      theirsLeft.delete(their);
    }
  }
  return pairs;
}
