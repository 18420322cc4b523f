// Entry point of the browser preview.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { createBrowserDependencies } from './browser/createBrowserDependencies';
import { getServiceOrigin } from './browser/getServiceOrigin';
import { importSessionFromUrl } from './browser/importSessionFromUrl';
import { loadPhoneFonts } from './browser/loadPhoneFonts';

const dependencies = createBrowserDependencies(
  getServiceOrigin('server', 'preview'),
);

void Promise.all([loadPhoneFonts(), importSessionFromUrl()]).then(() =>
  registerRootComponent(() => <App dependencies={dependencies} />),
);
