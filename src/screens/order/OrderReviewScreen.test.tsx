import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createOrder,
  createOrderPreview,
  createProblem,
  getCurrentRoute,
  getRequestBodies,
  mockApi,
  mockOrders,
  pressButton,
  renderApp,
  setOnline,
} from '../../testing';
import { writeInvitedReferralCode } from '../../utils/referralCode';

function renderReview() {
  return renderApp({
    isSignedIn: true,
    route: { name: 'OrderReview', params: { quoteId: 'quote-1' } },
  });
}

async function enterCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('Referral code'), code);
}

beforeEach(() => {
  mockOrders(createOrder('awaiting_signature'));
  mockApi.onGet('/orders/preview').reply(200, createOrderPreview());
  mockApi.onPost('/orders').reply(200, createOrder('awaiting_signature'));
});

test('shows the deposit, the balance, the buyer and the terms of sale', async () => {
  await renderReview();

  expect(await screen.findByText('After you sign')).toBeVisible();
  expect(screen.getByText('¥4,750,000')).toBeVisible();
  expect(screen.getByText('山田 太郎')).toBeVisible();
  expect(screen.getByText('1 car')).toBeVisible();
});

test('Place order sends the displayed total and opens Signature', async () => {
  await renderReview();

  await pressButton('Place order');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Signature'));
  expect(getRequestBodies('post', '/orders')).toEqual([
    { quoteId: 'quote-1', expectedTotalJpy: 4_800_000, referralCode: null },
  ]);
});

test('acceptance check 9: the user’s own referral code is refused', async () => {
  mockApi
    .onPost('/referrals/check')
    .reply(...createProblem(422, 'referral_code_own'));
  await renderReview();

  await enterCode('ABCD2345');

  expect(await screen.findByText('You cannot use your own code')).toBeVisible();
});

test.each([
  ['referral_code_unknown', 'We could not find this referral code'],
  [
    'referral_not_first_order',
    'A referral code can only be used on your first order',
  ],
])('%s has its own message', async (code, expectedMessage) => {
  mockApi.onPost('/referrals/check').reply(...createProblem(422, code));
  await renderReview();

  await enterCode('ａｂｃｄ ２３４５');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('an incomplete referral code stops the order', async () => {
  await renderReview();
  await enterCode('ABC');

  await pressButton('Place order');

  await screen.findByText('A referral code has 8 letters and numbers');
  expect(getRequestBodies('post', '/orders')).toEqual([]);
});

test('the code of an invitation link is filled in and sent', async () => {
  await writeInvitedReferralCode('ABCD2345');
  mockApi.onPost('/referrals/check').reply(200, { rewardJpy: 30_000 });
  await renderReview();
  await screen.findByText(/^Code accepted/);

  await pressButton('Place order');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Signature'));
  expect(getRequestBodies('post', '/orders')).toMatchObject([
    { referralCode: 'ABCD2345' },
  ]);
});

test('a typed referral code is filled in on the next visit', async () => {
  mockApi.onPost('/referrals/check').reply(200, { rewardJpy: 30_000 });
  await renderReview();
  await enterCode('abcd2345');
  await screen.findByText(/^Code accepted/);
  screen.unmount();

  await renderReview();

  expect(await screen.findByDisplayValue('ABCD2345')).toBeVisible();
});

test('a changed price shows the difference and the new total', async () => {
  mockApi.onPost('/orders').reply(() => {
    mockApi
      .onGet('/orders/preview')
      .reply(200, createOrderPreview({ totalJpy: 4_811_000 }));
    return createProblem(409, 'order_total_changed', {
      parameters: { totalJpy: 4_811_000 },
    });
  });
  await renderReview();

  await pressButton('Place order');

  expect(await screen.findByText(/changed by \+¥11,000/)).toBeVisible();
  expect(screen.getByTestId('price-footer')).toHaveTextContent(/¥4,811,000/);
});

test('a failed order shows its cause and goes to the crash reporter', async () => {
  mockApi.onPost('/orders').timeout();
  const { crashReporter } = await renderReview();

  await pressButton('Place order');

  await screen.findByText('This is taking too long. Please try again.');
  expect(crashReporter.captureError).toHaveBeenCalledWith(expect.any(Error), {
    operation: 'create_order',
    code: 'timeout',
  });
});

test('Edit opens the profile form', async () => {
  await renderReview();

  await pressButton('Edit');

  expect(getCurrentRoute().name).toBe('ProfileForm');
});

test.each([
  ['quote_expired', 'Back to the quote', 'DetailedQuote'],
  ['profile_incomplete', 'Complete your profile', 'ProfileForm'],
])('%s offers "%s"', async (code, label, expectedRoute) => {
  mockApi.onGet('/orders/preview').reply(...createProblem(409, code));
  await renderReview();

  await pressButton(label);

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test('ordering is disabled offline', async () => {
  await renderReview();
  const button = await screen.findByRole('button', { name: 'Place order' });

  await setOnline(false);

  expect(button).toBeDisabled();
});
