import { signInAccount } from './support/accounts';
import { openApp, setOffline } from './support/app';
import { captureLoadStates } from './support/loadStates';
import { getButton } from './support/order';
import { confirmPayment } from './support/purchase';
import {
  failRequests,
  holdRequests,
  rewriteItems,
  rewriteResponses,
} from './support/requests';
import { defineScreenshots, scrollToHeading } from './support/screenshots';
import {
  listShopOrders,
  placeShopOrder,
  SHIPPING_ADDRESS,
  type Product,
  type ShopOrder,
} from './support/shop';
import {
  fillCart,
  findSeededProduct,
  signInSeededCustomer,
} from './support/shopScreenshots';

defineScreenshots('shop checkout form', async context => {
  const { page, text, capture } = context;
  const { checkout } = text.shop;
  await fillCart(context, ['Mug', 'Logo cap'], await signInAccount('customer'));
  await openApp(page, { path: '/cart' });
  await captureLoadStates(context, 'shop-checkout', '/addresses', () =>
    getButton(page, text.shop.cart.checkOut).click(),
  );
  await getButton(page, checkout.placeOrder).waitFor();
  await capture('shop-checkout');

  await getButton(page, checkout.placeOrder).click();
  await page.getByText(text.common.required).first().waitFor();
  await scrollToHeading(page, text.shop.destination);
  await capture('shop-checkout-invalid');

  await page.getByRole('textbox').first().fill(SHIPPING_ADDRESS.postcode);
  await page.getByText(/千代田区/).waitFor();
  await page
    .getByLabel(text.account.addresses.street)
    .fill(SHIPPING_ADDRESS.street);
  await scrollToHeading(page, text.order.review.saleTerms);
  await capture('shop-checkout-terms');

  await getButton(page, text.common.back).click();
  await getButton(page, text.common.discard.cancel).waitFor();
  await capture('shop-checkout-discard');
});

defineScreenshots('shop checkout refusals', async context => {
  const { page, text, capture } = context;
  const account = await signInAccount('customer');
  await account.api.post('/addresses', { data: SHIPPING_ADDRESS });
  await fillCart(context, ['Mug', 'Logo cap'], account);
  await openApp(page, { path: '/cart' });
  await getButton(page, text.shop.cart.checkOut).click();
  const orderButton = getButton(page, text.shop.checkout.placeOrder);

  async function captureRefusal(
    name: string,
    code: string,
    parameters: Record<string, unknown>,
  ): Promise<void> {
    const problem = { status: 409, code, parameters };
    await failRequests(page, 'POST /shop-orders', problem);
    await orderButton.click();
    await page.getByRole('alert').waitFor();
    await capture(name);
  }

  await orderButton.waitFor();
  await setOffline(page, true);
  await capture('shop-checkout-offline');
  await setOffline(page, false);

  await failRequests(page, 'POST /shop-orders');
  const stopHolding = await holdRequests(page, 'POST /shop-orders');
  await orderButton.click();
  await scrollToHeading(page, text.shop.destination);
  await capture('shop-checkout-busy');
  await stopHolding();
  await page.getByRole('alert').waitFor();
  await capture('shop-checkout-failed');

  await scrollToHeading(page, text.shop.items);
  await captureRefusal(
    'shop-checkout-unpaid-limit',
    'too_many_unpaid_shop_orders',
    { maxCount: 3 },
  );
  const [mug, cap] = [
    await findSeededProduct('Mug'),
    await findSeededProduct('Logo cap'),
  ];
  await captureRefusal('shop-checkout-shortfall', 'stock_shortfall', {
    productIds: [cap.id],
  });
  await rewriteItems<Product>(page, '/products', () => [
    { ...mug, priceJpy: 3300 },
  ]);
  await captureRefusal('shop-checkout-price-changed', 'shop_total_changed', {
    totalJpy: 3960,
  });
  await captureRefusal('shop-checkout-emptied', 'stock_shortfall', {
    productIds: [mug.id],
  });
});

defineScreenshots('shop signed out', async context => {
  const { page, text, capture } = context;
  await openApp(page, { path: '/shop-orders' });
  await page.getByText(text.shop.orders.signedOut).waitFor();
  await capture('shop-orders-signed-out');
  await openApp(page, { path: '/shop-orders/unknown' });
  await getButton(page, text.common.signIn).waitFor();
  await capture('shop-order-signed-out');

  // Checkout is shown signed out only when the session ends while it is open.
  await fillCart(context, ['Mug'], await signInAccount('customer'));
  await openApp(page, { path: '/cart' });
  const problem = { status: 401, code: 'unauthenticated' };
  await failRequests(page, '/addresses', problem);
  await getButton(page, text.shop.cart.checkOut).click();
  await page.getByText(text.auth.signIn.title).waitFor();
  await getButton(page, /^(Back|Close|戻る|閉じる)$/).click();
  await page.getByText(text.shop.checkout.signedOut).waitFor();
  await capture('shop-checkout-signed-out');
});

defineScreenshots('shop unpaid order', async context => {
  const { page, text, capture } = context;
  const { states, orders, cancel } = text.shop;
  const account = await signInAccount('customer');
  await openApp(page, { path: '/shop-orders', account });
  await page.getByText(orders.empty).waitFor();
  await capture('shop-orders-empty');

  const { id } = await placeShopOrder(account, await findSeededProduct('Mug'));
  await openApp(page, { path: '/shop' });
  await getButton(page, orders.view).waitFor();
  await capture('shop-grid-unpaid-order');
  await getButton(page, orders.view).click();
  await page.getByText(states.awaiting_payment.title).waitFor();
  await capture('shop-order-unpaid');
  await setOffline(page, true);
  await capture('shop-order-offline');
  await setOffline(page, false);

  await getButton(page, orders.pay).click();
  await page.getByRole('radio').first().waitFor();
  await capture('shop-payment');
  await getButton(page, text.common.close).last().click();
  await confirmPayment(account, id, 'shop', {
    method: 'card',
    paymentToken: 'test_declined',
  });
  await page.getByText(states.payment_declined.title).waitFor();
  await capture('shop-order-declined');

  // The test card settles after 30 seconds, and an order expires after 30 minutes.
  const path = `/shop-orders/${id}`;
  await rewriteResponses<ShopOrder>(page, path, order => ({
    ...order,
    expiresAt: null,
    payments: order.payments.map(payment => ({
      ...payment,
      status: 'pending',
    })),
  }));
  await page.reload();
  await page.getByText(states.card_pending.title).waitFor();
  await capture('shop-order-card-pending');

  await getButton(page, cancel.open).click();
  await getButton(page, cancel.keep).waitFor();
  await capture('shop-order-cancel');

  await account.api.post(`${path}/cancel`);
  await rewriteResponses<ShopOrder>(page, path, order => ({
    ...order,
    cancelledBy: 'system',
  }));
  await page.reload();
  await page.getByText(states.expired.title).waitFor();
  await capture('shop-order-expired');
});

defineScreenshots('shop orders', async context => {
  const { page, text, capture } = context;
  const account = await signInSeededCustomer();
  const orders = await listShopOrders(account);
  await captureLoadStates(context, 'shop-orders', '/shop-orders', () =>
    openApp(page, { path: '/shop-orders', account }),
  );
  await page.getByText(text.shop.states.delivered.label).waitFor();
  await capture('shop-orders');
  await setOffline(page, true);
  await capture('shop-orders-offline');
  await setOffline(page, false);

  for (const { orderNumber, status } of orders) {
    await getButton(page, new RegExp(orderNumber)).click();
    await page.getByRole('heading', { name: text.shop.items }).waitFor();
    await capture(`shop-order-${status.replace('_', '-')}`);
    if (status === 'delivered') {
      await scrollToHeading(page, text.shop.destination);
      await capture('shop-order-information');
    }
    if (status === 'paid') {
      await failRequests(page, 'POST /shop-orders/*/cancel');
      await getButton(page, text.shop.cancel.open).click();
      await getButton(page, text.shop.cancel.confirm).click();
      await page.getByRole('alert').waitFor();
      await capture('shop-order-cancel-failed');
      await getButton(page, text.shop.cancel.keep).click();
    }
    await getButton(page, text.common.back).click();
  }

  // A listed order would be shown in place of the skeleton.
  await holdRequests(page, '/shop-orders');
  await captureLoadStates(context, 'shop-order', '/shop-orders/*', () =>
    openApp(page, { path: `/shop-orders/${orders[0]!.id}` }),
  );
});
