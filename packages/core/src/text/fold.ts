const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', '’': "'" };

/** Lower case without accents, for searching and sorting. */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  if (/^[ -~]*$/.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđı’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Two codes or names are the same record's when these are equal. Accents count; case and spacing do not. */
export function matchKey(text: string): string {
  return text.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
}

/** `matchKey` for a name, which a phone's keyboard or a word processor may have given curly quotes and long dashes. */
export function nameKey(name: string): string {
  const key = matchKey(name);
  if (/^[ -~]*$/.test(key)) return key;
  return key.normalize('NFKC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/[‐-—]/g, '-');
}

/** Sorts as people expect: case and accents do not count, and "Route 2" comes before "Route 10". */
export function inNameOrder<Entry>(entries: readonly Entry[], nameOf: (entry: Entry) => string): Entry[] {
  const keyOf = (entry: Entry): string => foldText(nameOf(entry)).replace(/\d+/g, (digits) => digits.padStart(12, '0'));
  return entries
    .map((entry) => ({ entry, key: keyOf(entry) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ entry }) => entry);
}
