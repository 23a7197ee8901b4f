import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativeDevice } from './src/device/native/createNativeDevice';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled.');

const device = createNativeDevice();
registerRootComponent(() => createElement(App, { device, apiBaseUrl }));
