import { createHash } from 'node:crypto';

const VERSION_DIGIT = 14;

/**
 * Turns a record's id into its ExternalGUID and back, by swapping the version digit 4 with E. No standard GUID has
 * that version, so a restored server still tells its own records in QuickBooks from other programs'.
 */
function swapVersion(id: string): string {
  const digit = (parseInt(id.charAt(VERSION_DIGIT), 16) ^ 0xa).toString(16);
  return id.slice(0, VERSION_DIGIT) + digit + id.slice(VERSION_DIGIT + 1);
}

export function externalGuid(id: string): string {
  return `{${swapVersion(id).toUpperCase()}}`;
}

export function idInGuid(guid: string): string | null {
  const bare = /^\{?([\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})\}?$/.exec(guid.toLowerCase())?.[1];
  return bare ? swapVersion(bare) : null;
}

/** For an id read from a GUID: whether Route Sales wrote that GUID. */
export function isOurs(id: string | null): id is string {
  return id?.charAt(VERSION_DIGIT) === '4';
}

/** The id of something made in QuickBooks. It is the same after a restore, so phones' records still find it. */
export function derivedId(kind: string, quickBooksId: string): string {
  const hex = createHash('sha256').update(`quickbooks:${kind}:${quickBooksId}`).digest('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}
