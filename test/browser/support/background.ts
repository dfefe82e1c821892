import type { Page } from '@playwright/test';

/** A headless browser never hides a page, so this says what a real one would. */
function setVisibility(page: Page, state: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

/** The screen locks, or another app comes forward. */
export const leaveApp = (page: Page) => setVisibility(page, 'hidden');
export const returnToApp = (page: Page) => setVisibility(page, 'visible');
