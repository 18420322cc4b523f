import { openApp, setOffline } from './support/app';
import { captureLoadStates } from './support/loadStates';
import { getButton } from './support/order';
import { rewriteItems } from './support/requests';
import { defineScreenshots } from './support/screenshots';

const STREAM_PATTERN = '/media/*/*.mp4';

defineScreenshots('brand videos', async context => {
  const { page, text, capture } = context;
  await captureLoadStates(context, 'videos', '/videos', () =>
    openApp(page, { path: '/videos' }),
  );
  const firstVideo = page.getByRole('button', { name: /0:\d\d/ }).first();
  await firstVideo.waitFor();
  await capture('videos-list');

  await captureLoadStates(context, 'videos-player', STREAM_PATTERN, () =>
    firstVideo.click(),
  );
  await page.waitForFunction(
    "document.querySelector('video')?.currentTime > 1.5",
  );
  await page.evaluate("document.querySelector('video').pause()");
  await capture('videos-player');

  await getButton(page, text.videos.closePlayer).click();
  await setOffline(page, true);
  await capture('videos-offline');

  await setOffline(page, false);
  await rewriteItems(page, '/videos', () => []);
  await page.reload();
  await page.getByText(text.videos.empty).waitFor();
  await capture('videos-empty');
});
