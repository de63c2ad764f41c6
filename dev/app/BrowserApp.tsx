import './browser/preview.css';

import { App } from '@warraq/mobile/App';
import { useState, type ReactNode } from 'react';

import { createBrowserDevice } from './browser/browser-device';
import { previewKeys } from './browser/preview-keys';
import { devServerUrl, devSettings } from './dev-settings';

export function BrowserApp(): ReactNode {
  const [device] = useState(createBrowserDevice);
  const [settings] = useState(() =>
    devSettings(localStorage.getItem(previewKeys.serverUrl) ?? devServerUrl(location.hostname)),
  );

  return <App device={device} settings={settings} />;
}
