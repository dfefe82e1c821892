import type { Call, Marked } from '@/core/callables';
import type { Counts } from '@/core/schemas/exercise';
import type { EarnedSolution } from '@/core/schemas/solution';
import { SECOND } from '@/core/time';

import type { Clock } from './clock';
import type { AttemptsById } from './known-attempts';
import type { Outbox } from './outbox';
import { hasUnsentSeconds, type OutboxEntry, ownSeconds } from './outbox-entry';
import { secondsWorked } from './progress';

export interface WorkServer {
  call: Call;
  saveSeconds(
    exerciseId: string,
    seconds: { deviceId: string; own: number; total: number },
  ): Promise<void>;
  fetchAttempts(changedAfter: number): Promise<AttemptsById>;
}

export interface DeliveryParts {
  outbox: Outbox;
  server: WorkServer;
  clock: Clock;
  onCounts(exerciseId: string, counts: Counts): void;
  onSolution(exerciseId: string, solution: EarnedSolution): Promise<void>;
  /** The server's answer shows that the phone's copy of the exercise is out of date. */
  onOutdated(exerciseId: string): void;
}

export interface Delivery {
  /** Resolves to 'later' when the request is to be made again. */
  send(): Promise<void | 'later'>;
  /** Takes what was sent off the entry, leaving what the student changed meanwhile. */
  clear(entry: OutboxEntry): Partial<OutboxEntry>;
}

type Plan = (parts: DeliveryParts, exerciseId: string, entry: OutboxEntry) => Delivery[];

const seconds: Plan = ({ outbox, server }, exerciseId, entry) => {
  if (!hasUnsentSeconds(entry)) return [];
  const own = ownSeconds(entry);
  const total = secondsWorked(outbox.store.getState(), exerciseId);
  return [
    {
      send: () => server.saveSeconds(exerciseId, { deviceId: entry.deviceId, own, total }),
      clear: () => ({ sentSeconds: own }),
    },
  ];
};

const unlock: Plan = (parts, exerciseId, entry) => {
  const { outbox, server, clock } = parts;
  const work = outbox.store.getState();
  if (entry.unlockSeconds === undefined) return [];
  const earned =
    work.attempts[exerciseId]?.unlockedAt || secondsWorked(work, exerciseId) >= entry.unlockSeconds;
  const tooSoon = clock.elapsed() < (work.askAgainAt[exerciseId] ?? 0);
  if (!earned || tooSoon || hasUnsentSeconds(entry)) return [];

  async function send(): Promise<void | 'later'> {
    const answer = await server.call('unlockSolution', { exerciseId });
    if (answer.state === 'unavailable') return parts.onOutdated(exerciseId);
    if (answer.state === 'unlocked') {
      await parts.onSolution(exerciseId, answer.solution);
      return outbox.learnAttempts({ [exerciseId]: answer.attempt });
    }
    if (answer.unlockSeconds > secondsWorked(work, exerciseId)) {
      outbox.wantSolution(exerciseId, answer.unlockSeconds);
      parts.onOutdated(exerciseId);
    } else {
      const at = clock.elapsed() + answer.secondsToGo * SECOND;
      outbox.store.setState(({ askAgainAt }) => ({
        askAgainAt: { ...askAgainAt, [exerciseId]: at },
      }));
      // The wait is the allowance's, or else the server lacks seconds that it once refused.
      outbox.change(exerciseId, () => ({ sentSeconds: 0 }));
    }
    return 'later';
  }

  return [{ send, clear: () => ({ unlockSeconds: undefined }) }];
};

function learn({ outbox, onCounts }: DeliveryParts, exerciseId: string) {
  return ({ attempt, counts }: Marked) => {
    onCounts(exerciseId, counts);
    return outbox.learnAttempts({ [exerciseId]: attempt });
  };
}

const view: Plan = (parts, exerciseId, { viewed }) => {
  if (!viewed) return [];
  return [
    {
      send: () => parts.server.call('recordView', { exerciseId }).then(learn(parts, exerciseId)),
      clear: () => ({ viewed: undefined }),
    },
  ];
};

function mark(name: 'liked' | 'done'): Plan {
  return (parts, exerciseId, entry) => {
    if (!entry[name]) return [];
    const { value, stamp } = entry[name];
    const call = () =>
      name === 'liked'
        ? parts.server.call('setLiked', { exerciseId, liked: value, stamp })
        : parts.server.call('setDone', { exerciseId, done: value, stamp });
    return [
      {
        send: () => call().then(learn(parts, exerciseId)),
        clear: (latest) => (latest[name]?.stamp === stamp ? { [name]: undefined } : {}),
      },
    ];
  };
}

const shares: Plan = (parts, exerciseId, entry) =>
  entry.shareIds.map((shareId) => ({
    send: () =>
      parts.server.call('recordShare', { exerciseId, shareId }).then(learn(parts, exerciseId)),
    clear: ({ shareIds }) => ({ shareIds: shareIds.filter((id) => id !== shareId) }),
  }));

/** The requests that an entry calls for, most awaited first. Each is safe to repeat. */
export const DELIVERY_PLANS = {
  seconds,
  unlock,
  view,
  done: mark('done'),
  liked: mark('liked'),
  shares,
};
