import { signInAccount } from './support/accounts';
import {
  getRow,
  readDownload,
  selectFilterTab,
  submitDialog,
} from './support/console';
import { getOrderHeader, recordTransfer } from './support/consoleOrders';
import { expect, test } from './support/fixtures';
import { createOrder, getOrder, startTransfer } from './support/purchase';

test('a cancelled order’s deposit is partly refunded and paid out', async ({
  customer,
  operator,
  openConsole,
}) => {
  const order = await createOrder(customer, operator, 'confirmed');
  const page = await openConsole(`/orders/${order.id}`);
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByLabel('Reason').fill('Requested by phone');
  await submitDialog(page);

  await page.getByRole('button', { name: 'Decide' }).click();
  await page.getByLabel('Refund a part').check();
  await page.getByLabel('Amount to refund').fill('30,000');
  await page.getByLabel('Reason').fill('Less the paperwork cost');
  await submitDialog(page);

  await page.getByRole('link', { name: 'Refunds' }).click();
  await selectFilterTab(page, 'To pay');
  await getRow(page, order.orderNumber)
    .getByRole('button', { name: 'Record payout' })
    .click();
  await submitDialog(page);
  expect((await getOrder(customer, order.id)).refunds).toMatchObject([
    { status: 'paid', approvedJpy: 30_000 },
  ]);
});

test('a reversed receipt restores the earlier status', async ({
  customer,
  operator,
  openConsole,
}) => {
  const { id } = await createOrder(customer, operator, 'awaiting_deposit');
  await startTransfer(customer, id, 'deposit');
  const page = await openConsole(`/orders/${id}`);
  await recordTransfer(page);
  await expect(getOrderHeader(page)).toContainText('Confirmed');
  await page.getByRole('button', { name: 'Reverse' }).click();
  await page.getByLabel('Reason').fill('Another customer’s money');
  await submitDialog(page);
  await expect(getOrderHeader(page)).toContainText('Awaiting deposit');
});

test('a transfer is recorded for an order that has no payment', async ({
  customer,
  operator,
  openConsole,
}) => {
  const { id } = await createOrder(customer, operator, 'awaiting_deposit');
  const page = await openConsole(`/orders/${id}`);
  await recordTransfer(page, '50,000');
  await expect(getOrderHeader(page)).toContainText('Confirmed');
});

test('a cancelled transfer leaves the expected transfers', async ({
  customer,
  operator,
  openConsole,
}) => {
  const order = await createOrder(customer, operator, 'awaiting_deposit');
  await startTransfer(customer, order.id, 'deposit');
  const page = await openConsole('/transfers');
  const row = getRow(page, order.orderNumber);
  await row.getByRole('button', { name: 'Cancel' }).click();
  await submitDialog(page);
  await expect(row).toBeHidden();
  expect((await getOrder(customer, order.id)).payments).toMatchObject([
    { failureReason: 'cancelled_by_operator' },
  ]);
});

test('a paid reward moves to the paid list', async ({
  customer,
  operator,
  openConsole,
}) => {
  const referrer = await signInAccount('customer');
  const { referralCode } = await (await referrer.api.get('/me')).json();
  await createOrder(customer, operator, 'delivered', { referralCode });
  const page = await openConsole('/rewards');
  const row = getRow(page, referrer.email);
  await row.getByRole('button', { name: 'Record payout' }).click();
  await submitDialog(page);
  await expect(row).toBeHidden();
  await selectFilterTab(page, 'Paid');
  await expect(row).toContainText('¥30,000');
});

test('the ledger export has the receipts of the chosen dates', async ({
  customer,
  operator,
  openConsole,
}) => {
  const order = await createOrder(customer, operator, 'confirmed');
  const page = await openConsole('/reconciliation');
  await page.getByRole('button', { name: 'Export ledger' }).click();
  await page.getByLabel('Last date').fill('2099/1/1');
  await page.keyboard.press('Tab');
  const csv = await readDownload(
    page,
    page.getByRole('button', { name: 'Export CSV' }),
  );
  expect(csv).toContain(`入金,50000,${order.orderNumber}`);
});

test('the work queue opens an order to register', async ({
  customer,
  operator,
  openConsole,
}) => {
  await createOrder(customer, operator, 'confirmed');
  const page = await openConsole();
  const section = page.getByRole('region', { name: 'Orders to register' });
  await section
    .getByRole('link', { name: /R\d{6}/ })
    .first()
    .click();
  await expect(
    page.getByRole('button', { name: 'Register vehicle' }),
  ).toBeVisible();
});
