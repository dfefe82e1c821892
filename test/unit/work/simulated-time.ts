import { setImmediate as settle } from 'node:timers/promises';

import type { Clock } from '@/core/work/clock';

const MORNING = Date.UTC(2027, 0, 8, 6);

export type SimulatedTime = ReturnType<typeof simulateTime>;

/** The true time, which the phones and the server share. */
export function simulateTime() {
  const events: { at: number; run(): void }[] = [];
  let elapsed = 0;

  const clock: Clock = {
    now: () => MORNING + Math.floor(elapsed),
    elapsed: () => elapsed,
    after(milliseconds, run) {
      const event = { at: elapsed + milliseconds, run };
      events.splice(events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
      return () => void (event.run = () => {});
    },
  };

  return {
    ...clock,

    async pass(milliseconds: number) {
      const end = elapsed + milliseconds;
      await settle();
      while (events[0]?.at <= end) {
        const { at, run } = events.shift()!;
        elapsed = Math.max(elapsed, at);
        run();
        await settle();
      }
      elapsed = end;
    },

    /** Nothing runs meanwhile: what was due runs late. */
    freezeFor: (milliseconds: number) => void (elapsed += milliseconds),
  };
}
