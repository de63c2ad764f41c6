import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { repository, runExpo } from '../support/expo';
import { settings } from './settings';

/** Generates a native project's files from a copy of the app's config. Nothing is compiled. */
async function prebuild(platform: 'android' | 'ios', env: Record<string, string> = settings) {
  const project = mkdtempSync(join(tmpdir(), 'warraq-prebuild-'));
  onTestFinished(() => rmSync(project, { recursive: true }));
  for (const part of ['package.json', 'app.config.ts', 'config', 'theme', 'assets']) {
    cpSync(join(repository, 'mobile', part), join(project, part), { recursive: true });
  }
  symlinkSync(join(repository, 'node_modules'), join(project, 'node_modules'), 'junction');

  await runExpo(project, ['prebuild', '--platform', platform, '--no-install'], env);
  return (file: string) => readFileSync(join(project, platform, file), 'utf8');
}

test('a native Android build stops early without the Maps key', async () => {
  await expect(prebuild('android', { ...settings, GOOGLE_MAPS_ANDROID_KEY: '' })).rejects.toThrow(
    'GOOGLE_MAPS_ANDROID_KEY must be set',
  );
});

test('an Arabic phone shows the app’s Arabic name', async () => {
  const read = await prebuild('android');
  expect(read('app/src/main/res/values-b+ar/strings.xml')).toContain('ورّاق');
});

test('the Android project has the service, the icon and the bell that ringing needs', async () => {
  const read = await prebuild('android');
  expect(read('app/src/main/AndroidManifest.xml')).toMatch(
    /<service [^>]*RNBackgroundActionsTask[^>]*"specialUse">\s*<property [^>]*FGS_SUBTYPE/,
  );
  expect(read('app/src/main/res/drawable-mdpi/notification_icon.png')).toContain('PNG');
  expect(read('app/src/main/res/raw/new_order.wav')).toContain('WAVE');
});

test('the iOS project has the scene life cycle that iOS 27 demands', async () => {
  const read = await prebuild('ios');
  expect(read('Warraq/Info.plist')).toContain('UISceneDelegateClassName');
  expect(read('Warraq/AppDelegate.swift')).not.toContain('UIWindow(frame:');
});
