import { z } from 'zod';

const ADDRESS = /^https?:\/\/(\[[\da-f:]+\]|[\w.-]+)(:\d{1,5})?(\/[^\s?#]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const LOCAL_HOSTS = [
  LOOPBACK,
  /^[\w.-]+\.local$/,
  /^10(\.\d+){3}$/,
  // 169.254 is what two ends of a cable give themselves when nothing hands out addresses.
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
  /^\[f[cd][\da-f]{2}:[\da-f:]*\]$/,
];

export const isUnencrypted = (url: string): boolean => /^\s*http:/i.test(url);

const hostNameOf = (url: string): string => ADDRESS.exec(url.trim())?.[1]?.toLowerCase() ?? '';
const isLocal = (url: string): boolean => LOCAL_HOSTS.some((pattern) => pattern.test(hostNameOf(url)));

export const isLoopback = (url: string): boolean => LOOPBACK.test(hostNameOf(url));

function addressEntry(advice: string): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .regex(ADDRESS, advice)
    .refine((url) => !isUnencrypted(url) || isLocal(url), 'A host on the internet needs https://')
    .transform((url) => url.replace(/\/+$/, ''));
}

export const hostUrlEntry = addressEntry('Enter the host URL, such as https://sales.example.com');

export const cableUrlEntry = z
  .string()
  .transform((typed) => typed.trim() || null)
  .pipe(addressEntry('Enter an address such as http://192.168.42.10:8080').nullable());

export const licenseKeyEntry = z
  .string()
  .trim()
  .regex(/^[\w-]+$/, 'Enter the license key as the server printed it');
