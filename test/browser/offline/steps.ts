import { expect, type Page } from '@playwright/test';

import type { DrivenClock } from '@/test/browser/support/clock';
import type { Network } from '@/test/browser/support/network';
import { TEST_PORTS } from '@/test/support/addresses';

export const FUNCTIONS = new RegExp(`:${TEST_PORTS.functions}/`);
export const ALL_BUT_AUTH = new RegExp(`:(${TEST_PORTS.firestore}|${TEST_PORTS.functions})/`);

export const offlineStrip = (page: Page) =>
  page.getByRole('status').filter({ hasText: 'Hors ligne' });

/** Nothing tells the app, as when data credit is topped up: it finds out by its own next try. */
export async function reconnect(page: Page, network: Network, clock: DrivenClock) {
  await expect(offlineStrip(page)).toBeVisible();
  await network.restore();
  await expect(async () => {
    await clock.pass(5);
    expect(await offlineStrip(page).count()).toBe(0);
  }).toPass({ intervals: [20] });
}

/** The addresses that the page asks for from now on. */
export function watchRequests(page: Page) {
  const addresses: string[] = [];
  page.on('request', (request) => addresses.push(request.url()));
  return addresses;
}
