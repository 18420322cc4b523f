import type { Page } from '@playwright/test';

import { clickDialogSubmit } from './support/console';
import { consoleUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import { waitForMail, waitForSignInLink } from './support/inbox';

test.use({ viewport: { width: 1440, height: 900 } });

async function requestMail(page: Page, email: string, path = '/') {
  await page.goto(consoleUrl + path);
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send sign-in link' }).click();
}

async function waitForCode(email: string) {
  const { text } = await waitForMail(email);
  return String(/(?<=\s)\d{6}(?=\s)/.exec(text));
}

async function enterCode(page: Page, code: string) {
  await page.getByLabel('Six-digit code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('an operator signs in with the mailed link', async ({
  page,
  operator,
}) => {
  await requestMail(page, operator.email);
  await page.goto(await waitForSignInLink(operator.email));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'Work queue',
  );
});

test('signing in with the code returns to the requested page', async ({
  page,
  operator,
}) => {
  await requestMail(page, operator.email, '/refunds');
  await enterCode(page, await waitForCode(operator.email));
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Refunds');
});

test('an unknown link offers a new one', async ({ page }) => {
  await page.goto(`${consoleUrl}/sign-in?token=unknown`);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toHaveText('This link is not valid.');
  await page.getByRole('button', { name: 'Request a new link' }).click();
  await expect(page.getByLabel('Email address')).toBeVisible();
});

test('signing out ends the session on the server', async ({
  openConsole,
  operator,
}) => {
  const page = await openConsole();
  await page.getByRole('button', { name: 'Account menu' }).click();
  await page.getByRole('menuitem', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sign in');
  const response = await operator.api.get('/operator/me', {
    failOnStatusCode: false,
  });
  expect(response.status()).toBe(401);
});

test('an ended session returns to sign-in', async ({
  openConsole,
  operator,
}) => {
  await operator.api.post('/auth/sign-out');
  const page = await openConsole('/orders');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sign in');
});

test('a form keeps its input while the operator signs in again', async ({
  openConsole,
  operator,
}) => {
  const page = await openConsole('/operators');
  await page.getByRole('button', { name: 'Add operator' }).click();
  await page.getByLabel('Name').fill('見本 次郎');
  await page.getByLabel('Email address').fill('unsaved@example.com');
  await operator.api.post('/auth/sign-out');
  await clickDialogSubmit(page);

  const signIn = page
    .getByRole('dialog')
    .filter({ hasText: 'Send sign-in link' });
  await signIn.getByLabel('Email address').fill(operator.email);
  await signIn.getByRole('button', { name: 'Send sign-in link' }).click();
  await enterCode(page, await waitForCode(operator.email));

  await expect(page.getByLabel('Six-digit code')).toBeHidden();
  await expect(page.getByLabel('Name')).toHaveValue('見本 次郎');
});

test('the chosen language survives a reload', async ({ openConsole }) => {
  const page = await openConsole();
  await page.getByRole('button', { name: 'Account menu' }).click();
  await page.getByRole('menuitem', { name: '日本語' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('対応待ち');
});
