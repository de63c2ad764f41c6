import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { builtInSettings } from './device/built-in-settings';
import { createPhone } from './device/phone';
import { startServices } from './services/start-services';

const starting = startServices(createPhone(), builtInSettings());

registerRootComponent(() => createElement(App, { starting }));
