import type { AccountingSetting } from '@route-sales/core';
import type { Command } from 'commander';

import type { Db, Store } from '../database/store';
import type { Api } from '../http/api';
import type { WithStore } from '../cli/withStore';

export interface SystemDetails {
  companyName: string | null;
  warnings: string[];
  /** With the office's choices applied over the defaults. */
  settings: AccountingSetting[];
}

/**
 * One accounting system. It moves the data its own way and leaves the rules to the modules beside this one: it takes
 * its work from `queue`, pairs records with `matching` and publishes balances through `balances`.
 */
export interface AccountingSystem {
  /** Its word on the command line. */
  id: string;
  name: string;
  /** The endpoints that the system calls, if it calls any. */
  routes(app: Api, store: Store): void;
  /** Its set-up commands, under its own word. */
  commands(parent: Command, withStore: WithStore): void;
  /** Ends any exchange that is under way. */
  interrupt(db: Db): Promise<void>;
  describe(db: Db, now: Date): Promise<SystemDetails>;
}
