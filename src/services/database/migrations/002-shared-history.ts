import { type Migration, sql } from 'kysely';

const STATEMENTS = [
  'alter table device add column "originId" text',
  'update device set "originId" = "installationId"',
  'alter table customers drop column serial',
  'alter table items drop column serial',
  'create table serials (serial integer primary key, id text not null)',
  // Staged pages change their form, and serials come only with a download from the start.
  'drop table "stagedPages"',
  'create table "stagedChanges" (position integer primary key, source text not null, columns text not null)',
  `update device set "downloadCursor" = iif(mode = 'synced', '{"since":0}', null)`,
];

export const sharedHistory: Migration = {
  async up(db) {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
