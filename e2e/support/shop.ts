import { randomUUID } from 'node:crypto';

import type { components } from '../../src/services/generated/api';
import type { Account } from './accounts';
import { confirmPayment } from './purchase';

type Schemas = components['schemas'];
export type Product = Schemas['Product'];
export type ShopOrder = Schemas['ShopOrderDetail'];

export async function listShopOrders({ api }: Account): Promise<ShopOrder[]> {
  return (await (await api.get('/shop-orders')).json()).items;
}

export async function findProduct(
  account: Account,
  englishName: string,
): Promise<Product> {
  const response = await account.api.get('/products?limit=100');
  const products: Product[] = (await response.json()).items;
  return products.find(({ name }) => name.en === englishName)!;
}

/** Creates a ¥2,000 product with a unique name, whose stock no other test changes. */
export async function createProduct(
  operator: Account,
  stock: number,
): Promise<Product> {
  const name = `Mug ${randomUUID().slice(0, 8)}`;
  const response = await operator.api.post('/operator/products', {
    data: {
      ...(await findProduct(operator, 'Mug')),
      name: { ja: name, en: name },
      priceJpy: 2000,
    },
  });
  const { id, version } = await response.json();
  const adjustment = await operator.api.post(
    `/operator/products/${id}/stock-adjustments`,
    {
      data: { version, change: stock, reason: 'Initial stock' },
    },
  );
  return adjustment.json();
}

/** Orders one unit, and leaves the order unpaid. */
export async function placeShopOrder(
  customer: Account,
  product: Product,
): Promise<ShopOrder> {
  const { shippingJpy } = await (await customer.api.get('/shop-terms')).json();
  const response = await customer.api.post('/shop-orders', {
    data: {
      idempotencyKey: randomUUID(),
      items: [{ productId: product.id, quantity: 1 }],
      recipientName: '見本 太郎',
      phone: '090-1234-5678',
      address: SHIPPING_ADDRESS,
      expectedTotalJpy: product.priceJpy + shippingJpy,
    },
  });
  return response.json();
}

export const SHIPPING_ADDRESS = {
  postcode: '1000001',
  prefecture: '東京都',
  city: '千代田区',
  street: '千代田0-1',
};

export async function payShopOrder(
  customer: Account,
  order: ShopOrder,
  method: Schemas['PaymentMethod'],
): Promise<void> {
  await confirmPayment(customer, order.id, 'shop', {
    method,
    paymentToken: method === 'card' ? 'test_succeeded' : null,
  });
}
