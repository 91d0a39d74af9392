import type { ActivityKind, ActivityRecords } from '../records/activity';
import type { SalesDocument } from '../records/document';

type Activity = ActivityRecords[ActivityKind];

const REVISABLE = ['revision', 'status', 'closedReason', 'cardRef', 'allocations', 'stops', 'settlement'];
const NEXT_STATUSES: Record<string, string[]> = {
  finalized: ['finalized', 'voided'],
  pending: ['pending', 'approved', 'declined', 'voided'],
  approved: ['approved', 'voided'],
  declined: ['declined', 'voided'],
  open: ['open', 'settled'],
};

function differingFields(stored: Activity, sent: Activity): string[] {
  return (Object.keys(sent) as (keyof Activity)[]).filter(
    (field) => JSON.stringify(stored[field]) !== JSON.stringify(sent[field]),
  );
}

/** Why a record that the server already holds cannot be taken as sent, or null when it can. */
export function revisionFault(stored: Activity, sent: Activity): string | null {
  const altered = differingFields(stored, sent).find((field) => !REVISABLE.includes(field));
  if (altered) return `The server holds this record with a different ${altered}`;
  const allowed = sent.revision <= stored.revision || NEXT_STATUSES[stored.status]?.includes(sent.status);
  return allowed ? null : `A record that is ${stored.status} cannot change`;
}

/** Whether two versions of a record say the same, whatever their revisions. */
export function sameContent(stored: Activity, sent: Activity): boolean {
  return differingFields(stored, sent).every((field) => field === 'revision');
}

/** The one change that any device may make to another's record. */
export function onlyClosesOrder(stored: Activity, sent: Activity): sent is SalesDocument {
  const closes = 'type' in sent && sent.type === 'order' && sent.closedReason !== null && sent.status === 'finalized';
  return closes && differingFields(stored, sent).every((field) => REVISABLE.includes(field));
}

/**
 * Two copies of a database count revisions apart, so between their versions of a record the later status stands.
 * Gives that version, or null where revisions must decide.
 */
export function furtherAlong(stored: Activity, sent: Activity): Activity | null {
  if (differingFields(stored, sent).some((field) => !REVISABLE.includes(field))) return null;
  if (!NEXT_STATUSES[stored.status]?.includes(sent.status)) return stored;
  return stored.status === sent.status ? null : sent;
}
