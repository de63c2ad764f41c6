import { exec } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, test } from 'vitest';

import { repository } from '../support/expo';

const HERMES_SIGNATURE = 'c61fbc03c103191f';
const dist = join(repository, 'mobile/dist');
const read = (file: string) => readFileSync(join(dist, file));

function exported(platform: string): { bundle: string; assets: { path: string }[] } {
  return JSON.parse(read('metadata.json').toString()).fileMetadata[platform];
}

const bytecode = (platform: string) => read(exported(platform).bundle);

function sources(platform: string): string[] {
  return JSON.parse(read(`${exported(platform).bundle}.map`).toString()).sources;
}

beforeAll(() => promisify(exec)('npm run build --workspace mobile', { cwd: repository }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test('is Hermes bytecode', () => {
    expect(bytecode(platform).toString('hex', 0, 8)).toBe(HERMES_SIGNATURE);
  });

  test('holds the screens', () => {
    expect(sources(platform)).toContain('/mobile/app/(app)/(tabs)/orders.tsx');
  });

  test('holds nothing from dev/, the tests or the server', () => {
    const strays = sources(platform).filter((file) =>
      /^\/(dev|tests|server)\/|\.test\.tsx?$/.test(file),
    );
    expect(strays).toEqual([]);
  });

  test('holds its styles', () => {
    // The source never spells this variable out: only the compiled style sheet does.
    expect(bytecode(platform).includes('--green-tint')).toBe(true);
  });
});

test.each([
  ['android', true],
  ['ios', false],
])('the %s bundle holds the listening service: %s', (platform, holdsIt) => {
  expect(sources(platform).join().includes('react-native-background-actions')).toBe(holdsIt);
});

test('the Android bundle is at most 5.6 MB', () => {
  expect(bytecode('android').length).toBeLessThanOrEqual(5_600_000);
});

test('the Android assets are at most 2.9 MB', () => {
  const files = new Set(exported('android').assets.map(({ path }) => join(dist, path)));
  const bytes = [...files].reduce((sum, file) => sum + statSync(file).size, 0);
  expect(bytes).toBeLessThanOrEqual(2_900_000);
});
