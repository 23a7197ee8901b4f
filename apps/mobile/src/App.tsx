import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';

import { AppProviders, type AppEnvironment } from './AppProviders';
import { navigationTheme } from './navigation/navigationTheme';
import { RootNavigator } from './navigation/RootNavigator';
import { fontAssets } from './theme';

export function App({ device, apiBaseUrl }: AppEnvironment) {
  // If a font fails to load, the system's takes its place.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <AppProviders device={device} apiBaseUrl={apiBaseUrl}>
      {(areFontsLoaded || fontError) && (
        <NavigationContainer
          theme={navigationTheme}
          documentTitle={{ enabled: false }}
          onReady={device.splashScreen.hide}
        >
          <RootNavigator />
        </NavigationContainer>
      )}
    </AppProviders>
  );
}
