import type { Ref } from 'react';

/** The width of a 2-inch printer's paper in dots. It keeps a signature to a few kilobytes. */
export const SIGNATURE_WIDTH = 384;

export interface SignatureReader {
  /** A PNG data URL, or null when nothing has been drawn. */
  read(): Promise<string | null>;
}

/** The pad fills its parent. Give it a new `key` to clear it. */
export interface SignaturePadProps {
  ref: Ref<SignatureReader>;
}
