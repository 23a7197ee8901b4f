import { App } from '@dotori/mobile/src/App';
import type { Device } from '@dotori/mobile/src/device';
import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createBrowserDevice } from './device/createBrowserDevice';
import { applyFontScale } from './fontScale';
import { getOptions } from './options';

const {
  apiBaseUrl = process.env.EXPO_PUBLIC_API_URL,
  printServerUrl = process.env.EXPO_PUBLIC_PRINT_SERVER_URL,
  fontScale,
} = getOptions();
if (!apiBaseUrl || !printServerUrl) {
  throw new Error('EXPO_PUBLIC_API_URL and EXPO_PUBLIC_PRINT_SERVER_URL must be set. Use "npm run dev".');
}
if (fontScale !== undefined) applyFontScale(fontScale);
// react-native-web has only the variant without options.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;

// A multi-line input grows with its text on a phone, and a textarea does not by default.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content; }</style>');
// A flex item keeps its size on a phone, and an icon shrinks beside long text in a browser by default.
document.head.insertAdjacentHTML('beforeend', '<style>svg { flex-shrink: 0; }</style>');
// Korean wraps between words on iOS (`lineBreakStrategyIOS`), and between syllables in a browser by default.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>[style*="GowunDodum"], [style*="NotoSansKR"] { word-break: keep-all; }</style>',
);
// iOS avoids a last line of one word (`lineBreakStrategyIOS`), and a browser does not by default.
document.head.insertAdjacentHTML('beforeend', '<style>[dir="auto"] { text-wrap-style: pretty; }</style>');

function Preview(props: { device: Promise<Device>; apiBaseUrl: string }) {
  return <App device={use(props.device)} apiBaseUrl={props.apiBaseUrl} />;
}

const device = createBrowserDevice({ apiBaseUrl, printServerUrl });
registerRootComponent(() => (
  <Suspense>
    <Preview device={device} apiBaseUrl={apiBaseUrl} />
  </Suspense>
));
