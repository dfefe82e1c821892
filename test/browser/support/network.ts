import { setTimeout as sleep } from 'node:timers/promises';

import type { BrowserContext, Route } from '@playwright/test';

import { TEST_PORTS } from '@/test/support/addresses';

const { auth, firestore, functions } = TEST_PORTS;
const EMULATORS = new RegExp(`^http://[^/]+:(${auth}|${firestore}|${functions})/`);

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
    slow: (delayMs: number, only?: RegExp) =>
      impose((route) => sleep(delayMs).then(() => deliver(route)), only),
    /** Requests that had no answer now fail, or arrive late. */
    async restore({ deliverLate = false } = {}) {
      fault = undefined;
      await Promise.all(held.splice(0).map(deliverLate ? deliver : drop));
    },
  };
}

export type Network = ReturnType<typeof networkOf>;
