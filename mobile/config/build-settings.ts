import { URL } from 'node:url';

import { hasNativeProject, settingsError } from './native-project';

type Environment = Record<string, string | undefined>;

// Release builds on both systems refuse plain HTTP.
const isHttpsUrl = (value: string): boolean => value.startsWith('https://') && URL.canParse(value);

const SETTINGS = [
  {
    key: 'serverUrl',
    variable: 'SERVER_URL',
    expected: 'an https:// address with nothing after the host, such as https://api.example.com',
    isValid: (value: string) => isHttpsUrl(value) && new URL(value).origin === value,
  },
  {
    key: 'supportPhone',
    variable: 'SUPPORT_PHONE',
    expected: 'a phone number with no spaces, such as +9647701234567',
    isValid: (value: string) => /^\+?\d{3,15}$/.test(value),
  },
  {
    key: 'customerAppUrl',
    variable: 'CUSTOMER_APP_URL',
    expected: 'an https:// link to the customer app',
    isValid: isHttpsUrl,
  },
];

/**
 * The settings that a native build carries in its config. The JavaScript bundles hold none of
 * them, so they may be absent until there is a native project. A malformed one always fails.
 */
export function readBuildSettings(env: Environment, projectRoot: string): Environment {
  const required = hasNativeProject(projectRoot, 'android') || hasNativeProject(projectRoot, 'ios');

  const problems = SETTINGS.filter(({ variable, isValid }) => {
    const value = env[variable];
    return value ? !isValid(value) : required;
  }).map(({ variable, expected }) => `${variable} must be ${expected}`);
  if (problems.length > 0) throw settingsError(projectRoot, problems);

  return Object.fromEntries(SETTINGS.map(({ key, variable }) => [key, env[variable]]));
}

export function readMapsKey(env: Environment, projectRoot: string): string | undefined {
  const key = env.GOOGLE_MAPS_ANDROID_KEY;
  if (!key && hasNativeProject(projectRoot, 'android')) {
    throw settingsError(projectRoot, [
      'GOOGLE_MAPS_ANDROID_KEY must be set, or the Android app crashes on its first map',
    ]);
  }
  return key;
}
