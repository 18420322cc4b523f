import { expect, type Locator, type Page } from '@playwright/test';

import { submitDialog } from './console';
import { createChassisNumber } from './purchase';

/** The order page's title, status and main actions. */
export function getOrderHeader(page: Page): Locator {
  return page.getByRole('main').locator('header');
}

export async function registerVehicle(
  page: Page,
  chassisNumber = createChassisNumber(),
): Promise<void> {
  await page.getByRole('button', { name: 'Register vehicle' }).click();
  await page.getByLabel('Chassis number').fill(chassisNumber);
  await submitDialog(page);
}

/** Records `amount`, or else the whole remaining amount. */
export async function recordTransfer(
  page: Page,
  amount?: string,
): Promise<void> {
  await page.getByRole('button', { name: 'Record transfer' }).click();
  if (amount) {
    await page.getByLabel('Amount received').fill(amount);
  }
  await submitDialog(page);
}

/** Accepts the customer's preferred date. */
export async function scheduleDelivery(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Schedule delivery' }).click();
  await submitDialog(page);
}

export async function markDelivered(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Mark as delivered' }).click();
  await submitDialog(page);
  await expect(getOrderHeader(page)).toContainText('Delivered');
}
