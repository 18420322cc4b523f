import type { Locator, Page } from '@playwright/test';

import { en, ja } from '../src/i18n/resources';
import { signInAccount } from './support/accounts';
import { openApp, setOffline } from './support/app';
import { drawSignature, getButton } from './support/order';
import { createOrder, setUpDelivery } from './support/purchase';
import { saveDemoQuote } from './support/quotes';
import { defineScreenshots } from './support/screenshots';

const TEXTS = { en, ja };

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView());
}

function scrollToHeading(page: Page, name: string): Promise<void> {
  return scrollToTop(page.getByRole('heading', { name, exact: true }));
}

async function payByCard(page: Page, cardIndex: number): Promise<void> {
  await page.getByRole('radio').nth(cardIndex).click();
  await getButton(page, /¥50,000/).click();
}

defineScreenshots('checkout', async ({ page, language, capture }) => {
  const { order: text, payment, common } = TEXTS[language];
  const account = await signInAccount('customer');
  await account.api.put('/me/language', { data: { language } });
  const user = await (await account.api.get('/me')).json();
  const quote = await saveDemoQuote(account);
  await openApp(page, { path: `/quotes/${quote.id}`, account });
  await getButton(page, /^(Order|注文へ進む)$/).click();
  await getButton(page, text.review.placeOrder).waitFor();
  await capture('order-review');

  const referralField = page.getByLabel(text.referral.label);
  await referralField.fill(user.referralCode);
  await page.getByText(text.errors.referral_code_own).waitFor();
  await scrollToTop(page.getByText(text.referral.label, { exact: true }));
  await capture('order-review-referral');
  await referralField.clear();
  await scrollToHeading(page, text.review.saleTerms);
  await capture('order-review-terms');

  await getButton(page, text.review.placeOrder).click();
  await getButton(page, text.signature.scrollToEnd).waitFor();
  await capture('order-signature-contract');
  await getButton(page, text.signature.scrollToEnd).click();
  await getButton(page, text.signature.accept).click();
  await getButton(page, text.signature.confirm).click();
  await page.getByText(text.signature.blank).waitFor();
  await capture('order-signature-blank');
  await page.getByLabel(text.signature.name).fill(user.nameKanji);
  await drawSignature(page, page.getByLabel(text.signature.padLabel));
  await capture('order-signature');

  await getButton(page, text.signature.confirm).click();
  await page.getByText(text.deposit.signed, { exact: true }).waitFor();
  await capture('order-deposit');
  await getButton(page, text.actions.pay_deposit).click();
  await getButton(page, payment.startTransfer).waitFor();
  await capture('payment-methods');
  await payByCard(page, 2);
  await page.getByText(payment.results.declined.title).waitFor();
  await capture('payment-declined');
  await getButton(page, common.retry).click();
  await getButton(page, payment.startTransfer).click();
  await page.getByText(payment.transfer.amount).waitFor();
  await capture('payment-transfer');
  await getButton(page, payment.abandon.action).click();
  await capture('payment-abandon');
  await getButton(page, payment.abandon.action).click();
  await getButton(page, payment.chooseMethod).click();
  await payByCard(page, 3);
  await page.getByText(payment.results.pending.message).waitFor();
  await capture('payment-pending');

  await page.getByTestId('confetti').waitFor({ timeout: 60_000 });
  await capture('order-detail-reserved');
});

defineScreenshots('orders', async ({ page, language, capture }) => {
  const { order: text } = TEXTS[language];
  const account = await signInAccount('customer');
  const operator = await signInAccount('operator');
  await openApp(page, { path: '/orders', account });
  await page.getByText(text.list.empty).waitFor();
  await capture('orders-empty');

  const delivered = await createOrder(account, operator, 'delivered');
  await openApp(page, { path: `/orders/${delivered.id}` });
  await page.getByTestId('confetti').waitFor();
  await capture('order-detail-delivered');
  await scrollToHeading(page, text.delivery.title);
  await capture('order-detail-delivery');

  const customer = await signInAccount('customer');
  const { referralCode } = await (await account.api.get('/me')).json();
  const { id } = await createOrder(customer, operator, 'balance_due', {
    referralCode,
  });
  await openApp(page, { path: '/orders', account: customer });
  await page.getByText(text.nextSteps.pay_balance.title).first().waitFor();
  await capture('orders');
  await openApp(page, { path: `/orders/${id}` });
  await page.getByTestId('due-amount').waitFor();
  await capture('order-detail');
  await scrollToHeading(page, text.timeline.title);
  await setOffline(page, true);
  await capture('order-detail-timeline-offline');
  await setOffline(page, false);

  await getButton(page, text.cancel.open).click();
  await page.getByRole('dialog').waitFor();
  await capture('order-cancel');
  await getButton(page, text.cancel.confirm).click();
  await getButton(page, text.actions.add_payout_account).waitFor();
  await page.getByText(text.cancel.done).waitFor({ state: 'hidden' });
  await capture('order-detail-cancelled');
  await scrollToHeading(page, TEXTS[language].payment.refunds.title);
  await capture('order-detail-refund');
  await openApp(page, { path: '/orders' });
  await page.getByText(text.statuses.cancelled).waitFor();
  await capture('orders-cancelled');
});

defineScreenshots('delivery', async ({ page, language, capture }) => {
  const { order: text, common, account: accountText } = TEXTS[language];
  const account = await signInAccount('customer');
  const operator = await signInAccount('operator');
  const order = await createOrder(account, operator, 'paid_in_full');
  const { delivery } = await setUpDelivery(account, order);
  await account.api.post('/addresses', { data: delivery?.address });
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 35.68, longitude: 139.76 });

  await openApp(page, { path: `/orders/${order.id}`, account });
  await getButton(page, text.delivery.edit).click();
  await scrollToHeading(page, text.delivery.when);
  await capture('order-delivery-setup');

  await page.getByPlaceholder('100-0001').fill('001-0010');
  await getButton(page, accountText.addresses.prefecture).click();
  await page.getByRole('radio', { name: /Hokkaido|北海道/ }).click();
  await getButton(page, common.save).click();
  await page.getByRole('alert').waitFor();
  await capture('order-delivery-setup-refused');
});

defineScreenshots('failures', async ({ page, language, capture }) => {
  const { order: text, common } = TEXTS[language];
  await openApp(page, { path: '/orders' });
  await page.getByText(text.list.signedOut).waitFor();
  await capture('orders-signed-out');

  // Publishing a price table would change the prices of every other test.
  const account = await signInAccount('customer');
  const quote = await saveDemoQuote(account);
  await page.route('**/orders/preview?*', async route => {
    const response = await route.fetch();
    const totalJpy = quote.totalJpy + 11_000;
    await route.fulfill({
      response,
      json: { ...(await response.json()), totalJpy },
    });
  });
  await openApp(page, { path: `/quotes/${quote.id}`, account });
  await getButton(page, /^(Order|注文へ進む)$/).click();
  await page.getByText(/¥11,000/).waitFor();
  await capture('order-review-price-changed');

  const operator = await signInAccount('operator');
  const { id } = await createOrder(account, operator, 'balance_due');
  await page.route('**/payments/*/confirm', route => route.abort());
  await openApp(page, { path: `/orders/${id}` });
  await getButton(page, text.actions.pay_balance).click();
  await getButton(page, TEXTS[language].payment.startTransfer).click();
  await getButton(page, common.retry).scrollIntoViewIfNeeded();
  await capture('payment-unreachable');
});
