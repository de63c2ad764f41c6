import { readFileSync, readdirSync, existsSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, test } from 'vitest';

import { repository, runExpo } from '../support/expo';
import { settings } from './settings';

interface XmlElement {
  $: Record<string, string>;
  _?: string;
  item?: XmlElement[];
}

// Introspection runs every config plugin in memory, so it needs no native tools.
const config = JSON.parse(
  await runExpo('mobile', ['config', '--type', 'introspect', '--json'], settings),
);
const { android, ios } = config._internal.modResults;

test('a build carries its settings', () => {
  expect(config.extra).toMatchObject({
    serverUrl: settings.SERVER_URL,
    supportPhone: settings.SUPPORT_PHONE,
    customerAppUrl: settings.CUSTOMER_APP_URL,
  });
});

describe('the Android app', () => {
  const { manifest } = android.manifest;

  /** Gradle adds what each library's own manifest asks for. */
  function librariesPermissions() {
    const packages = join(repository, 'node_modules');
    return readdirSync(packages)
      .map((name) => join(packages, name, 'android/src/main/AndroidManifest.xml'))
      .filter((file) => existsSync(file))
      .flatMap((file) => [
        ...readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g),
      ])
      .map(([, name]) => name);
  }

  test('asks only for the permissions that it uses', () => {
    const asked = new Set(librariesPermissions());
    const listed: XmlElement[] = manifest['uses-permission'];
    for (const { $ } of listed) {
      if ($['tools:node'] === 'remove') asked.delete($['android:name']);
      else asked.add($['android:name']);
    }

    expect([...asked].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      // The camera needs it on Android 9 and older.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has the Maps key', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'a-maps-key' },
    });
  });

  test('keeps customers’ details out of backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('has room to store the largest menu', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  test('keeps the last word of a label on Android 15', () => {
    const styles: XmlElement[] = android.styles.resources.style;
    expect(styles.find(({ $ }) => $.name === 'AppTheme')?.item).toContainEqual({
      $: { name: 'android:useBoundsForWidth', 'tools:targetApi': '35' },
      _: 'false',
    });
  });
});

describe('the iOS app', () => {
  // expo-dev-client adds a prompt for the local network, and strips it from release builds.
  const prompts = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription') && !key.startsWith('NSLocalNetwork'))
    .sort();

  test('asks only for the permissions that it uses', () => {
    expect(prompts).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(['ar', 'en'])('has its name and every prompt in %s', (language) => {
    expect(Object.keys(config.locales[language].ios).sort()).toEqual([
      'CFBundleDisplayName',
      ...prompts,
    ]);
  });

  test('does not run in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('claims no push service or other entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });
});
