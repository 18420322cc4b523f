// Release entry point. scripts/build-configuration.js validates these variables at build time.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativeDependencies } from './src/platform/createNativeDependencies';

const dependencies = createNativeDependencies({
  apiBaseUrl: process.env.EXPO_PUBLIC_API_BASE_URL,
  googleClientIds: {
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  },
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

registerRootComponent(() => createElement(App, { dependencies }));
