import { z } from 'zod';

import { idField } from './fields';

export const userSchema = z.object({
  id: idField,
  email: z.string(),
  role: z.enum(['driver', 'admin']),
  routeId: idField.nullable(),
});

export type User = z.infer<typeof userSchema>;

export const emailEntry = z.string().trim().pipe(z.email('Enter an e-mail address such as name@example.com'));
