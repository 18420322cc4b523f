import type { Page } from '@playwright/test';

import type { components } from '../src/services/generated/api';
import { signInAccount, type Account } from './support/accounts';
import { openApp, setOffline } from './support/app';
import { expect } from './support/fixtures';
import { captureLoadStates } from './support/loadStates';
import { getButton } from './support/order';
import {
  failRequests,
  holdRequests,
  rewriteResponses,
} from './support/requests';
import {
  defineScreenshots,
  scrollToTop,
  type ScreenshotContext,
} from './support/screenshots';
import { SHIPPING_ADDRESS } from './support/shop';

type Schemas = components['schemas'];

const UNAUTHENTICATED = { status: 401, code: 'unauthenticated' };

/** Matches a part of the name, because a row's name includes its value. */
function pressRow(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

async function openMyPage(page: Page, account?: Account): Promise<void> {
  await openApp(page, { path: '/my-page', account });
  await page.getByRole('tablist').waitFor();
}

/** Opens a row of My Page for the first time while offline, so that nothing is cached. */
async function captureOfflineRow(
  { page, capture }: ScreenshotContext,
  name: string,
  rowName: string,
): Promise<void> {
  await setOffline(page, true);
  await pressRow(page, rowName);
  await capture(`${name}-offline`);
  await setOffline(page, false);
}

defineScreenshots('My Page, signed out', async ({ page, text, capture }) => {
  await openMyPage(page);
  await page.getByText(text.account.myPage.invitationTitle).waitFor();
  await capture('account-my-page-signed-out');

  for (const setting of ['language', 'theme'] as const) {
    await pressRow(page, text.account.settings[setting]);
    await page.getByRole('radio').last().waitFor();
    await capture(`account-${setting}`);
    await page.getByRole('radio').first().click();
    await expect(page.getByRole('radio')).toHaveCount(0);
  }
});

defineScreenshots('My Page, signed in', async context => {
  const { page, text, capture } = context;
  const account = await signInAccount('customer');
  await captureLoadStates(context, 'account-my-page', '/me', () =>
    openMyPage(page, account),
  );

  await openMyPage(page, account);
  await page.getByText(text.account.referrals.cardTitle).waitFor();
  await capture('account-my-page');
  await setOffline(page, true);
  await capture('account-my-page-offline');
  await setOffline(page, false);

  await scrollToTop(
    page.getByRole('heading', {
      name: text.account.myPage.account,
      exact: true,
    }),
  );
  await capture('account-my-page-middle');
  await scrollToTop(getButton(page, text.account.signOut.action));
  await capture('account-my-page-end');

  await pressRow(page, text.account.signOut.action);
  await page.getByText(text.account.signOut.title).waitFor();
  await capture('account-sign-out');
});

defineScreenshots(
  'My Page, long values',
  async ({ page, language, capture }) => {
    const account = await signInAccount('customer');
    await rewriteResponses<Schemas['User']>(page, '/me', user => ({
      ...user,
      nameKanji: '見本 アレクサンドラ エリザベス 花子',
      email: 'a-rather-long-address.for-testing@subdomain.example.com',
      referralCode: 'WMWMWMWM',
      language,
    }));
    await openMyPage(page, account);
    await page.getByText('WMWMWMWM').waitFor();
    await capture('account-my-page-long');
  },
);

defineScreenshots('Profile', async context => {
  const { page, text, capture } = context;
  await openMyPage(page, await signInAccount('customer'));
  await pressRow(page, text.account.myPage.editProfile);
  await page
    .getByLabel(text.account.profile.nameKanji, { exact: true })
    .fill('見本 花子');
  await capture('account-profile');

  await getButton(page, text.common.back).click();
  await page.getByText(text.common.discard.title).waitFor();
  await capture('account-profile-discard');
  await getButton(page, text.common.discard.cancel).click();

  await setOffline(page, true);
  await capture('account-profile-offline');
  await setOffline(page, false);

  const restore = await failRequests(page, '/me/profile');
  await getButton(page, text.common.save).click();
  await page.getByRole('alert').waitFor();
  await capture('account-profile-error');
  await restore();

  const release = await holdRequests(page, '/me/profile');
  await getButton(page, text.common.save).click();
  await capture('account-profile-busy');
  await release();
  await page.getByText(text.account.saved, { exact: true }).waitFor();
  await capture('account-profile-saved');
});

defineScreenshots('Addresses', async context => {
  const { page, text, capture } = context;
  const { addresses } = text.account;
  const account = await signInAccount('customer');
  await captureLoadStates(
    context,
    'account-addresses',
    '/addresses',
    async () => {
      await openMyPage(page, account);
      await pressRow(page, addresses.title);
    },
  );
  await openMyPage(page, account);
  await captureOfflineRow(context, 'account-addresses', addresses.title);
  await page.getByText(addresses.empty).waitFor();
  await capture('account-addresses-empty');

  await account.api.post('/addresses', { data: SHIPPING_ADDRESS });
  await pressRow(page, addresses.add);
  await capture('account-address-form-empty');
  await getButton(page, text.common.save).click();
  await capture('account-address-form-invalid');
  await page.getByRole('textbox').first().fill('1500001');
  await expect(page.getByLabel(addresses.city)).toHaveValue('渋谷区');
  await page.getByLabel(addresses.street).fill('神宮前0-1-2');
  await page.getByLabel(addresses.building).fill('見本レジデンス 301');
  await capture('account-address-form');
  await getButton(page, text.common.save).click();
  await page.getByText('東京都渋谷区神宮前0-1-2').waitFor();
  await capture('account-addresses');

  await pressRow(page, addresses.delete);
  await page.getByText(addresses.deleteTitle).waitFor();
  await capture('account-address-deletion');

  await failRequests(page, '/addresses/*', UNAUTHENTICATED);
  await getButton(page, text.common.delete).click();
  await page.getByText(text.auth.signIn.title).waitFor();
  await getButton(page, text.common.close).last().click();
  await capture('account-addresses-signed-out');
});

defineScreenshots('Payout account', async context => {
  const { page, text, capture } = context;
  const { payout } = text.account;
  const account = await signInAccount('customer');
  async function openPayoutAccount(): Promise<void> {
    await openMyPage(page, account);
    await pressRow(page, payout.title);
  }
  await captureLoadStates(context, 'account-payout', '/me', openPayoutAccount);

  await openPayoutAccount();
  await getButton(page, text.common.save).waitFor();
  await capture('account-payout');
  await getButton(page, text.common.save).click();
  await capture('account-payout-invalid');

  await page.getByLabel(payout.bankName).fill('見本中央信用金庫');
  await page.getByLabel(payout.branchName).fill('本店');
  await page.getByLabel(payout.accountNumber).fill('1234567');
  await getButton(page, text.common.save).click();
  await page.getByRole('button', { name: '見本中央信用金庫' }).waitFor();
  await capture('account-payout-saved');
});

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

defineScreenshots('Support and legal documents', async context => {
  const { page, text, capture } = context;
  const { support, legal } = text.account;
  async function openRow(name: string): Promise<void> {
    await openMyPage(page);
    await pressRow(page, name);
  }
  await captureLoadStates(context, 'account-support', '/seller', () =>
    openRow(support.title),
  );
  await openMyPage(page);
  await captureOfflineRow(context, 'account-support', support.title);
  await page.getByText('support@ruri.example').waitFor();
  await capture('account-support');

  await captureLoadStates(
    context,
    'account-seller-notice',
    '/legal-documents/*',
    () => openRow(legal.seller_notice),
  );
  await openMyPage(page);
  await captureOfflineRow(
    context,
    'account-seller-notice',
    legal.seller_notice,
  );
  await page.getByText('T1234567890123').waitFor();
  await capture('account-seller-notice');

  for (const kind of ['terms', 'privacy_policy'] as const) {
    await openRow(legal[kind]);
    await page.getByText(legal.updatedAt.split('{{')[0]!).waitFor();
    await capture(`account-${kind.replace('_', '-')}`);
  }
});

defineScreenshots('Delete account', async ({ page, text, capture }) => {
  const { deletion, errors } = text.account;
  await openMyPage(page, await signInAccount('customer'));
  await pressRow(page, deletion.title);
  await page.getByText(deletion.removedTitle).waitFor();
  await capture('account-deletion');
  await setOffline(page, true);
  await capture('account-deletion-offline');
  await setOffline(page, false);

  await pressRow(page, deletion.title);
  await page.getByText(deletion.confirmTitle).waitFor();
  await capture('account-deletion-confirmation');

  const restore = await failRequests(page, 'DELETE /me', {
    status: 409,
    code: 'deletion_blocked_by_order',
  });
  await getButton(page, deletion.confirm).click();
  await page.getByText(errors.deletion_blocked_by_order).waitFor();
  await capture('account-deletion-refused');

  await restore();
  await getButton(page, deletion.confirm).click();
  await page.getByText(deletion.done).waitFor();
  await capture('account-deletion-done');
});
