import type { Page } from '@playwright/test';

import type { Account } from './support/accounts';
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { SHIPPING_ADDRESS } from './support/shop';

test('edits the profile', async ({ page, customer }) => {
  await openApp(page, { path: '/my-page', account: customer });
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await page.getByLabel('Full name').fill('𠮷田 太郎');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('𠮷田 太郎')).toBeVisible();
});

async function openAddresses(page: Page, account: Account): Promise<void> {
  await openApp(page, { path: '/my-page', account });
  await page.getByRole('button', { name: 'Addresses' }).click();
}

test('adds an address', async ({ page, customer }) => {
  await openAddresses(page, customer);
  await page.getByRole('button', { name: 'Add address' }).click();

  await page.getByLabel(/postcode/i).fill('〒１００ー０００１');
  await expect(page.getByLabel('City')).toHaveValue('千代田区');
  await page.getByLabel('Street').fill('千代田1-1');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('東京都千代田区千代田1-1')).toBeVisible();
});

test('edits an address', async ({ page, customer }) => {
  await customer.api.post('/addresses', { data: SHIPPING_ADDRESS });
  await openAddresses(page, customer);
  await page.getByRole('button', { name: 'Edit address' }).click();

  await page.getByLabel('Street').fill('千代田2-2');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('東京都千代田区千代田2-2')).toBeVisible();
});

test('deletes an address', async ({ page, customer }) => {
  await customer.api.post('/addresses', { data: SHIPPING_ADDRESS });
  await openAddresses(page, customer);

  await page.getByRole('button', { name: 'Delete address' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No addresses yet')).toBeVisible();
});

test('saves a payout account', async ({ page, customer }) => {
  await openApp(page, { path: '/my-page', account: customer });
  await page.getByRole('button', { name: 'Payout account' }).click();

  await page.getByLabel('Bank').fill('見本銀行');
  await page.getByLabel('Branch').fill('本店');
  await page.getByLabel('Account number').fill('１２３４５６７');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('button', { name: /Payout account.*見本銀行/ }),
  ).toBeVisible();
});

test('keeps the chosen language after a restart and uses it for mail', async ({
  page,
  customer,
}) => {
  const getMailLanguage = async () =>
    (await (await customer.api.get('/me')).json()).language;
  await openApp(page, { path: '/my-page', account: customer });
  await expect.poll(getMailLanguage).toBe('en');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect.poll(getMailLanguage).toBe('ja');
  await page.reload();

  await expect(page.getByText('お友達を紹介')).toBeVisible();
});

test('shows the seller’s notice while signed out', async ({ page }) => {
  await openApp(page, { path: '/my-page' });

  await page.getByRole('button', { name: 'Seller’s legal notice' }).click();

  await expect(page.getByText('T1234567890123')).toBeVisible();
});

test('deletes the account', async ({ page, customer }) => {
  await openApp(page, { path: '/my-page', account: customer });
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('What we keep')).toBeVisible();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(page.getByText('Get more from Ruri')).toBeVisible();
  expect(
    (await customer.api.get('/me', { failOnStatusCode: false })).status(),
  ).toBe(401);
});
