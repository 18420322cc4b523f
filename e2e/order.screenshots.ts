import { randomUUID } from 'node:crypto';

import { getTokyoDate } from '../src/i18n/format';
import { signInAccount } from './support/accounts';
import { openApp, setOffline } from './support/app';
import { captureLoadStates } from './support/loadStates';
import { getButton } from './support/order';
import {
  addDays,
  markDocumentsSent,
  receiveDocuments,
} from './support/orderProgress';
import {
  advanceOrder,
  confirmPayment,
  createOrder,
  DELIVERY,
  getOrder,
  getReferralCode,
  setUpDelivery,
  startTransfer,
  type Order,
} from './support/purchase';
import { failRequests, rewriteResponses } from './support/requests';
import {
  defineScreenshots,
  scrollToHeading,
  scrollToTop,
  type ScreenshotContext,
} from './support/screenshots';

type NextStepAction = NonNullable<Order['nextStep']>['action'];

/** Waits until the open Order Detail shows `action`, and captures it. */
async function captureNextStep(
  { page, text, capture }: ScreenshotContext,
  action: NextStepAction,
): Promise<void> {
  await page.getByText(text.order.nextSteps[action].message).waitFor();
  await capture(`order-detail-${action.replaceAll('_', '-')}`);
}

defineScreenshots('orders list', async context => {
  const { page, text, capture } = context;
  const { list, statuses } = text.order;
  await openApp(page, { path: '/orders' });
  await page.getByText(list.signedOut).waitFor();
  await capture('orders-signed-out');

  const account = await signInAccount('customer');
  const operator = await signInAccount('operator');
  await captureLoadStates(context, 'orders', '/orders', () =>
    openApp(page, { path: '/orders', account }),
  );
  await page.getByText(list.empty).waitFor();
  await capture('orders-empty');

  await createOrder(account, operator, 'delivered');
  const { id } = await createOrder(account, operator, 'confirmed');
  await account.api.post(`/orders/${id}/cancel`, { data: {} });
  await page.getByText(statuses.cancelled).waitFor();
  await capture('orders-finished');

  await createOrder(account, operator, 'balance_due');
  await getButton(page, text.order.actions.pay_balance).waitFor();
  await capture('orders');
  await setOffline(page, true);
  await capture('orders-offline');
});

defineScreenshots('order detail states', async context => {
  const { page, text, capture } = context;
  const { order } = text;
  await openApp(page, { path: `/orders/${randomUUID()}` });
  await page.getByText(order.signInToSeeOrder).waitFor();
  await capture('order-detail-signed-out');

  const account = await signInAccount('customer');
  await openApp(page, { path: `/orders/${randomUUID()}`, account });
  await page.getByText(order.notFound.title).waitFor();
  await capture('order-detail-not-found');

  const operator = await signInAccount('operator');
  const referralCode = await getReferralCode(await signInAccount('customer'));
  const { id } = await createOrder(account, operator, 'balance_due', {
    referralCode,
  });
  await captureLoadStates(context, 'order-detail', '/orders/*', () =>
    openApp(page, { path: `/orders/${id}` }),
  );
  await captureNextStep(context, 'pay_balance');
  await scrollToHeading(page, order.timeline.title);
  await setOffline(page, true);
  await capture('order-detail-timeline-offline');
  await setOffline(page, false);
  await scrollToHeading(page, order.payments.title);
  await capture('order-detail-payments');
  await scrollToHeading(page, order.information.title);
  await capture('order-detail-information');

  await page.getByText(order.priceDetails).click();
  await page.getByRole('dialog').waitFor();
  await capture('order-detail-price');
  await getButton(page, text.common.close).click();

  await getButton(page, order.cancel.open).click();
  await getButton(page, order.cancel.confirm).waitFor();
  await capture('order-cancel');
  await failRequests(page, 'POST /orders/*/cancel');
  await getButton(page, order.cancel.confirm).click();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('order-cancel-failed');
});

// aftercare.screenshots.ts has returned documents, the inspection and its defects.
defineScreenshots('order detail steps', async context => {
  const { page, text, capture } = context;
  const account = await signInAccount('customer');
  const operator = await signInAccount('operator');
  const order = await createOrder(account, operator, 'awaiting_signature');
  const { id } = order;
  async function advanceStatus(): Promise<void> {
    await advanceOrder(account, operator, await getOrder(account, id));
  }
  await openApp(page, { path: `/orders/${id}`, account });
  await captureNextStep(context, 'sign_contract');
  await advanceStatus();
  await captureNextStep(context, 'pay_deposit');

  await confirmPayment(account, id, 'deposit', {
    method: 'card',
    paymentToken: 'test_pending',
  });
  await captureNextStep(context, 'verify_payment');
  await page.getByTestId('confetti').waitFor({ timeout: 90_000 });
  // The celebration is shown on the first visit only.
  await page.reload();
  await captureNextStep(context, 'send_documents');

  const confirmedOrder = await getOrder(account, id);
  await markDocumentsSent(account, confirmedOrder);
  await captureNextStep(context, 'check_documents');
  await receiveDocuments(operator, confirmedOrder);
  await captureNextStep(context, 'register_vehicle');

  await advanceStatus();
  const transfer = await startTransfer(account, id, 'balance');
  await captureNextStep(context, 'complete_transfer');
  await account.api.post(`/payments/${transfer.id}/abandon`);
  await advanceStatus();
  await captureNextStep(context, 'set_up_delivery');
  await setUpDelivery(account, await getOrder(account, id));
  await captureNextStep(context, 'schedule_delivery');
  await advanceStatus();
  await captureNextStep(context, 'deliver_vehicle');

  await advanceStatus();
  await page.getByTestId('confetti').waitFor();
  await capture('order-detail-delivered');
  await scrollToHeading(page, text.order.delivery.title);
  await capture('order-detail-delivery');
});

defineScreenshots('order detail refund', async context => {
  const { page, text, capture } = context;
  const account = await signInAccount('customer');
  const operator = await signInAccount('operator');
  const { id } = await createOrder(account, operator, 'confirmed');
  await account.api.post(`/orders/${id}/cancel`, { data: {} });
  await openApp(page, { path: `/orders/${id}`, account });
  await captureNextStep(context, 'add_payout_account');

  await account.api.put('/me/payout-account', {
    data: {
      bankName: '見本銀行',
      branchName: '本店',
      accountType: 'ordinary',
      accountNumber: '1234567',
      holderName: 'ミホン ハナコ',
    },
  });
  await page.reload();
  await captureNextStep(context, 'decide_refund');

  const [refund] = (await getOrder(account, id)).refunds;
  const refundPath = `/operator/refunds/${refund?.id}`;
  await operator.api.post(`${refundPath}/decision`, {
    data: {
      expectedAmountJpy: 50_000,
      approvedJpy: 35_000,
      reason: '車庫証明の代行費用を差し引きました。',
    },
  });
  await captureNextStep(context, 'pay_refund');

  await operator.api.post(`${refundPath}/payout`, {
    data: { paidDate: getTokyoDate(new Date()) },
  });
  await page.getByText(text.payment.refunds.statuses.paid).first().waitFor();
  await scrollToHeading(page, text.payment.refunds.title);
  await capture('order-detail-refunded');
});

defineScreenshots('order cancelled by Ruri', async context => {
  const { page, text, capture } = context;
  const { refunds } = text.payment;
  const account = await signInAccount('customer');
  const operator = await signInAccount('operator');
  const { id } = await createOrder(account, operator, 'confirmed');
  const reason = 'お電話でのご依頼のため';
  await operator.api.post(`/operator/orders/${id}/cancellation`, {
    data: { reason },
  });
  await openApp(page, { path: `/orders/${id}`, account });
  await page.getByText(reason).waitFor();
  await capture('order-detail-cancelled-by-operator');

  const [refund] = (await getOrder(account, id)).refunds;
  await operator.api.post(`/operator/refunds/${refund?.id}/decision`, {
    data: {
      expectedAmountJpy: 50_000,
      approvedJpy: 0,
      reason: '登録の実費に充当しました。',
    },
  });
  await page.getByText(refunds.messages.declined).waitFor();
  await scrollToHeading(page, refunds.title);
  await capture('order-detail-refund-declined');
});

defineScreenshots('expired order', async ({ page, text, capture }) => {
  const account = await signInAccount('customer');
  const operator = await signInAccount('operator');
  const { id } = await createOrder(account, operator, 'awaiting_signature');
  await account.api.post(`/orders/${id}/cancel`, { data: {} });
  // Advancing the server's clock would expire the orders of every other test.
  await rewriteResponses<Order>(page, '/orders/*', order => ({
    ...order,
    events: order.events.map(event => ({ ...event, actor: 'system' })),
  }));
  await openApp(page, { path: `/orders/${id}`, account });
  await page
    .getByText(text.order.statuses.cancelled, { exact: true })
    .waitFor();
  await capture('order-detail-expired');
});

defineScreenshots('crash', async ({ page, text, capture }) => {
  const account = await signInAccount('customer');
  // Order Detail throws when it renders an order without fields.
  await rewriteResponses<object>(page, '/orders/*', () => ({}));
  const operator = await signInAccount('operator');
  const { id } = await createOrder(account, operator, 'awaiting_signature');
  await openApp(page, { path: `/orders/${id}`, account });
  await page.getByText(text.common.recovery.title).waitFor();
  await capture('crash');
});

defineScreenshots('delivery setup', async context => {
  const { page, text, capture } = context;
  const { delivery, actions } = text.order;
  const { addresses } = text.account;
  const saveButton = getButton(page, text.common.save);
  const account = await signInAccount('customer');
  const operator = await signInAccount('operator');
  const order = await createOrder(account, operator, 'paid_in_full');
  await account.api.post('/addresses', { data: DELIVERY.address });
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 35.68, longitude: 139.76 });
  await openApp(page, { path: '/orders', account });
  await captureLoadStates(context, 'delivery-setup', '/orders/*', () =>
    getButton(page, actions.set_up_delivery).click(),
  );
  await saveButton.waitFor();
  await capture('delivery-setup');

  const { offeredDeliveryDates } = await getOrder(account, order.id);
  const closedDate = offeredDeliveryDates
    .map(date => addDays(date, 1))
    .find(date => !offeredDeliveryDates.includes(date))!;
  await getButton(page, delivery.date).click();
  await page.locator('input[type=date]').fill(closedDate);
  await getButton(page, text.common.done).click();
  await page.getByRole('alert').waitFor();
  await capture('delivery-setup-closed-date');
  await page.getByRole('radio').nth(1).click();

  await getButton(page, text.common.back).click();
  await page.getByText(text.common.discard.title).waitFor();
  await capture('delivery-setup-discard');
  await getButton(page, text.common.discard.cancel).click();

  await saveButton.click();
  await page.getByText(addresses.streetNumberMissing).waitFor();
  const postcodeField = page.getByLabel(text.quote.postcode.label);
  await scrollToTop(postcodeField);
  await capture('delivery-setup-invalid');

  await page.getByText(delivery.useSavedAddress).click();
  await page.getByRole('dialog').waitFor();
  await capture('delivery-setup-saved-addresses');
  await page.getByRole('dialog').getByRole('radio').click();

  await postcodeField.fill('001-0010');
  await page.getByText(/^(Hokkaido|北海道)$/).waitFor();
  await page.getByLabel(addresses.street).fill('北十条西1-1');
  await saveButton.click();
  await page.getByRole('alert').waitFor();
  await capture('delivery-setup-refused');

  await advanceOrder(account, operator, order);
  await page.getByText(delivery.locked).waitFor();
  await capture('delivery-setup-locked');
});

defineScreenshots('delivery setup before payment', async context => {
  const { page, text, capture } = context;
  const { delivery } = text.order;
  const account = await signInAccount('customer');
  const operator = await signInAccount('operator');
  const { id } = await createOrder(account, operator, 'balance_due');
  await openApp(page, { path: `/orders/${id}`, account });
  await page.getByText(delivery.choose).click();
  await page.getByText(delivery.map.locationDenied).waitFor();
  await capture('delivery-setup-without-dates');

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 35.68, longitude: 139.76 });
  await openApp(page, { path: `/orders/${id}` });
  await page.getByText(delivery.choose).waitFor();
  await setOffline(page, true);
  await page.getByText(delivery.choose).click();
  await page.getByText(delivery.map.tileError).waitFor();
  await capture('delivery-setup-offline');
});
