import { createUniqueEmail } from './support/accounts';
import { openApp } from './support/app';
import { completeProfile, requestSignInMail } from './support/auth';
import {
  markDelivered,
  recordTransfer,
  registerVehicle,
  scheduleDelivery,
} from './support/consoleOrders';
import { consoleUrl } from './support/environment';
import { expect, test } from './support/fixtures';
import { waitForSignInLink } from './support/inbox';
import {
  acceptContract,
  drawSignature,
  getButton,
  payByCard,
} from './support/order';

/** The dev seed's operator. */
const OPERATOR_EMAIL = 'operator@ruri.example';

test('a new customer buys a car, from the Showroom to delivered', async ({
  page,
  browser,
}) => {
  test.slow();
  const startedAt = new Date();
  const email = createUniqueEmail();
  const consolePage = await browser.newPage({
    viewport: { width: 1440, height: 900 },
  });

  await test.step('configure a car and get its quote', async () => {
    // The 3D viewer is slow without a GPU, and has its own tests.
    await page.route('**/viewer/**', route => route.abort());
    await openApp(page);
    await getButton(page, /^Minamo, Sedan/).click();
    await getButton(page, 'Build quote').click();
    await page.getByRole('radio', { name: /Ruri Blue/ }).click();
    await getButton(page, 'Next').click();
    await page.getByLabel('Delivery postcode').fill('100-0001');
    await page.getByRole('switch', { name: /Floor mats/ }).click();
    await getButton(page, 'Order').click();
  });

  await test.step('sign in by email link and complete the profile', async () => {
    await requestSignInMail(page, email);
    await page.goto(await waitForSignInLink(email));
    await completeProfile(page);
  });

  await test.step('order, sign and pay the deposit', async () => {
    await expect(page.getByRole('heading', { name: 'Buyer' })).toBeVisible();
    await getButton(page, 'Place order').click();
    await acceptContract(page);
    await page.getByLabel('Full name').fill('見本花子');
    await drawSignature(page, page.getByLabel('Signature pad'));
    await getButton(page, 'Confirm').click();
    await expect(page.getByText('Signed', { exact: true })).toBeVisible();
    await getButton(page, 'Pay deposit').click();
    await payByCard(page, 'Succeeded card');
    await expect(page.getByText('Your Minamo is reserved')).toBeVisible();
  });

  await test.step('an operator signs in and registers the vehicle', async () => {
    await consolePage.goto(`${consoleUrl}/orders`);
    await consolePage.getByLabel('Email address').fill(OPERATOR_EMAIL);
    await getButton(consolePage, 'Send sign-in link').click();
    await consolePage.goto(await waitForSignInLink(OPERATOR_EMAIL, startedAt));
    await getButton(consolePage, 'Sign in').click();
    await consolePage
      .getByRole('link', { name: 'Orders', exact: true })
      .click();
    await consolePage.getByRole('searchbox').fill(email);
    await expect(consolePage.getByRole('row')).toHaveCount(2);
    await consolePage.getByRole('cell', { name: /見本 花子/ }).click();
    await registerVehicle(consolePage);
  });

  await test.step('pay the balance by bank transfer', async () => {
    await getButton(page, 'Pay Balance').click();
    await getButton(page, 'Get transfer details').click();
    await expect(getButton(page, 'Copy Reference number')).toBeVisible();
    await getButton(page, 'Done').click();
    await consolePage.reload();
    await recordTransfer(consolePage);
    await expect(page.getByTestId('due-amount')).toHaveText('Due¥0');
  });

  await test.step('set up the delivery', async () => {
    await getButton(page, 'Set up delivery').click();
    await page
      .getByRole('radiogroup', { name: 'Earliest dates' })
      .getByRole('radio')
      .nth(1)
      .click();
    await page.getByRole('radio', { name: 'Afternoon' }).click();
    await expect(page.getByLabel('City')).toHaveValue('千代田区');
    await page.getByLabel('Street').fill('千代田1-1');
    await getButton(page, 'Save').click();
    await expect(page.getByText('Your preferred date')).toBeVisible();
    await expect(page.getByText('東京都千代田区千代田1-1')).toBeVisible();
  });

  await test.step('the operator schedules and completes the delivery', async () => {
    await consolePage.reload();
    await scheduleDelivery(consolePage);
    await expect(page.getByText('Confirmed by Ruri')).toBeVisible();
    await markDelivered(consolePage);
    await expect(page.getByText('Enjoy your Minamo')).toBeVisible();
  });

  await consolePage.close();
});
