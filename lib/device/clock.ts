import type { Clock } from '@/core/work/clock';

export const deviceClock: Clock = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  after(milliseconds, run) {
    const timer = setTimeout(() => run(), milliseconds);
    return () => clearTimeout(timer);
  },
};
