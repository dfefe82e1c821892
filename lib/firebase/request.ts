import { Failure } from '@/core/failure';
import { SECOND } from '@/core/time';
import { connection } from '@/lib/connection';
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
export async function request<T>(send: () => Promise<T>): Promise<T> {
  let slow = false;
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
    const result = await Promise.race([send(), deadline]);
    connection.setState({ offline: false });
    return result;
  } catch (error) {
    const failure = toFailure(error);
    connection.setState({ offline: failure.kind === 'unreachable' });
    if (failure.kind === 'unexpected') reportCrash(failure.cause);
    throw failure;
  } finally {
    timers.forEach(clearTimeout);
    if (slow) countSlowRequests(-1);
  }
}
