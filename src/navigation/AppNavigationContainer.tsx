import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { InitialState, NavigationState } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { useDependencies } from '../context/DependenciesContext';
import { useTheme } from '../theme';
import { createLinking } from './linking';
import { navigationRef } from './rootNavigation';
import { discardSignInDestination, isSignInRoute } from './signInFlow';

export function AppNavigationContainer({
  initialState,
  children,
}: PropsWithChildren<{ initialState?: InitialState }>): ReactNode {
  const { apiBaseUrl } = useDependencies();
  const { colorScheme, colors } = useTheme();
  const wasSigningIn = useRef(false);

  const linking = useMemo(() => createLinking(apiBaseUrl), [apiBaseUrl]);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.primaryText,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colorScheme, colors],
  );

  // Leaving Sign-in cancels the action that asked for it.
  function handleStateChange(state: NavigationState | undefined): void {
    const isSigningIn = state?.routes.some(isSignInRoute) ?? false;
    if (wasSigningIn.current && !isSigningIn) {
      void discardSignInDestination();
    }
    wasSigningIn.current = isSigningIn;
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={handleStateChange}
    >
      {children}
    </NavigationContainer>
  );
}
