import type { Reply } from '../wire/qbxml';

export const STATUS = {
  nameTaken: 3100,
  notFound: 3120,
  badReference: 3140,
  closedPeriod: 3171,
  saveFailed: 3180,
  staleEdit: 3200,
  badValue: 3210,
  unavailable: 3250,
  noPermission: 3260,
} as const;

const LOCKED = [3175, 3176];
const NAMED_RECORD_ABSENT = 500;

const ADVICE: Record<number, string> = {
  [STATUS.nameTaken]: 'QuickBooks already has that name. Rename one of the two, then retry.',
  [STATUS.notFound]: 'Something that it refers to is no longer in QuickBooks.',
  [STATUS.badReference]: 'Its customer, or an item or account on it, is missing in QuickBooks or cannot be used.',
  [STATUS.closedPeriod]: 'Its date is in a closed accounting period. Move the closing date in QuickBooks, then retry.',
  [STATUS.unavailable]: 'It needs a feature that is switched off in QuickBooks. Switch it on, then retry.',
  [STATUS.noPermission]: 'The QuickBooks user that the link runs as may not do this. Give it permission, then retry.',
};

/** For a query by id: the record is not there, or its kind no longer is. */
export function meansAbsent(code: number): boolean {
  return [NAMED_RECORD_ABSENT, STATUS.notFound, STATUS.unavailable].includes(code);
}

/** "locked" passes by itself; "doubtful" may, and gets a few tries; "lasting" needs a person. */
export function natureOf({ code, message }: Reply): 'locked' | 'doubtful' | 'lasting' {
  if (LOCKED.includes(code) || code === STATUS.staleEdit) return 'locked';
  if (![3170, STATUS.saveFailed].includes(code) || /credit limit/i.test(message)) return 'lasting';
  return /locked|in use/i.test(message) ? 'locked' : 'doubtful';
}

export function describeRefusal(reply: Reply): string {
  const { code, message } = reply;
  const advice = /credit limit/i.test(message)
    ? 'The customer is over its credit limit in QuickBooks. Raise the limit, then retry.'
    : natureOf(reply) === 'locked'
      ? 'It is in use in QuickBooks, and will be tried on the next run.'
      : (ADVICE[code] ?? 'QuickBooks would not save it.');
  return `${advice} QuickBooks said: ${message.replace(/\s+/g, ' ').trim()} (${code})`;
}
