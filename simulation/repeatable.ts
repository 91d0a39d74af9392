// Load this before the server, whose ids, tokens and prefixes then follow the seed.
import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';

import { Random } from './random';

process.env.TZ = 'America/Chicago';

let random = new Random('unseeded');

export function seedCrypto(name: string): void {
  random = new Random(`crypto ${name}`);
}

Object.assign(crypto, {
  randomUUID: () => random.uuid(),
  randomBytes: (count) => random.bytes(count),
  randomInt: (limit) => random.between(0, limit - 1),
  // At its real cost, signing in would take most of the run.
  scrypt: (password, salt, length, ...rest) => rest.at(-1)(null, crypto.scryptSync(password, salt, length, { N: 2 })),
});
syncBuiltinESMExports();

// Code that only yields its turn goes on at a fixed place among other events, which a real timer does not promise.
const realTimeout = globalThis.setTimeout;
Object.assign(globalThis, {
  setTimeout: (work, delay, ...rest) => (delay === undefined ? setImmediate(work) : realTimeout(work, delay, ...rest)),
});
