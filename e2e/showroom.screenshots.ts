import { openApp, setOffline } from './support/app';
import { findDemoBuild } from './support/quotes';
import { defineScreenshots } from './support/screenshots';

defineScreenshots('showroom', async ({ page, capture }) => {
  await openApp(page);
  await page.getByRole('button', { name: /Minamo/ }).waitFor();
  await capture('showroom');

  await page
    .getByRole('button', { name: /Compare grades|グレードを比較/ })
    .scrollIntoViewIfNeeded();
  await setOffline(page, true);
  await capture('showroom-end-offline');
});

defineScreenshots('showroom states', async ({ page, capture }) => {
  let failRequest = (): void => {};
  await page.route('**/catalogue', route => {
    failRequest = () => void route.abort();
  });
  await openApp(page);
  await page.getByRole('progressbar').waitFor();
  await capture('showroom-loading');

  failRequest();
  await page.getByRole('button', { name: /Retry|再試行/ }).waitFor();
  await capture('showroom-error');
});

defineScreenshots('model detail', async ({ page, capture }) => {
  const { modelId } = await findDemoBuild();
  await openApp(page, { path: `/models/${modelId}` });
  await page.getByTestId('price-footer').waitFor();
  await capture('model-detail');

  await page
    .getByRole('heading', { name: /^(Grade|グレード)$/ })
    .evaluate(heading => heading.scrollIntoView());
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -80);
  await capture('model-detail-specifications');

  await page
    .getByRole('button', { name: /Compare grades|グレードを比較/ })
    .scrollIntoViewIfNeeded();
  await capture('model-detail-equipment');

  await page.getByRole('button', { name: /image 1 of|画像 1／/ }).click();
  await capture('model-detail-gallery');
});

defineScreenshots('compare', async ({ page, capture }) => {
  await openApp(page, { path: '/compare' });
  await page.getByRole('switch').click();
  await capture('compare');

  await page.getByRole('button', { name: /Second car|2台目/ }).click();
  await page.getByRole('dialog').waitFor();
  await capture('compare-choices');
});
