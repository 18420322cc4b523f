import type { InitialState } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, SheetProvider, ToastProvider } from './components/ui';
import { DependenciesContext } from './context/DependenciesContext';
import { PreferencesProvider } from './context/PreferencesContext';
import { QueryProvider } from './context/QueryProvider';
import { SessionProvider } from './context/SessionContext';
import { AppNavigationContainer } from './navigation/AppNavigationContainer';
import { areas } from './navigation/areas';
import type { Dependencies } from './platform/dependencies';
import { ThemeProvider } from './theme';

interface AppProvidersProps extends PropsWithChildren {
  dependencies: Dependencies;
  initialNavigationState?: InitialState;
}

export function AppProviders({
  dependencies,
  initialNavigationState,
  children,
}: AppProvidersProps): ReactNode {
  // Sheets render at their provider, so it is innermost and they see every other context.
  const content = areas.reduceRight<ReactNode>(
    (inner, { Provider }) => (Provider ? <Provider>{inner}</Provider> : inner),
    <SheetProvider>{children}</SheetProvider>,
  );

  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <PreferencesProvider>
              <ThemeProvider>
                <ErrorBoundary crashReporter={dependencies.crashReporter}>
                  <QueryProvider>
                    <SessionProvider>
                      <ToastProvider>
                        <AppNavigationContainer
                          initialState={initialNavigationState}
                        >
                          {content}
                        </AppNavigationContainer>
                      </ToastProvider>
                    </SessionProvider>
                  </QueryProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </PreferencesProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
