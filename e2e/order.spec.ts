import type { Page } from '@playwright/test';

import { signInAccount, type Account } from './support/accounts';
import { openApp } from './support/app';
import { registerVehicle } from './support/consoleOrders';
import { expect, test } from './support/fixtures';
import { acceptContract, getButton, payByCard } from './support/order';
import {
  createOrder,
  getOrder,
  getReferralCode,
  startTransfer,
} from './support/purchase';
import { SMALL_VIEWPORT } from './support/screenshots';
import { saveDemoQuote } from './support/quotes';

const CONFIRM_URL = '**/payments/*/confirm';

async function openDepositSheet(
  page: Page,
  customer: Account,
  orderId: string,
): Promise<void> {
  await openApp(page, { path: `/orders/${orderId}`, account: customer });
  await getButton(page, 'Pay deposit').click();
  await expect(page.getByText('Signed', { exact: true })).toBeVisible();
  await getButton(page, 'Pay deposit').click();
}

test('acceptance check 6: a blank pad shows an error, and the order stays awaiting_signature', async ({
  page,
  customer,
  operator,
}) => {
  const order = await createOrder(customer, operator, 'awaiting_signature');
  await openApp(page, { path: `/orders/${order.id}`, account: customer });
  await getButton(page, 'Read and sign').click();
  await acceptContract(page);
  await page.getByLabel('Full name').fill(order.buyer.nameKanji);

  await getButton(page, 'Confirm').click();

  await expect(page.getByText('Please draw your signature.')).toBeVisible();
  expect(await getOrder(customer, order.id)).toMatchObject({
    status: 'awaiting_signature',
  });
});

test('acceptance check 7: a declined card shows the failure, records it and leaves the order unchanged', async ({
  page,
  customer,
  operator,
}) => {
  const { id } = await createOrder(customer, operator, 'awaiting_deposit');
  await openDepositSheet(page, customer, id);

  await payByCard(page, 'Declined card');

  await expect(page.getByText('Your card was declined')).toBeVisible();
  expect(await getOrder(customer, id)).toMatchObject({
    status: 'awaiting_deposit',
    paidJpy: 0,
    payments: [{ status: 'failed', failureReason: 'declined' }],
  });
});

test('acceptance check 8: at balance_due, ¥4,750,000 is due and Pay Balance is enabled', async ({
  page,
}) => {
  const account = await signInAccount('customer', 'balance@example.com');
  const { items } = await (await account.api.get('/orders')).json();
  expect(items).toMatchObject([{ status: 'balance_due', totalJpy: 4_800_000 }]);

  await openApp(page, { path: `/orders/${items[0].id}`, account });

  await expect(page.getByTestId('due-amount')).toHaveText('Due¥4,750,000');
  await expect(getButton(page, 'Pay Balance')).toBeEnabled();
});

test('acceptance check 9: the customer’s own referral code is refused', async ({
  page,
  customer,
}) => {
  const referralCode = await getReferralCode(customer);
  const quote = await saveDemoQuote(customer);
  await openApp(page, { path: `/quotes/${quote.id}`, account: customer });
  await getButton(page, 'Order').click();

  await page.getByLabel('Referral code').fill(referralCode);

  await expect(page.getByText('You cannot use your own code')).toBeVisible();
});

test('an operator’s change appears on the open order screen', async ({
  page,
  customer,
  operator,
  openConsole,
}) => {
  const { id } = await createOrder(customer, operator, 'confirmed');
  const consolePage = await openConsole(`/orders/${id}`);
  await openApp(page, { path: `/orders/${id}`, account: customer });
  await expect(page.getByText('Your Minamo is reserved')).toBeVisible();

  await registerVehicle(consolePage);

  await expect(getButton(page, 'Pay Balance')).toBeEnabled();
  await expect(page.getByText('Balance due')).toBeVisible();
});

test('a response lost after the server committed ends in one charge', async ({
  page,
  customer,
  operator,
}) => {
  const { id } = await createOrder(customer, operator, 'awaiting_deposit');
  // Without live updates, only the app's own recheck can find the result.
  await page.routeWebSocket('**/ws', () => undefined);
  await page.route(CONFIRM_URL, async route => {
    await route.fetch();
    await route.abort();
  });
  await openDepositSheet(page, customer, id);

  await payByCard(page, 'Succeeded card');

  await expect(page.getByText('Your Minamo is reserved')).toBeVisible();
  expect(await getOrder(customer, id)).toMatchObject({
    paidJpy: 50_000,
    payments: [{ status: 'succeeded' }],
  });
});

test('a payment interrupted by a restart resumes and ends in one charge', async ({
  page,
  customer,
  operator,
}) => {
  const { id } = await createOrder(customer, operator, 'awaiting_deposit');
  await page.route(CONFIRM_URL, () => undefined, { times: 1 });
  await openDepositSheet(page, customer, id);
  await Promise.all([
    page.waitForRequest(CONFIRM_URL),
    payByCard(page, 'Succeeded card'),
  ]);

  await openDepositSheet(page, customer, id);
  await payByCard(page, 'Succeeded card');

  await expect(page.getByText('Your Minamo is reserved')).toBeVisible();
  expect(await getOrder(customer, id)).toMatchObject({
    paidJpy: 50_000,
    payments: [{ status: 'succeeded' }],
  });
});

test('on a small phone, the payment sheet’s button needs no scroll', async ({
  page,
  customer,
  operator,
}) => {
  const { id } = await createOrder(customer, operator, 'awaiting_deposit');
  await page.setViewportSize(SMALL_VIEWPORT);

  await openDepositSheet(page, customer, id);

  await expect(getButton(page, 'Get transfer details')).toBeInViewport({
    ratio: 1,
  });
});

test('an abandoned transfer can be paid by card instead', async ({
  page,
  customer,
  operator,
}) => {
  const { id } = await createOrder(customer, operator, 'balance_due');
  await startTransfer(customer, id, 'balance');
  await openApp(page, { path: `/orders/${id}`, account: customer });

  await getButton(page, 'Transfer details').click();
  await getButton(page, 'Cancel this transfer').click();
  await expect(getButton(page, 'Keep this transfer')).toBeVisible();
  await getButton(page, 'Cancel this transfer').click();
  await getButton(page, 'Choose how to pay').click();
  await payByCard(page, 'Succeeded card');

  await expect(getButton(page, 'Set up delivery')).toBeVisible();
  await expect(page.getByTestId('due-amount')).toHaveText('Due¥0');
});

test('cancelling a paid order asks for a bank account for the refund', async ({
  page,
  customer,
  operator,
}) => {
  const { id } = await createOrder(customer, operator, 'confirmed');
  await openApp(page, { path: `/orders/${id}`, account: customer });

  await getButton(page, 'Cancel this order').click();
  await getButton(page, 'Cancel order').click();

  await expect(page.getByText('Under review')).toBeVisible();
  await expect(getButton(page, 'Add bank account')).toBeVisible();
});
