import type { SqliteFile } from '@route-sales/sql';

import { tablesWritten } from './statementTables';

const KEPT_ANSWERS = 200;
const LONGEST_KEPT_TEXT = 4_000;

const isSmall = (values: readonly unknown[]): boolean =>
  values.every((value) => typeof value !== 'string' || value.length <= LONGEST_KEPT_TEXT);

/**
 * Most steps of a sale ask again for the device, the day, the company or the customer, and each question crosses to
 * another thread. This keeps answers of one row or none until a table that they mention is written.
 */
export function rememberingLookups(file: SqliteFile): SqliteFile {
  const answers = new Map<string, object | undefined>();

  function forgetChangedBy(statement: string): void {
    if (/^(begin|commit)\b/.test(statement)) return;
    // A rollback or a change of schema may alter anything.
    if (!/^\s*(insert|update|delete|with)\b/.test(statement)) return answers.clear();
    const tables = tablesWritten(statement);
    for (const question of answers.keys()) {
      if (tables.some((table) => question.includes(table))) answers.delete(question);
    }
  }

  return {
    close: () => file.close(),
    async run(statement, parameters) {
      const onlyReads = /^\s*(select|with)\b/.test(statement) && tablesWritten(statement).length === 0;
      if (!onlyReads) forgetChangedBy(statement);
      if (!onlyReads || !isSmall(parameters)) return file.run(statement, parameters);

      const question = statement + JSON.stringify(parameters);
      if (!answers.has(question)) {
        const result = await file.run(statement, parameters);
        const row = result.rows[0] as object | undefined;
        if (result.rows.length > 1 || !isSmall(Object.values(row ?? {}))) return result;
        if (answers.size >= KEPT_ANSWERS) answers.clear();
        answers.set(question, row);
      }
      const row = answers.get(question);
      // A copy, since rows are decoded in place.
      return { rows: row ? [{ ...row }] : [], changes: 0 };
    },
  };
}
