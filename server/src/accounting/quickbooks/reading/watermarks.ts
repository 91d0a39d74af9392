import type { Db } from '../../../database/store';
import { hasUnsettledWrite } from '../../queue';
import { loadList, loadListed, stage } from '../lists';
import { type XmlNode, textAt } from '../wire/xml';

const HOUR = 3_600_000;
/** Covers the hour that repeats when daylight saving ends, and edits made while a read was being paged. */
const OVERLAP = 2 * HOUR;
const WIDEST_TIME_ZONE = 14 * HOUR;
/** As far as a PC's clock can have run ahead unnoticed. A write made after it was put right must still be found. */
const CAUTIOUS_OVERLAP = 2 * WIDEST_TIME_ZONE;
/** QuickBooks' times begin in 1970. */
export const BEFORE_ANY_RECORD = '1971-01-01T00:00:00';

/** QuickBooks gives its PC's clock with an offset that ignores daylight saving, so only the clock reading is kept. */
function clockReading(time: number): string {
  return new Date(time).toISOString().slice(0, 19);
}

function shifted(reading: string, milliseconds: number): string {
  return clockReading(Date.parse(`${reading}Z`) + milliseconds);
}

function readingBefore(time: number): string {
  const reading = clockReading(time - 2 * WIDEST_TIME_ZONE);
  return reading > BEFORE_ANY_RECORD ? reading : BEFORE_ANY_RECORD;
}

/** The newest TimeModified so far. One from the future, left by a clock that was once wrong, would hide later edits. */
export function newestOf(nodes: readonly XmlNode[], newest: string, now: Date): string {
  const latestPossible = clockReading(now.getTime() + WIDEST_TIME_ZONE);
  return nodes
    .map((node) => textAt(node, 'TimeModified').slice(0, 19))
    .filter((reading) => reading <= latestPossible && reading.length === 19 && Date.parse(`${reading}Z`) > 0)
    .reduce((a, b) => (a > b ? a : b), newest);
}

/** Undefined until a read has completed. */
export async function modifiedSince(db: Db, query: string): Promise<string | undefined> {
  const watermark = await loadListed(db, 'watermarks', query);
  return watermark && shifted(watermark, (await hasUnsettledWrite(db)) ? -CAUTIOUS_OVERLAP : -OVERLAP);
}

export async function advanceWatermark(db: Db, query: string, newest: string): Promise<void> {
  if (newest > ((await loadListed(db, 'watermarks', query)) ?? '')) await stage(db, 'watermarks', [[query, newest]]);
}

/** A reading that nothing this link posts can precede, whatever the PC's time zone and however slow its clock. */
export async function beforeAnyPosting(db: Db, startsFrom: string, now: Date): Promise<string> {
  const start = readingBefore(Math.min(Date.parse(startsFrom), now.getTime()));
  const newestListed = [...(await loadList(db, 'watermarks', ['Customer', 'Item'])).values()].sort().at(-1);
  return newestListed && newestListed < start ? newestListed : start;
}

/** An earlier start date brings in sales that QuickBooks may have had since before these queries' first read. */
export async function rewindWatermarks(db: Db, queries: readonly string[], startsFrom: string): Promise<void> {
  const start = readingBefore(Date.parse(startsFrom));
  const later = [...(await loadList(db, 'watermarks', queries))].filter(([, watermark]) => watermark > start);
  await stage(
    db,
    'watermarks',
    later.map(([query]) => [query, start]),
  );
}
