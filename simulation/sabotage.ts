import { gunzipSync, gzipSync } from 'node:zlib';

import type { Sabotage } from './world/World';

/** Faults that a sync protocol can have. Each must make the simulation fail. */
export const SABOTAGE: Record<string, Sabotage> = {
  /** The server does not recognise a payment that it already holds. */
  deduplication(request, world) {
    if (request.url !== '/sync/upload') return request;
    const upload = JSON.parse(gunzipSync(request.payload as Buffer).toString());
    for (const entry of upload.records) {
      const isHeld = entry.kind === 'payments' && world.oracle.server.activity.has(entry.id);
      if (isHeld) entry.id = entry.record.id = world.newId();
    }
    return { ...request, payload: gzipSync(JSON.stringify(upload)) };
  },

  /** Each download goes on from one change too far. */
  cursor: (request) => ({
    ...request,
    url: request.url.replace(/since=([1-9]\d*)/, (_, since) => `since=${Number(since) + 1}`),
  }),
};
