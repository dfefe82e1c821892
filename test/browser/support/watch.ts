import type { Page } from '@playwright/test';

/** Call it before the page loads. Lists what the app hands to the browser, which opens none of it. */
export async function watchOpenedLinks(page: Page) {
  const opened: string[] = [];
  await page.exposeFunction('noteOpened', (url: string) => opened.push(url));
  await page.addInitScript('window.open = (url) => void noteOpened(url)');
  return opened;
}

/** From the next load on, tells whether this text has ever been in the page, however briefly. */
export async function watchForText(page: Page, text: string) {
  await page.addInitScript((wanted) => {
    new MutationObserver(() => {
      if (document.body?.textContent.includes(wanted)) sessionStorage.setItem(wanted, 'seen');
    }).observe(document, { childList: true, subtree: true });
  }, text);
  return () => page.evaluate((wanted) => wanted in sessionStorage, text);
}

/** The addresses that the page asks for from now on. */
export function watchRequests(page: Page) {
  const addresses: string[] = [];
  page.on('request', (request) => addresses.push(request.url()));
  return addresses;
}
