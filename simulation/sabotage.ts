import { gunzipSync, gzipSync } from 'node:zlib';

import type { Sabotage } from './world/World';

/** Faults that a sync protocol can have. Each must make the simulation fail. */
export const SABOTAGE: Record<string, Sabotage> = {
  /** The server does not recognise a record that it already holds. */
  deduplication(request, world) {
    if (request.url !== '/sync/upload') return request;
    const upload = JSON.parse(gunzipSync(request.payload as Buffer).toString());
    for (const entry of upload.records) {
      const isHeld = world.oracle.server.activity.has(entry.id);
      if (isHeld) entry.id = entry.record.id = world.newId();
    }
    return { ...request, payload: gzipSync(JSON.stringify(upload)) };
  },

  /** A download goes on from the time of day, and not from the timestamp that the server gave. */
  cursor: (request, { time }) => ({ ...request, url: request.url.replace(/since=[1-9]\d*/, `since=${time * 1_000}`) }),
};
