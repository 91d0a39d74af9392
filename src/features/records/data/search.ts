import { foldText } from '@route-sales/core';
import { type RawBuilder, type SqlBool, sql } from 'kysely';

/** One page of a list. */
export interface Slice {
  offset: number;
  limit: number;
}

export const FIRST_SLICE: Slice = { offset: 0, limit: 20 };

/** Few people type an apostrophe as the name has it: "joes" finds Joe's, "obrien" O'Brien, and "joe's" Joes. */
function apostropheSpellings(word: string): string[] {
  if (word.includes("'")) return [word, word.replaceAll("'", '') || word];
  return [word, word.replace(/^([a-z]{2,})s$/, "$1's"), word.replace(/^o([a-z]{2})/, "o'$1")];
}

/**
 * Matches the rows whose `search` column holds every word, in any order, as typed or in one of its `otherSpellings`.
 * It uses `instr`, to which % and _ are just characters.
 */
export function hasEveryWord(text: string, otherSpellings?: (word: string) => string[]): RawBuilder<SqlBool> {
  const words = new Set(foldText(text).split(/[\s,]+/));
  words.delete('');
  const tests = [...words].map((word) => {
    const spellings = new Set([...apostropheSpellings(word), ...(otherSpellings?.(word) ?? [])]);
    const found = [...spellings].map((spelling) => sql`instr(search, ${spelling})`);
    return sql`(${sql.join(found, sql` or `)})`;
  });
  return tests.length > 0 ? sql<SqlBool>`(${sql.join(tests, sql` and `)})` : sql<SqlBool>`true`;
}
