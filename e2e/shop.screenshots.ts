import type { Page } from '@playwright/test';

import { en, ja } from '../src/i18n/resources';
import { signInAccount, type Account } from './support/accounts';
import { openApp, setOffline } from './support/app';
import { captureConsolePage } from './support/console';
import { test } from './support/fixtures';
import { getButton } from './support/order';
import { defineScreenshots } from './support/screenshots';
import { findProduct, listProducts, type ShopOrder } from './support/shop';

const TEXTS = { en, ja };

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate(element => element.scrollIntoView());
}

async function listSeededOrders(): Promise<[Account, ShopOrder[]]> {
  const account = await signInAccount('customer', 'shop@example.com');
  return [
    account,
    (await (await account.api.get('/shop-orders')).json()).items,
  ];
}

defineScreenshots('shop browsing', async ({ page, language, capture }) => {
  const text = TEXTS[language].shop;
  const products = await listProducts(await signInAccount('customer'));
  async function openProduct(englishName: string): Promise<void> {
    const { name } = products.find(product => product.name.en === englishName)!;
    await getButton(page, new RegExp(name[language])).click();
    await page.getByRole('heading', { name: name[language] }).waitFor();
  }
  const goBack = (): Promise<void> =>
    getButton(page, TEXTS[language].common.back).click();

  await openApp(page, { path: '/cart' });
  await page.getByText(text.cart.empty).waitFor();
  await capture('shop-cart-empty');
  await getButton(page, text.browse).click();
  await page.getByText(text.soldOut).waitFor();
  await capture('shop-grid');

  await openProduct('Umbrella');
  await capture('shop-product-sold-out');
  await goBack();
  await openProduct('Minamo 1:18 scale model');
  await getButton(page, /Increase|増やす/).click();
  await getButton(page, text.product.addToCart).click();
  await capture('shop-product-capped');
  await goBack();
  for (const name of ['Leather key case', 'Insulated tumbler']) {
    await openProduct(name);
    await getButton(page, text.product.addToCart).click();
    await goBack();
  }
  await openApp(page, { path: '/cart' });
  await page.getByText(text.shipping, { exact: true }).waitFor();
  await capture('shop-cart');

  const items = products.map(product => ({
    ...product,
    stock: product.stock === 1 ? 0 : product.stock,
    priceJpy: product.priceJpy + (product.category === 'car_goods' ? 550 : 0),
  }));
  await page.route('**/products?*', route =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await page.reload();
  await page.getByText(text.cart.unavailable).waitFor();
  await capture('shop-cart-changed');
  await setOffline(page, true);
  await capture('shop-cart-offline');
});

defineScreenshots('shop checkout', async ({ page, language, capture }) => {
  const { shop: text, payment, common } = TEXTS[language];
  const account = await signInAccount('customer');
  await account.api.put('/me/language', { data: { language } });
  const [mug, cap] = [
    await findProduct(account, 'Mug'),
    await findProduct(account, 'Logo cap'),
  ];
  for (const { id } of [mug, cap]) {
    await openApp(page, { path: `/products/${id}`, account });
    await getButton(page, text.product.addToCart).click();
  }
  await getButton(page, text.product.viewCart).click();
  await getButton(page, text.cart.checkOut).click();
  await getButton(page, text.checkout.placeOrder).waitFor();
  await capture('shop-checkout');

  await page.getByRole('textbox').first().fill('1000001');
  await page.getByText(/千代田区/).waitFor();
  await page
    .getByLabel(TEXTS[language].account.addresses.street)
    .fill('千代田0-1');
  await page.route(
    '**/shop-orders',
    route =>
      route.fulfill({
        status: 409,
        json: { code: 'stock_shortfall', parameters: { productIds: [cap.id] } },
      }),
    { times: 1 },
  );
  await getButton(page, text.checkout.placeOrder).click();
  await page.getByRole('alert').waitFor();
  await scrollToHeading(page, text.destination);
  await capture('shop-checkout-shortfall');

  await getButton(page, text.checkout.placeOrder).click();
  await page
    .getByRole('radio', { name: /Declined card|拒否されるカード/ })
    .click();
  await capture('shop-payment');
  await getButton(page, /¥3,410/).click();
  await page.getByText(payment.results.declined.title).waitFor();
  await getButton(page, common.close).last().click();
  await page
    .getByText(payment.results.declined.title)
    .waitFor({ state: 'hidden' });
  await capture('shop-order-declined');
  await getButton(page, text.cancel.open).click();
  await getButton(page, text.cancel.keep).waitFor();
  await capture('shop-order-cancel');
});

defineScreenshots('shop orders', async ({ page, language, capture }) => {
  const { shop: text, common } = TEXTS[language];
  const [account, orders] = await listSeededOrders();
  await openApp(page, { path: '/shop-orders', account });
  await page.getByText(text.states.delivered.label).waitFor();
  await capture('shop-orders');
  for (const { orderNumber, status } of orders) {
    await getButton(page, new RegExp(orderNumber)).click();
    await page.getByRole('heading', { name: text.items }).waitFor();
    await capture(`shop-order-${status}`);
    if (status === 'delivered') {
      await scrollToHeading(page, text.destination);
      await capture('shop-order-information');
    }
    await getButton(page, common.back).click();
  }
});

for (const [language, locale] of Object.entries({ ja: 'ja-JP', en: 'en-US' })) {
  test(`console shop (${language})`, async ({ openConsole }) => {
    const [, orders] = await listSeededOrders();
    const shippedOrder = orders.find(({ status }) => status === 'shipped')!;
    const page = await openConsole('/products', { locale });
    const capture = (name: string): Promise<void> =>
      captureConsolePage(page, `${name}-${language}`);

    await page.getByRole('row').nth(5).waitFor();
    await capture('products');
    await getButton(page, /^(Edit|編\s?集)$/)
      .first()
      .click();
    await page.getByRole('dialog').waitFor();
    await capture('product-form');
    await page.keyboard.press('Escape');
    await page.locator('a[href$="/shop-orders"]').click();
    const orderLink = page.getByRole('link', {
      name: shippedOrder.orderNumber,
    });
    await orderLink.waitFor();
    await capture('shop-orders');
    await orderLink.click();
    await page.getByText(shippedOrder.shipment!.trackingNumber).waitFor();
    await capture('shop-order');
  });
}
