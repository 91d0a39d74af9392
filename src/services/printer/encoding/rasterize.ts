import type { Bitmap } from '@route-sales/core';
import { decode, toRGBA8 } from 'upng-js';

/** 30 × 12 mm. Bluetooth LE is slow, and every 8 dots cost a byte or two. */
const MAX_DOTS = { width: 240, height: 96 };
/** Far more than the app stores. A small file can claim a size that would exhaust the phone's memory. */
const MAX_SOURCE_PIXELS = 1_000_000;
const PNG_HEADER = { widthAt: 16, heightAt: 20 };

/** Ordered dithering keeps colours apart, and its thresholds leave off-white clean and near-black solid. */
const THRESHOLDS = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5].map((rank) => 48 + rank * 8);

/** Shrinks a PNG data URL to black dots on white paper. Null when there is none, or it cannot be read. */
export function rasterize(png: string | null): Bitmap | null {
  const picture = png && readPng(png);
  if (!picture) return null;
  const { rgba, width: sourceWidth } = picture;
  const step = Math.max(1, sourceWidth / MAX_DOTS.width, picture.height / MAX_DOTS.height);
  const [width, height] = [Math.ceil(sourceWidth / step - 0.01), Math.ceil(picture.height / step - 0.01)];
  const bytesPerRow = Math.ceil(width / 8);
  const bits = new Uint8Array(bytesPerRow * height);
  for (let y = 0; y < height; y++) {
    const rowStart = Math.floor(y * step) * sourceWidth;
    for (let x = 0; x < width; x++) {
      const at = (rowStart + Math.floor(x * step)) * 4;
      const light = ((rgba[at] ?? 0) * 77 + (rgba[at + 1] ?? 0) * 151 + (rgba[at + 2] ?? 0) * 28) >> 8;
      const ink = ((255 - light) * (rgba[at + 3] ?? 0)) >> 8;
      if (ink > (THRESHOLDS[(y & 3) * 4 + (x & 3)] ?? 0)) {
        const byte = y * bytesPerRow + (x >> 3);
        bits[byte] = (bits[byte] ?? 0) | (0x80 >> (x & 7));
      }
    }
  }
  return { bytesPerRow, height, bits };
}

function readPng(dataUrl: string): { width: number; height: number; rgba: Uint8Array } | null {
  try {
    const bytes = Uint8Array.from(atob(dataUrl.slice(dataUrl.indexOf(',') + 1)), (byte) => byte.charCodeAt(0));
    const header = new DataView(bytes.buffer);
    if (header.getUint32(PNG_HEADER.widthAt) * header.getUint32(PNG_HEADER.heightAt) > MAX_SOURCE_PIXELS) return null;
    const image = decode(bytes.buffer);
    const [pixels] = toRGBA8(image);
    return pixels ? { width: image.width, height: image.height, rgba: new Uint8Array(pixels) } : null;
  } catch {
    // A damaged picture must not cost the customer the invoice.
    return null;
  }
}
