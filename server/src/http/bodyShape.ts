import type { FastifyRequest } from 'fastify';

import { Refusal } from './refusal';

const MAX_DEPTH = 16;
/** Twice what the largest body of real records can hold. */
const MAX_LIST_ENTRIES = 100_000;

/** A body within its byte limit could still overflow the stack, or have millions of faults to describe. */
export async function limitBodyShape({ body }: FastifyRequest): Promise<void> {
  let listEntries = 0;
  /** The path to whatever is nested too deeply. */
  function visit(value: object, depth: number): string | undefined {
    if (depth > MAX_DEPTH) return '';
    const inner: unknown[] = Array.isArray(value) ? value : Object.values(value);
    if (inner === value && (listEntries += inner.length) > MAX_LIST_ENTRIES) {
      throw new Refusal('too_large', `body: Send at most ${MAX_LIST_ENTRIES.toLocaleString('en-US')} list entries`);
    }
    for (let position = 0; position < inner.length; position++) {
      const each = inner[position];
      if (typeof each !== 'object' || each === null) continue;
      const path = visit(each, depth + 1);
      if (path !== undefined) return `.${Object.keys(value)[position]}${path}`;
    }
    return undefined;
  }
  const path = typeof body === 'object' && body !== null && visit(body, 0);
  if (path) throw new Refusal('invalid', `body: Nest at most ${MAX_DEPTH} levels, unlike ${path.slice(1, 101)}`);
}
