import type { Page } from '@playwright/test';

import { openApp, setOffline } from './support/app';
import { expect, test } from './support/fixtures';

function getPosition(page: Page): Promise<number> {
  return page
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.currentTime);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { path: '/videos' });
  await expect(page.getByRole('button', { name: /^Play / })).toHaveCount(3);
});

test('a video plays from range requests', async ({ page }) => {
  const partialResponse = page.waitForResponse(
    response => response.status() === 206,
  );
  await page.getByRole('button', { name: 'Play The Ruri vision' }).click();

  await partialResponse;
  await expect.poll(() => getPosition(page)).toBeGreaterThan(0);
});

test('a playing video seeks', async ({ page }) => {
  await page.getByRole('button', { name: 'Play The Ruri vision' }).click();
  await expect.poll(() => getPosition(page)).toBeGreaterThan(0);

  const positionAfterSeek = await page
    .locator('video')
    .evaluate(async (video: HTMLVideoElement) => {
      video.pause();
      video.currentTime = 18;
      await new Promise(resolve => video.addEventListener('seeked', resolve));
      return video.currentTime;
    });

  expect(positionAfterSeek).toBe(18);
});

test('a failed video shows an error, and Retry plays it', async ({ page }) => {
  await page.route(/\.mp4/, route => route.abort());
  await page.getByRole('button', { name: 'Play The Ruri vision' }).click();
  await expect(page.getByText('This video could not be played.')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect.poll(() => getPosition(page)).toBeGreaterThan(0);
});

test('offline, the screen says that videos need a connection', async ({
  page,
}) => {
  await setOffline(page, true);

  await expect(page.getByText('Videos need a connection')).toBeVisible();
});
