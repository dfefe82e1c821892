import { type BrowserContext, expect, type Page, type Route } from '@playwright/test';

import { TEST_PORTS } from '@/test/support/addresses';

import type { DrivenClock } from './clock';
import { offlineStrip } from './locators';

const { auth, firestore, functions } = TEST_PORTS;
const EMULATORS = new RegExp(`^http://[^/]+:(${auth}|${firestore}|${functions})/`);
export const FUNCTIONS = new RegExp(`:${functions}/`);
export const ALL_BUT_AUTH = new RegExp(`:(${firestore}|${functions})/`);

type Treatment = (route: Route) => unknown;
const deliver: Treatment = (route) => route.fallback();
const drop: Treatment = (route) => route.abort('internetdisconnected');

/**
 * The line between one phone and the emulators. The app's own files stay within reach, as they do
 * on a phone, so a reload is a restart. `only` narrows a fault to the addresses that match.
 */
export function networkOf(context: BrowserContext) {
  let fault: { treat: Treatment; only: RegExp } | undefined;
  let intercepting: Promise<unknown> | undefined;
  const held: Route[] = [];

  async function impose(treat: Treatment, only = EMULATORS) {
    fault = { treat, only };
    // Not before it is needed, since intercepting turns the browser's cache off.
    intercepting ??= context.route(EMULATORS, (route) =>
      fault?.only.test(route.request().url()) ? fault.treat(route) : deliver(route),
    );
    await intercepting;
  }

  return {
    /** Requests fail at once. */
    cut: (only?: RegExp) => impose(drop, only),
    /** Requests get no answer. */
    silence: (only?: RegExp) => impose((route) => held.push(route), only),
    /** Requests arrive, but their answers do not. */
    loseAnswers: (only?: RegExp) => impose((route) => route.fetch().then(() => drop(route)), only),
    /** Requests that had no answer now fail, or arrive late. */
    async restore({ deliverLate = false } = {}) {
      fault = undefined;
      await Promise.all(held.splice(0).map(deliverLate ? deliver : drop));
    },
  };
}

export type Network = ReturnType<typeof networkOf>;

/** Nothing tells the app, as when data credit is topped up: it finds out by its own next try. */
export async function reconnect(page: Page, network: Network, clock: DrivenClock) {
  await expect(offlineStrip(page)).toBeVisible();
  await network.restore();
  await expect(async () => {
    await clock.pass(5);
    expect(await offlineStrip(page).count()).toBe(0);
  }).toPass({ intervals: [20] });
}
