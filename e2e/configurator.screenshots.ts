import {
  getOption,
  openConfigurator,
  waitForViewer,
} from './support/configurator';
import { defineScreenshots } from './support/screenshots';

defineScreenshots('configurator', async ({ page, capture }) => {
  await openConfigurator(page, 'Minamo');
  await waitForViewer(page);
  await getOption(page, /Red|レッド/).click();
  await capture('configurator-exterior');

  await getOption(page, /^(Tan|タン),/).click();
  await capture('configurator-interior');

  await page.route(/\/media\/.*\.glb/, route => route.abort());
  await openConfigurator(page, 'Takane');
  await page.getByRole('alert').waitFor();
  await capture('configurator-2d');
});
