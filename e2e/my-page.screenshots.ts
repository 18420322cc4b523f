import type { components } from '../src/services/generated/api';
import { signInAccount } from './support/accounts';
import { setOffline } from './support/app';
import { expect } from './support/fixtures';
import { captureLoadStates } from './support/loadStates';
import { openMyPage, pressRow } from './support/myPage';
import { getButton } from './support/order';
import { rewriteResponses } from './support/requests';
import { defineScreenshots, scrollToTop } from './support/screenshots';

type Schemas = components['schemas'];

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
