import { App } from '@warraq/mobile/App';
import { createPhone } from '@warraq/mobile/device/phone';
import { startServices } from '@warraq/mobile/services/start-services';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { devServerUrl, devSettings } from './dev-settings';
import { createExpoGoPhone } from './expo-go-phone';
import { exposeFakePush } from './fake-push';

const phone = isRunningInExpoGo() ? createExpoGoPhone() : createPhone();
const device = { ...phone, push: exposeFakePush(phone.push) };

const metro = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
const starting = startServices(device, devSettings(devServerUrl(metro.hostname)));

export function PhoneApp(): ReactNode {
  return <App starting={starting} />;
}
