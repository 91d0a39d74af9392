import { type LoginRequest, countOf } from '@route-sales/core';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { emailKey } from './users';

const WINDOW_MS = 15 * 60_000;

export interface SignInLimit {
  refuseIfOver(request: FastifyRequest, reply: FastifyReply): Promise<void>;
  countFailure(request: FastifyRequest): Promise<void>;
}

/** Only failures count, since a depot's phones all sign in from one address at the start of the day. */
export function signInLimit(app: Api): SignInLimit {
  const emailOf = (request: FastifyRequest): string => emailKey((request.body as LoginRequest).email);
  const counters = [
    { max: 10, keyGenerator: (request: FastifyRequest) => `${request.ip} ${emailOf(request)}` },
    { max: 100, keyGenerator: emailOf },
    // Keyed by address.
    { max: 1_000 },
  ].map((counter) => app.createRateLimit({ ...counter, timeWindow: WINDOW_MS }));
  return {
    async refuseIfOver(request, reply) {
      for (const counter of counters) {
        const state = await counter(request, { increment: false });
        if (state.isAllowed || !state.isExceeded) continue;
        reply.header('retry-after', state.ttlInSeconds);
        const wait = countOf(Math.ceil(state.ttlInSeconds / 60), 'minute');
        throw new Refusal('rate_limited', `Too many wrong passwords. Try again in ${wait}.`);
      }
    },
    countFailure: async (request) => void (await Promise.all(counters.map((counter) => counter(request)))),
  };
}
