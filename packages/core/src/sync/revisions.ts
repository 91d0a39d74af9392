import type { ActivityKind, ActivityRecords } from '../records/activity';

type Activity = ActivityRecords[ActivityKind];

const REVISABLE = ['revision', 'status', 'closedReason', 'cardRef', 'allocations', 'stops', 'settlement'];
const NEXT_STATUSES: Record<string, string[]> = {
  finalized: ['finalized', 'voided'],
  pending: ['pending', 'approved', 'declined', 'voided'],
  approved: ['approved', 'voided'],
  declined: ['declined', 'voided'],
  open: ['open', 'settled'],
};

/** Why a record that the server already holds cannot be taken as sent, or null when it can. */
export function revisionFault(stored: Activity, sent: Activity): string | null {
  const altered = (Object.keys(sent) as (keyof Activity)[]).find(
    (field) => !REVISABLE.includes(field) && JSON.stringify(stored[field]) !== JSON.stringify(sent[field]),
  );
  if (altered) return `The server holds this record with a different ${altered}`;
  const allowed = sent.revision <= stored.revision || NEXT_STATUSES[stored.status]?.includes(sent.status);
  return allowed ? null : `A record that is ${stored.status} cannot change`;
}
