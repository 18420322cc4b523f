import type { InitialState } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import { areas } from './navigation/areas';
import { RootStack } from './navigation/RootStack';
import type { Dependencies } from './platform/dependencies';

interface AppProps {
  dependencies: Dependencies;
  initialNavigationState?: InitialState;
}

export function App(props: AppProps): ReactNode {
  return (
    <AppProviders {...props}>
      <RootStack />
      {areas.map(
        ({ Background }, index) => Background && <Background key={index} />,
      )}
    </AppProviders>
  );
}
