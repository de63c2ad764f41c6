import { spawnSync } from 'node:child_process';
import path from 'node:path';

/** Runs Expo's command line on the app, with no need of the internet. */
export function runExpo(args: string[], env: Partial<NodeJS.ProcessEnv> = {}): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}
