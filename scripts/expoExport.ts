import { execFileSync } from 'node:child_process';

export function expoExport(platforms: string[], outputFolder: string): void {
  const args = ['export', '--output-dir', outputFolder, ...platforms.flatMap((platform) => ['--platform', platform])];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    // Progress goes to standard error, which leaves standard output to whatever runs next.
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
