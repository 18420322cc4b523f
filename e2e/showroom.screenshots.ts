import { randomUUID } from 'node:crypto';

import { openApp, setOffline } from './support/app';
import { captureLoadStates } from './support/loadStates';
import { getButton } from './support/order';
import { findDemoBuild } from './support/quotes';
import { rewriteResponses } from './support/requests';
import { defineScreenshots, scrollToHeading } from './support/screenshots';

defineScreenshots('showroom', async context => {
  const { page, text, capture } = context;
  await captureLoadStates(context, 'showroom', '/catalogue', () =>
    openApp(page),
  );
  await getButton(page, /^Minamo/).waitFor();
  await capture('showroom');

  await page
    .getByRole('button', { name: text.showroom.compare.entry })
    .scrollIntoViewIfNeeded();
  await setOffline(page, true);
  await capture('showroom-end-offline');
});

defineScreenshots('showroom without models', async context => {
  const { page, text, capture } = context;
  await rewriteResponses<object>(page, '/catalogue', catalogue => ({
    ...catalogue,
    models: [],
  }));
  await openApp(page);
  await page.getByText(text.showroom.empty).waitFor();
  await capture('showroom-empty');
});

defineScreenshots('showroom first launch offline', async context => {
  const { page, text, capture } = context;
  // NetInfo reads this property, so the preview loads but starts offline.
  await page.addInitScript(
    "Object.defineProperty(navigator, 'onLine', { value: false })",
  );
  await openApp(page);
  await page.getByText(text.common.offline.message).waitFor();
  await capture('showroom-offline');
});

defineScreenshots('model detail', async context => {
  const { page, text, capture } = context;
  const { modelId } = await findDemoBuild();
  await captureLoadStates(context, 'model-detail', '/catalogue', () =>
    openApp(page, { path: `/models/${modelId}` }),
  );
  await page.getByTestId('price-footer').waitFor();
  await capture('model-detail');

  await scrollToHeading(page, text.showroom.grade);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -80);
  await capture('model-detail-specifications');

  await page
    .getByRole('button', { name: text.showroom.compare.entry })
    .scrollIntoViewIfNeeded();
  await setOffline(page, true);
  await capture('model-detail-equipment-offline');
  await setOffline(page, false);

  await page.getByRole('button', { name: /image 1 of|画像 1／/ }).click();
  await capture('model-detail-gallery');

  await openApp(page, { path: `/models/${randomUUID()}` });
  await page.getByText(text.showroom.unavailable).waitFor();
  await capture('model-detail-unavailable');
});
