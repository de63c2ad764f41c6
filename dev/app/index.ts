import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

import { BrowserApp } from './BrowserApp';

if (Platform.OS === 'web') {
  registerRootComponent(BrowserApp);
} else {
  // Loaded on demand, since merely importing the phone's map crashes a browser.
  registerRootComponent(lazy(async () => ({ default: (await import('./PhoneApp')).PhoneApp })));
}
