import { type UploadEntry, packLines } from '@route-sales/core';

import { gzip } from '../compression/gzip';

/** The body of an upload. */
export function packUpload(records: readonly UploadEntry[]): Promise<ArrayBuffer> {
  return gzip(JSON.stringify({ records: records.map(packLines) }));
}
