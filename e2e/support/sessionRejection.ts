import { getText } from './locators';
import { getButton } from './order';
import { failRequests } from './requests';
import type { ScreenshotContext } from './screenshots';

/** Rejects the session on the request that `sendRequest` causes, and closes Sign-in. */
export async function rejectSession(
  { page, text }: ScreenshotContext,
  pattern: string,
  sendRequest: () => Promise<void>,
): Promise<void> {
  await failRequests(page, pattern, { status: 401, code: 'unauthenticated' });
  await sendRequest();
  await getButton(page, text.common.close).click();
  await getText(page, text.common.signIn).waitFor();
}
