import type { Page } from '@playwright/test';

import {
  getOption,
  getViewerCanvas,
  loseContext,
  openConfigurator,
  waitForViewer,
} from './support/configurator';
import { expect, test } from './support/fixtures';

// Without it, a WebGL canvas reads as blank once its frame is presented.
const PRESERVE_DRAWING_BUFFER = `{
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function (type, options) {
    return getContext.call(this, type, { ...options, preserveDrawingBuffer: true });
  };
}`;

/** The hue of most saturated pixels in the canvas. */
function readDominantHue(page: Page): Promise<'red' | 'blue' | 'none'> {
  return getViewerCanvas(page).evaluate((canvas: HTMLCanvasElement) => {
    const { width, height } = canvas;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context?.drawImage(canvas, 0, 0);
    const pixels = context?.getImageData(0, 0, width, height).data ?? [];
    let balance = 0;
    for (let offset = 0; offset < pixels.length; offset += 4) {
      const difference = (pixels[offset] ?? 0) - (pixels[offset + 2] ?? 0);
      balance += Math.abs(difference) > 40 ? Math.sign(difference) : 0;
    }
    if (Math.abs(balance) < 0.04 * width * height) {
      return 'none';
    }
    return balance > 0 ? 'red' : 'blue';
  });
}

function readCanvas(page: Page): Promise<string> {
  return getViewerCanvas(page).evaluate((canvas: HTMLCanvasElement) =>
    canvas.toDataURL(),
  );
}

test.beforeEach(({ page }) => page.addInitScript(PRESERVE_DRAWING_BUFFER));

test('acceptance check 2: a ¥55,000 colour on a ¥4,000,000 grade shows ¥4,055,000', async ({
  page,
}) => {
  await openConfigurator(page, 'Minamo');
  await waitForViewer(page);
  await getOption(page, '¥4,400,000').click();
  await getOption(page, '+¥60,500').first().click();

  await expect(page.getByTestId('price-footer')).toContainText(
    '¥4,055,000 before tax',
  );
  await expect(page.getByTestId('price-footer')).toContainText('¥4,460,500');
});

test('choosing a colour repaints the 3D car without a request', async ({
  page,
}) => {
  await openConfigurator(page, 'Minamo');
  await waitForViewer(page);
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));

  await getOption(page, /Red/).click();
  await expect.poll(() => readDominantHue(page)).toBe('red');
  await getOption(page, /Blue/).click();
  await expect.poll(() => readDominantHue(page)).toBe('blue');
  expect(requestedUrls).toEqual([]);
});

test('dragging orbits the car, and the preset brings it back', async ({
  page,
}) => {
  await openConfigurator(page, 'Nagi');
  await waitForViewer(page);
  const presetImage = await readCanvas(page);

  await getViewerCanvas(page).dragTo(getViewerCanvas(page), {
    targetPosition: { x: 300, y: 150 },
  });
  await expect(getOption(page, 'Front')).not.toBeChecked();
  await expect
    .poll(async () => (await readCanvas(page)) === presetImage)
    .toBe(false);

  await getOption(page, 'Front').click();
  await expect
    .poll(async () => (await readCanvas(page)) === presetImage)
    .toBe(true);
});

test('pinching zooms the car', async ({ page }) => {
  await openConfigurator(page, 'Nagi');
  await waitForViewer(page);
  const presetImage = await readCanvas(page);
  const session = await page.context().newCDPSession(page);

  for (const [type, offset] of [
    ['touchStart', 30],
    ['touchMove', 90],
  ] as const) {
    const touchPoints = [
      { x: 195 - offset, y: 260, id: 0 },
      { x: 195 + offset, y: 260, id: 1 },
    ];
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await expect
    .poll(async () => (await readCanvas(page)) === presetImage)
    .toBe(false);
});

test('a lost context restarts the viewer in the chosen colour', async ({
  page,
}) => {
  await openConfigurator(page, 'Takane');
  await waitForViewer(page);
  await getOption(page, /Red/).click();

  const restart = page.waitForEvent('frameattached');
  await loseContext(page);
  await restart;
  await waitForViewer(page);

  expect(await readDominantHue(page)).toBe('red');
});

test('a failed download shows 2D after one restart, and Retry loads 3D', async ({
  page,
}) => {
  let requestCount = 0;
  await page.route(/\/media\/.*\.glb/, route => {
    requestCount++;
    return route.abort();
  });
  await openConfigurator(page, 'Nagi');
  await expect(
    page.getByText('The 3D view could not be downloaded.'),
  ).toBeVisible();
  expect(requestCount).toBe(2);

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await waitForViewer(page);
});

test('a file that is not a GLB shows 2D with the cause', async ({ page }) => {
  await page.route(/\/media\/.*\.glb/, route =>
    route.fulfill({ body: 'not a GLB' }),
  );
  await openConfigurator(page, 'Nagi');

  await expect(
    page.getByText("This model's 3D view could not be opened."),
  ).toBeVisible({ timeout: 60_000 });
});
