import { randomUUID } from 'node:crypto';

import { openApp, setOffline } from './support/app';
import {
  getOption,
  loseContext,
  openConfigurator,
  waitForViewer,
} from './support/configurator';
import { captureLoadStates } from './support/loadStates';
import { defineScreenshots } from './support/screenshots';

const GLB_URL = /\/media\/.*\.glb/;

defineScreenshots('configurator in 3D', async ({ page, capture }) => {
  await openConfigurator(page, 'Minamo');
  await waitForViewer(page);
  await getOption(page, /Red|レッド/).click();
  await capture('configurator-exterior');

  await getOption(page, /^(Tan|タン),/).click();
  await capture('configurator-interior');
});

defineScreenshots('configurator 3D errors', async ({ page, text, capture }) => {
  const { viewer } = text.configurator;
  await openConfigurator(page, 'Nagi');
  await waitForViewer(page);
  // The first failure only restarts the viewer.
  const restart = page.waitForEvent('frameattached');
  await loseContext(page);
  await restart;
  await waitForViewer(page);
  await loseContext(page);
  await page.getByText(viewer.context_lost).waitFor();
  await capture('configurator-context-lost');

  await page.route(GLB_URL, route => route.fulfill({ body: 'not a GLB' }));
  await openConfigurator(page, 'Nagi');
  await page.getByText(viewer.invalid_model).waitFor();
  await capture('configurator-invalid-model');
});

defineScreenshots('configurator without 3D', async context => {
  const { page, text, capture } = context;
  const { viewer } = text.configurator;
  // The 3D model never arrives, so the still stays.
  await page.route(GLB_URL, () => undefined);
  await captureLoadStates(context, 'configurator', '/catalogue', () =>
    openConfigurator(page, 'Takane'),
  );
  await page.getByTestId('price-footer').waitFor();
  await capture('configurator-still');

  await page.route(GLB_URL, route => route.abort());
  await openConfigurator(page, 'Takane');
  await page.getByText(viewer.download_failed).waitFor();
  await capture('configurator-download-failed');
  await setOffline(page, true);
  await capture('configurator-offline');
  await setOffline(page, false);

  await page.addInitScript(
    'HTMLCanvasElement.prototype.getContext = () => null',
  );
  await openConfigurator(page, 'Nagi');
  await page.getByText(viewer.unsupported).waitFor();
  await getOption(page, text.configurator.interior).click();
  await capture('configurator-unsupported');

  await openApp(page, { path: `/build?modelId=${randomUUID()}` });
  await page.getByText(text.showroom.unavailable).waitFor();
  await capture('configurator-unavailable');
});
