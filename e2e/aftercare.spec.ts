import type { Page } from '@playwright/test';

import { openApp } from './support/app';
import { getRow, submitDialog } from './support/console';
import { expect, test } from './support/fixtures';
import { waitForMail } from './support/inbox';
import { getButton } from './support/order';
import { addDays, markDocumentsSent } from './support/orderProgress';
import { createOrder } from './support/purchase';

/** Opens an order through a section of the work queue. */
async function openTask(
  consolePage: Page,
  sectionName: string,
  orderNumber: string,
): Promise<void> {
  await consolePage.getByRole('heading', { name: sectionName }).click();
  await consolePage.getByRole('link', { name: orderNumber }).click();
}

test('a changed delivery window reaches the open app and the inbox', async ({
  page,
  customer,
  operator,
  openConsole,
}) => {
  const order = await createOrder(customer, operator, 'confirmed');
  await openApp(page, { path: `/orders/${order.id}`, account: customer });
  await expect(page.getByText('Estimated delivery')).toBeVisible();

  const consolePage = await openConsole(`/orders/${order.id}`);
  await getButton(consolePage, 'Change estimate').click();
  await consolePage
    .getByLabel('Latest date')
    .fill(addDays(order.deliveryWindows[0]!.toDate, 14));
  await consolePage.getByLabel('Latest date').press('Tab');
  await consolePage.getByLabel('Reason').fill('Snow has closed the port.');
  await submitDialog(consolePage);

  await expect(page.getByText('Snow has closed the port.')).toBeVisible();
  await waitForMail(customer.email, /Snow has closed the port/);
});

test('a sent document is returned, sent again and received', async ({
  page,
  customer,
  operator,
  openConsole,
}) => {
  const order = await createOrder(customer, operator, 'confirmed');
  await openApp(page, { path: `/orders/${order.id}`, account: customer });
  await getButton(page, 'Open checklist').click();
  const sendButton = getButton(page, 'Mark as sent: Seal certificate');
  await sendButton.click();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  const consolePage = await openConsole();
  await openTask(consolePage, 'Documents to check', order.orderNumber);
  const row = getRow(consolePage, 'Seal certificate');
  await row.getByRole('button', { name: 'Return' }).click();
  await consolePage.getByLabel('Reason').fill('It is over 3 months old.');
  await submitDialog(consolePage);
  await expect(page.getByText('It is over 3 months old.')).toBeVisible();

  await sendButton.click();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await row.getByRole('button', { name: 'Receive' }).click();
  await submitDialog(consolePage);
  await expect(page.getByText('Received', { exact: true })).toBeVisible();
});

test('the tab badge clears once every document is sent', async ({
  page,
  customer,
  operator,
}) => {
  const order = await createOrder(customer, operator, 'confirmed');
  await openApp(page, { account: customer });
  await page.getByLabel('Orders (1)').click();
  await expect(page.getByText('Post your documents')).toBeVisible();

  await markDocumentsSent(customer, order);

  await expect(page.getByText('Checking your documents')).toBeVisible();
  await expect(page.getByLabel('Orders (1)')).toBeHidden();
});

test('the console warns before a registration without documents', async ({
  customer,
  operator,
  openConsole,
}) => {
  const order = await createOrder(customer, operator, 'confirmed');
  const consolePage = await openConsole(`/orders/${order.id}`);

  await getButton(consolePage, 'Register vehicle').click();

  await expect(consolePage.getByRole('dialog')).toContainText(
    'Not received: Seal certificate, Power of attorney, and Parking space certificate',
  );
});

test('the console warns before a handover without an inspection', async ({
  customer,
  operator,
  openConsole,
}) => {
  const order = await createOrder(customer, operator, 'delivery_scheduled');
  const consolePage = await openConsole(`/orders/${order.id}`);

  await getButton(consolePage, 'Mark as delivered').click();

  await expect(consolePage.getByRole('dialog')).toContainText(
    'The customer has not inspected the car',
  );
});

test('a reported defect is resolved from the work queue', async ({
  page,
  customer,
  operator,
  openConsole,
}) => {
  const order = await createOrder(customer, operator, 'delivered');
  await openApp(page, { path: `/orders/${order.id}`, account: customer });
  await getButton(page, 'Start inspection').click();
  await page.getByRole('radio', { name: 'Problem' }).first().click();
  await page
    .getByLabel('What is wrong, and where?')
    .fill('A scratch on the left door');
  for (const radio of (
    await page.getByRole('radio', { name: 'OK' }).all()
  ).slice(1)) {
    await radio.click();
  }
  await getButton(page, 'Submit inspection').click();
  await expect(
    page.getByText(/We will contact you to arrange a fix/),
  ).toBeVisible();

  const consolePage = await openConsole();
  await openTask(consolePage, 'Defects to resolve', order.orderNumber);
  await getRow(consolePage, 'A scratch on the left door')
    .getByRole('button', { name: 'Resolve' })
    .click();
  await consolePage.getByLabel('What was done').fill('We polished it out.');
  await submitDialog(consolePage);

  await expect(page.getByText('We polished it out.')).toBeVisible();
  await waitForMail(customer.email, /We polished it out/);
});
