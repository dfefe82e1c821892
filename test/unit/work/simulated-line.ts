import { Failure } from '@/core/failure';
import { SECOND } from '@/core/time';
import type { Clock } from '@/core/work/clock';
import type { WorkServer } from '@/core/work/deliveries';

import type { ModelServer } from './model-server';

const DEADLINE = 20 * SECOND;

/** When a request reaches the server, and when and how it ends for the phone. */
const FATES = {
  answered: { arrivals: [40], end: 80 },
  slow: { arrivals: [2 * SECOND], end: 12 * SECOND },
  repeated: { arrivals: [40, 35 * SECOND], end: 80 },
  cut: { arrivals: [], end: 5, failure: 'unreachable' },
  lost: { arrivals: [], end: DEADLINE, failure: 'unreachable' },
  late: { arrivals: [50 * SECOND], end: DEADLINE, failure: 'unreachable' },
  'reply lost': { arrivals: [40], end: SECOND, failure: 'unreachable' },
  crashed: { arrivals: [], end: 80, failure: 'unexpected' },
  denied: { arrivals: [], end: 80, failure: 'not-allowed' },
} as const;
export type Fate = keyof typeof FATES;

/** One phone's way to the server. Requests are named like `recordView tangente`. */
export function createLine(server: ModelServer, time: Clock) {
  const line = {
    requests: [] as string[],
    fateOf: (_request: string): Fate => 'answered',
    connect,
  };

  /** A request that has left arrives even if the app, and so its clock, has been killed. */
  function connect(appClock: Clock): WorkServer {
    function carry(request: string, apply: () => unknown) {
      line.requests.push(request);
      const fate = FATES[line.fateOf(request)];
      let answer: Promise<unknown>;
      for (const delay of fate.arrivals) {
        time.after(delay, () => (answer = (async () => apply())()).catch(() => {}));
      }
      return new Promise((resolve, reject) =>
        appClock.after(fate.end, () =>
          'failure' in fate ? reject(new Failure(fate.failure)) : resolve(answer),
        ),
      );
    }

    return {
      call: (name, input) => carry(`${name} ${input.exerciseId}`, () => server.call(name, input)),
      saveSeconds: (id, sent) => carry(`seconds ${id}`, () => server.saveSeconds(id, sent)),
      fetchAttempts: (after) => carry('attempts', () => server.fetchAttempts(after)),
    };
  }

  return line;
}
