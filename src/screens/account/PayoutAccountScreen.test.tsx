import { fireEvent, screen } from '@testing-library/react-native';

import {
  createProblem,
  getRequestBodies,
  mockApi,
  renderApp,
} from '../../testing';
import { createUser } from '../../testing/userFixture';

async function submitAccount(accountNumber: string) {
  mockApi.onGet('/me').reply(200, createUser());
  await renderApp({
    tab: 'MyPage',
    route: { name: 'PayoutAccount' },
    isSignedIn: true,
  });
  fireEvent.changeText(await screen.findByLabelText('Bank'), '見本銀行');
  fireEvent.changeText(screen.getByLabelText('Branch'), '本店');
  fireEvent.changeText(screen.getByLabelText('Account number'), accountNumber);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('saves an account held in the profile’s kana name', async () => {
  mockApi.onPut('/me/payout-account').reply(200, createUser());

  await submitAccount('１２３４５６７');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(getRequestBodies('put', '/me/payout-account')).toEqual([
    {
      bankName: '見本銀行',
      branchName: '本店',
      accountType: 'ordinary',
      accountNumber: '1234567',
      holderName: 'ミホン タロウ',
    },
  ]);
});

test('hides unsaved input from the user who signs in after a rejected session', async () => {
  mockApi
    .onPut('/me/payout-account')
    .reply(...createProblem(401, 'unauthenticated'));
  mockApi.onPost('/auth/email-link').reply(204);
  mockApi
    .onPost('/auth/verify')
    .reply(200, { token: 'new-token', user: createUser({ id: 'user-2' }) });
  await submitAccount('1234567');

  fireEvent.changeText(
    await screen.findByLabelText('Email address'),
    'second@example.com',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Send sign-in link' }));
  fireEvent.changeText(
    await screen.findByLabelText('Verification code'),
    '123456',
  );

  expect(await screen.findByLabelText('Account number')).toHaveDisplayValue('');
});

test('refuses an eighth digit instead of dropping it', async () => {
  await submitAccount('12345678');

  expect(await screen.findByText('Enter up to 7 digits')).toBeOnTheScreen();
});
