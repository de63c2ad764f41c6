import { App } from '@warraq/mobile/App';
import { createPhone } from '@warraq/mobile/device/phone';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { devServerUrl, devSettings } from './dev-settings';
import { exposeFakePush } from './fake-push';

const phone = createPhone();
const device = { ...phone, push: exposeFakePush(phone.push) };

const metro = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const settings = devSettings(devServerUrl(metro.hostname));

export function PhoneApp(): ReactNode {
  return <App device={device} settings={settings} />;
}
