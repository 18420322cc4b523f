import type { Locator, Page } from '@playwright/test';

/** The first visible element with this text. Screens lower in the stack stay in the page. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first();
}

export function scrollToCenter(locator: Locator): Promise<void> {
  return locator.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
}
