import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { repository, runExpo } from '../support/expo';
import { settings } from './settings';

/** Generates the Android project's files from a copy of the app's config. Nothing is compiled. */
async function prebuildAndroid(env: Record<string, string>) {
  const project = mkdtempSync(join(tmpdir(), 'warraq-prebuild-'));
  onTestFinished(() => rmSync(project, { recursive: true }));
  for (const part of ['package.json', 'app.config.ts', 'config', 'theme', 'assets']) {
    cpSync(join(repository, 'mobile', part), join(project, part), { recursive: true });
  }
  symlinkSync(join(repository, 'node_modules'), join(project, 'node_modules'), 'junction');

  await runExpo(project, ['prebuild', '--platform', 'android', '--no-install'], env);
  return (resource: string) =>
    readFileSync(join(project, 'android/app/src/main/res', resource), 'utf8');
}

test('a native Android build stops early without the Maps key', async () => {
  await expect(prebuildAndroid({ ...settings, GOOGLE_MAPS_ANDROID_KEY: '' })).rejects.toThrow(
    'GOOGLE_MAPS_ANDROID_KEY must be set',
  );
});

test('an Arabic phone shows the app’s Arabic name', async () => {
  const resource = await prebuildAndroid(settings);
  expect(resource('values-b+ar/strings.xml')).toContain('ورّاق');
});
