import type { PackedBody } from './port';

/** In a browser and under Node the platform compresses, off the JavaScript thread. */
export async function gzip(text: string): Promise<PackedBody> {
  const { readable, writable } = new CompressionStream('gzip');
  const writer = writable.getWriter();
  const [packed] = await Promise.all([
    new Response(readable).arrayBuffer(),
    writer.write(new TextEncoder().encode(text)),
    writer.close(),
  ]);
  return packed;
}
