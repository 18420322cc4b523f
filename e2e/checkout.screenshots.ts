import type { Page } from '@playwright/test';

import { signInAccount } from './support/accounts';
import { openApp, setOffline } from './support/app';
import { captureLoadStates } from './support/loadStates';
import { drawSignature, getButton } from './support/order';
import {
  createOrder,
  getReferralCode,
  recordReceipt,
  startTransfer,
} from './support/purchase';
import { saveDemoQuote } from './support/quotes';
import {
  failRequests,
  holdRequests,
  rewriteResponses,
} from './support/requests';
import {
  defineScreenshots,
  scrollToHeading,
  scrollToTop,
  SMALL_VIEWPORT,
} from './support/screenshots';

/** The positions of the test cards among the payment methods. */
const CARD_INDEXES = { declined: 2, pending: 3 };

async function payDeposit(
  page: Page,
  card: keyof typeof CARD_INDEXES,
): Promise<void> {
  await page.getByRole('radio').nth(CARD_INDEXES[card]).click();
  await getButton(page, /¥50,000/).click();
}

defineScreenshots('order review', async context => {
  const { page, text, capture } = context;
  const { review, referral, errors } = text.order;
  const account = await signInAccount('customer');
  const friend = await signInAccount('customer');
  const quote = await saveDemoQuote(account);
  await openApp(page, { path: `/quotes/${quote.id}`, account });
  await captureLoadStates(context, 'order-review', '/orders/preview', () =>
    getButton(page, text.quote.order).click(),
  );
  await getButton(page, review.placeOrder).waitFor();
  await capture('order-review');

  await page.getByLabel(referral.label).fill(await getReferralCode(account));
  await page.getByText(errors.referral_code_own).waitFor();
  await scrollToTop(page.getByText(referral.label, { exact: true }));
  await capture('order-review-referral-refused');
  await page.getByLabel(referral.label).fill(await getReferralCode(friend));
  await page.getByText(/Code accepted|コードを確認しました/).waitFor();
  await capture('order-review-referral-accepted');

  await scrollToHeading(page, review.saleTerms);
  await setOffline(page, true);
  await capture('order-review-terms-offline');
  await setOffline(page, false);

  await failRequests(page, 'POST /orders');
  const stopHolding = await holdRequests(page, 'POST /orders');
  await scrollToHeading(page, text.order.priceDetails);
  await getButton(page, review.placeOrder).click();
  await capture('order-review-busy');
  await stopHolding();
  await page.getByRole('alert').waitFor();
  await capture('order-review-failed');
});

defineScreenshots('order review of a changed quote', async context => {
  const { page, text, capture } = context;
  const account = await signInAccount('customer');
  const quote = await saveDemoQuote(account);
  // Publishing a price table would change the prices of every other test.
  await rewriteResponses<object>(page, '/orders/preview', preview => ({
    ...preview,
    totalJpy: quote.totalJpy + 11_000,
  }));
  await openApp(page, { path: `/quotes/${quote.id}`, account });
  await getButton(page, text.quote.order).click();
  await page.getByText(/¥11,000/).waitFor();
  await capture('order-review-price-changed');

  await failRequests(page, '/orders/preview', {
    status: 409,
    code: 'quote_expired',
  });
  await openApp(page, { path: `/quotes/${quote.id}` });
  await getButton(page, text.quote.order).click();
  await page.getByText(text.order.review.blocked).waitFor();
  await capture('order-review-blocked');
});

defineScreenshots('signature', async context => {
  const { page, language, text, capture } = context;
  const { signature, actions, contract } = text.order;
  const account = await signInAccount('customer');
  await account.api.put('/me/language', { data: { language } });
  const operator = await signInAccount('operator');
  const order = await createOrder(account, operator, 'awaiting_signature');
  await openApp(page, { path: '/orders', account });
  await captureLoadStates(context, 'signature', '/orders/*/contract', () =>
    getButton(page, actions.sign_contract).click(),
  );
  await getButton(page, signature.scrollToEnd).waitFor();
  await capture('signature-contract');

  await getButton(page, signature.scrollToEnd).click();
  await getButton(page, signature.accept).click();
  await getButton(page, signature.confirm).click();
  await page.getByText(signature.blank).waitFor();
  await capture('signature-blank');

  await page.getByLabel(signature.name).fill(order.buyer.nameKanji);
  // The pad keeps the height that it has at the first stroke.
  await page.setViewportSize(SMALL_VIEWPORT);
  await drawSignature(page, page.getByLabel(signature.padLabel));
  await capture('signature');

  await setOffline(page, true);
  await capture('signature-offline');
  await setOffline(page, false);

  await getButton(page, contract.title).click();
  await page.getByRole('dialog').waitFor();
  await capture('signature-contract-sheet');
  await getButton(page, text.common.close).click();

  await failRequests(page, 'POST /orders/*/signature');
  await getButton(page, signature.confirm).click();
  await page.getByText(text.common.errors.network_error).waitFor();
  await capture('signature-failed');

  await getButton(page, text.common.back).click();
  await page.getByText(text.common.discard.title).waitFor();
  await capture('signature-discard');
});

defineScreenshots('deposit', async context => {
  const { page, text, capture } = context;
  const { payment, common } = text;
  const payButton = getButton(page, text.order.actions.pay_deposit);
  const account = await signInAccount('customer');
  const operator = await signInAccount('operator');
  await createOrder(account, operator, 'awaiting_deposit');
  await openApp(page, { path: '/orders', account });
  await captureLoadStates(context, 'deposit', '/orders/*', () =>
    payButton.click(),
  );
  await page.getByText(text.order.deposit.signed, { exact: true }).waitFor();
  await capture('deposit');
  await setOffline(page, true);
  await capture('deposit-offline');
  await setOffline(page, false);

  await captureLoadStates(context, 'payment', 'POST /payments', () =>
    payButton.click(),
  );
  await getButton(page, payment.startTransfer).waitFor();
  await capture('payment-methods');
  await payDeposit(page, 'declined');
  await page.getByText(payment.results.declined.title).waitFor();
  await capture('payment-declined');

  await getButton(page, common.retry).click();
  await getButton(page, payment.startTransfer).click();
  await page.getByText(payment.transfer.amount).waitFor();
  await capture('payment-transfer');
  await getButton(page, payment.abandon.action).click();
  await capture('payment-abandon');
  await getButton(page, payment.abandon.action).click();
  await getButton(page, payment.chooseMethod).waitFor();
  await capture('payment-abandoned');

  await getButton(page, payment.chooseMethod).click();
  await payDeposit(page, 'pending');
  await page.getByText(payment.results.pending.message).waitFor();
  await capture('payment-pending');
  await page.getByTestId('confetti').waitFor({ timeout: 60_000 });
  await capture('order-detail-reserved');
});

defineScreenshots('balance', async ({ page, text, capture }) => {
  const { payment, order, common } = text;
  const account = await signInAccount('customer');
  const operator = await signInAccount('operator');
  const { id } = await createOrder(account, operator, 'balance_due');
  // Production has no cards.
  for (const pattern of ['/payments', '/payments/*']) {
    await rewriteResponses<object>(page, pattern, body => ({
      ...body,
      availableMethods: ['bank_transfer'],
    }));
  }
  await failRequests(page, '/payments/*/confirm');
  await openApp(page, { path: `/orders/${id}`, account });
  await getButton(page, order.actions.pay_balance).click();
  await getButton(page, payment.startTransfer).waitFor();
  await setOffline(page, true);
  await capture('payment-offline');
  await setOffline(page, false);
  await getButton(page, payment.startTransfer).click();
  await getButton(page, common.retry).waitFor();
  await capture('payment-unreachable');

  const transfer = await startTransfer(account, id, 'balance');
  await recordReceipt(operator, transfer, 1_000_000);
  await page
    .getByText(/¥1,000,000/)
    .last()
    .waitFor();
  await capture('payment-transfer-partly-received');
});
