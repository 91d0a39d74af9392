import type { Change } from '../../../database/store';
import type { PostingRow } from '../../tables';
import type { CompanySetup } from '../lists';
import type { SettingKey } from '../settings';
import type { TxnType } from '../tables';
import type { Requests } from '../wire/qbxml';
import type { Snapshots } from './snapshots';

/** How far this session has got with one record. */
export interface Work {
  id: string;
  /** What QuickBooks said when last asked. Every write makes it stale. */
  snapshots: Snapshots | null;
  /** QuickBooks refused the full request, so the plainer form is next. */
  plain: boolean;
  /** The follow-up writes that have been answered. */
  done: string[];
}

export interface PlanContext {
  change: Change;
  row: PostingRow;
  work: Work;
  setup: CompanySetup;
  /** The status code of each query that QuickBooks refused in this run. */
  refused: Record<string, number>;
  setting(key: SettingKey): string | null;
}

export type Effect =
  | { adds: TxnType | 'Customer' | 'ItemNonInventory'; plainerOn?: number[] }
  | { removes: 'void' | 'delete' }
  /** A write that changes no balance. If it is refused, the office is told and the record still counts as posted. */
  | { followUp: string; otherwise: string };

/**
 * The next thing to do for a record. It is worked out afresh each time from what QuickBooks is known to hold, so a
 * run can stop anywhere.
 */
export type Plan =
  | { state: 'posted' | 'needless' }
  | { state: 'held' | 'waiting'; problem: string; suspected?: 1 }
  | { look: Requests }
  | { write: Requests; effect: Effect };

export const POSTED: Plan = { state: 'posted' };
export const NEEDLESS: Plan = { state: 'needless' };

export function waitFor(what: string): Plan {
  return { state: 'waiting', problem: `Waits for ${what}.` };
}

export function hold(problem: string): Plan {
  return { state: 'held', problem };
}
