// Exports the Android and iOS Hermes bundles, with source maps, to dist/.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const expo = require.resolve('expo/bin/cli');
const options = ['--platform', 'android', '--platform', 'ios', '--source-maps'];

const { status } = spawnSync(process.execPath, [expo, 'export', ...options], {
  cwd: path.join(__dirname, '..'),
  env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
