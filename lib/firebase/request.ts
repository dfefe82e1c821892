import { Failure } from '@/core/failure';
import { SECOND } from '@/core/time';
import { connection, noteOutcome } from '@/lib/connection';
import { reportCrash } from '@/lib/crash-reports/crash-reports';

import { toFailure } from './to-failure';

const SLOW_AFTER = 4 * SECOND;
const DEADLINE = 20 * SECOND;

function countSlowRequests(change: number): void {
  connection.setState(({ slowRequests }) => ({ slowRequests: slowRequests + change }));
}

/**
 * Every request goes through here: it ends in time, with its result or a `Failure`.
 * The SDK cannot abort, so a write that missed the deadline may still land.
 */
export async function request<T>(
  send: (isGivenUp: () => boolean) => Promise<T>,
  destination?: { toFunctions: boolean },
): Promise<T> {
  let slow = false;
  let ended = false;
  const timers = [
    setTimeout(() => {
      slow = true;
      countSlowRequests(+1);
    }, SLOW_AFTER),
  ];
  const deadline = new Promise<never>((_, reject) => {
    timers.push(setTimeout(() => reject(new Failure('unreachable')), DEADLINE));
  });

  try {
    const result = await Promise.race([send(() => ended), deadline]);
    noteOutcome(true, destination);
    return result;
  } catch (error) {
    const failure = toFailure(error);
    noteOutcome(failure.kind !== 'unreachable', destination);
    if (failure.kind === 'unexpected') reportCrash(failure.cause);
    throw failure;
  } finally {
    ended = true;
    timers.forEach(clearTimeout);
    if (slow) countSlowRequests(-1);
  }
}
