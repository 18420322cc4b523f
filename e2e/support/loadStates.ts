import { getButton } from './order';
import { failRequests, holdRequests } from './requests';
import type { ScreenshotContext } from './screenshots';

/**
 * Captures `<name>-loading` and `<name>-error` for the screen that `openScreen` opens
 * and that requests `pattern`, then presses Retry.
 */
export async function captureLoadStates(
  { page, text, capture }: ScreenshotContext,
  name: string,
  pattern: string,
  openScreen: () => Promise<void>,
): Promise<void> {
  const stopFailing = await failRequests(page, pattern);
  const stopHolding = await holdRequests(page, pattern);
  await openScreen();
  await page.getByRole('progressbar').first().waitFor();
  await capture(`${name}-loading`);

  await stopHolding();
  const retryButton = getButton(page, text.common.retry);
  await retryButton.waitFor();
  await capture(`${name}-error`);

  await stopFailing();
  await retryButton.click();
}
