import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { clickDialogSubmit, getRow, submitDialog } from './support/console';
import {
  getOrderHeader,
  markDelivered,
  recordTransfer,
} from './support/consoleOrders';
import { expect, test } from './support/fixtures';
import { getButton } from './support/order';
import {
  createProduct,
  findProduct,
  payShopOrder,
  placeShopOrder,
} from './support/shop';

const IMAGE_PATH = path.resolve(
  __dirname,
  '../dev/media/assets/products/cap-1.webp',
);

test('adds a product without stock', async ({ openConsole, operator }) => {
  const name = `Cap ${randomUUID().slice(0, 8)}`;
  const page = await openConsole('/products');
  await getButton(page, 'Add product').click();
  for (const language of ['Japanese', 'English']) {
    await page.getByLabel(`Name (${language})`).fill(name);
    await page.getByLabel(`Description (${language})`).fill('Cotton twill.');
  }
  await page.getByLabel('Price (incl. tax)').fill('３，８５０円');
  await page.locator('input[type=file]').first().setInputFiles(IMAGE_PATH);
  await page.getByAltText('Uploaded file').waitFor();
  await submitDialog(page);

  expect(await findProduct(operator, name)).toMatchObject({
    priceJpy: 3850,
    stock: 0,
  });
});

test('adjusts a product’s stock', async ({ openConsole, operator }) => {
  const { name } = await createProduct(operator, 3);
  const page = await openConsole('/products');

  await getRow(page, name.en)
    .getByRole('button', { name: 'Adjust stock' })
    .click();
  await page.getByLabel('Change').fill('１２');
  await page.getByLabel('Reason').fill('Second delivery');
  await submitDialog(page);

  expect((await findProduct(operator, name.en)).stock).toBe(15);
});

test('editing a product keeps its images and stock', async ({
  openConsole,
  operator,
}) => {
  const product = await createProduct(operator, 3);
  const page = await openConsole('/products');

  await getRow(page, product.name.en)
    .getByRole('button', { name: 'Edit' })
    .click();
  await page.getByLabel('Price (incl. tax)').fill('2200');
  await submitDialog(page);

  expect(await findProduct(operator, product.name.en)).toMatchObject({
    priceJpy: 2200,
    stock: 3,
    imageKeys: product.imageKeys,
  });
});

test('refuses to delete an ordered product, with the reason', async ({
  openConsole,
  operator,
  customer,
}) => {
  const product = await createProduct(operator, 1);
  await placeShopOrder(customer, product);
  const page = await openConsole('/products');

  await getRow(page, product.name.en)
    .getByRole('button', { name: 'Delete' })
    .click();
  await clickDialogSubmit(page);

  await expect(page.getByRole('dialog')).toContainText(
    'This product has been ordered',
  );
});

test('saves the shipping fee', async ({ openConsole }) => {
  const page = await openConsole('/products');

  // Other tests depend on the amount, so it is saved unchanged.
  await getButton(page, 'Set shipping fee').click();
  await page.getByLabel('Shipping fee (incl. tax)').fill('６６０円');
  await submitDialog(page);

  await expect(page.getByText('Shipping costs ¥660 per order')).toBeVisible();
});

test('takes an order from bank transfer to delivery', async ({
  openConsole,
  operator,
  customer,
}) => {
  const order = await placeShopOrder(
    customer,
    await createProduct(operator, 1),
  );
  await payShopOrder(customer, order, 'bank_transfer');
  const page = await openConsole(`/shop-orders?search=${customer.email}`);
  await page.getByRole('link', { name: order.orderNumber }).click();

  await recordTransfer(page);
  await expect(getOrderHeader(page)).toContainText('To ship');
  await getButton(page, 'Ship').click();
  await page.getByLabel('Carrier').fill('見本運輸');
  await page.getByLabel('Tracking number').fill('0000-1111');
  await submitDialog(page);
  await markDelivered(page);

  await expect(page.getByText('00001111')).toBeVisible();
});

test('cancelling a paid order opens a refund', async ({
  openConsole,
  operator,
  customer,
}) => {
  const order = await placeShopOrder(
    customer,
    await createProduct(operator, 1),
  );
  await payShopOrder(customer, order, 'card');
  const page = await openConsole(`/shop-orders/${order.id}`);

  await getButton(page, 'Cancel order').click();
  await page.getByLabel('Reason').fill('Damaged in the warehouse');
  await submitDialog(page);

  await expect(getOrderHeader(page)).toContainText('Cancelled');
  await expect(getRow(page, 'To decide')).toContainText('¥2,660');
});
