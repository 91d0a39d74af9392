import { loginReplySchema, loginRequestSchema } from '@route-sales/core';
import { z } from 'zod';

import type { Store } from '../database/store';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import { openSession, signOut } from './sessions';
import { signInLimit } from './signInLimit';
import { userWithPassword } from './users';

const BODY_LIMIT = 16 * 1024;

export function authRoutes(app: Api, store: Store): void {
  const limit = signInLimit(app);
  app.post(
    '/auth/login',
    {
      bodyLimit: BODY_LIMIT,
      schema: { summary: 'Sign in', security: [], body: loginRequestSchema, response: { 200: loginReplySchema } },
    },
    async (request, reply) => {
      await limit.refuseIfOver(request, reply);
      const user = await userWithPassword(store, request.body);
      // Again, or guesses sent all at once would each pass before any had been counted.
      await limit.refuseIfOver(request, reply);
      const session = user && (await openSession(store, user));
      if (session) return session;
      await limit.countFailure(request);
      throw new Refusal('wrong_password', 'The e-mail address or password is wrong');
    },
  );

  app.post(
    '/auth/logout',
    { bodyLimit: BODY_LIMIT, schema: { summary: 'End this session', response: { 200: z.object({}) } } },
    async (request) => {
      await signOut(store, request);
      return {};
    },
  );
}
