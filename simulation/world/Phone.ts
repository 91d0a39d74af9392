import type { SqliteFile } from '@route-sales/sql';
import { openSqliteFile } from '@route-sales/sql/node';
import type { AxiosAdapter } from 'axios';

import { signOutIfCopied } from '@/features/auth/data/signOut';
import { stageOf } from '@/features/setup/data/stage';
import type { SyncContext } from '@/features/sync/data/registration';
import { httpHost } from '@/services/api/httpHost';
import { openDatabase } from '@/services/database/database';

import type { Conversation } from './Conversation';
import { Fuse } from './Fuse';
import type { Reply, Request } from './Server';
import { Inspector } from './files';

/** No HTTP client knows this scheme, so a call that missed the simulated network could not reach a real one. */
export const HOST_URL = 'simulated://host';

/** The app's data layer and sync engine, on a file, with a clock and a secure store of its own. */
export class Phone {
  context: SyncContext;
  inspector: Inspector;
  fuse: Fuse;
  /** The sign-in or sync that is under way. */
  conversation: Conversation<Request, Reply> | null = null;
  errand: 'sign-in' | 'sync' = 'sync';
  needsSignIn = true;
  skewMs = 0;
  private file: SqliteFile;
  private readonly secrets = new Map<string, string>();

  constructor(
    readonly name: string,
    public email: string,
    private readonly path: string,
    private readonly world: { time: number; newId(): string },
  ) {}

  async start(): Promise<void> {
    const file = (this.file = openSqliteFile(this.path));
    const fuse = (this.fuse = new Fuse());
    this.context = {
      database: await openDatabase({ ...file, run: async (...statement) => (fuse.burn(), file.run(...statement)) }),
      now: () => new Date(this.world.time + this.skewMs),
      newId: () => this.world.newId(),
      host: httpHost(HOST_URL, this.adapter),
      secrets: {
        get: async (name) => this.secrets.get(name) ?? null,
        set: async (name, value) => (fuse.burn(), void this.secrets.set(name, value)),
      },
    };
    await signOutIfCopied(this.context);
    this.inspector = new Inspector(this.path);
  }

  /** Without warning: a transaction that is open is lost, and a sync never hears its reply. */
  async stop(): Promise<void> {
    this.conversation = null;
    this.inspector.close();
    await this.file.close();
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  /** Until then, the app shows only its set-up or sign-in screen. */
  async admitsUser(): Promise<boolean> {
    return (await this.context.database.read(stageOf)) === 'ready';
  }

  private readonly adapter: AxiosAdapter = async (config) => {
    const { status, body } = await this.conversation.send({
      method: config.method.toUpperCase() as 'GET' | 'POST',
      url: config.url.slice(HOST_URL.length),
      query: config.params,
      headers: config.headers.toJSON(true) as Record<string, string>,
      payload: config.data && Buffer.from(config.data),
    });
    return { status, statusText: '', data: body, headers: {}, config };
  };
}
