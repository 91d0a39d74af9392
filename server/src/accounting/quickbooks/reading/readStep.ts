import type { Change } from '../../../database/store';
import type { Reply, Requests } from '../wire/qbxml';

/** A larger page saves few round trips, and its parsed XML raises the peak memory of a first pull. */
export const PAGE = 100;
export const ALL = { ActiveStatus: 'All' };

/** One message of queries. A query with `MaxReturned` is paged, and `take` is called for each page. */
export interface ReadStep {
  /** Null when there is nothing to ask. */
  ask(change: Change): Promise<Requests | null>;
  /** "restart" sends the run back to its first step. */
  take(change: Change, replies: readonly Reply[], page: number): Promise<void | 'restart'>;
  /** Called after the last page, unless the query was refused. */
  finish?(change: Change): Promise<void>;
  /** The queries whose refusal does not stop the run. */
  optional?: readonly string[];
  /** Its lists do not exist where the edition or the preferences leave them out. */
  featuresMayBeOff?: boolean;
}
