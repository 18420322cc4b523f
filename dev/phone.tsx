// Entry point of debug builds: the native implementations with fake external providers.
import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createNativeDependencies } from '../src/platform/createNativeDependencies';
import type { Dependencies } from '../src/platform/dependencies';
import { createFakeIdentityProvider } from './fakes/createFakeIdentityProvider';
import { fakePaymentGateway } from './fakes/fakePaymentGateway';

const apiBaseUrl = process.env.EXPO_PUBLIC_DEV_API_BASE_URL;
if (!apiBaseUrl) {
  throw new Error(
    'EXPO_PUBLIC_DEV_API_BASE_URL is unset; start Metro with npm run dev',
  );
}

const nativeDependencies = createNativeDependencies({
  apiBaseUrl,
  googleClientIds: {},
});
const dependencies: Dependencies = {
  ...nativeDependencies,
  paymentGateway: fakePaymentGateway,
  identityProviders: nativeDependencies.identityProviders.map(provider =>
    createFakeIdentityProvider(apiBaseUrl, provider),
  ),
};

registerRootComponent(() => <App dependencies={dependencies} />);
