import { countOf } from '@route-sales/core';
import type { Command } from 'commander';
import { subDays } from 'date-fns';
import { access, constants, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { WithStore } from '../../cli/withStore';
import type { Db } from '../../database/store';
import { loadChoices, loadLink } from '../link';
import type { AccountingSystem, SystemDetails } from '../system';
import { SYSTEM_ID, connect, expectMove } from './connect';
import { connectorEndpoint } from './endpoint';
import { loadSetup } from './lists';
import { listLost } from './reading/publishAccounts';
import { endSession } from './session';
import { listSettings } from './settings';

const QWC_FILE = 'route-sales.qwc';

function commands(parent: Command, withStore: WithStore): void {
  parent
    .command('connect')
    .description(`write ${QWC_FILE} for the Web Connector, and give it a new password`)
    .requiredOption('--url <url>', "this server's address, as the QuickBooks computer reaches it")
    .option('--from <date>', 'post transactions from this date, as 2025-03-31 (default: now)')
    .action(async ({ url, from }: { url: string; from?: string }) => {
      // npm runs scripts from the package's folder, and says where it was called from.
      const folder = process.env.npm_lifecycle_event === 'cli' ? (process.env.INIT_CWD ?? '.') : '.';
      await access(folder, constants.W_OK);
      const { userName, password, startsFrom, qwc } = await withStore((store) => connect(store, url, from));
      const file = path.resolve(folder, QWC_FILE);
      await writeFile(file, qwc);
      console.log(`Wrote ${file}\nUsername: ${userName}\nPassword: ${password}`);
      console.log('Add the file in the Web Connector and enter the password there. It is not shown again.');
      console.log(`Sales and payments post from ${startsFrom}. Earlier ones count as already in QuickBooks.`);
    });
  parent
    .command('moved')
    .description('accept the linked company file under a new path or a new company name on the next run')
    .action(async () => {
      await withStore(expectMove);
      console.log('Open the file in QuickBooks and run an update.');
    });
}

/** The Web Connector calls the server, so when it is closed nothing fails: it only goes quiet. */
async function silenceWarning(db: Db, now: Date): Promise<string | null> {
  const link = await loadLink(db);
  if (link?.lastError) return null;
  if (!link?.lastRunAt) return `Add ${QWC_FILE} in the Web Connector, enter its password and choose Update Selected.`;
  return link.lastRunAt < subDays(now, 1).toISOString()
    ? 'No run has finished for over a day. Check that the Web Connector is open, with Auto-Run ticked.'
    : null;
}

async function describe(db: Db, now: Date): Promise<SystemDetails> {
  const link = await db.selectFrom('quickbooksLink').select('companyName').executeTakeFirst();
  const setup = await loadSetup(db);
  const awaited = (await listLost(db, now)).awaited.length;
  const byPercent = db
    .selectFrom('priceLevels')
    .select('active')
    .where('externalRef', 'is not', null)
    .where('percentAdjust', '!=', '0');
  const rounded = setup?.roundsPricesUp && (await byPercent.execute()).some(({ active }) => active);
  const warnings = [
    await silenceWarning(db, now),
    rounded && 'QuickBooks is set to round level prices up. Phones charge the exact percentage.',
    awaited > 0 &&
      `QuickBooks has ${countOf(awaited, 'transaction')} that this server lost in a restore. Sync every phone.`,
  ];
  return {
    companyName: link?.companyName ?? null,
    warnings: warnings.filter((warning) => typeof warning === 'string'),
    settings: setup ? listSettings(setup, await loadChoices(db)) : [],
  };
}

export const quickBooks: AccountingSystem = {
  id: SYSTEM_ID,
  name: 'QuickBooks',
  routes: connectorEndpoint,
  commands,
  interrupt: endSession,
  describe,
};
