import { foldText } from '@route-sales/core';
import { type RawBuilder, type SqlBool, sql } from 'kysely';

/** One page of a list. */
export interface Slice {
  offset: number;
  limit: number;
}

export const FIRST_SLICE: Slice = { offset: 0, limit: 40 };

/**
 * Matches the rows whose `search` column holds every word, in any order, under any of its `spellings`.
 * It uses `instr`, to which % and _ are just characters.
 */
export function hasEveryWord(text: string, spellings = (word: string): string[] => [word]): RawBuilder<SqlBool> {
  const words = new Set(foldText(text).split(/\s+/).filter(Boolean));
  const tests = [...words].map((word) => {
    const found = [...new Set(spellings(word))].map((spelling) => sql`instr(search, ${spelling})`);
    return sql`(${sql.join(found, sql` or `)})`;
  });
  return tests.length > 0 ? sql<SqlBool>`(${sql.join(tests, sql` and `)})` : sql<SqlBool>`true`;
}
