import { expect, test } from 'vitest';

import { cableUrlEntry, hostUrlEntry } from './hostUrl';

test.each([
  'https://sales.example.com',
  'https://sales.example.com:8443/api',
  'http://localhost:8080',
  'http://127.0.0.1',
  'http://10.1.2.3:8080',
  'http://172.31.0.9',
  'http://192.168.42.10:8080',
  'http://169.254.7.1:8080',
  'http://Office-PC.local:8080',
  'http://[::1]:8080',
  'http://[fd12:3456::1]',
])('%s is an address', (url) => expect(hostUrlEntry.parse(` ${url}/ `)).toBe(url));

test.each([
  'http://sales.example.com',
  'http://203.0.113.7',
  'http://172.32.0.1',
  'http://10.0.0.1.example.com',
  'http://localhost.example.com',
  'http://example.com/office.local',
  'http://[2001:db8::1]',
  'http://[fd::1]',
])('%s needs HTTPS, as a host and as a cable', (url) => {
  for (const entry of [hostUrlEntry, cableUrlEntry]) {
    expect(entry.safeParse(url).error.issues[0].message).toBe('A host on the internet needs https://');
  }
});

test.each(['', 'sales.example.com', 'ftp://10.0.0.1', 'http://10.0.0.1@example.com', 'https://a b'])(
  '“%s” is answered with an example',
  (typed) => expect(hostUrlEntry.safeParse(typed).error.issues[0].message).toContain('such as https://'),
);

test('a blank cable address means none', () => expect(cableUrlEntry.parse('  ')).toBeNull());
