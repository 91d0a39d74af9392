import { RuleError, type User, matchKey, userSchema } from '@route-sales/core';
import { type Command, Option } from 'commander';
import { text } from 'node:stream/consumers';

import { randomPassword } from '../auth/secrets';
import { addUser, changeUser } from '../auth/users';
import type { Db } from '../database/store';
import { emailAddress } from './argumentTypes';
import { printTable, printable } from './terminal';
import type { WithStore } from './withStore';

// Never an argument, which other users of the computer can see.
const PASSWORD_OPTION = ['--password-stdin', 'read the password from standard input instead of making one'] as const;

interface PasswordOptions {
  passwordStdin?: boolean;
}

async function withPassword(options: PasswordOptions, save: (password: string) => Promise<unknown>): Promise<void> {
  const password = options.passwordStdin ? (await text(process.stdin)).replace(/\r?\n$/, '') : randomPassword();
  if (!/^.{10,200}$/.test(password)) throw new RuleError('A password is one line of 10 to 200 characters.');
  await save(password);
  console.log(options.passwordStdin ? 'The password is set.' : `Password: ${password} (shown only this once)`);
}

async function routeIdOf(db: Db, name: string | undefined): Promise<string | null> {
  if (name === undefined) return null;
  const routes = await db.selectFrom('routes').select(['id', 'name']).where('active', '=', true).execute();
  const [route, other] = routes.filter((candidate) => matchKey(candidate.name) === matchKey(name));
  if (other) throw new RuleError(`More than one route is called "${name}". Rename one in the app.`);
  if (route) return route.id;
  const known = printable(routes.map((candidate) => candidate.name).join(', ')) || 'none yet';
  throw new RuleError(`There is no active route "${name}". The routes are: ${known}.`);
}

async function listUsers(db: Db): Promise<void> {
  const users = await db
    .selectFrom('users')
    .leftJoin('routes', 'routes.id', 'users.routeId')
    .select(['email', 'role', 'routes.name', 'users.active'])
    .orderBy('email')
    .execute();
  const rows = users.map(({ email, role, name, active }) => ({
    'E-mail': email,
    Role: role,
    Route: name ?? '',
    Status: active ? 'active' : 'disabled',
  }));
  printTable(rows, 'No users yet. "user add" makes one.');
}

export function userCommands(program: Command, withStore: WithStore): void {
  const user = program.command('user').description('drivers and admins');
  user
    .command('add')
    .description('add a user, and print a random password')
    .argument('<email>', 'what the user signs in with', emailAddress)
    .addOption(new Option('--role <role>').choices(userSchema.shape.role.options).default('driver'))
    .option('--route <name>', "the user's usual route")
    .option(...PASSWORD_OPTION)
    .action((email: string, options: PasswordOptions & { role: User['role']; route?: string }) =>
      withPassword(options, (password) =>
        withStore(async (store) =>
          addUser(store, { email, role: options.role, routeId: await routeIdOf(store.db, options.route) }, password),
        ),
      ),
    );
  user
    .command('list')
    .description('list the users')
    .action(() => withStore(({ db }) => listUsers(db)));
  user
    .command('password <email>')
    .description('give a user a new password, and end their sessions')
    .option(...PASSWORD_OPTION)
    .action((email: string, options: PasswordOptions) =>
      withPassword(options, (password) => withStore((store) => changeUser(store, email, { password }))),
    );
  user
    .command('route <email> [name]')
    .description("set a user's route, or clear it when no name is given")
    .action(async (email: string, name?: string) => {
      await withStore(async (store) => changeUser(store, email, { routeId: await routeIdOf(store.db, name) }));
      console.log(`${email} has ${name === undefined ? 'no route' : `the route ${name}`}.`);
    });
  for (const [verb, description, active] of [
    ['disable', 'stop a user signing in, and end their sessions', false],
    ['enable', 'let a disabled user sign in again', true],
  ] as const) {
    user
      .command(`${verb} <email>`)
      .description(description)
      .action(async (email: string) => {
        await withStore((store) => changeUser(store, email, { active }));
        console.log(`${email} is ${verb}d.`);
      });
  }
}
