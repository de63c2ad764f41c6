import { URL } from 'node:url';

import { parseAnyPhone } from '@warraq/domain/phone';

import { hasNativeProject, settingsError } from './native-project';

type Environment = Record<string, string | undefined>;

// Release builds on both systems refuse plain HTTP.
function parseHttpsUrl(text: string): string | null {
  return text.startsWith('https://') && URL.canParse(text) ? text : null;
}

// socket.io would take a path for a namespace.
function parseServerUrl(text: string): string | null {
  if (!parseHttpsUrl(text)) return null;
  const { origin, href } = new URL(text);
  return href === `${origin}/` ? origin : null;
}

const SETTINGS = [
  {
    key: 'serverUrl',
    variable: 'SERVER_URL',
    parse: parseServerUrl,
    expected: 'an https:// address with no path, such as https://api.example.com',
  },
  {
    key: 'supportPhone',
    variable: 'SUPPORT_PHONE',
    parse: parseAnyPhone,
    expected: 'a phone number, such as 0770 123 4567',
  },
  {
    key: 'customerAppUrl',
    variable: 'CUSTOMER_APP_URL',
    parse: parseHttpsUrl,
    expected: 'an https:// link to the customer app',
  },
];

/**
 * The settings that a native build carries in its config. The JavaScript bundles hold none of
 * them, so they may be absent until there is a native project. A malformed one always fails.
 */
export function readBuildSettings(env: Environment, projectRoot: string): Environment {
  const required = hasNativeProject(projectRoot, 'android') || hasNativeProject(projectRoot, 'ios');

  const settings: Environment = {};
  const problems: string[] = [];
  for (const { key, variable, parse, expected } of SETTINGS) {
    const text = env[variable]?.trim() ?? '';
    const value = parse(text);
    if (value) settings[key] = value;
    else if (text || required) problems.push(`${variable} must be ${expected}`);
  }

  if (problems.length > 0) throw settingsError(projectRoot, problems);
  return settings;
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
