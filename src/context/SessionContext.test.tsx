import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button, Text } from '../components/ui';
import { httpClient } from '../services/httpClient';
import {
  createDeferredResponse,
  createProblem,
  getCurrentRoute,
  mockApi,
  pressButton,
  renderApp,
  renderComponent,
} from '../testing';
import { readStoredJson, writeStoredJson } from '../utils/storage';
import { createUserStorageKey } from '../utils/userStorage';
import { SESSION_TOKEN_KEY, useSession } from './SessionContext';

function UserName() {
  const { isSignedIn, startSession, endSession } = useSession();
  const { data } = useQuery({
    queryKey: ['userName'],
    queryFn: async () => (await httpClient.get<string>('/user-name')).data,
    enabled: isSignedIn,
  });
  return (
    <>
      <Text>{data ?? 'No user'}</Text>
      <Button
        label="Switch user"
        onPress={() => startSession('second-token')}
      />
      <Button label="Sign out" onPress={endSession} />
    </>
  );
}

beforeEach(() => {
  mockApi
    .onGet('/user-name')
    .reply(({ headers }) => [
      200,
      headers?.Authorization === 'Bearer test-session-token'
        ? 'First user'
        : 'Second user',
    ]);
});

test('signing out removes the token and the cached data without another request', async () => {
  const { secureStorage } = await renderComponent(<UserName />, {
    isSignedIn: true,
  });
  await screen.findByText('First user');

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByText('No user')).toBeOnTheScreen();
  expect(await secureStorage.getItem(SESSION_TOKEN_KEY)).toBeNull();
  expect(
    mockApi.history.get.filter(({ url }) => url === '/user-name'),
  ).toHaveLength(1);
});

test("signing out removes the user's stored values", async () => {
  const storageKey = createUserStorageKey('idempotencyKey');
  await renderComponent(<UserName />, { isSignedIn: true });
  await act(() => writeStoredJson(storageKey, 'key-1'));

  await pressButton('Sign out');

  await waitFor(async () =>
    expect(await readStoredJson(storageKey)).toBeNull(),
  );
});

test('signing out deletes the shared PDFs', async () => {
  const { deleteSharedPdfs } = await renderComponent(<UserName />, {
    isSignedIn: true,
  });
  expect(deleteSharedPdfs).not.toHaveBeenCalled();

  await pressButton('Sign out');

  await waitFor(() => expect(deleteSharedPdfs).toHaveBeenCalledTimes(1));
});

test('a second user gets their own data', async () => {
  await renderComponent(<UserName />, { isSignedIn: true });
  await screen.findByText('First user');

  fireEvent.press(screen.getByRole('button', { name: 'Switch user' }));

  expect(await screen.findByText('Second user')).toBeOnTheScreen();
});

test('a 401 removes the token and opens Sign-in', async () => {
  mockApi.onGet('/quotes').reply(...createProblem(401, 'unauthenticated'));

  const { secureStorage } = await renderApp({
    tab: 'Quotes',
    isSignedIn: true,
  });

  await waitFor(() => expect(getCurrentRoute().name).toBe('SignIn'));
  expect(await secureStorage.getItem(SESSION_TOKEN_KEY)).toBeNull();
});

test('a late 401 for the previous token keeps the new session', async () => {
  const response = createDeferredResponse();
  mockApi.onGet('/slow').reply(response.reply);
  const { secureStorage } = await renderComponent(<UserName />, {
    isSignedIn: true,
  });
  const slowRequest = httpClient.get('/slow').catch(() => {});
  fireEvent.press(screen.getByRole('button', { name: 'Switch user' }));
  await screen.findByText('Second user');

  await act(async () => {
    response.resolve(createProblem(401, 'unauthenticated'));
    await slowRequest;
  });

  expect(await secureStorage.getItem(SESSION_TOKEN_KEY)).toBe('second-token');
});
