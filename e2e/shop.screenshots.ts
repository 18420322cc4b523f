import { openApp, setOffline } from './support/app';
import { captureLoadStates } from './support/loadStates';
import { getButton } from './support/order';
import { rewriteItems } from './support/requests';
import { defineScreenshots } from './support/screenshots';
import type { Product } from './support/shop';
import { fillCart, openProduct } from './support/shopScreenshots';

defineScreenshots('shop grid', async context => {
  const { page, text, capture } = context;
  await openApp(page);
  const shopTab = page.getByRole('tab', { name: text.shop.title });
  await shopTab.waitFor();
  await setOffline(page, true);
  await shopTab.click();
  await capture('shop-grid-offline-unloaded');
  await setOffline(page, false);

  await captureLoadStates(context, 'shop-grid', '/products', () =>
    openApp(page, { path: '/shop' }),
  );
  await page.getByText(text.shop.soldOut).waitFor();
  await capture('shop-grid');
  await page.getByText(text.shop.soldOut).scrollIntoViewIfNeeded();
  await setOffline(page, true);
  await capture('shop-grid-offline');

  await setOffline(page, false);
  await rewriteItems<Product>(page, '/products', () => []);
  await page.reload();
  await page.getByText(text.shop.empty).waitFor();
  await capture('shop-grid-empty');
});

defineScreenshots('shop product', async context => {
  const { page, text, capture } = context;
  await captureLoadStates(context, 'shop-product', '/products', () =>
    openApp(page, { path: '/products/withdrawn' }),
  );
  await page.getByText(text.shop.product.unavailable).waitFor();
  await capture('shop-product-unavailable');

  await getButton(page, text.shop.browse).click();
  await openProduct(context, 'Umbrella');
  await capture('shop-product-sold-out');

  await getButton(page, text.common.back).click();
  await openProduct(context, 'Minamo 1:18 scale model');
  await capture('shop-product');
  await getButton(page, /Increase|増やす/).click();
  await getButton(page, text.shop.product.returns).scrollIntoViewIfNeeded();
  await capture('shop-product-capped');

  await getButton(page, text.common.back).click();
  await openProduct(context, 'Leather key case');
  await setOffline(page, true);
  await capture('shop-product-offline');
  await setOffline(page, false);
  await getButton(page, text.shop.product.addToCart).click();
  await capture('shop-product-added');
});

defineScreenshots('shop cart', async context => {
  const { page, text, capture } = context;
  await openApp(page, { path: '/cart' });
  await page.getByText(text.shop.cart.empty).waitFor();
  await capture('shop-cart-empty');

  await fillCart(context, [
    'Minamo 1:18 scale model',
    'Leather key case',
    'Insulated tumbler',
  ]);
  await captureLoadStates(context, 'shop-cart', '/shop-terms', () =>
    openApp(page, { path: '/cart' }),
  );
  await page.getByText(text.shop.shipping, { exact: true }).waitFor();
  await getButton(page, /Increase|増やす/)
    .nth(1)
    .click();
  await capture('shop-cart');
  await setOffline(page, true);
  await capture('shop-cart-offline');
  await setOffline(page, false);

  await rewriteItems<Product>(page, '/products', products =>
    products.map(product => ({
      ...product,
      stock: product.stock === 1 ? 0 : 1,
      priceJpy: product.priceJpy + (product.category === 'car_goods' ? 550 : 0),
    })),
  );
  await page.reload();
  await page.getByText(text.shop.cart.unavailable).waitFor();
  await capture('shop-cart-changed');
  await getButton(page, /^Remove|を削除$/)
    .first()
    .click();
  await capture('shop-cart-removed');
});
