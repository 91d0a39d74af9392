import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const deriveKey = promisify<string, string, number, Buffer>(scrypt);
const KEY_BYTES = 32;

export function randomSecret(bytes = 32): string {
  return randomBytes(bytes).toString('base64url');
}

/** Easy to type on a phone: lower case, with no letters or digits that look alike. About 79 bits. */
export function randomPassword(): string {
  const alphabet = 'abcdefghjkmnpqrstuvwxyz23456789';
  const group = (): string => Array.from({ length: 4 }, () => alphabet[randomInt(alphabet.length)]).join('');
  return Array.from({ length: 4 }, group).join('-');
}

/** For random tokens, which need no salt or stretching. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** Costs as much to check as a real one, and matches no password. */
export const NOBODYS_PASSWORD_HASH = `scrypt:${randomSecret(16)}:${randomSecret(KEY_BYTES)}`;

export async function hashPassword(password: string): Promise<string> {
  const salt = randomSecret(16);
  return `scrypt:${salt}:${(await deriveKey(password, salt, KEY_BYTES)).toString('base64url')}`;
}

export async function passwordMatches(password: string, hash: string): Promise<boolean> {
  const [, salt = '', key = ''] = hash.split(':');
  return timingSafeEqual(await deriveKey(password, salt, KEY_BYTES), Buffer.from(key, 'base64url'));
}
