import { barcodeKeys } from './barcodeKeys';
import { isGtin14 } from './gtin';

/** Longer than a camera's pause between two reports of a label that stays in view. */
const RESCAN_AFTER_MS = 1_250;

export interface Sighting {
  /** The symbology, as the camera names it. */
  type: string;
  data: string;
}

/**
 * A camera reports a label again and again. The returned function says whether a report is a new scan: the first of
 * its barcode, or the first since that barcode was taken out of view.
 */
export function newScanFilter(): (sighting: Sighting, nowMs: number) => boolean {
  const lastSeen = new Map<string, number>();
  return ({ type, data }, nowMs) => {
    const key = barcodeKeys(data).at(-1);
    // Part of an interleaved 2-of-5 symbol decodes as a shorter number.
    if (key === undefined || (type === 'itf14' && !isGtin14(data))) return false;
    const absentMs = nowMs - (lastSeen.get(key) ?? -Infinity);
    lastSeen.set(key, nowMs);
    return absentMs >= RESCAN_AFTER_MS;
  };
}
