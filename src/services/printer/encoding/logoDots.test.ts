import { aCacheFile, aLogo } from '@tests/printing/samples';
import { expect, test, vi } from 'vitest';

import { logoDots } from './logoDots';
import { rasterizeLogo } from './rasterize';

vi.mock('./rasterize', { spy: true });

const [logo, nextLogo] = [aLogo(), aLogo(200, 100)];

test('a logo is decoded once, and again when it is replaced', () => {
  const [cache, dots, nextDots] = [aCacheFile(), rasterizeLogo(logo), rasterizeLogo(nextLogo)];
  rasterizeLogo.mockClear();
  expect([logo, logo, nextLogo, nextLogo, null].map((png) => logoDots(png, cache))).toEqual([
    dots,
    dots,
    nextDots,
    nextDots,
    null,
  ]);
  expect(rasterizeLogo.mock.calls).toEqual([[logo], [nextLogo]]);
});

test('a half-written cache and a full phone still print the logo', () => {
  const cache = { ...aCacheFile('{"png":"data'), write: () => expect.unreachable('No space left') };
  expect(logoDots(logo, cache)).toEqual(rasterizeLogo(logo));
});
