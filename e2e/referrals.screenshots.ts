import type { components } from '../src/services/generated/api';
import { signInAccount } from './support/accounts';
import { openApp } from './support/app';
import { captureLoadStates } from './support/loadStates';
import { captureOfflineRow, openMyPage } from './support/myPage';
import { rewriteResponses } from './support/requests';
import { defineScreenshots, scrollToTop } from './support/screenshots';

type Schemas = components['schemas'];

defineScreenshots('Referrals', async context => {
  const { page, text, capture } = context;
  const { referrals } = text.account;
  await openApp(page, { path: '/referrals' });
  await page.getByText(referrals.signedOut).waitFor();
  await capture('account-referrals-signed-out');

  const account = await signInAccount('customer');
  const openReferrals = (): Promise<void> =>
    openApp(page, { path: '/referrals', account });
  await captureLoadStates(
    context,
    'account-referrals',
    '/referrals',
    openReferrals,
  );
  await openMyPage(page, account);
  await page.getByText(referrals.cardTitle).waitFor();
  await captureOfflineRow(context, 'account-referrals', referrals.title);
  await page.getByText(referrals.empty).waitFor();
  await capture('account-referrals-empty');

  const rewards = [
    { role: 'referrer', status: 'pending', paidDate: null },
    { role: 'referrer', status: 'earned', paidDate: null },
    { role: 'referee', status: 'earned', paidDate: '2026-11-30' },
    { role: 'referrer', status: 'void', paidDate: null },
  ] as const;
  await rewriteResponses<Schemas['Page_ReferralReward']>(
    page,
    '/referrals',
    () => ({
      items: rewards.map((reward, index) => ({
        ...reward,
        id: String(index),
        rewardJpy: 30_000,
        createdAt: '2026-10-20T03:00:00Z',
      })),
      nextCursor: null,
    }),
  );
  await openReferrals();
  await page.getByText(referrals.payoutNeeded).waitFor();
  await capture('account-referrals');
  await scrollToTop(page.getByText(referrals.status.void, { exact: true }));
  await capture('account-referrals-end');
});

defineScreenshots('Invitation', async ({ page, text, capture }) => {
  await openApp(page, { path: '/referral?code=ABCD2345' });
  await page.getByText('ABCD2345').waitFor();
  await capture('account-invitation');

  await openApp(page, { path: '/referral?code=ABC' });
  await page.getByText(text.account.referrals.invitationInvalid).waitFor();
  await capture('account-invitation-invalid');
});
