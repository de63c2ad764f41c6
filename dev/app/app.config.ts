// Expo compiles only this file; tsx lets it import other TypeScript.
import 'tsx/cjs';

import { createExpoConfig } from '@warraq/mobile/config/expo-config';
import type { ConfigContext, ExpoConfig } from 'expo/config';

// Its own identifier and scheme let it sit beside the release on one phone.
export default ({ projectRoot }: ConfigContext): ExpoConfig => ({
  ...createExpoConfig(projectRoot, 'iq.warraq.seller.dev'),
  scheme: 'warraq-dev',
  platforms: ['android', 'ios', 'web'],
  // Expo Go runs no config plugins, and reads this instead.
  extra: { supportsRTL: false },
  web: { output: 'single', favicon: '../../mobile/assets/mark.png' },
});
