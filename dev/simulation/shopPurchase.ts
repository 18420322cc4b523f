import { randomUUID } from 'node:crypto';

import { getData, selectId, type Schemas } from './network';
import { payOrder, settleRefunds } from './payments';
import { ADDRESS, driveOrder, PHONE, type Purchase } from './purchase';

type ShopOrder = Schemas['ShopOrderDetail'];

export async function buyGoods(purchase: Purchase): Promise<void> {
  const { customer } = purchase;
  const options = selectId((await placeOrder(purchase)).id);
  const order = await driveOrder(purchase, {
    loadOrder: () => getData(customer.GET('/shop-orders/{id}', options)),
    advanceOrder: current => advanceOrder(purchase, current),
    cancelOrder: () => customer.POST('/shop-orders/{id}/cancel', options),
  });
  await settleRefunds(purchase, order.refunds);
}

/** Stock is scarce, so a checkout often has to wait for the operator to add some. */
async function placeOrder(purchase: Purchase): Promise<ShopOrder> {
  const { customer, offer, random } = purchase;
  const lines = Array.from({ length: random.drawInteger(1, 3) }, () => ({
    product: random.drawItem(offer.products),
    quantity: random.drawInteger(1, 3),
  }));
  const body: Schemas['CheckoutRequest'] = {
    idempotencyKey: randomUUID(),
    items: lines.map(({ product, quantity }) => ({
      productId: product.id,
      quantity,
    })),
    recipientName: '見本 太郎',
    phone: PHONE,
    address: ADDRESS,
    expectedTotalJpy: lines.reduce(
      (sum, { product, quantity }) => sum + product.priceJpy * quantity,
      offer.shippingJpy,
    ),
  };
  for (;;) {
    const request = customer.POST('/shop-orders', { body });
    const { error } = await request;
    if (error?.code !== 'stock_shortfall') {
      return getData(request);
    }
    await addStock(purchase, error.parameters.productIds as string[]);
  }
}

async function addStock(
  { operator }: Purchase,
  productIds: string[],
): Promise<void> {
  const { items } = await getData(operator.GET('/operator/products'));
  for (const { id, version } of items) {
    if (productIds.includes(id)) {
      await operator.POST('/operator/products/{id}/stock-adjustments', {
        ...selectId(id),
        body: { version, change: 20, reason: 'Restock' },
      });
    }
  }
}

function advanceOrder(purchase: Purchase, order: ShopOrder): Promise<unknown> {
  const { operator } = purchase;
  const options = selectId(order.id);
  switch (order.status) {
    case 'awaiting_payment':
      return payOrder(purchase, order.id, 'shop');
    case 'paid':
      return operator.PUT('/operator/shop-orders/{id}/shipment', {
        ...options,
        body: {
          version: order.version,
          shipment: { carrier: 'Sample', trackingNumber: order.orderNumber },
        },
      });
    default:
      return operator.POST('/operator/shop-orders/{id}/delivery', options);
  }
}
