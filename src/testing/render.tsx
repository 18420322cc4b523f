import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { act, configure, render, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { App } from '../App';
import { AppProviders } from '../AppProviders';
import { PREFERENCES_STORAGE_KEY } from '../context/PreferencesContext';
import { SESSION_TOKEN_KEY } from '../context/SessionContext';
import type { Language } from '../i18n';
import { navigationRef } from '../navigation/rootNavigation';
import type { Destination, TabRoutes } from '../navigation/types';
import type { Dependencies } from '../platform/dependencies';
import { writeStoredJson } from '../utils/storage';
import { createFakeDependencies } from './fakeDependencies';

const SESSION_TOKEN = 'test-session-token';

// The query cache's five-minute garbage collection timers would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer as NodeJS.Timeout),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer as NodeJS.Timeout),
});

// Role queries over the whole app exceed the default of one second on a busy computer.
configure({ asyncUtilTimeout: 10_000 });

afterEach(() => AsyncStorage.clear());

interface RenderOptions {
  isSignedIn?: boolean;
  isOnline?: boolean;
  language?: Language;
  dependencies?: Partial<Dependencies>;
}

interface RenderAppOptions extends RenderOptions {
  tab?: keyof TabRoutes;
  /** A screen to open above the tabs. */
  route?: Destination;
}

async function renderWithDevice(
  createElement: (dependencies: Dependencies) => ReactElement,
  {
    isSignedIn = false,
    isOnline = true,
    language = 'en',
    dependencies: overrides,
  }: RenderOptions,
): Promise<Dependencies> {
  const dependencies = createFakeDependencies(overrides);
  if (isSignedIn) {
    await dependencies.secureStorage.setItem(SESSION_TOKEN_KEY, SESSION_TOKEN);
  }
  await writeStoredJson(PREFERENCES_STORAGE_KEY, {
    languagePreference: language,
  });
  onlineManager.setOnline(isOnline);

  render(createElement(dependencies));
  await waitFor(() => expect(navigationRef.isReady()).toBe(true), {
    timeout: 30_000,
  });
  return dependencies;
}

/** Renders the whole app and resolves to its fake dependencies. After `screen.unmount()`, a second call is a restart. */
export function renderApp({
  tab = 'Showroom',
  route,
  ...options
}: RenderAppOptions = {}): Promise<Dependencies> {
  const tabsRoute = { name: 'Tabs', params: { screen: tab } };
  const routes = route ? [tabsRoute, route] : [tabsRoute];
  return renderWithDevice(
    dependencies => (
      <App dependencies={dependencies} initialNavigationState={{ routes }} />
    ),
    options,
  );
}

const Stack = createNativeStackNavigator();

/** Renders one component as the only screen, inside the app's providers. */
export function renderComponent(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<Dependencies> {
  return renderWithDevice(
    dependencies => (
      <AppProviders dependencies={dependencies}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </AppProviders>
    ),
    options,
  );
}

export function setOnline(isOnline: boolean): Promise<void> {
  return act(async () => onlineManager.setOnline(isOnline));
}

export function getCurrentRoute(): { name?: string; params?: object } {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}
