import { gzipSync, strToU8 } from 'fflate';

/** Hermes has no CompressionStream. axios sends a view's whole buffer, so the bytes are copied to one of their own. */
export async function gzip(text: string): Promise<ArrayBuffer> {
  return gzipSync(strToU8(text)).slice().buffer;
}
