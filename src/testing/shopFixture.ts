import { CART_STORAGE_KEY } from '../context/CartContext';
import type { Product } from '../hooks/useProducts';
import type { ShopOrder } from '../hooks/useShopOrders';
import { createCartLine } from '../utils/cart';
import { writeStoredJson } from '../utils/storage';
import { mockApi } from './mockApi';
import { createAddress } from './userFixture';

export const mug: Product = {
  id: 'mug',
  name: { ja: 'マグカップ', en: 'Mug' },
  description: { ja: '磁器製です。', en: 'Made of porcelain.' },
  category: 'lifestyle',
  imageKeys: ['public/mug.webp'],
  priceJpy: 2000,
  stock: 20,
  isActive: true,
  version: 1,
};

export const cap: Product = {
  ...mug,
  id: 'cap',
  name: { ja: 'キャップ', en: 'Cap' },
  category: 'apparel',
  priceJpy: 3000,
  stock: 1,
};

export function mockShop(products = [mug, cap], shippingJpy = 660): void {
  const deliveryTiming = { ja: '5営業日以内', en: 'Within 5 business days' };
  const label = { ja: 'お引き渡し時期', en: 'Delivery' };
  mockApi.onGet('/products').reply(200, { items: products, nextCursor: null });
  mockApi.onGet('/shop-terms').reply(200, {
    shippingJpy,
    deliveryTiming,
    saleTerms: [{ label, text: deliveryTiming }],
  });
}

export function storeCart(
  ...lines: [product: Product, quantity: number][]
): Promise<void> {
  return writeStoredJson(
    CART_STORAGE_KEY,
    lines.map(line => createCartLine(...line)),
  );
}

/** An unpaid order of two mugs, unless `overrides` say otherwise. */
export function createShopOrder(overrides: Partial<ShopOrder> = {}): ShopOrder {
  const { status = 'awaiting_payment' } = overrides;
  const phone = '090-1234-5678';
  return {
    id: 'shop-order-1',
    orderNumber: 'S100001',
    userId: 'user-1',
    status,
    buyer: {
      nameKanji: '見本 太郎',
      nameKana: 'ミホン タロウ',
      phone,
      email: 'buyer@example.com',
    },
    destination: {
      recipientName: '見本 太郎',
      phone,
      address: createAddress(),
    },
    items: [createCartLine(mug, 2)],
    shippingJpy: 660,
    totalJpy: 4660,
    paidJpy: 0,
    shipment: null,
    payments: [],
    refunds: [],
    canCancel: status === 'awaiting_payment' || status === 'paid',
    needsPayoutAccount: false,
    cancelledBy: null,
    cancelledReason: null,
    version: 1,
    createdAt: '2027-04-01T03:00:00Z',
    expiresAt: status === 'awaiting_payment' ? '2027-04-01T03:30:00Z' : null,
    paidAt: null,
    shippedAt: null,
    deliveredAt: null,
    cancelledAt: null,
    ...overrides,
  };
}

export function mockShopOrders(...orders: ShopOrder[]): void {
  mockApi.onGet('/documents').reply(200, { documents: [] });
  mockApi.onGet('/shop-orders').reply(200, { items: orders, nextCursor: null });
  for (const order of orders) {
    mockApi.onGet(`/shop-orders/${order.id}`).reply(200, order);
  }
}
