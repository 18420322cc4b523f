import { expect, type Page } from '@playwright/test';

import { waitForMail } from './inbox';

const CODE_PATTERN = /Verification code: (\d{6})/;

/** Requests the sign-in mail on the open Sign-in screen. */
export async function requestSignInMail(
  page: Page,
  email: string,
): Promise<void> {
  await page.getByLabel('Email address', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send sign-in link' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
}

/** Signs in on the open Sign-in screen, with the code from the address's first mail. */
export async function signInByEmail(page: Page, email: string): Promise<void> {
  await requestSignInMail(page, email);
  const { text } = await waitForMail(email, CODE_PATTERN);
  await page
    .getByLabel('Verification code')
    .fill(CODE_PATTERN.exec(text)?.[1] ?? '');
}

/** Fills in the form that follows a first sign-in, as 見本 花子. */
export async function completeProfile(page: Page): Promise<void> {
  await page.getByLabel('Full name').fill('見本 花子');
  await page.getByLabel('Name in kana').fill('みほん　はなこ');
  await page
    .getByRole('textbox', { name: 'Phone number' })
    .fill('０８０－１２３４－５６７８');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByLabel('Full name')).toBeHidden();
}
