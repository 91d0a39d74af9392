import { DRIVER, PASSWORD, startServer } from '@tests/server';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';

// What guards the sync routes does not depend on what they do.
vi.mock('../sync/routes', () => ({
  syncRoutes: (app) => app.post('/sync/upload', async ({ body }) => ({ length: body.length })),
}));

test('a sync body is unpacked only for a signed-in user, and only up to its limit', async () => {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const payload = { email: DRIVER, password: PASSWORD };
  const { token } = (await server.app.inject({ method: 'POST', url: '/auth/login', payload })).json();
  async function upload(length, bearer) {
    const headers = {
      authorization: `Bearer ${bearer}`,
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    };
    const body = gzipSync(JSON.stringify('x'.repeat(length)));
    return (await fetch(`${server.url}/sync/upload`, { method: 'POST', headers, body })).json();
  }
  expect(await upload(4_000_000, token)).toEqual({ length: 4_000_000 });
  expect(await upload(5_000_000, token)).toEqual({ code: 'too_large', message: expect.stringContaining('4,194,304') });
  expect(await upload(5_000_000, 'unknown')).toMatchObject({ code: 'signed_out' });
});
