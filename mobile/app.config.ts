// Expo compiles only this file; tsx lets it import other TypeScript.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { readBuildSettings } from './config/build-settings';
import { createExpoConfig } from './config/expo-config';

export default ({ projectRoot }: ConfigContext): ExpoConfig => {
  const config = createExpoConfig(projectRoot, 'iq.warraq.seller');
  return {
    ...config,
    experiments: { ...config.experiments, typedRoutes: true },
    extra: readBuildSettings(process.env, projectRoot),
  };
};
