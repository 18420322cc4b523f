import { getOption, openConfigurator } from './support/configurator';
import { findChromium } from './support/environment';
import { expect, test } from './support/fixtures';

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: ['--disable-3d-apis'],
  },
});

test('acceptance check 3: without WebGL the 2D images are shown with the notice', async ({
  page,
}) => {
  await openConfigurator(page, 'Minamo');
  await expect(page.getByText('3D not supported on this device')).toBeVisible();

  await getOption(page, /Red/).click();
  await getOption(page, 'Side').click();

  const image = page
    .getByRole('img', { name: /^Minamo, .*Red.*, Side$/ })
    .last();
  await expect
    .poll(() =>
      image.evaluate((element: HTMLImageElement) => element.naturalWidth),
    )
    .toBeGreaterThan(0);
  await expect(page.locator('iframe')).toHaveCount(0);
});

test('acceptance check 2 without WebGL: the vehicle price shows ¥4,055,000', async ({
  page,
}) => {
  await openConfigurator(page, 'Minamo');
  await getOption(page, '¥4,400,000').click();
  await getOption(page, '+¥60,500').first().click();

  await expect(page.getByTestId('price-footer')).toContainText('¥4,055,000');
});
