import type { SalesDocument } from '../records/document';
import type { Logo } from '../records/master';
import { TRANSFER_BYTES } from './download';
import { MAX_UPLOAD_RECORDS, type UploadEntry } from './upload';

/** About ten invoices. An upload starts this small, so that something gets through a weak link or to a busy server. */
const FIRST_BATCH_BYTES = 8_000;
const AIM_MS = 500;
const BYTES_PER_LINE = 45;

/** Roughly what a record takes once compressed. Pictures hardly compress. */
function packedBytes({ record }: UploadEntry): number {
  const { lines, signature, image, ...rest } = (record ?? {}) as Partial<SalesDocument & Logo>;
  const picture = signature ?? image ?? '';
  return JSON.stringify(rest).length / 4 + (lines?.length ?? 0) * BYTES_PER_LINE + picture.length * 0.75;
}

function nextBudget(sentBytes: number, elapsedMs: number): number {
  const fitting = elapsedMs < AIM_MS / 2 ? TRANSFER_BYTES : (sentBytes * AIM_MS) / elapsedMs;
  return Math.max(FIRST_BATCH_BYTES, Math.min(TRANSFER_BYTES, fitting));
}

/** Sends the entries in order, in batches that follow the speed of the answers. `send` gives the time that one took. */
export async function sendInBatches(
  entries: readonly UploadEntry[],
  send: (batch: UploadEntry[], alreadySent: number) => Promise<number>,
): Promise<void> {
  let [budget, start, bytes] = [FIRST_BATCH_BYTES, 0, 0];
  for (const [position, entry] of entries.entries()) {
    const size = packedBytes(entry);
    if (position > start && (bytes + size > budget || position - start === MAX_UPLOAD_RECORDS)) {
      budget = nextBudget(bytes, await send(entries.slice(start, position), start));
      [start, bytes] = [position, 0];
    }
    bytes += size;
  }
  if (start < entries.length) await send(entries.slice(start), start);
}
