import type { Logo } from '../records/master';
import { TRANSFER_BYTES } from './download';
import { MAX_UPLOAD_RECORDS, type UnsentDocument, type UploadEntry } from './upload';

/** About ten invoices. An upload starts this small, so that something gets through a weak link or to a busy server. */
const FIRST_BATCH_BYTES = 8_000;
const AIM_MS = 500;
const BYTES_PER_LINE = 45;
/** About the length of a line as JSON. */
const LINE_TEXT_LENGTH = 250;
/** A document without its lines, signature and long texts. */
const BYTES_PER_DOCUMENT = 145;

const textBytes = (text: string | null = null): number => (text?.length ?? 0) / 4;
/** Pictures hardly compress. */
const pictureBytes = (dataUrl: string | null = null): number => (dataUrl?.length ?? 0) * 0.75;

function documentBytes(document: UnsentDocument): number {
  const { lines, signature, customerAddress, note, closedReason } = document;
  const lineCount = typeof lines === 'string' ? lines.length / LINE_TEXT_LENGTH : lines.length;
  const texts = textBytes(customerAddress) + textBytes(note) + textBytes(closedReason);
  return BYTES_PER_DOCUMENT + texts + lineCount * BYTES_PER_LINE + pictureBytes(signature);
}

/** Roughly what a record takes once compressed. */
function packedBytes({ kind, record }: UploadEntry): number {
  if (record && kind === 'documents') return documentBytes(record as UnsentDocument);
  return record && kind === 'logo' ? pictureBytes((record as Logo).image) : textBytes(JSON.stringify(record));
}

/** What the link should carry in good time, going by the last answer. A quick one sets no limit. */
function fittingBytes(sentBytes: number, elapsedMs: number): number {
  return elapsedMs < AIM_MS / 2 ? Infinity : Math.max(FIRST_BATCH_BYTES, (sentBytes * AIM_MS) / elapsedMs);
}

interface Batch {
  entries: UploadEntry[];
  bytes: number;
}

/** As many entries from `start` on as fit the budget, and at least one while any are left. */
function batchAt(entries: readonly UploadEntry[], start: number, budget: number): Batch {
  const batch: Batch = { entries: [], bytes: 0 };
  for (const entry of entries.slice(start, start + MAX_UPLOAD_RECORDS)) {
    const bytes = batch.bytes + packedBytes(entry);
    if (bytes > budget && batch.entries.length > 0) break;
    batch.entries.push(entry);
    batch.bytes = bytes;
  }
  return batch;
}

/**
 * Sends the entries in order, in batches that follow the speed of the answers. `send` gives the time that one took.
 * Meanwhile it may get `likelyNext` ready, which is the next batch as long as the answers are quick.
 */
export async function sendInBatches(
  entries: readonly UploadEntry[],
  send: (batch: UploadEntry[], alreadySent: number, likelyNext: () => UploadEntry[]) => Promise<number>,
): Promise<void> {
  let batch = batchAt(entries, 0, FIRST_BATCH_BYTES);
  let fitting = Infinity;
  for (let sent = 0; sent < entries.length;) {
    const end = sent + batch.entries.length;
    let likely: Batch | undefined;
    const likelyNext = (): UploadEntry[] =>
      fitting < TRANSFER_BYTES ? [] : (likely = batchAt(entries, end, TRANSFER_BYTES)).entries;
    fitting = fittingBytes(batch.bytes, await send(batch.entries, sent, likelyNext));
    batch = likely && likely.bytes <= fitting ? likely : batchAt(entries, end, Math.min(fitting, TRANSFER_BYTES));
    sent = end;
  }
}
