import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { readBuildSettings, readMapsKey } from './build-settings';

const complete = {
  SERVER_URL: 'https://api.warraq.example',
  SUPPORT_PHONE: '+9647701234567',
  CUSTOMER_APP_URL: 'https://warraq.example/get?from=seller',
};

function projectWith(...nativeFolders: string[]) {
  const project = mkdtempSync(join(tmpdir(), 'warraq-project-'));
  nativeFolders.forEach((folder) => mkdirSync(join(project, folder)));
  onTestFinished(() => rmSync(project, { recursive: true }));
  return project;
}

test('the settings reach the app under its own names', () => {
  expect(readBuildSettings(complete, projectWith('ios'))).toEqual({
    serverUrl: complete.SERVER_URL,
    supportPhone: complete.SUPPORT_PHONE,
    customerAppUrl: complete.CUSTOMER_APP_URL,
  });
});

test('a server address may end in a slash', () => {
  const env = { SERVER_URL: 'https://api.warraq.example/' };
  expect(readBuildSettings(env, projectWith()).serverUrl).toBe('https://api.warraq.example');
});

test('the support number may be written with spaces', () => {
  const env = { SUPPORT_PHONE: '0770 123 4567' };
  expect(readBuildSettings(env, projectWith()).supportPhone).toBe('+9647701234567');
});

test('the support number may be a short code', () => {
  expect(readBuildSettings({ SUPPORT_PHONE: '6060' }, projectWith()).supportPhone).toBe('6060');
});

test('the bundles need no settings', () => {
  expect(readBuildSettings({}, projectWith())).toEqual({});
});

test.each(['android', 'ios'])('a native %s build names every missing setting', (platform) => {
  expect(() => readBuildSettings({}, projectWith(platform))).toThrow(
    /SERVER_URL.*\nSUPPORT_PHONE.*\nCUSTOMER_APP_URL/,
  );
});

test.each([
  ['SERVER_URL', 'http://api.warraq.example'],
  ['SERVER_URL', 'api.warraq.example'],
  ['SERVER_URL', 'https://warraq.example/api'],
  ['SUPPORT_PHONE', 'call us'],
  ['CUSTOMER_APP_URL', 'https://'],
])('%s=%s fails even with no native project', (variable, value) => {
  expect(() => readBuildSettings({ [variable]: value }, projectWith())).toThrow(variable);
});

test('a native Android build fails without the Maps key', () => {
  expect(() => readMapsKey({}, projectWith('android'))).toThrow('GOOGLE_MAPS_ANDROID_KEY');
});

test('a native iOS build needs no Maps key', () => {
  expect(readMapsKey({}, projectWith('ios'))).toBeUndefined();
});
