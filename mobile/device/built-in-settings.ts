import Constants from 'expo-constants';
import { object, string } from 'yup';

import type { Settings } from '../services/settings';

const settingsSchema = object({
  serverUrl: string().required(),
  supportPhone: string().required(),
  customerAppUrl: string().required(),
  version: string().required(),
});

/** What app.config.ts put into this build. */
export function builtInSettings(): Settings {
  const config = Constants.expoConfig;
  const settings = { ...config?.extra, version: config?.version };
  return settingsSchema.validateSync(settings, { stripUnknown: true });
}
