import type { InjectOptions } from 'fastify';
import type { KyselyPlugin } from 'kysely';

import { restoreBackup, writeBackup } from '../../server/src/backup/backup';
import { type Store, openStore } from '../../server/src/database/store';
import type { Api } from '../../server/src/http/api';
import { buildApp } from '../../server/src/http/app';
import { Fuse } from './Fuse';
import { Inspector, replaceDatabase } from './files';

export type Request = InjectOptions & { url: string };

export interface Reply {
  status: number;
  body: string;
}

/** The real app and store, on a file, without sockets. */
export class Server {
  store: Store;
  app: Api;
  inspector: Inspector;
  fuse: Fuse;
  /** How the last backup was made: by the backup command, or as a copy of the disk. */
  backup: 'command' | 'disk' | null = null;
  lastLogged = '';

  constructor(
    private readonly file: string,
    private readonly now: () => Date,
    private readonly pageBytes: number,
  ) {}

  async start(): Promise<void> {
    const store = await openStore({ sqlitePath: this.file }, this.now);
    const fuse = (this.fuse = new Fuse());
    const burning: KyselyPlugin = {
      transformQuery: ({ node }) => node,
      transformResult: async ({ result }) => (fuse.burn(), result),
    };
    this.store = {
      ...store,
      write: (work) => store.write((change) => work({ ...change, db: change.db.withPlugin(burning) })),
    };
    const logStream = { write: (line: string) => void (this.lastLogged = line) };
    this.app = await buildApp(this.store, { pageBytes: this.pageBytes, logStream });
    this.inspector = new Inspector(this.file);
  }

  async stop(): Promise<void> {
    this.inspector.close();
    await this.app.close();
    await this.store.close();
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  async answer(request: Request): Promise<Reply> {
    const { statusCode, body } = await this.app.inject(request);
    return { status: statusCode, body };
  }

  async takeBackup(way: 'command' | 'disk'): Promise<void> {
    this.backup = way;
    if (way === 'command') await writeBackup(this.store, `${this.file}.backup`);
    else this.inspector.copyTo(`${this.file}.backup`);
  }

  async restore(): Promise<void> {
    if (this.backup === 'command') return restoreBackup(this.store, `${this.file}.backup`, { replace: true });
    await this.stop();
    replaceDatabase(`${this.file}.backup`, this.file);
    await this.start();
  }
}
