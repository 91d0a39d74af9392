import { z } from 'zod';

const ADDRESS = /^https?:\/\/(\[::1\]|[\w.-]+)(:\d+)?(\/[^\s?#]*)?$/i;
const LOCAL_HTTP =
  /^http:\/\/(localhost|\[::1\]|[\w.-]+\.local|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})([:/]|$)/i;

export const hostUrlEntry = z
  .string()
  .trim()
  .regex(ADDRESS, 'Enter the host URL, such as https://sales.example.com')
  .refine((url) => /^https/i.test(url) || LOCAL_HTTP.test(url), 'A host on the internet needs https://')
  .transform((url) => url.replace(/\/+$/, ''));
