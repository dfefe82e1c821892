import { expect, type Page } from '@playwright/test';

/** The timer takes a longer jump for a suspended app. */
const STEP_SECONDS = 5;

/** Runs in the page, before the app. */
function takeOverPhone() {
  if (window !== top || !navigator.wakeLock) return;
  const phone = { elapsed: 0, wakeLocks: 0, requests: new Set<Promise<unknown>>() };
  Object.assign(window, { phone });
  performance.now = () => phone.elapsed;

  navigator.wakeLock.request = async () => {
    phone.wakeLocks += 1;
    return { release: async () => void (phone.wakeLocks -= 1) } as WakeLockSentinel;
  };

  const send = fetch;
  window.fetch = (...request) => {
    const answer = send(...request);
    const ended = answer.catch(() => {}).then(() => phone.requests.delete(ended));
    phone.requests.add(ended);
    return answer;
  };
}

/**
 * Call it before the page loads. Timers and animations run as usual, but `performance.now()`, by
 * which work is counted, moves only when told: a countdown is exact however slow the machine is.
 */
export async function driveClock(page: Page) {
  await page.clock.install();
  await page.context().addInitScript(takeOverPhone);

  /** No timer fires meanwhile, as in a suspended app. */
  async function jump(seconds: number) {
    await page.evaluate(`phone.elapsed += ${seconds * 1000}`);
    await page.clock.fastForward(seconds * 1000);
  }

  /** Requests under way end first, or they would miss their deadline; `silent` ones never do. */
  async function pass(seconds: number, { silent = false } = {}) {
    for (let left = seconds; left > 0; left -= STEP_SECONDS) {
      if (!silent) await page.evaluate('Promise.all(phone.requests)');
      await jump(Math.min(left, STEP_SECONDS));
    }
  }

  const screenIsAwake = () => page.evaluate<boolean>('phone.wakeLocks > 0');

  return {
    jump,
    pass,
    screenIsAwake,

    /** Waits for the open exercise's timer to run, then lets that long pass. */
    async work(seconds: number, options?: { silent: boolean }) {
      await expect.poll(screenIsAwake, 'The timer runs').toBe(true);
      await pass(seconds, options);
    },

    /** What a student does in the phone's settings. */
    async moveDate(milliseconds: number) {
      await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + milliseconds);
    },
  };
}

export type DrivenClock = Awaited<ReturnType<typeof driveClock>>;
