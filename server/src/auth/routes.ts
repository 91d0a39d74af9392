import { loginReplySchema, loginRequestSchema } from '@route-sales/core';

import type { Store } from '../database/store';
import type { Api } from '../http/api';
import { signIn } from './sessions';

export function authRoutes(app: Api, store: Store): void {
  app.post('/auth/login', { schema: { body: loginRequestSchema, response: { 200: loginReplySchema } } }, (request) =>
    signIn(store, request.body),
  );
}
