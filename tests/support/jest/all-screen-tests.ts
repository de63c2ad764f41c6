// Jest loads React Native and the app afresh for every file, which takes as long as many tests.
// So the whole suite runs the screen tests as this one file. Each still runs by itself too.
import { readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { describe, jest } from '@jest/globals';
import { routes } from '@warraq/mobile/routes';

// Imported here, its hooks surround the tests of every file, not only those of the first.
import '../open-app';

// Compiling a screen in the middle of a test could outlast the test's waits.
routes.keys().forEach((screen) => routes(screen));

const files = ['tests/acceptance', 'tests/app']
  .flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name)),
  )
  .filter((file) => file.endsWith('.test.tsx'));

describe.each(files)('%s', (file) => {
  jest.requireActual(resolve(file));
});
