import { type UploadEntry, packLines } from '@route-sales/core';

import { gzip } from '../compression/gzip';
import type { PackedBody } from '../compression/port';

/** The body of an upload. */
export function packUpload(records: readonly UploadEntry[]): Promise<PackedBody> {
  return gzip(JSON.stringify({ records: records.map(packLines) }));
}
