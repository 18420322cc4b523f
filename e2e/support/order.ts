import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function drawSignature(page: Page, pad: Locator): Promise<void> {
  const { x, y, width, height } = (await pad.boundingBox())!;
  await page.mouse.move(x + width * 0.15, y + height * 0.3);
  await page.mouse.down();
  for (let step = 0; step < 24; step++) {
    await page.mouse.move(
      x + width * (0.15 + step * 0.028 + Math.sin(step * 0.8) * 0.05),
      y + height * (0.42 - Math.cos(step * 0.8) * 0.12),
    );
  }
  await page.mouse.up();
}

export async function acceptContract(page: Page): Promise<void> {
  await getButton(page, 'Scroll to the end').click();
  await getButton(page, 'Agree and sign').click();
}

/** Pays in the open payment sheet. */
export async function payByCard(
  page: Page,
  cardName: 'Succeeded card' | 'Declined card' | 'Pending card',
): Promise<void> {
  await page.getByRole('radio', { name: cardName }).click();
  await getButton(page, /^Pay ¥/).click();
}
