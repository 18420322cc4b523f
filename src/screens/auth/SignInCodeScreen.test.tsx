import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createProblem,
  getCurrentRoute,
  getRequestBodies,
  mockApi,
  renderApp,
} from '../../testing';
import { createUser } from '../../testing/userFixture';

const route = {
  name: 'SignInCode',
  params: { email: 'buyer@example.com' },
} as const;

async function enterCode(code: string) {
  const dependencies = await renderApp({ route, tab: 'MyPage' });
  fireEvent.changeText(screen.getByLabelText('Verification code'), code);
  return dependencies;
}

afterEach(() => jest.useRealTimers());

test('signs in when the sixth digit is entered', async () => {
  mockApi
    .onPost('/auth/verify', { email: 'buyer@example.com', code: '123456' })
    .reply(200, { token: 'new-token', user: createUser() });

  const { secureStorage } = await enterCode('１２３ ４５６');

  await waitFor(() => expect(getCurrentRoute().name).toBe('MyPage'));
  expect(await secureStorage.getItem('sessionToken')).toBe('new-token');
});

test('clears an incorrect code and shows the attempts left', async () => {
  mockApi.onPost('/auth/verify').reply(
    ...createProblem(422, 'sign_in_code_incorrect', {
      parameters: { remainingAttemptCount: 4 },
    }),
  );

  await enterCode('123456');

  expect(
    await screen.findByText('That code is not correct. Attempts left: 4'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('');
});

test('keeps the code after a connection failure', async () => {
  mockApi.onPost('/auth/verify').networkError();

  await enterCode('123456');

  expect(await screen.findByText(/Could not reach Ruri/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Verification code')).toHaveDisplayValue(
    '123456',
  );
});

test('allows one resend every 30 seconds', async () => {
  jest.useFakeTimers();
  mockApi.onPost('/auth/email-link').reply(204);
  await renderApp({ route, tab: 'MyPage' });
  await act(() => jest.advanceTimersByTimeAsync(29_000));
  expect(screen.getByText('Resend in 1 s')).toBeOnTheScreen();
  expect(screen.queryByText('Resend email')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(1000));
  fireEvent.press(screen.getByRole('button', { name: 'Resend email' }));

  expect(await screen.findByText('Resend in 30 s')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/auth/email-link')).toHaveLength(1);
});
