import { openApp, setOffline } from './support/app';
import { defineScreenshots } from './support/screenshots';

defineScreenshots('brand videos', async ({ page, capture }) => {
  await openApp(page, { path: '/videos' });
  const firstVideo = page.getByRole('button', { name: /0:\d\d/ }).first();
  await firstVideo.waitFor();
  await capture('videos-list');

  await firstVideo.click();
  await page.waitForFunction(
    "document.querySelector('video')?.currentTime > 1.5",
  );
  await page.evaluate("document.querySelector('video').pause()");
  await capture('videos-player');

  await setOffline(page, true);
  await capture('videos-offline');
});
