import { existsSync } from 'node:fs';
import path from 'node:path';

/**
 * `expo prebuild` makes this folder before it applies the config, and Gradle and Xcode read the
 * config again. So whatever a native build needs is demanded as soon as the folder exists.
 */
export function hasNativeProject(projectRoot: string, platform: 'android' | 'ios'): boolean {
  return existsSync(path.join(projectRoot, platform));
}

export function settingsError(projectRoot: string, problems: string[]): Error {
  const envFile = path.join(projectRoot, '.env');
  const advice = `Put this right in ${envFile}. For a native build, then run "npx expo prebuild --clean".`;
  return new Error([...problems, advice].join('\n'));
}
