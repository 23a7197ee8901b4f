import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { AppProviders } from '../src/AppProviders';
import type { Language } from '../src/locales';
import { RootNavigator } from '../src/navigation/RootNavigator';
import type { RootStackParamList, ScreenProps } from '../src/routes';
import { storeSession, TEST_API_BASE_URL } from './api';
import { createFakeDevice, type FakeDevice } from './device';
import { routeNames } from './routeNames';

interface RenderOptions {
  device?: FakeDevice;
  /** The phone's language. */
  language?: Language;
  signedIn?: boolean;
}

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function BlankScreen() {
  return null;
}

async function renderNavigator(navigator: ReactNode, options: RenderOptions, initialRoutes?: InitialRoute[]) {
  const { device = createFakeDevice(), language, signedIn = true } = options;
  if (language) device.localeProvider.languageCodes = [language];
  if (signedIn) await storeSession(device);

  const onReady = jest.fn();
  const { unmount } = await render(
    <AppProviders device={device} apiBaseUrl={TEST_API_BASE_URL}>
      <NavigationContainer
        ref={navigationRef}
        initialState={initialRoutes && { routes: initialRoutes }}
        onReady={onReady}
      >
        {navigator}
      </NavigationContainer>
    </AppProviders>,
  );
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  return { device, user: userEvent.setup(), unmount };
}

interface InitialRoute {
  name: string;
  params?: object;
}

/** Renders the whole app, at Home or at Welcome. */
export function renderApp(options: RenderOptions = {}) {
  return renderNavigator(<RootNavigator />, options);
}

/** Renders one screen above the tabs. Every other route exists as a blank screen. */
export function renderScreen<RouteName extends keyof RootStackParamList>(
  name: RouteName,
  component: ComponentType<ScreenProps<RouteName>>,
  { params, ...options }: RenderOptions & { params?: RootStackParamList[RouteName] } = {},
) {
  const navigator = (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {routeNames.map((routeName) => (
        <Stack.Screen
          key={routeName}
          name={routeName}
          component={routeName === name ? (component as ComponentType) : BlankScreen}
        />
      ))}
    </Stack.Navigator>
  );
  const route = { name, params };
  return renderNavigator(navigator, options, name === 'Tabs' ? [route] : [{ name: 'Tabs' }, route]);
}

/** Renders a component, or a tab's screen, in the place of the tabs. */
export function renderComponent(element: ReactElement, options: RenderOptions = {}) {
  return renderScreen('Tabs', () => element, options);
}

export function getCurrentRoute() {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}
