import type { Page } from '@playwright/test';

/** Call it before the page loads. Lists what the app hands to the browser, which opens none of it. */
export async function watchOpenedLinks(page: Page) {
  const opened: string[] = [];
  await page.exposeFunction('noteOpened', (url: string) => opened.push(url));
  await page.addInitScript('window.open = (url) => void noteOpened(url)');
  return opened;
}
