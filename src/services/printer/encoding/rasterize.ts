import type { Bitmap } from '@route-sales/core';
import { decode, toRGBA8 } from 'upng-js';

/** 30 × 12 mm. Bluetooth LE is slow, and every 8 dots cost a byte or two. */
const MAX_DOTS = { width: 240, height: 96 };
/** Far more than the app stores. A small file can claim a size that would exhaust the phone's memory. */
const MAX_SOURCE_PIXELS = 1_000_000;
const PNG_HEADER = { widthAt: 16, heightAt: 20 };

/** Ordered dithering keeps colours apart, and its thresholds leave off-white clean and near-black solid. */
const THRESHOLDS = [0, 8, 2, 10, 12, 4, 14, 6, 3, 11, 1, 9, 15, 7, 13, 5].map((rank) => 48 + rank * 8);
const HALF_INK = 128;

interface Picture {
  width: number;
  height: number;
  rgba: Uint8Array;
}

/** From 0 for white or clear to 254 for black. */
function inkOf(rgba: Uint8Array, pixel: number): number {
  const at = pixel * 4;
  const light = ((rgba[at] ?? 0) * 77 + (rgba[at + 1] ?? 0) * 151 + (rgba[at + 2] ?? 0) * 28) >> 8;
  return ((255 - light) * (rgba[at + 3] ?? 0)) >> 8;
}

/** Blank paper for a picture, and how many of its pixels go to a dot. */
function paperFor(picture: Picture): { paper: Bitmap; width: number; step: number } {
  const step = Math.max(1, picture.width / MAX_DOTS.width, picture.height / MAX_DOTS.height);
  const dotsFor = (pixels: number): number => Math.floor((pixels - 1) / step) + 1;
  const [width, height] = [dotsFor(picture.width), dotsFor(picture.height)];
  const bytesPerRow = Math.ceil(width / 8);
  return { paper: { bytesPerRow, height, bits: new Uint8Array(bytesPerRow * height) }, width, step };
}

function blacken({ bits, bytesPerRow }: Bitmap, x: number, y: number): void {
  const byte = y * bytesPerRow + (x >> 3);
  bits[byte] = (bits[byte] ?? 0) | (0x80 >> (x & 7));
}

/** Shrinks a PNG data URL to black dots on white paper. Null when it cannot be read. */
export function rasterizeLogo(png: string): Bitmap | null {
  const picture = readPng(png);
  if (!picture) return null;
  const { paper, width, step } = paperFor(picture);
  for (let y = 0; y < paper.height; y++) {
    const rowStart = Math.floor(y * step) * picture.width;
    for (let x = 0; x < width; x++) {
      const ink = inkOf(picture.rgba, rowStart + Math.floor(x * step));
      if (ink > (THRESHOLDS[(y & 3) * 4 + (x & 3)] ?? 0)) blacken(paper, x, y);
    }
  }
  return paper;
}

/** Every dark pixel marks its dot, since a pen stroke can be thinner than a dot and sampling would miss it. */
export function rasterizeSignature(png: string): Bitmap | null {
  const picture = readPng(png);
  if (!picture) return null;
  const { paper, step } = paperFor(picture);
  const { rgba, width } = picture;
  const colours = new Int32Array(rgba.buffer);
  let blank = 0;
  for (let pixel = 0; pixel < colours.length; pixel++) {
    if (colours[pixel] === blank) continue;
    if (inkOf(rgba, pixel) < HALF_INK) blank = colours[pixel] ?? 0;
    else blacken(paper, Math.floor((pixel % width) / step), Math.floor(Math.floor(pixel / width) / step));
  }
  return paper;
}

function readPng(dataUrl: string): Picture | null {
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
