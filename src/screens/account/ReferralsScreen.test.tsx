import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createDeferredResponse,
  getCurrentRoute,
  mockApi,
  renderApp,
  setOnline,
} from '../../testing';
import { FakeWebSocket } from '../../testing/fakeWebSocket';
import { createUser } from '../../testing/userFixture';

const options = {
  tab: 'MyPage',
  route: { name: 'Referrals' },
  isSignedIn: true,
} as const;

function createRewardPage(changes: object) {
  const reward = {
    id: 'reward-1',
    role: 'referrer',
    status: 'pending',
    rewardJpy: 30_000,
    paidDate: null,
    createdAt: '2027-04-01T03:00:00Z',
  };
  return { items: [{ ...reward, ...changes }], nextCursor: null };
}

function mockReward(changes: object = {}) {
  mockApi.onGet('/referrals').reply(200, createRewardPage(changes));
}

function sendLiveMessage(message: object) {
  return act(async () =>
    FakeWebSocket.instances.at(-1)?.receiveMessage(message),
  );
}

beforeEach(() => {
  mockApi.onGet('/me').reply(200, createUser());
});

test('shows the empty state', async () => {
  mockApi.onGet('/referrals').reply(200, { items: [], nextCursor: null });

  await renderApp(options);

  expect(await screen.findByText('No rewards yet')).toBeOnTheScreen();
});

test('invites sign-in while signed out', async () => {
  await renderApp({ ...options, isSignedIn: false });

  expect(screen.getByText('Sign in to see your rewards')).toBeOnTheScreen();
});

test.each([
  [{ status: 'pending' }, 'Earned when the car is delivered'],
  [{ status: 'earned' }, 'We will pay it to your payout account'],
  [{ status: 'earned', paidDate: '2027-05-10' }, 'Paid on 10 May 2027'],
  [{ status: 'void' }, 'The order was cancelled'],
  [{ role: 'referee' }, 'A friend referred you'],
])('describes the reward %j', async (changes, description) => {
  mockReward(changes);

  await renderApp(options);

  expect(await screen.findByText(description)).toBeOnTheScreen();
});

test('asks for a payout account when a reward is owed', async () => {
  mockReward({ status: 'earned' });
  await renderApp(options);

  fireEvent.press(
    await screen.findByRole('button', { name: 'Add payout account' }),
  );

  expect(getCurrentRoute().name).toBe('PayoutAccount');
});

test('refetches on a live update', async () => {
  mockReward();
  await renderApp(options);
  await screen.findByText('Pending');
  mockReward({ status: 'earned' });

  await sendLiveMessage({ type: 'update', topic: 'referrals' });

  expect(await screen.findByText('Earned')).toBeOnTheScreen();
});

test('refetches when an update arrives during the first load', async () => {
  const firstResponse = createDeferredResponse();
  mockApi.onGet('/referrals').reply(firstResponse.reply);
  await renderApp(options);
  await waitFor(() =>
    expect(mockApi.history.get.map(({ url }) => url)).toContain('/referrals'),
  );
  mockReward({ status: 'earned' });

  await sendLiveMessage({ type: 'update', topic: 'referrals' });
  await act(async () => firstResponse.resolve([200, createRewardPage({})]));

  expect(await screen.findByText('Earned')).toBeOnTheScreen();
});

test('refetches after a gap in the connection', async () => {
  mockReward();
  await renderApp(options);
  await screen.findByText('Pending');
  await setOnline(false);
  mockReward({ status: 'void' });

  await setOnline(true);
  await sendLiveMessage({ type: 'ready' });

  expect(await screen.findByText('Void')).toBeOnTheScreen();
});
