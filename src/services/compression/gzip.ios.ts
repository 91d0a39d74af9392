import { gzipSync, strToU8 } from 'fflate';

import type { PackedBody } from './port';

/** Hermes has no CompressionStream. The bytes are a view of a larger buffer, so they are copied to one of their own. */
export async function gzip(text: string): Promise<PackedBody> {
  return gzipSync(strToU8(text)).slice().buffer;
}
