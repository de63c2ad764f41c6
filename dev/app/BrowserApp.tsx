import './browser/preview.css';

import { App } from '@warraq/mobile/App';
import { startServices } from '@warraq/mobile/services/start-services';
import { useState, type ReactNode } from 'react';

import { createBrowserDevice } from './browser/browser-device';
import { previewKeys } from './browser/preview-keys';
import { devServerUrl, devSettings } from './dev-settings';

export function BrowserApp(): ReactNode {
  const [starting] = useState(() => {
    const serverUrl =
      localStorage.getItem(previewKeys.serverUrl) ?? devServerUrl(location.hostname);
    return startServices(createBrowserDevice(), devSettings(serverUrl));
  });

  return <App starting={starting} />;
}
