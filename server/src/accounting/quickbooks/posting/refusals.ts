import type { Reply } from '../wire/qbxml';

export const STATUS = {
  nameTaken: 3100,
  notFound: 3120,
  badReference: 3140,
  closedPeriod: 3171,
  saveFailed: 3180,
  staleEdit: 3200,
  badValue: 3210,
  noPermission: 3260,
} as const;

const LOCKED = [3175, 3176];
const NAMED_RECORD_ABSENT = 500;
const UNAVAILABLE = [1030, 3250];

const ADVICE: Record<number, string> = {
  [STATUS.nameTaken]: 'QuickBooks already has that name. Rename one of the two, then retry.',
  [STATUS.notFound]: 'Something that it refers to is no longer in QuickBooks.',
  [STATUS.badReference]: 'Its customer, or an item or account on it, is missing in QuickBooks or cannot be used.',
  [STATUS.closedPeriod]: 'Its date is in a closed accounting period. Move the closing date in QuickBooks, then retry.',
  [STATUS.noPermission]: 'The QuickBooks user that the link runs as may not do this. Give it permission, then retry.',
};

/** The edition does not have the request, or the office has switched its feature off. */
export function meansUnavailable(code: number | undefined): boolean {
  return UNAVAILABLE.some((unavailable) => unavailable === code);
}

/** For a query by id: the record is not there, or its kind no longer is. */
export function meansAbsent(code: number): boolean {
  return code === NAMED_RECORD_ABSENT || code === STATUS.notFound || meansUnavailable(code);
}

/** "locked" passes by itself; "doubtful" may, and gets a few tries; "lasting" needs a person. */
export function natureOf({ code, message }: Reply): 'locked' | 'doubtful' | 'lasting' {
  if (LOCKED.includes(code) || code === STATUS.staleEdit) return 'locked';
  if (![3170, STATUS.saveFailed].includes(code) || /credit limit/i.test(message)) return 'lasting';
  return /locked|in use/i.test(message) ? 'locked' : 'doubtful';
}

function adviceOn(reply: Reply): string {
  const { code, message } = reply;
  if (/credit limit/i.test(message)) {
    return 'The customer is over its credit limit in QuickBooks. Raise the limit, then retry.';
  }
  if (natureOf(reply) === 'locked') return 'It is in use in QuickBooks, and will be tried on the next run.';
  if (meansUnavailable(code)) return 'It needs a feature that is switched off in QuickBooks. Switch it on, then retry.';
  return ADVICE[code] ?? 'QuickBooks would not save it.';
}

export function describeRefusal(reply: Reply): string {
  return `${adviceOn(reply)} QuickBooks said: ${reply.message.replace(/\s+/g, ' ').trim()} (${reply.code})`;
}
