import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { emptyEmulators } from '@/test/support/admin';

import { checkAccess } from './access';
import { type DrivenClock, driveClock } from './clock';
import { watchForFaults } from './faults';
import { networkOf, type Network } from './network';
import { openSmsInbox, type SmsInbox } from './sms';

interface Fixtures {
  emptyStart: void;
  clock: DrivenClock;
  network: Network;
  /** Shares nothing with the first but the server. */
  secondPhone: { page: Page; network: Network };
  sms: SmsInbox;
}

/** Runs a test, then fails it for whatever went wrong on this phone meanwhile. */
async function guard(context: BrowserContext, runTest: () => Promise<void>) {
  const faults = watchForFaults(context);
  await runTest();
  expect(faults(), 'Errors in the page').toEqual([]);
  if (base.info().status !== 'passed') return;

  await context.clock.resume();
  const [screen] = context.pages();
  if (screen?.url().startsWith('http')) await checkAccess(screen);
  await context.unrouteAll({ behavior: 'ignoreErrors' });
}

export const test = base.extend<Fixtures>({
  emptyStart: [({}, provide) => emptyEmulators().then(provide), { auto: true }],
  context: ({ context }, provide) => guard(context, () => provide(context)),
  clock: ({ page }, provide) => driveClock(page).then(provide),
  network: ({ context }, provide) => provide(networkOf(context)),
  sms: ({}, provide) => provide(openSmsInbox()),
  async secondPhone({ browser }, provide) {
    const context = await browser.newContext();
    const phone = { page: await context.newPage(), network: networkOf(context) };
    await guard(context, () => provide(phone)).finally(() => context.close());
  },
});

export { expect };
