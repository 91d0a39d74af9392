import type { PackedBody } from './port';

/** React Native compresses a text body itself here. From any other body it strips the `content-encoding` header. */
export async function gzip(text: string): Promise<PackedBody> {
  return text;
}
