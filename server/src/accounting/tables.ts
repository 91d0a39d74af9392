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
   * "needless" has nothing to send, as with a sale voided first. "earlier" (before the start date), "carried"
   * (earlier, and sent as part of a new customer's opening balance) and "entered" (by hand, says an admin) count as
   * posted and are never sent.
   */
  state: 'waiting' | 'held' | 'posted' | 'needless' | 'earlier' | 'carried' | 'entered';
  problem: string | null;
  failures: number;
  /** 1 while it is held because the books have something that may be this record. */
  suspected: number;
  /** 1 once an admin has asked for it to be sent all the same. */
  retried: number;
  /** 1 once a write for it may have reached the books. */
  sent: number;
  /** The write that is about to be sent, kept until it is answered. */
  request: string | null;
}

/**
 * What the link has to remember about an id, whether or not this server holds the record.
 * - "awaited": the books hold the record and this server has lost it, so the balance leaves it out until it is back.
 * - "final": the balance has the books' last word on the record, as when they have voided it.
 * - "billed": the office has made its own invoice from the order that this invoice delivers.
 * - "added": the link added this customer, so the books cannot have its earlier history.
 * - "recovered": this server lost the customer or item, and has only what the books say about it.
 * - "unseen": the books may have lost the record, and are being read in full to find out.
 */
export type BookMark = 'awaited' | 'final' | 'billed' | 'added' | 'recovered' | 'unseen';

export interface AccountingTables extends QuickBooksTables {
  accountingLink: LinkRow;
  postings: PostingRow;
  bookMarks: { mark: BookMark; id: string };
}
