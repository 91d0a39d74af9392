import { type Kysely, type Migration, Migrator } from 'kysely';

export class NewerDatabaseError extends Error {
  constructor() {
    super('This data was written by a newer version of Route Sales. Install the newer version; nothing was changed.');
    this.name = 'NewerDatabaseError';
  }
}

/** Runs the migrations that are missing, in the order of their numbered names and in one transaction. */
export async function migrate<Tables>(db: Kysely<Tables>, migrations: Record<string, Migration>): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new NewerDatabaseError();
  }
  if (error) throw error;
}
