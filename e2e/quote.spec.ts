import type { Page } from '@playwright/test';

import { signInAccount } from './support/accounts';
import { openApp, setOffline } from './support/app';
import { expect, test } from './support/fixtures';
import { waitForMail, waitForSignInLink } from './support/inbox';
import {
  listQuotes,
  openNewQuote,
  QUOTES_EMAIL,
  saveDemoQuote,
  swipeLeft,
} from './support/quotes';

const EMPTY_MESSAGE = 'No quotes yet — build one in the Showroom';

async function readTotalJpy(page: Page): Promise<number> {
  const text = await page.getByTestId('quote-total').innerText();
  return Number(text.replace(/\D/g, ''));
}

async function enterPostcode(page: Page, postcode: string): Promise<void> {
  await page.getByLabel('Delivery postcode').fill(postcode);
}

async function requestSignInMail(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send sign-in link' }).click();
}

test('acceptance check 1: signed out, the Quote tab is empty and Save asks for sign-in', async ({
  page,
}) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Quote' }).click();
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();

  await page.getByRole('button', { name: 'Go to the Showroom' }).click();
  await page.getByRole('button', { name: /^Minamo, Sedan/ }).click();
  await page.getByRole('button', { name: 'Build quote' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await enterPostcode(page, '100-0001');
  await page.getByRole('button', { name: 'Save quote' }).click();

  await expect(
    page.getByRole('button', { name: 'Send sign-in link' }),
  ).toBeVisible();
});

test('acceptance check 4: a ¥30,000 + ¥5,000 accessory raises a saved quote by ¥38,500', async ({
  page,
  customer,
}) => {
  const quote = await saveDemoQuote(customer);
  await openApp(page, { path: '/quotes', account: customer });
  await page.getByText('Minamo Core').click();
  await expect.poll(() => readTotalJpy(page)).toBe(quote.totalJpy);

  await page.getByRole('switch', { name: /Floor mats/ }).click();

  await expect
    .poll(async () => (await readTotalJpy(page)) - quote.totalJpy)
    .toBe(38_500);
});

test('acceptance check 5: a quote 31 days old is blocked with a recalculate prompt', async ({
  page,
}) => {
  await openApp(page, {
    path: '/quotes',
    account: await signInAccount('customer', QUOTES_EMAIL),
  });
  await page.getByText('Expired', { exact: true }).click();

  await page.getByRole('button', { name: 'Order', exact: true }).click();

  const prompt = page.getByRole('dialog', { name: 'This quote has expired' });
  await expect(
    prompt.getByRole('button', { name: 'Recalculate' }),
  ).toBeVisible();
});

test('Save completes after an email link restarts the app', async ({
  page,
  customer,
}) => {
  await openNewQuote(page);
  await enterPostcode(page, '〒１００－０００１');
  await page.getByRole('switch', { name: /Floor mats/ }).click();
  await page.getByRole('button', { name: 'Save quote' }).click();
  await requestSignInMail(page, customer.email);

  await page.goto(await waitForSignInLink(customer.email));

  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();
  expect(await listQuotes(customer)).toMatchObject([
    { deliveryPostcode: '1000001', accessoryIds: [expect.any(String)] },
  ]);
});

test('Order continues to Order Review after signing in with the code', async ({
  page,
  customer,
}) => {
  await openNewQuote(page);
  await enterPostcode(page, '1000001');
  await page.getByRole('button', { name: 'Order', exact: true }).click();
  await requestSignInMail(page, customer.email);

  const { text } = await waitForMail(customer.email, /\b\d{6}\b/);
  await page
    .getByLabel('Verification code')
    .fill(String(/(?<![\w-])\d{6}(?![\w-])/.exec(text)));

  await expect(
    page.getByRole('heading', { name: 'Review your order' }),
  ).toBeVisible();
  expect(await listQuotes(customer)).toHaveLength(1);
});

for (const [postcode, message] of [
  ['100-2101', 'Delivery not available; contact support'],
  ['999-9999', 'We could not find this postcode'],
] as const) {
  test(`postcode ${postcode} shows "${message}"`, async ({ page }) => {
    await openNewQuote(page);

    await enterPostcode(page, postcode);

    await expect(
      page.getByRole('alert').filter({ hasText: message }),
    ).toBeVisible();
  });
}

test('a postcode in two prefectures is saved with the chosen one', async ({
  page,
  customer,
}) => {
  await openNewQuote(page, customer);
  await enterPostcode(page, '498-0000');

  await page.getByRole('radio', { name: 'Mie' }).click();
  await page.getByRole('button', { name: 'Save quote' }).click();

  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();
  expect(await listQuotes(customer)).toMatchObject([
    { deliveryPrefecture: '三重県' },
  ]);
});

test('changing the build keeps the postcode and the accessories', async ({
  page,
}) => {
  await openNewQuote(page);
  await enterPostcode(page, '1000001');
  await page.getByRole('switch', { name: /Floor mats/ }).click();
  await expect(page.getByText('Transport and fees')).toBeVisible();

  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByRole('radio', { name: /^Sport/ }).click();
  await page.getByRole('button', { name: 'Next' }).click();

  await expect(
    page.getByRole('heading', { name: 'Minamo Sport' }),
  ).toBeVisible();
  await expect(page.getByLabel('Delivery postcode')).toHaveValue('100-0001');
  await expect(page.getByRole('switch', { name: /Floor mats/ })).toBeChecked();
});

test('a calculation waits offline and resumes on reconnection', async ({
  page,
}) => {
  await openNewQuote(page);
  await setOffline(page, true);
  await enterPostcode(page, '1000001');
  await expect(
    page.getByRole('button', { name: 'Order', exact: true }),
  ).toBeDisabled();

  await setOffline(page, false);

  await expect(page.getByText('Transport and fees')).toBeVisible();
});

test('¥3,000,000 over 60 months is ¥53,906 a month', async ({
  page,
  customer,
}) => {
  const quote = await saveDemoQuote(customer);
  await openApp(page, { path: `/quotes/${quote.id}`, account: customer });

  await page.getByRole('button', { name: 'Monthly estimate' }).click();
  await page
    .getByLabel('Down payment')
    .fill(String(quote.totalJpy - 3_000_000));

  await expect(page.getByText('¥53,906')).toBeVisible();
});

test('swiping a quote deletes it after confirmation', async ({
  page,
  customer,
}) => {
  await saveDemoQuote(customer);
  await openApp(page, { path: '/quotes', account: customer });

  await swipeLeft(page, 'Minamo Core');
  await page
    .getByRole('button', { name: 'Delete the Minamo Core quote' })
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  expect(await listQuotes(customer)).toEqual([]);
});
