import { signInAccount, type Account } from './support/accounts';
import { openApp, setOffline } from './support/app';
import { captureLoadStates } from './support/loadStates';
import { getText, scrollToCenter } from './support/locators';
import { getButton } from './support/order';
import {
  changeDeliveryWindow,
  markDocumentsSent,
  receiveDocuments,
  resolveDefects,
} from './support/orderProgress';
import {
  createChassisNumber,
  createOrder,
  type Order,
} from './support/purchase';
import {
  failRequests,
  holdRequests,
  rewriteResponses,
} from './support/requests';
import { defineScreenshots, scrollToTop } from './support/screenshots';
import type { ScreenshotContext } from './support/screenshots';
import { rejectSession } from './support/sessionRejection';

const NOTES = {
  ja: {
    delay: '大雪の影響で、工場からの出荷が遅れています。',
    advance: '輸送便を確保できたため、予定が早まりました。',
    defect: '右前の窓に、小さな欠けがあります。',
    resolution: '窓ガラスを交換しました。',
  },
  en: {
    delay: 'Heavy snow has delayed shipments from the factory.',
    advance: 'We found room on an earlier transporter.',
    defect: 'There is a small chip in the front right window.',
    resolution: 'We replaced the window.',
  },
};

/** Returns the test login, and the path of its seeded order whose next step is `action`. */
async function findSeededOrder(
  name: 'registration' | 'handover',
  action: NonNullable<Order['nextStep']>['action'],
): Promise<{ account: Account; path: string }> {
  const account = await signInAccount('customer', `${name}@example.com`);
  const { items }: { items: Order[] } = await (
    await account.api.get('/orders')
  ).json();
  const order = items.find(item => item.nextStep?.action === action);
  return { account, path: `/orders/${order?.id}` };
}

async function createPurchase(
  status: Parameters<typeof createOrder>[2],
): Promise<{ account: Account; operator: Account; order: Order }> {
  const account = await signInAccount('customer');
  const operator = await signInAccount('operator');
  const order = await createOrder(account, operator, status);
  return { account, operator, order };
}

/** Opens a new delivered order's inspection, with every item marked as passed. */
async function passInspectionItems({
  page,
  text,
}: ScreenshotContext): ReturnType<typeof createPurchase> {
  const purchase = await createPurchase('delivered');
  await openApp(page, { path: '/orders', account: purchase.account });
  await getButton(page, text.order.actions.inspect_vehicle).click();
  const radios = page.getByRole('radio', {
    name: text.order.inspection.outcomes.passed,
  });
  await radios.first().waitFor();
  for (const radio of await radios.all()) {
    await radio.click();
  }
  return purchase;
}

defineScreenshots('delivery window', async context => {
  const { page, language, text, capture } = context;
  const { account, operator, order } = await createPurchase('confirmed');
  await openApp(page, { path: `/orders/${order.id}`, account });
  await scrollToCenter(getText(page, text.order.window.title));
  await capture('delivery-window');

  const { delay, advance } = NOTES[language];
  const delayedOrder = await changeDeliveryWindow(operator, order, 21, delay);
  await changeDeliveryWindow(operator, delayedOrder, -7, advance);
  await getText(page, advance).waitFor();
  await scrollToCenter(getText(page, advance));
  await capture('delivery-window-history');
});

defineScreenshots('registration documents', async context => {
  const { page, text, capture } = context;
  const { actions, registration } = text.order;
  const { account, operator, order } = await createPurchase('confirmed');
  await openApp(page, { path: '/orders', account });
  await captureLoadStates(context, 'registration', `/orders/${order.id}`, () =>
    getButton(page, actions.send_documents).click(),
  );
  await getText(page, registration.summaries.unsent.title).waitFor();
  await capture('registration-unsent');

  await scrollToTop(getText(page, registration.postTo));
  await capture('registration-address');

  await markDocumentsSent(account, order);
  await scrollToCenter(getText(page, registration.summaries.sent.title));
  await capture('registration-sent');

  const pattern = 'PUT /orders/*/registration-documents/*';
  await failRequests(page, pattern);
  const stopHolding = await holdRequests(page, pattern);
  await getText(page, registration.markUnsent).click();
  await capture('registration-mark-busy');

  await stopHolding();
  const toast = getText(page, text.common.errors.network_error);
  await toast.waitFor();
  await capture('registration-mark-error');
  await toast.waitFor({ state: 'hidden' });

  await setOffline(page, true);
  await capture('registration-offline');

  await setOffline(page, false);
  await receiveDocuments(operator, order);
  await getText(page, registration.summaries.received.title).waitFor();
  await capture('registration-received');

  await operator.api.post(`/operator/orders/${order.id}/registration`, {
    data: { chassisNumber: createChassisNumber() },
  });
  await getText(page, registration.closed).waitFor();
  await capture('registration-closed');
});

defineScreenshots('returned document', async context => {
  const { page, text, capture } = context;
  const { actions, registration } = text.order;
  const seededOrder = await findSeededOrder('registration', 'resend_documents');
  await rewriteResponses<Order>(page, seededOrder.path, order => ({
    ...order,
    registrationDocuments: order.registrationDocuments.map(document => ({
      ...document,
      dueDate: order.createdAt.slice(0, 10),
    })),
  }));
  await openApp(page, seededOrder);
  await getButton(page, actions.resend_documents).click();
  await getText(page, registration.returnReason).waitFor();
  await capture('registration-returned-overdue');

  await rejectSession(context, 'PUT /orders/*/registration-documents/*', () =>
    getText(page, registration.markSent).click(),
  );
  await capture('registration-signed-out');
});

defineScreenshots('inspection form', async context => {
  const { page, text, capture } = context;
  const { actions, inspection } = text.order;
  const { account, order } = await createPurchase('delivered');
  await openApp(page, { path: '/orders', account });
  await captureLoadStates(context, 'inspection', `/orders/${order.id}`, () =>
    getButton(page, actions.inspect_vehicle).click(),
  );
  await getText(page, inspection.introduction).waitFor();
  await capture('inspection-form');

  const { passed, defect } = inspection.outcomes;
  await page.getByRole('radio', { name: passed }).first().click();
  await page.getByRole('radio', { name: defect }).nth(1).click();
  await getButton(page, /2.+7/).click();
  await scrollToCenter(getText(page, inspection.noteRequired));
  await capture('inspection-invalid');
  await page
    .getByText(inspection.unchecked.replace('{{names}}', ''))
    .waitFor({ state: 'hidden' });

  await setOffline(page, true);
  await capture('inspection-offline');

  await getButton(page, text.common.back).click();
  await getText(page, text.common.discard.title).waitFor();
  await capture('inspection-discard');
});

defineScreenshots('passed inspection', async context => {
  const { page, text, capture } = context;
  const { inspection } = text.order;
  await passInspectionItems(context);
  const pattern = 'POST /orders/*/inspection';
  const stopFailing = await failRequests(page, pattern);
  const stopHolding = await holdRequests(page, pattern);
  await getButton(page, inspection.submit).click();
  await capture('inspection-submit-busy');

  await stopHolding();
  await page.getByRole('alert').waitFor();
  await capture('inspection-submit-error');

  await stopFailing();
  await getButton(page, inspection.submit).click();
  await getText(page, inspection.messages.passed).waitFor();
  await capture('inspection-passed');
});

defineScreenshots('signed-out inspection', async context => {
  const { page, text, capture } = context;
  await passInspectionItems(context);
  await rejectSession(context, 'POST /orders/*/inspection', () =>
    getButton(page, text.order.inspection.submit).click(),
  );
  await capture('inspection-signed-out');
});

defineScreenshots('reported defect', async context => {
  const { page, language, text, capture } = context;
  const { inspection } = text.order;
  const { account, operator, order } = await passInspectionItems(context);
  await page
    .getByRole('radio', { name: inspection.outcomes.defect })
    .nth(1)
    .click();
  await page.getByLabel(inspection.note).fill(NOTES[language].defect);
  await getButton(page, inspection.submit).click();
  await getText(page, inspection.messages.reported).waitFor();
  await capture('inspection-reported');

  await resolveDefects(account, operator, order.id, NOTES[language].resolution);
  await getText(page, inspection.messages.resolved).waitFor();
  await capture('inspection-resolved');
});

defineScreenshots('inspection period', async ({ page, text, capture }) => {
  const { actions, inspection } = text.order;
  await openApp(page, await findSeededOrder('handover', 'inspect_vehicle'));
  await getButton(page, actions.inspect_vehicle).waitFor();
  await capture('inspection-delivery-day');

  const { account, operator, order } =
    await createPurchase('delivery_scheduled');
  await openApp(page, { account, path: `/orders/${order.id}` });
  await getButton(page, new RegExp(inspection.title)).click();
  await getText(page, inspection.messages.upcoming).waitFor();
  await capture('inspection-upcoming');

  await rewriteResponses<Order>(page, `/orders/${order.id}`, body => ({
    ...body,
    canInspect: false,
  }));
  await operator.api.post(`/operator/orders/${order.id}/handover`);
  await getText(page, inspection.unavailable).waitFor();
  await capture('inspection-closed');
});
