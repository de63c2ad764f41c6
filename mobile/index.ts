import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { builtInSettings } from './device/built-in-settings';
import { createPhone } from './device/phone';

const device = createPhone();
const settings = builtInSettings();

registerRootComponent(() => createElement(App, { device, settings }));
