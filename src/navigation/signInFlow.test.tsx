import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  configuration,
  createQuote,
  getCurrentRoute,
  getRequestBodies,
  mockApi,
  mockCatalogue,
  renderApp,
} from '../testing';
import { navigationRef } from './rootNavigation';
import { completeSignIn } from './signInFlow';

beforeEach(async () => {
  mockCatalogue();
  mockApi.onPost('/quotes/calculate').reply(200, createQuote());
  mockApi.onPost('/quotes').reply(201, createQuote());
  mockApi.onGet('/quotes/quote-1').reply(200, createQuote());

  await renderApp({
    route: { name: 'DetailedQuote', params: { configuration } },
  });
  fireEvent.changeText(
    await screen.findByLabelText('Delivery postcode'),
    '1000001',
  );
  fireEvent.press(screen.getByRole('switch', { name: /Floor mats/ }));
  await screen.findByText('Transport');
  fireEvent.press(screen.getByRole('button', { name: 'Save quote' }));
  await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
});

afterEach(() => jest.useRealTimers());

async function signInAfterRestart() {
  screen.unmount();
  await renderApp({ isSignedIn: true });
  await act(completeSignIn);
}

test('saves the quote once, with nothing re-entered, when sign-in completes after a restart', async () => {
  await signInAfterRestart();

  expect(await screen.findByText('Quote saved')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/quotes')).toEqual([
    {
      ...configuration,
      accessoryIds: ['floor-mats'],
      deliveryPostcode: '1000001',
      deliveryPrefecture: null,
    },
  ]);
});

test('leaving Sign-in cancels the action', async () => {
  await act(async () => navigationRef.goBack());

  await signInAfterRestart();

  expect(getCurrentRoute().name).toBe('Showroom');
});

test('an action requested more than an hour ago is not run', async () => {
  jest.useFakeTimers({ now: Date.now() + 61 * 60 * 1000 });

  await signInAfterRestart();

  expect(getCurrentRoute().name).toBe('Showroom');
});
