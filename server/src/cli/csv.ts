import { CATALOG_NEEDS, IMPORT_KINDS, type ImportKind, RuleError, checkCsvSize, countOf } from '@route-sales/core';
import { Argument, type Command } from 'commander';
import { readFileSync, statSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { type DateRange, EXPORT_KINDS, type ExportKind, exportCsv, importCsv } from '../records/csvFiles';
import { localDate } from './argumentTypes';
import { printable } from './terminal';
import type { WithStore } from './withStore';

const SOME_ROWS_REFUSED = 2;

export function csvCommands(program: Command, withStore: WithStore): void {
  program
    .command('import')
    .description(`add and update records from a CSV file; exits with ${SOME_ROWS_REFUSED} if any row was left out`)
    .addArgument(new Argument('<kind>', 'what the file holds').choices(IMPORT_KINDS))
    .argument('<file>', 'UTF-8, with a header row')
    .action(async (kind: ImportKind, file: string) => {
      checkCsvSize(statSync(file).size);
      const { created, updated, unchanged, errors, ignoredColumns } = await withStore((store) =>
        importCsv(store, kind, readFileSync(file)),
      );
      if (ignoredColumns.length > 0) console.error(printable(`Columns ignored: ${ignoredColumns.join(', ')}`));
      for (const { row, reason } of errors) console.error(printable(`Row ${row}: ${reason}`));
      console.log(
        `${created} created, ${updated} updated, ${unchanged} unchanged, ${countOf(errors.length, 'bad row')}`,
      );
      if (errors.length > 0) process.exitCode = SOME_ROWS_REFUSED;
    });

  program
    .command('export')
    .description('write records as CSV to standard output')
    .addArgument(new Argument('<kind>', 'what to write; "lines" is each line of each document').choices(EXPORT_KINDS))
    .option('--from <date>', 'the first day of documents, lines or payments', localDate)
    .option('--to <date>', 'the last day', localDate)
    .action(async (kind: ExportKind, range: DateRange) => {
      if ((range.from || range.to) && kind in CATALOG_NEEDS) {
        throw new RuleError('--from and --to apply only to documents, lines and payments.');
      }
      if (range.from && range.to && range.from > range.to) throw new RuleError('--from is later than --to.');
      await withStore((store) => pipeline(exportCsv(store, kind, range), process.stdout, { end: false }));
    });
}
