import type { FastifyRequest } from 'fastify';

import { Refusal } from './refusal';

const MAX_DEPTH = 16;
/** Twice what the largest body of real records can hold. */
const MAX_LIST_ENTRIES = 100_000;

/** A body within its byte limit could still overflow the stack, or have millions of faults to describe. */
export async function limitBodyShape({ body }: FastifyRequest): Promise<void> {
  const path: string[] = [];
  let listEntries = 0;
  function visit(value: object): void {
    if (path.length > MAX_DEPTH) {
      throw new Refusal('invalid', `body: Nest at most ${MAX_DEPTH} levels, unlike ${path.join('.').slice(0, 100)}`);
    }
    if (Array.isArray(value) && (listEntries += value.length) > MAX_LIST_ENTRIES) {
      throw new Refusal('too_large', `body: Send at most ${MAX_LIST_ENTRIES.toLocaleString('en-US')} list entries`);
    }
    for (const key in value) {
      const inner: unknown = value[key as keyof object];
      if (typeof inner !== 'object' || inner === null) continue;
      path.push(key);
      visit(inner);
      path.pop();
    }
  }
  if (typeof body === 'object' && body !== null) visit(body);
}
