import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';

import { setApiBaseUrl } from '../services/httpClient';
import {
  connectQueriesToDevice,
  createPersistOptions,
  createQueryClient,
} from '../services/queryClient';
import { useDependencies } from './DependenciesContext';

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { apiBaseUrl, deviceInfo } = useDependencies();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(`${deviceInfo.appVersion}+${deviceInfo.buildNumber}`),
  );

  // These run before any request: SessionProvider mounts the screens asynchronously.
  useEffect(() => setApiBaseUrl(apiBaseUrl), [apiBaseUrl]);
  useEffect(connectQueriesToDevice, []);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
