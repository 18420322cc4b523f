import { openApp, setOffline } from './support/app';
import { expect, test } from './support/fixtures';
import { failRequests } from './support/requests';

test('a shopper opens a model and sees the price of each grade', async ({
  page,
}) => {
  await openApp(page);
  await page.getByRole('button', { name: /^Minamo, Sedan/ }).click();
  await expect(page.getByTestId('price-footer')).toContainText('¥4,400,000');

  await page.getByRole('radio', { name: 'Sport' }).click();

  await expect(page.getByTestId('price-footer')).toContainText(
    'Sport (incl. tax)',
  );
  await expect(page.getByText('All-wheel')).toBeVisible();
});

test('a shopper pages through the full-screen gallery', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: /^Minamo, Sedan/ }).click();
  await page.getByRole('button', { name: /image 1 of/ }).click();

  await page.getByRole('button', { name: 'Next image' }).click();

  await expect(
    page.getByRole('dialog').getByRole('img', { name: /image 2 of/ }),
  ).toBeInViewport({ ratio: 0.9 });
});

test('a shopper compares grades of two models', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: /Compare grades/ }).click();

  await page.getByRole('button', { name: 'Second car' }).click();
  await page.getByRole('radio', { name: /Takane Core/ }).click();
  await page.getByRole('switch', { name: 'Differences only' }).click();

  await expect(
    page.getByLabel('Powertrain, Nagi Core: Electric, Takane Core: Hybrid'),
  ).toBeVisible();
  await expect(page.getByLabel(/^Seating, /)).toBeHidden();
});

test('a cold start without a connection shows the cached catalogue', async ({
  page,
}) => {
  await openApp(page);
  await page.waitForFunction(() =>
    localStorage.getItem('REACT_QUERY_OFFLINE_CACHE')?.includes('Minamo'),
  );

  // The preview itself must still load, so the API is cut off before the browser goes offline.
  await failRequests(page, '/catalogue');
  await openApp(page);
  await setOffline(page, true);
  await page.getByRole('button', { name: /^Minamo, Sedan/ }).click();

  await expect(page.getByText('No connection').last()).toBeVisible();
  await expect(page.getByTestId('price-footer')).toContainText('¥4,400,000');
});
