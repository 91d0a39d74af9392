import { type AccountingLink, RuleError, type UnpostedRecord, countOf } from '@route-sales/core';
import type { Command } from 'commander';

import { printable } from '../cli/terminal';
import type { WithStore } from '../cli/withStore';
import { retryPostings } from './queue';
import { accountingStatus, chooseSetting, markEntered } from './status';
import type { AccountingSystem } from './system';
import { ACCOUNTING_SYSTEMS } from './systems';

function recordLines({ id, title, customerName, problem }: UnpostedRecord): string[] {
  return [`  ${title}${customerName ? `, ${customerName}` : ''} (${id})`, ...(problem ? [`    ${problem}`] : [])];
}

function section(title: string, entries: readonly (string | string[])[], total = entries.length): string[] {
  if (total === 0) return [];
  return [
    '',
    `${title}:`,
    ...entries.flat(),
    ...(total > entries.length ? [`  and ${total - entries.length} more`] : []),
  ];
}

function statusText(link: AccountingLink, word: string): string {
  const { counts } = link;
  const settings = link.settings.map(({ key, label, value, options }) => {
    return `  ${label} (${key}): ${options.find((option) => option.value === value)?.label ?? 'none'}`;
  });
  const lines = [
    `Company: ${link.companyName ?? 'not seen yet'}`,
    `Posts from: ${link.startsFrom}`,
    `Last complete run: ${link.lastRunAt ?? 'never'}`,
    ...(link.lastError ? [`Last run stopped: ${link.lastError}`] : []),
    `Posted: ${counts.posted}  Waiting: ${counts.waiting}  Held: ${counts.held}`,
    ...link.warnings.map((warning) => `Warning: ${warning}`),
    ...section(`Held (fix the cause, then run "route-sales ${word} retry")`, link.held.map(recordLines), counts.held),
    ...section('Waiting', link.waiting.map(recordLines), counts.waiting),
    ...section(
      'To check',
      link.flags.map(({ message }) => `  ${message}`),
      counts.flagged,
    ),
    ...section('Settings', settings),
  ];
  return lines.map(printable).join('\n');
}

function sharedCommands(parent: Command, system: AccountingSystem, withStore: WithStore): void {
  parent
    .command('status')
    .description('show what has posted, what is waiting and what is held')
    .action(async () => {
      const { link } = await withStore(accountingStatus);
      const unlinked = `${system.name} is not connected. Run "route-sales ${system.id} connect --url <server URL>".`;
      console.log(link ? statusText(link, system.id) : unlinked);
    });
  parent
    .command('retry')
    .description('send held records again on the next run')
    .argument('[id]', 'one record, by the id that status shows; all of them if left out')
    .action(async (id?: string) => {
      const count = await withStore((store) => store.write(({ db }) => retryPostings(db, id)));
      if (id && count === 0) throw new RuleError(`No held record has the id ${id}`);
      console.log(`${countOf(count, 'record')} will be tried on the next run.`);
    });
  parent
    .command('already-entered')
    .description(`mark a document or payment as already in ${system.name}, so that it is never sent`)
    .argument('<id>', 'the id that status shows')
    .action(async (id: string) => {
      await withStore((store) => store.write((change) => markEntered(change, id)));
      console.log('It counts as posted and will not be sent.');
    });
  parent
    .command('set')
    .description('choose an account or payment method')
    .argument('<setting>', 'the key that status shows in brackets')
    .argument('<name>', `its name in ${system.name}`)
    .action(async (key: string, name: string) => {
      await withStore((store) => store.write((change) => chooseSetting(change, key, name)));
      console.log(`${key} is now ${name}.`);
    });
}

export function accountingCommands(program: Command, withStore: WithStore): void {
  for (const system of ACCOUNTING_SYSTEMS) {
    const parent = program.command(system.id).description(`link this server to ${system.name}`);
    system.commands(parent, withStore);
    sharedCommands(parent, system, withStore);
  }
}
