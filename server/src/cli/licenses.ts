import { type License, localDateOf } from '@route-sales/core';
import { type Command, Option } from 'commander';
import { addDays, max, min, parseISO } from 'date-fns';

import { addLicense, changeLicense, isCurrent } from '../licenses/licenses';
import { localDate, wholeNumber } from './argumentTypes';
import { printTable } from './terminal';
import type { WithStore } from './withStore';

interface Term {
  days: number;
  until?: string;
  premium?: boolean;
}

function withTermOptions(command: Command): Command {
  return command
    .option('--days <number>', 'how many days it runs for', wholeNumber(0, 36_500), 365)
    .addOption(new Option('--until <date>', 'its last day').argParser(localDate).conflicts('days'))
    .option('--premium', 'allow card payments');
}

/** Dates compare as text, so a five-digit year would count as long past. */
const LATEST_DAY = parseISO('9999-12-31');
const lastDay = ({ days, until }: Term, from: Date): string =>
  until ?? localDateOf(min([addDays(from, days), LATEST_DAY]));

function printLicenses(licenses: readonly (License & { key: string })[], now: Date): void {
  const rows = licenses.map((license) => ({
    Key: license.key,
    'Last day': license.validUntil,
    Premium: license.premium ? 'yes' : 'no',
    Status: isCurrent(license, now) ? 'current' : 'expired',
  }));
  printTable(rows, 'No licenses yet. "license add" makes one.');
}

export function licenseCommands(program: Command, withStore: WithStore): void {
  const license = program.command('license').description('the keys that devices sync with');
  withTermOptions(license.command('add').description('issue a key')).action((term: Term) =>
    withStore(async (store) => {
      const added = { validUntil: lastDay(term, store.now()), premium: term.premium ?? false };
      printLicenses([{ ...added, key: await addLicense(store, added) }], store.now());
    }),
  );
  withTermOptions(license.command('renew <key>').description('extend a key from its last day, or from today if later'))
    .option('--no-premium', 'stop card payments')
    .action((key: string, term: Term) =>
      withStore(async ({ db, now }) => {
        const renewed = await changeLicense(db, key, ({ validUntil, premium }) => ({
          validUntil: lastDay(term, max([parseISO(validUntil), now()])),
          premium: term.premium ?? premium,
        }));
        printLicenses([{ ...renewed, key }], now());
      }),
    );
  license
    .command('list')
    .description('list the keys')
    .action(() =>
      withStore(async ({ db, now }) =>
        printLicenses(await db.selectFrom('licenses').selectAll().orderBy('validUntil').execute(), now()),
      ),
    );
}
