import mobilePackage from '@warraq/mobile/package.json';
import type { Settings } from '@warraq/mobile/services/settings';

/** The dev server runs on the machine that serves the app. */
export function devServerUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000}`;
}

export function devSettings(serverUrl: string): Settings {
  return {
    serverUrl,
    supportPhone: '+9647700000000',
    customerAppUrl: 'https://example.com/warraq-customer-app',
    version: mobilePackage.version,
  };
}
