import bwipjs from 'bwip-js';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test } from './app';

const [WIDTH, HEIGHT, MODULE_PIXELS] = [640, 480, 4];
const [WHITE, BLACK, NO_COLOUR] = [235, 16, 128];

/** One frame of YUV video, which Chromium repeats, with an EAN-13 barcode in its middle. */
function videoOf(ean13) {
  const [{ sbs: barsAndSpaces }] = bwipjs.raw('ean13', ean13, {}) as { sbs: number[] }[];
  const bars = barsAndSpaces.flatMap((modules, n) => Array(modules * MODULE_PIXELS).fill(n % 2 ? WHITE : BLACK));
  const brightness = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  for (let y = 160; y < 320; y++) brightness.set(bars, y * WIDTH + Math.floor((WIDTH - bars.length) / 2));
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    brightness,
    Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR),
  ]);
}

/** `test`, in a Chromium whose camera is pointed at this barcode. */
export function testWithCameraOn(ean13) {
  return test.extend({
    permissions: ['camera'],
    launchOptions: async ({ launchOptions }, provide) => {
      const folder = await mkdtemp(path.join(tmpdir(), 'route-sales-camera-'));
      const video = path.join(folder, 'barcode.y4m');
      await writeFile(video, videoOf(ean13));
      const args = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${video}`];
      await provide({ ...launchOptions, args });
      await rm(folder, { recursive: true });
    },
  });
}

/** Types codes as a handheld's scanner does: back to back, each followed by Enter. */
export const pullTrigger = (page, ...codes) => page.keyboard.type(codes.map((code) => `${code}\n`).join(''));
