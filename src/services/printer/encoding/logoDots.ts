import type { Bitmap } from '@route-sales/core';

import { rasterizeLogo } from './rasterize';

/** A file that outlives the app's process, though the system may delete it. */
export interface CacheFile {
  textSync(): string;
  write(text: string): void;
}

type Kept = Omit<Bitmap, 'bits'> & { png: string; bits: number[] };

function recall(png: string, cache: CacheFile): Bitmap | null {
  try {
    const { png: keptPng, bits, ...size } = JSON.parse(cache.textSync()) as Kept;
    return keptPng === png ? { ...size, bits: new Uint8Array(bits) } : null;
  } catch {
    return null;
  }
}

function keep(png: string, dots: Bitmap, cache: CacheFile): void {
  try {
    cache.write(JSON.stringify({ ...dots, png, bits: [...dots.bits] } satisfies Kept));
  } catch {
    // A full phone must still print.
  }
}

/** Decoding a logo takes several times as long as encoding an invoice, so it is done once for each logo. */
export function logoDots(png: string | null, cache: CacheFile): Bitmap | null {
  if (!png) return null;
  const kept = recall(png, cache);
  if (kept) return kept;
  const dots = rasterizeLogo(png);
  if (dots) keep(png, dots, cache);
  return dots;
}
