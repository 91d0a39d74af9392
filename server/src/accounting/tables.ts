import type { UnpostedRecord } from '@route-sales/core';

import type { QuickBooksTables } from './quickbooks/tables';

/** The one link that a server can have. */
export interface LinkRow {
  system: string;
  startsFrom: string;
  /** Records stamped up to here have been looked at. */
  scannedStamp: number;
  /** The settings that the office has changed, as JSON. */
  choices: string;
  lastRunAt: string | null;
  lastError: string | null;
}

export interface PostingRow {
  /** The record's own id. */
  id: string;
  kind: UnpostedRecord['kind'];
  /** Changes when the record needs another look: it was voided or closed. */
  version: string;
  /** Sorts a record after those that it can depend on. */
  position: string;
  /**
   * "needless" has nothing to send, as with a sale voided first. "earlier" (before the start date) and "entered"
   * (by hand, says an admin) count as posted and are never sent.
   */
  state: 'waiting' | 'held' | 'posted' | 'needless' | 'earlier' | 'entered';
  problem: string | null;
  failures: number;
  /** 1 once an admin has asked for another try. */
  retried: number;
  /** The write that is about to be sent, kept until it is answered. */
  request: string | null;
}

export interface AccountingTables extends QuickBooksTables {
  accountingLink: LinkRow;
  postings: PostingRow;
}
