const namedAfter =
  (keywords: RegExp) =>
  (statement: string): string[] =>
    Array.from(statement.matchAll(keywords), ([, table = '']) => table);

export const tablesRead = namedAfter(/\b(?:from|join) "?(\w+)/g);

/** The schema has no triggers or cascades, so a statement names every table that it changes. */
export const tablesWritten = namedAfter(/\b(?:into|update|delete from) "?(\w+)/g);
