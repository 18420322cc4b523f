import type { Page } from '@playwright/test';

import {
  createUniqueEmail,
  signInAccount,
  type Account,
} from './support/accounts';
import { openApp } from './support/app';
import { completeProfile, signInByEmail } from './support/auth';
import { submitDialog } from './support/console';
import { expect, test } from './support/fixtures';
import { getButton, payByCard } from './support/order';
import {
  createProduct,
  findProduct,
  listShopOrders,
  payShopOrder,
  placeShopOrder,
  SHIPPING_ADDRESS,
  type Product,
} from './support/shop';

async function openCartWith(
  page: Page,
  product: Product,
  account?: Account,
): Promise<void> {
  await openApp(page, { path: `/products/${product.id}`, account });
  await getButton(page, 'Add to cart').click();
  await getButton(page, 'View cart').click();
}

async function openCheckoutWith(
  page: Page,
  product: Product,
  customer: Account,
): Promise<void> {
  await customer.api.post('/addresses', { data: SHIPPING_ADDRESS });
  await openCartWith(page, product, customer);
  await getButton(page, 'Check out').click();
  await getButton(page, 'Place order').waitFor();
}

test('acceptance check 11: with stock 1, a quantity of 2 is capped at 1 with a notice', async ({
  page,
  operator,
}) => {
  const product = await createProduct(operator, 1);
  await openApp(page, { path: '/shop' });
  await getButton(page, new RegExp(product.name.en)).click();

  await getButton(page, /^Increase the quantity/).click();

  await expect(page.getByLabel('Quantity: 1')).toHaveText('1');
  await expect(page.getByRole('alert')).toHaveText(
    'Only 1 in stock, so that is the most you can order.',
  );
});

test('a signed-out cart survives a restart and sign-in', async ({
  page,
  operator,
}) => {
  const product = await createProduct(operator, 5);
  await openCartWith(page, product);

  await page.reload();
  await getButton(page, 'Check out').click();
  await signInByEmail(page, createUniqueEmail());
  await completeProfile(page);

  await expect(getButton(page, 'Place order')).toBeVisible();
  await expect(page.getByText(product.name.en).last()).toBeVisible();
});

test.describe('an order to a new address on a remote island', () => {
  test.beforeEach(async ({ page, customer, operator }) => {
    await openCartWith(page, await createProduct(operator, 1), customer);
    await getButton(page, 'Check out').click();
    await page.getByRole('textbox', { name: /postcode/i }).fill('100-2101');
    await expect(page.getByLabel('City')).toHaveValue('小笠原村');
    await page.getByLabel('Street').fill('父島0-1');
    await getButton(page, 'Place order').click();
    await payByCard(page, 'Succeeded card');
    await page.getByText('Thank you for your order').waitFor();
  });

  test('ships to that address', async ({ page }) => {
    await expect(page.getByText('東京都小笠原村父島0-1')).toBeVisible();
  });

  test('saves the address', async ({ customer }) => {
    const { items } = await (await customer.api.get('/addresses')).json();

    expect(items).toMatchObject([{ street: '父島0-1' }]);
  });

  test('empties the cart', async ({ page }) => {
    await getButton(page, 'Back').click();

    await expect(getButton(page, 'Cart, 0 items')).toBeVisible();
  });
});

test('a declined card can be followed by a successful one', async ({
  page,
  customer,
  operator,
}) => {
  await openCheckoutWith(page, await createProduct(operator, 1), customer);
  await getButton(page, 'Place order').click();

  await payByCard(page, 'Declined card');
  await expect(page.getByText('Your card was declined')).toBeVisible();
  await getButton(page, 'Retry').click();
  await payByCard(page, 'Succeeded card');

  await expect(page.getByText('Thank you for your order')).toBeVisible();
});

test('a shortfall at checkout removes the item and orders nothing', async ({
  page,
  customer,
  operator,
}) => {
  const product = await createProduct(operator, 1);
  await openCheckoutWith(page, product, customer);
  await placeShopOrder(await signInAccount('customer'), product);

  await getButton(page, 'Place order').click();

  await expect(page.getByRole('alert')).toContainText(
    `we removed ${product.name.en} from your cart`,
  );
  expect(await listShopOrders(customer)).toEqual([]);
});

test('a lost checkout response ends in one order', async ({
  page,
  customer,
  operator,
}) => {
  await openCheckoutWith(page, await createProduct(operator, 1), customer);
  await page.route(
    '**/shop-orders',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getButton(page, 'Place order').click();
  await expect(page.getByRole('alert')).toContainText('Could not reach Ruri');

  await getButton(page, 'Place order').click();

  await expect(page.getByText('Your items are reserved')).toBeVisible();
  expect(await listShopOrders(customer)).toHaveLength(1);
});

test('cancelling an unpaid order returns its stock', async ({
  page,
  customer,
  operator,
}) => {
  const product = await createProduct(operator, 1);
  await placeShopOrder(customer, product);
  await openApp(page, { path: '/shop', account: customer });

  await getButton(page, 'View the order').click();
  await getButton(page, 'Cancel this order').click();
  await getButton(page, 'Cancel order').click();

  await expect(page.getByText('This order is cancelled')).toBeVisible();
  expect((await findProduct(customer, product.name.en)).stock).toBe(1);
});

test('the open order shows the tracking number when an operator ships it', async ({
  page,
  customer,
  operator,
  openConsole,
}) => {
  const order = await placeShopOrder(
    customer,
    await createProduct(operator, 1),
  );
  await payShopOrder(customer, order, 'card');
  await openApp(page, { path: `/shop-orders/${order.id}`, account: customer });
  await page.getByText('Thank you for your order').waitFor();

  const consolePage = await openConsole(`/shop-orders/${order.id}`);
  await getButton(consolePage, 'Ship').click();
  await consolePage.getByLabel('Carrier').fill('見本運輸');
  await consolePage.getByLabel('Tracking number').fill('１２３４-5678-9012');
  await submitDialog(consolePage);

  await expect(page.getByText('123456789012')).toBeVisible();
});

test('signing out empties the cart for the next user', async ({
  page,
  customer,
}) => {
  await openCartWith(page, await findProduct(customer, 'Mug'), customer);
  await openApp(page, { path: '/my-page' });
  await expect(page.getByLabel('Shop (1)')).toBeVisible();

  await getButton(page, 'Sign out').click();
  await page.getByText('Sign out of Ruri?').waitFor();
  await getButton(page, 'Sign out').last().click();
  await expect(page.getByLabel('Shop (1)')).toBeHidden();
  await openApp(page, {
    path: '/cart',
    account: await signInAccount('customer'),
  });

  await expect(page.getByText('Your cart is empty')).toBeVisible();
});
