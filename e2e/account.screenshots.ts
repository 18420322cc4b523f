import type { Page } from '@playwright/test';

import { en as accountEn } from '../src/i18n/account/en';
import { ja as accountJa } from '../src/i18n/account/ja';
import { signInAccount } from './support/accounts';
import { openApp } from './support/app';
import { expect } from './support/fixtures';
import { defineScreenshots } from './support/screenshots';

const TEXTS = { en: accountEn, ja: accountJa };

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

function goBack(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^(Back|戻る)$/ }).click();
}

defineScreenshots(
  'My Page, signed out',
  async ({ page, language, capture }) => {
    const text = TEXTS[language];
    await openApp(page, { path: '/my-page' });
    await page.getByText(text.myPage.invitationTitle).waitFor();
    await capture('account-my-page-signed-out');

    await pressButton(page, text.support.title);
    await page.getByText('support@ruri.example').waitFor();
    await capture('account-support');
    await goBack(page);

    await pressButton(page, text.legal.seller_notice);
    await page.getByText('T1234567890123').waitFor();
    await capture('account-seller-notice');
    await goBack(page);

    await pressButton(page, text.legal.terms);
    await page.getByText(/50,000/).waitFor();
    await capture('account-terms');

    await openApp(page, { path: '/referral?code=ABCD2345' });
    await page.getByText('ABCD2345').waitFor();
    await capture('account-invitation');
  },
);

defineScreenshots('My Page, signed in', async ({ page, language, capture }) => {
  const text = TEXTS[language];
  await openApp(page, {
    path: '/my-page',
    account: await signInAccount('customer'),
  });
  await page.getByText(text.referrals.cardTitle).waitFor();
  await capture('account-my-page');

  await pressButton(page, text.addresses.title);
  await page.getByText(text.addresses.empty).waitFor();
  await capture('account-addresses-empty');
  await pressButton(page, text.addresses.add);
  await page.getByRole('textbox').first().fill('1500001');
  await expect(page.getByLabel(text.addresses.city)).toHaveValue('渋谷区');
  await page.getByLabel(text.addresses.street).fill('神宮前0-1-2');
  await page.getByLabel(text.addresses.building).fill('見本レジデンス 301');
  await capture('account-address-form');
  await page.getByRole('button', { name: /^(Save|保存)$/ }).click();
  await page.getByText('東京都渋谷区神宮前0-1-2').waitFor();
  await capture('account-addresses');
  await goBack(page);

  await pressButton(page, text.payout.title);
  await page.getByRole('button', { name: /^(Save|保存)$/ }).click();
  await capture('account-payout-invalid');
  await goBack(page);

  await pressButton(page, text.deletion.title);
  await capture('account-deletion');
  await pressButton(page, text.deletion.title);
  await page.getByText(text.deletion.confirmTitle).waitFor();
  await capture('account-deletion-confirmation');
});

defineScreenshots('Referrals', async ({ page, language, capture }) => {
  const text = TEXTS[language];
  await openApp(page, {
    path: '/referrals',
    account: await signInAccount('customer'),
  });
  await page.getByText(text.referrals.empty).waitFor();
  await capture('account-referrals-empty');

  await openApp(page, {
    path: '/referrals',
    account: await signInAccount('customer', 'referrer@example.com'),
  });
  await page.getByText(text.referrals.referrer).first().waitFor();
  await capture('account-referrals');
});
