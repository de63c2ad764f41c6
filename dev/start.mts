import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { launchDevServer } from './server/launch';

const serverPort = await launchDevServer();
const expoPort = process.env.EXPO_PORT ?? '8081';
console.log(`App preview:  http://localhost:${expoPort}`);
console.log('On a phone:   scan the QR code below with Expo Go\n');

// Expo gets the terminal, for its QR code and its keys.
const expo = spawn(
  process.execPath,
  [fileURLToPath(import.meta.resolve('expo/bin/cli')), 'start', '--go', '--port', expoPort],
  {
    cwd: new URL('app', import.meta.url),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_SERVER_PORT: serverPort,
    },
    stdio: 'inherit',
  },
);

// Whichever of the two ends takes the other with it.
expo.on('exit', (code) => process.exit(code));
process.on('exit', () => expo.kill());
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());
