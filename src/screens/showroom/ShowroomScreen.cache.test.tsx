// Apart from the other Showroom tests, whose throttled cache writes would replace the stored catalogue.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import {
  createDeferredResponse,
  mockApi,
  mockCatalogue,
  renderApp,
} from '../../testing';

async function storeCatalogue() {
  mockCatalogue();
  await renderApp();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('REACT_QUERY_OFFLINE_CACHE')).toContain(
      'Minamo',
    ),
  );
  screen.unmount();
  mockApi.reset();
}

test('shows the cached catalogue after an offline cold start', async () => {
  await storeCatalogue();

  await renderApp({ isOnline: false });

  expect(
    await screen.findByRole('button', { name: /^Minamo, Sedan/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(mockApi.history.get).toEqual([]);
});

test('a warm start shows the cached catalogue before any response', async () => {
  await storeCatalogue();
  mockApi.onGet().reply(createDeferredResponse().reply);

  await renderApp();

  expect(
    await screen.findByRole('button', { name: /^Minamo, Sedan/ }),
  ).toBeOnTheScreen();
});
