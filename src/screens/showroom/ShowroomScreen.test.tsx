import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RefreshControl } from 'react-native';

import {
  createDeferredResponse,
  getCurrentRoute,
  mockApi,
  mockCatalogue,
  renderApp,
  setOnline,
} from '../../testing';

const MINAMO_LABEL = 'Minamo, Sedan · Electric, from ¥4,400,000 including tax';

test('shows a skeleton while the catalogue loads', async () => {
  mockApi.onGet('/catalogue').reply(createDeferredResponse().reply);

  await renderApp();

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('opens Model Detail from a model card', async () => {
  mockCatalogue();
  await renderApp();

  fireEvent.press(await screen.findByRole('button', { name: MINAMO_LABEL }));

  expect(getCurrentRoute()).toEqual({
    name: 'ModelDetail',
    params: { modelId: 'minamo' },
  });
});

test('filters the models by powertrain', async () => {
  mockCatalogue();
  await renderApp();

  fireEvent.press(await screen.findByRole('radio', { name: 'Hybrid' }));

  expect(screen.getByText('Takane')).toBeOnTheScreen();
  expect(screen.queryByText('Minamo')).toBeNull();
});

test('says so when no model is on sale', async () => {
  mockCatalogue({ models: [] });

  await renderApp();

  expect(
    await screen.findByText('No models are on sale right now'),
  ).toBeOnTheScreen();
});

test('offers Retry after a timeout', async () => {
  mockApi.onGet('/catalogue').timeout();
  await renderApp();
  await screen.findByText('This is taking too long. Please try again.');

  mockCatalogue();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Minamo')).toBeOnTheScreen();
});

test('pull to refresh loads the catalogue again', async () => {
  mockCatalogue();
  await renderApp();
  await screen.findByText('Minamo');

  mockCatalogue({ models: [] });
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(
    await screen.findByText('No models are on sale right now'),
  ).toBeOnTheScreen();
});

test('a failed pull to refresh shows its cause', async () => {
  mockCatalogue();
  await renderApp();
  await screen.findByText('Minamo');

  mockApi.onGet('/catalogue').timeout();
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(
    await screen.findByText('This is taking too long. Please try again.'),
  ).toBeOnTheScreen();
});

test('loads by itself when a first launch comes online', async () => {
  mockCatalogue();
  await renderApp({ isOnline: false });
  await screen.findByText('This will load when you are back online.');

  await setOnline(true);

  expect(await screen.findByText('Minamo')).toBeOnTheScreen();
});

test('downloads the gallery images for offline use', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch');
  mockCatalogue();

  await renderApp();

  await waitFor(() =>
    expect(prefetch).toHaveBeenCalledWith(
      expect.arrayContaining([
        'https://api.ruri.test/media/public/minamo-1.webp?redirect=true',
      ]),
      'disk',
    ),
  );
});
