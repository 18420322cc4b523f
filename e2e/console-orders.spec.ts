import { signInAccount } from './support/accounts';
import {
  clickDialogSubmit,
  getRow,
  readDownload,
  submitDialog,
} from './support/console';
import {
  getOrderHeader,
  markDelivered,
  recordTransfer,
  registerVehicle,
  scheduleDelivery,
} from './support/consoleOrders';
import { expect, test } from './support/fixtures';
import {
  createOrder,
  DELIVERY,
  getOrder,
  setUpDelivery,
  startTransfer,
} from './support/purchase';

test('a search finds the order and opens its signed contract', async ({
  customer,
  operator,
  openConsole,
}) => {
  const order = await createOrder(customer, operator, 'confirmed');
  const page = await openConsole('/orders');
  await page.getByRole('searchbox').fill(customer.email);
  await expect(page.getByRole('row')).toHaveCount(2);
  await getRow(page, order.orderNumber).getByText('Confirmed').click();

  await expect(page.getByAltText('Customer’s signature')).toHaveJSProperty(
    'naturalWidth',
    600,
  );
  await page.getByRole('button', { name: 'Read contract' }).click();
  await expect(page.getByRole('article')).toContainText(order.orderNumber);
});

test('the status filter excludes an order with another status', async ({
  customer,
  operator,
  openConsole,
}) => {
  const order = await createOrder(customer, operator, 'awaiting_signature');
  const page = await openConsole(`/orders?search=${order.orderNumber}`);
  await page.getByRole('combobox', { name: 'Status' }).click();
  await page.getByTitle('Confirmed').click();
  await expect(page.getByText('No order matches')).toBeVisible();
});

test('the CSV export has the filtered orders and a byte order mark', async ({
  customer,
  operator,
  openConsole,
}) => {
  const order = await createOrder(customer, operator, 'awaiting_signature');
  const page = await openConsole(`/orders?search=${order.orderNumber}`);
  const csv = await readDownload(
    page,
    page.getByRole('button', { name: 'Export CSV' }),
  );
  const firstCells = csv
    .trimEnd()
    .split('\n')
    .map(line => line.split(',')[0]);
  expect(firstCells).toEqual(['\uFEFF注文番号', order.orderNumber]);
});

test('an operator takes a confirmed order to delivered', async ({
  customer,
  operator,
  openConsole,
}) => {
  const { id } = await createOrder(customer, operator, 'confirmed');
  const page = await openConsole(`/orders/${id}`);
  await expect(getOrderHeader(page).getByRole('button')).toHaveText([
    'Cancel order',
    'Register vehicle',
  ]);
  await registerVehicle(page);

  await startTransfer(customer, id, 'balance');
  await page.reload();
  await recordTransfer(page, '２，０００，０００円');
  await expect(getRow(page, 'Bank transfer')).toContainText(
    'Received ¥2,000,000',
  );
  await recordTransfer(page);
  await expect(getOrderHeader(page)).toContainText('Paid in full');

  await setUpDelivery(customer, await getOrder(customer, id));
  await page.reload();
  await scheduleDelivery(page);
  await markDelivered(page);
  await expect(getOrderHeader(page).getByRole('button')).toHaveCount(0);
});

test('a chassis number in use is refused beside its field', async ({
  customer,
  operator,
  openConsole,
}) => {
  const { chassisNumber } = await createOrder(
    await signInAccount('customer'),
    operator,
    'balance_due',
  );
  const { id } = await createOrder(customer, operator, 'confirmed');
  const page = await openConsole(`/orders/${id}`);
  await page.getByRole('button', { name: 'Register vehicle' }).click();
  const field = page.getByLabel('Chassis number');
  await field.fill(chassisNumber!);
  await clickDialogSubmit(page);
  await expect(field).toHaveAccessibleDescription(
    /Another order has this chassis number/,
  );
});

test('rescheduling records its reason in the history', async ({
  customer,
  operator,
  openConsole,
}) => {
  const { id } = await createOrder(customer, operator, 'delivery_scheduled');
  const page = await openConsole(`/orders/${id}`);
  await page.getByRole('button', { name: 'Reschedule' }).click();
  await page.getByLabel('Evening').check();
  await page.getByLabel('Reason').fill('The transporter is delayed');
  await submitDialog(page);
  await expect(page.getByText('The transporter is delayed')).toBeVisible();
  expect((await getOrder(customer, id)).delivery?.band).toBe('evening');
});

test('an edit of a delivery that changed meanwhile is refused', async ({
  customer,
  operator,
  openConsole,
}) => {
  const order = await createOrder(customer, operator, 'confirmed');
  const { version } = await setUpDelivery(customer, order);
  const page = await openConsole(`/orders/${order.id}`);
  await page.getByRole('button', { name: 'Edit delivery' }).click();
  await page.getByLabel('Street').fill('千代田2-2');
  const address = { ...DELIVERY.address, street: '千代田3-3' };
  await operator.api.put(`/operator/orders/${order.id}/delivery`, {
    data: { ...DELIVERY, address, version },
  });

  await clickDialogSubmit(page);
  await page.getByRole('button', { name: 'Load the latest version' }).click();
  await expect(page.getByLabel('Street')).toHaveValue('千代田3-3');
  await page.getByLabel('Building').fill('見本ビル');
  await submitDialog(page);
  await expect(page.getByText('千代田3-3 見本ビル')).toBeVisible();
});

test('an action that is no longer valid says so', async ({
  customer,
  operator,
  openConsole,
}) => {
  const { id } = await createOrder(customer, operator, 'confirmed');
  const page = await openConsole(`/orders/${id}`);
  await expect(getOrderHeader(page)).toContainText('Confirmed');
  await customer.api.post(`/orders/${id}/cancel`, { data: {} });
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByLabel('Reason').fill('Requested by phone');
  await clickDialogSubmit(page);
  await expect(page.getByRole('alert')).toContainText(
    'this action is no longer possible',
  );

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(getOrderHeader(page)).toContainText('Cancelled');
});

test('closing a form with input asks first', async ({
  customer,
  operator,
  openConsole,
}) => {
  const { id } = await createOrder(customer, operator, 'confirmed');
  const page = await openConsole(`/orders/${id}`);
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByLabel('Reason').fill('Draft');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Reason')).toHaveValue('Draft');
});
