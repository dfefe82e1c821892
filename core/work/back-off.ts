import { MINUTE, SECOND } from '@/core/time';

import type { Clock } from './clock';

const FIRST_DELAY = 2 * SECOND;
/** A try that reaches a failing server is paid for; one made offline is not. */
const LONGEST_DELAY = { offline: 30 * SECOND, failing: 5 * MINUTE };

export function nextDelay(last: number, cause: keyof typeof LONGEST_DELAY): number {
  return Math.min(Math.max(last * 2, FIRST_DELAY), LONGEST_DELAY[cause]);
}

/** Requests on which the server failed. Each rests ever longer, while the others go. */
export function createRests(clock: Clock) {
  const rests = new Map<string, { delay: number; until: number }>();
  return {
    begin(request: string): void {
      const delay = nextDelay(rests.get(request)?.delay ?? 0, 'failing');
      rests.set(request, { delay, until: clock.elapsed() + delay });
    },
    holds: (request: string) => clock.elapsed() < (rests.get(request)?.until ?? 0),
    ends: () => [...rests.values()].map(({ until }) => until),
    forget: (request: string) => void rests.delete(request),
    forgetAll: () => rests.clear(),
  };
}
