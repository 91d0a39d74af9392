import { z } from 'zod';

import { idField, localDateField, prefixField, textField } from '../records/fields';
import { userSchema } from '../records/user';

/** Goes up when a phone and a server of different releases could no longer understand each other. */
export const PROTOCOL_VERSION = 2;
export const PROTOCOL_HEADER = 'x-route-sales-protocol';
export const LICENSE_HEADER = 'x-license-key';
export const SYNC_TOKEN_HEADER = 'x-sync-token';

export const REFUSAL_STATUS = {
  invalid: 400,
  wrong_password: 401,
  signed_out: 401,
  forbidden: 403,
  license_required: 403,
  device_revoked: 403,
  not_found: 404,
  /** The session has no device yet, or the server has never issued the sync token: register, and send everything. */
  register_again: 409,
  too_large: 413,
  protocol: 426,
  rate_limited: 429,
  server_fault: 500,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** The body of every answer that is not a success. */
export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  message: z.string(),
});

export const licenseSchema = z.object({ validUntil: localDateField, premium: z.boolean() });

export const hostInfoSchema = z.object({ product: z.literal('route-sales'), protocol: z.int(), companyId: idField });

export const loginRequestSchema = z.object({ email: textField('name'), password: z.string().max(1_000) });
export const loginReplySchema = z.object({ token: z.string(), user: userSchema });

export const registerRequestSchema = z.object({
  installationId: idField,
  /** The installation that first held this database. A copy of it may revise the records that it came with. */
  originId: idField.optional(),
  /** The prefix that the device has been using, which it keeps if no other device has had it. */
  prefix: prefixField.optional(),
});
export const registerReplySchema = z.object({ prefix: prefixField, companyId: idField, syncToken: z.string() });

export type License = z.infer<typeof licenseSchema>;
export type HostInfo = z.infer<typeof hostInfoSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type LoginReply = z.infer<typeof loginReplySchema>;
export type RegisterRequest = z.infer<typeof registerRequestSchema>;
export type RegisterReply = z.infer<typeof registerReplySchema>;
