import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getTokyoDate } from '../src/i18n/format';
import { signInAccount } from './support/accounts';
import {
  CONSOLE_LANGUAGES,
  createCaptureFunctions,
} from './support/consoleScreenshots';
import { consoleUrl } from './support/environment';
import { test } from './support/fixtures';
import {
  createOrder,
  setUpDelivery,
  startTransfer,
  type Order,
} from './support/purchase';
import type { ShopOrder } from './support/shop';

/** Opens the first of the test login's seeded records at `path` for which `isMatch` is true. */
async function openSeededRecord<Item extends { id: string }>(
  page: Page,
  login: string,
  path: '/orders' | '/shop-orders',
  isMatch: (item: Item) => boolean,
): Promise<void> {
  const { api } = await signInAccount('customer', `${login}@example.com`);
  const { items }: { items: Item[] } = await (await api.get(path)).json();
  await page.goto(`${consoleUrl}${path}/${items.find(isMatch)!.id}`);
}

for (const { language, locale, text } of CONSOLE_LANGUAGES) {
  const { capturePage, captureDialog } = createCaptureFunctions(language);

  test.describe(() => {
    test.use({ locale });
    const { orders, shop } = text;

    test(`console order statuses (${language})`, async ({ openConsole }) => {
      const page = await openConsole('/orders');
      await capturePage(page, 'orders');
      async function captureStatus(status: Order['status']): Promise<void> {
        await openSeededRecord<Order>(
          page,
          'orders',
          '/orders',
          order => order.status === status,
        );
        await capturePage(page, `order-${status.replaceAll('_', '-')}`);
      }

      await captureStatus('awaiting_signature');
      await captureStatus('paid_in_full');
      await captureStatus('delivery_scheduled');
      await captureDialog(page, 'order-reschedule', orders.schedule.reschedule);
      await captureDialog(page, 'order-handover', orders.deliver.label);
      await captureDialog(page, 'order-delivery', orders.delivery.edit);
      await captureStatus('delivered');
      await captureDialog(page, 'order-contract', orders.contract.read);
      await captureDialog(page, 'order-document', /^(Open R\d+|R\d+.*を表示)/);
    });

    test(`console order checklists (${language})`, async ({ openConsole }) => {
      const page = await openConsole();
      await openSeededRecord<Order>(
        page,
        'registration',
        '/orders',
        order => order.nextStep?.action === 'resend_documents',
      );
      await capturePage(page, 'order-registration');
      await captureDialog(page, 'order-register', orders.register.label);
      await captureDialog(page, 'order-window', orders.window.change);
      await captureDialog(
        page,
        'order-receive-document',
        orders.registration.receive,
      );
      await captureDialog(
        page,
        'order-return-document',
        orders.registration.return,
      );
      await captureDialog(page, 'order-cancel', orders.cancel.label);

      await openSeededRecord<Order>(
        page,
        'handover',
        '/orders',
        order => order.nextStep?.action === 'resolve_defects',
      );
      await capturePage(page, 'order-inspection');
      await captureDialog(
        page,
        'order-resolve-defect',
        orders.inspection.resolve,
      );
    });

    test(`console order payments (${language})`, async ({
      customer,
      operator,
      openConsole,
    }) => {
      const order = await createOrder(customer, operator, 'balance_due');
      await setUpDelivery(customer, order);
      await startTransfer(customer, order.id, 'balance');
      await operator.api.post(`/operator/orders/${order.id}/receipts`, {
        data: {
          amountJpy: 1_000_000,
          receivedDate: getTokyoDate(new Date()),
          idempotencyKey: randomUUID(),
        },
      });
      const page = await openConsole(`/orders/${order.id}`);
      await capturePage(page, 'order-balance-due');
      await captureDialog(page, 'record-transfer', orders.record.label);
      await captureDialog(page, 'reverse-receipt', orders.reverse.label);

      await customer.api.post(`/orders/${order.id}/cancel`, { data: {} });
      await page.reload();
      await capturePage(page, 'order-cancelled');
      await captureDialog(page, 'decide-refund', orders.refunds.decide);
    });

    test(`console delivery scheduling (${language})`, async ({
      customer,
      operator,
      openConsole,
    }) => {
      const order = await createOrder(customer, operator, 'paid_in_full');
      await setUpDelivery(customer, order);
      const page = await openConsole(`/orders/${order.id}`);
      await captureDialog(page, 'order-schedule', orders.schedule.schedule);
    });

    test(`console shop (${language})`, async ({ openConsole }) => {
      const page = await openConsole('/products');
      await capturePage(page, 'products');
      await captureDialog(page, 'product-edit', text.common.edit);
      await captureDialog(page, 'product-stock', shop.stock.adjust);
      await captureDialog(page, 'shipping-fee', shop.shippingFee.edit);
      await page.goto(`${consoleUrl}/shop-orders`);
      await capturePage(page, 'shop-orders');
      async function captureStatus(status: ShopOrder['status']): Promise<void> {
        await openSeededRecord<ShopOrder>(
          page,
          'shop',
          '/shop-orders',
          order => order.status === status,
        );
        await capturePage(page, `shop-order-${status.replace('_', '-')}`);
      }

      await captureStatus('awaiting_payment');
      await captureStatus('paid');
      await captureDialog(page, 'shop-order-ship', shop.ship.label);
      await captureStatus('shipped');
      await captureStatus('cancelled');
    });
  });
}
