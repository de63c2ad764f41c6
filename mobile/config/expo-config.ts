import { languages } from '@warraq/domain/language';
import type { ExpoConfig } from 'expo/config';
import path from 'node:path';

import { version } from '../package.json';
import { palettes } from '../theme/tokens';
import { readMapsKey } from './build-settings';
import {
  withLargerStorage,
  withListeningService,
  withoutRemotePush,
  withWholeLabels,
} from './plugins';
import { systemTexts, toLocale } from './system-texts';

// Both stores want a higher number with every upload.
const BUILD_NUMBER = 2;

// The Android template and our libraries ask for these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** The native app, for the Expo project in `projectRoot`. */
export function createExpoConfig(projectRoot: string, identifier: string): ExpoConfig {
  const asset = (name: string): string =>
    `./${path.relative(projectRoot, path.join(__dirname, '../assets', name))}`;
  const { hero, action } = palettes.light;
  const texts = systemTexts.en;

  const config: ExpoConfig = {
    name: texts.name,
    slug: 'warraq',
    scheme: 'warraq',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: asset('icon.png'),
    primaryColor: action,
    locales: { ar: toLocale(systemTexts.ar), en: toLocale(systemTexts.en) },
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: identifier,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: identifier,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: { foregroundImage: asset('adaptive-icon.png'), backgroundColor: hero },
      // The cache holds customers' names, phones and addresses.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      'expo-router',
      // iOS 27 ends an app at launch unless it adopts the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-dev-client', { addGeneratedScheme: false }],
      [
        'expo-splash-screen',
        { image: asset('splash-icon.png'), imageWidth: 200, backgroundColor: hero },
      ],
      // The app sets its own direction, which lets it switch language without a restart.
      ['expo-localization', { supportsRTL: false, supportedLocales: [...languages] }],
      [
        'expo-notifications',
        { icon: asset('notification-icon.png'), color: action, sounds: [asset('new_order.wav')] },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: texts.camera,
          photosPermission: texts.photos,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: texts.location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // The library links Core Motion, and the App Store refuses a build that lacks this text.
          motionUsagePermission: texts.motion,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: readMapsKey(process.env, projectRoot) }],
    ],
  };

  return withoutRemotePush(withWholeLabels(withLargerStorage(withListeningService(config))));
}
