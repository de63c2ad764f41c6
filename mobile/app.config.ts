// Expo compiles only this file; tsx lets it import other TypeScript.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { readBuildSettings } from './config/build-settings';
import { createExpoConfig } from './config/expo-config';

export default ({ projectRoot }: ConfigContext): ExpoConfig => ({
  ...createExpoConfig(projectRoot, 'iq.warraq.seller'),
  extra: readBuildSettings(process.env, projectRoot),
});
