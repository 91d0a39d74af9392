import { RuleError } from '@route-sales/core';
import type { Command } from 'commander';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { restoreBackup, writeBackup } from '../backup/backup';
import { SQLITE_FILE, type WithStore } from './withStore';

export function backupCommands(program: Command, withStore: WithStore): void {
  program
    .command('backup <file>')
    .description('write the whole database to a file; the server may be running')
    .option('--replace', 'write over the file if it exists')
    .action(async (file: string, { replace }: { replace?: boolean }) => {
      if (path.basename(file) === SQLITE_FILE) {
        throw new RuleError(`${SQLITE_FILE} is the database itself. Name the file to write, such as monday.backup.`);
      }
      if (!replace && existsSync(file)) throw new RuleError(`${file} exists. Use another name, or add --replace.`);
      await withStore((store) => writeBackup(store, file));
      console.log(`Backed up to ${file}`);
    });

  program
    .command('restore <file>')
    .description('make the database what a backup holds; stop the server first')
    .option('--replace', 'discard the company that the database holds now')
    .action(async (file: string, options: { replace?: boolean }) => {
      await withStore((store) => restoreBackup(store, file, options));
      console.log('Restored. Each device sends its own records again at its next sync.');
    });
}
