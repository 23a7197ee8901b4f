import { App } from '@dotori/mobile/src/App';
import type { Device } from '@dotori/mobile/src/device';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createBrowserDevice } from './device/createBrowserDevice';
import { applyFontScale } from './fontScale';
import { getOptions } from './options';
import { applyPhoneStyles } from './phoneStyles';

const {
  apiBaseUrl = process.env.EXPO_PUBLIC_API_URL,
  printServerUrl = process.env.EXPO_PUBLIC_PRINT_SERVER_URL,
  fontScale,
} = getOptions();
if (!apiBaseUrl || !printServerUrl) {
  throw new Error('EXPO_PUBLIC_API_URL and EXPO_PUBLIC_PRINT_SERVER_URL must be set. Use "npm run dev".');
}
applyPhoneStyles();
if (fontScale !== undefined) applyFontScale(fontScale);
// react-native-web has only the variant without options.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;

function Preview(props: { device: Promise<Device>; apiBaseUrl: string }) {
  return <App device={use(props.device)} apiBaseUrl={props.apiBaseUrl} />;
}

const device = createBrowserDevice({ apiBaseUrl, printServerUrl });
registerRootComponent(() => (
  <Suspense>
    <Preview device={device} apiBaseUrl={apiBaseUrl} />
  </Suspense>
));
