import type { Page } from '@playwright/test';

import { createUniqueEmail, type Account } from './support/accounts';
import { openApp, setOffline } from './support/app';
import {
  completeProfile,
  requestSignInMail,
  signInByEmail,
} from './support/auth';
import { expect, test } from './support/fixtures';
import { waitForSignInLink } from './support/inbox';

async function openSignIn(page: Page): Promise<void> {
  await openApp(page, { path: '/my-page' });
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function signOut(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sign out of Ruri?')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).last().click();
  await expect(page.getByText('Get more from Ruri')).toBeVisible();
}

async function expectSessionRevoked({ api }: Account): Promise<void> {
  await expect
    .poll(async () =>
      (await api.get('/me', { failOnStatusCode: false })).status(),
    )
    .toBe(401);
}

test('creates an account from the mailed link on a cold start', async ({
  page,
}) => {
  const email = createUniqueEmail();
  await openSignIn(page);
  await requestSignInMail(page, email);

  await page.goto(await waitForSignInLink(email));
  await completeProfile(page);

  await page.getByRole('tab', { name: 'My Page' }).click();
  await expect(
    page.getByRole('button', { name: `見本 花子, ${email}` }),
  ).toBeVisible();
});

test('signs in with the mailed code and stays signed in after a restart', async ({
  page,
  customer,
}) => {
  await openSignIn(page);
  await signInByEmail(page, customer.email);
  await expect(page.getByText('Refer a friend')).toBeVisible();

  await openApp(page, { path: '/my-page' });

  await expect(page.getByText(customer.email)).toBeVisible();
});

test('explains a link that was already used', async ({
  page,
  customer,
  browser,
}) => {
  await openSignIn(page);
  await signInByEmail(page, customer.email);
  await expect(page.getByText('Refer a friend')).toBeVisible();

  const otherDevice = await browser.newPage();
  await otherDevice.goto(await waitForSignInLink(customer.email));

  await expect(
    otherDevice.getByText('This link has already been used'),
  ).toBeVisible();
  await otherDevice.close();
});

for (const provider of ['Apple', 'Google']) {
  test(`signs in with ${provider}`, async ({ page }) => {
    const email = createUniqueEmail();
    await page.route('**/dev/identity-tokens', route =>
      route.continue({ postData: { provider: provider.toLowerCase(), email } }),
    );
    await openSignIn(page);

    await page
      .getByRole('button', { name: `Sign in with ${provider}` })
      .click();
    await completeProfile(page);

    await expect(page.getByText(email)).toBeVisible();
  });
}

test('revokes the session at sign-out', async ({ page, customer }) => {
  await openApp(page, { path: '/my-page', account: customer });

  await signOut(page);

  await expectSessionRevoked(customer);
});

test('revokes the session on reconnection after an offline sign-out', async ({
  page,
  customer,
}) => {
  await openApp(page, { path: '/my-page', account: customer });
  await page.getByText(customer.email).waitFor();
  await setOffline(page, true);
  await signOut(page);

  await setOffline(page, false);

  await expectSessionRevoked(customer);
});

test('opens Sign-in when the session is revoked elsewhere', async ({
  page,
  customer,
}) => {
  await openApp(page, { path: '/my-page', account: customer });
  await expect(page.getByText(customer.email)).toBeVisible();

  await customer.api.post('/auth/sign-out');

  await expect(page.getByText('Welcome to Ruri')).toBeVisible();
});

test('shows a second user on the same device nothing of the first', async ({
  page,
  customer,
}) => {
  await customer.api.post('/addresses', {
    data: {
      postcode: '1000001',
      prefecture: '東京都',
      city: '千代田区',
      street: '千代田9-9',
    },
  });
  const { referralCode } = await (await customer.api.get('/me')).json();
  const firstUserData = new RegExp(
    `${customer.email}|${referralCode}|千代田9-9|見本 太郎|${customer.token}`,
  );
  await openApp(page, { path: '/my-page', account: customer });
  await page.getByRole('button', { name: 'Addresses' }).click();
  await expect(page.getByText('千代田9-9')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await signOut(page);

  await page.getByRole('button', { name: 'Sign in' }).click();
  await signInByEmail(page, createUniqueEmail());
  await completeProfile(page);
  // With no response, only cached data could appear.
  await page.route('**/addresses', () => {});
  await page.getByRole('button', { name: 'Addresses' }).click();

  await expect(page.getByRole('progressbar')).toBeVisible();
  expect(await page.content()).not.toMatch(firstUserData);
  expect(
    await page.evaluate(() => JSON.stringify([localStorage, sessionStorage])),
  ).not.toMatch(firstUserData);
});
