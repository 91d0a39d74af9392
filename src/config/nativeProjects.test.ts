import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const project = mkdtempSync(path.join(tmpdir(), 'route-sales-prebuild-'));
const generated = (file) => readFileSync(path.join(project, file), 'utf8');

// Generating the native projects needs no platform SDK and no network.
beforeAll(() => {
  for (const file of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(file, path.join(project, file), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [path.resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});
afterAll(() => rmSync(project, { recursive: true }));

test('Android asks only for what the app uses, allows a plain HTTP host and makes no backup', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  const asked = [...manifest.matchAll(/<uses-permission[^>]*"android\.permission\.(\w+)"([^>]*)>/g)]
    .filter(([, , attributes]) => !attributes.includes('tools:node="remove"'))
    .map(([, name, attributes]) => (attributes.includes('maxSdkVersion="30"') ? `${name} until Android 11` : name));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION until Android 11',
    'ACCESS_FINE_LOCATION until Android 11',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(manifest).toContain('android:usesPermissionFlags="neverForLocation"');
  expect(manifest).toContain('android:usesCleartextTraffic="true"');
  expect(manifest).toContain('android:allowBackup="false"');
});

test('iOS gives its own reason for each permission, and allows plain HTTP only on the local network', () => {
  const plist = generated('ios/RouteSales/Info.plist').replace(/>\s+</g, '><');
  const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key><string>([^<]*)/g)];
  expect(Object.fromEntries(reasons.map(([, name, reason]) => [name, reason]))).toEqual({
    BluetoothAlways: expect.stringContaining('print'),
    Camera: expect.stringContaining('barcodes'),
    LocalNetwork: expect.stringContaining('syncs'),
    PhotoLibrary: expect.stringContaining('logo'),
  });
  expect(plist).toContain('<key>NSAllowsLocalNetworking</key><true/>');
  expect(plist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  expect(plist).not.toMatch(/UIBackgroundModes|LSApplicationQueriesSchemes/);
});
