import { screen } from '@testing-library/react-native';

import { renderApp } from '../../testing';
import { readInvitedReferralCode } from '../../utils/referralCode';

function openInvitation(code: string) {
  return renderApp({
    tab: 'MyPage',
    route: { name: 'ReferralInvitation', params: { code } },
  });
}

test('stores the link’s code for the first order', async () => {
  await openInvitation('abcd2345');

  expect(await readInvitedReferralCode()).toBe('ABCD2345');
});

test('explains a truncated link', async () => {
  await openInvitation('ABCD');

  expect(
    screen.getByText('This invitation link is incomplete'),
  ).toBeOnTheScreen();
});
