import { isAmong } from '@route-sales/sql';

import type { Db } from '../../database/store';
import { type Expected, OUR_NUMBER } from './expected';
import { loadListed } from './lists';
import type { TransactionRow } from './tables';
import { type TransactionFacts, isGone } from './transactions';
import { isOurs } from './wire/ids';

/** Whether a transaction that the link did not write could be a phone's record, entered by hand. */
export function mayBeEnteredByHand({ type, refNumber }: TransactionFacts): boolean {
  return OUR_NUMBER.test(refNumber) || (type === 'ReceivePayment' && refNumber !== '');
}

/** Customers choose their own check numbers, so there the number alone says nothing. */
function isCopyOf(theirs: TransactionRow, expected: Expected): boolean {
  if (theirs.type !== expected.type || isOurs(theirs.id) || isGone(theirs)) return false;
  if (OUR_NUMBER.test(expected.refNumber)) return true;
  return theirs.customerRef === expected.customerRef && theirs.cents === expected.cents && theirs.date >= expected.date;
}

/** By record id: the transaction that the office seems to have entered for it. */
export async function findHandEntered(db: Db, records: readonly Expected[]): Promise<Map<string, TransactionRow>> {
  const numbers = records.map(({ refNumber }) => refNumber);
  const byNumber = new Map<string, TransactionRow[]>(numbers.map((number) => [number, []]));
  const numbered = db
    .selectFrom('quickbooksTransactions')
    .selectAll()
    .where(isAmong(db, 'refNumber', numbers));
  for (const row of await numbered.execute()) byNumber.get(row.refNumber)?.push(row);
  return new Map(
    records.flatMap((expected) => {
      const copy = byNumber.get(expected.refNumber)?.find((row) => isCopyOf(row, expected));
      return copy ? [[expected.id, copy] as const] : [];
    }),
  );
}

export function namesakeKey(type: string, refNumber: string): string {
  return `${type} ${refNumber}`;
}

/** Whether the office deleted something with this number before the link saw its GUID. */
export async function hasDeletedNamesake(db: Db, { type, refNumber, date }: Expected): Promise<boolean> {
  const namesake = await loadListed(db, 'namesakes', namesakeKey(type, refNumber));
  // One made before the day of the sale is not the sale. A day's slack covers a PC in another time zone.
  return namesake !== undefined && !(Date.parse(namesake.created ?? '') < Date.parse(date) - 86_400_000);
}
