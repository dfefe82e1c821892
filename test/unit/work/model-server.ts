import { CALLABLES, type CallableName } from '@/core/callables';
import { Failure } from '@/core/failure';
import { type Attempt, attemptSchema } from '@/core/schemas/attempt';
import type { Counts } from '@/core/schemas/exercise';
import { DAY, utcDay } from '@/core/time';
import { decideUnlock, storedSeconds } from '@/core/unlock-rule';
import type { Clock } from '@/core/work/clock';

export const UNLOCK_SECONDS = 120;
export const EXERCISE_IDS = ['tangente', 'pendule', 'dosage'] as const;
const SOLUTION = { text: 'On trouve six.', status: 'verified' };

export type ModelServer = ReturnType<typeof createModelServer>;

/** One student's side of Firestore and the functions, around the real unlock rule. */
export function createModelServer(clock: Clock) {
  const newExercise = () => ({
    published: true,
    hasSolution: true,
    unlockSeconds: UNLOCK_SECONDS,
    counts: { viewCount: 0, completedCount: 0, likeCount: 0, shareCount: 0 },
  });
  const exercises = Object.fromEntries(EXERCISE_IDS.map((id) => [id, newExercise()]));
  const attempts: Record<string, Attempt> = {};
  const allowance = { spentUntil: clock.now() - DAY };
  const shareIds = new Set<string>();

  const attemptAt = (id: string) => attempts[id] ?? attemptSchema.parse({});
  const write = (id: string, fields: Partial<Attempt>) =>
    (attempts[id] = { ...attemptAt(id), ...fields, updatedAt: clock.now() });

  function count(id: string, name: keyof Counts, step: number, fields?: Partial<Attempt>) {
    if (fields) write(id, fields);
    exercises[id].counts[name] += step;
    return { attempt: attemptAt(id), counts: exercises[id].counts };
  }

  const functions = {
    recordView(id, { lastViewDay }) {
      const today = utcDay(clock.now());
      return count(id, 'viewCount', Number(lastViewDay !== today), { lastViewDay: today });
    },
    setLiked(id, { liked: was = false, likedStamp = 0 }, { liked, stamp }) {
      if (stamp < likedStamp) return count(id, 'likeCount', 0);
      return count(id, 'likeCount', Number(liked) - Number(was), { liked, likedStamp: stamp });
    },
    setDone(id, { completedAt, doneStamp = 0 }, { done, stamp }) {
      if (stamp < doneStamp) return count(id, 'completedCount', 0);
      const fields = { completedAt: done ? clock.now() : null, doneStamp: stamp };
      return count(id, 'completedCount', Number(done) - Number(!!completedAt), fields);
    },
    recordShare(id, _attempt, { shareId }) {
      const isNew = !shareIds.has(shareId);
      shareIds.add(shareId);
      return count(id, 'shareCount', Number(isNew));
    },
    unlockSolution(id, attempt) {
      const { hasSolution, unlockSeconds } = exercises[id];
      if (!hasSolution) return { state: 'unavailable' };
      if (!attempt.unlockedAt) {
        const claim = { workedSeconds: storedSeconds(attempt), unlockSeconds, now: clock.now() };
        const decision = decideUnlock({ ...claim, ...allowance });
        if (decision.state === 'locked') return { ...decision, unlockSeconds };
        allowance.spentUntil = decision.spentUntil;
        write(id, { unlockedAt: clock.now() });
      }
      return { state: 'unlocked', solution: SOLUTION, attempt: attemptAt(id) };
    },
  };

  return {
    exercises,
    attempts,
    allowance,
    secondsOf: (id: string) => storedSeconds(attemptAt(id)),

    call(name: CallableName, request: unknown) {
      const input = CALLABLES[name].input.parse(request);
      const id = input.exerciseId;
      if (!exercises[id].published) throw new Failure('not-found');
      return CALLABLES[name].output.parse(functions[name](id, attemptAt(id), input));
    },

    saveSeconds(id: string, { deviceId, own, total }) {
      const { secondsSpent, secondsByDevice } = attemptAt(id);
      const device = { [deviceId]: Math.max(secondsByDevice[deviceId] ?? 0, own) };
      write(id, {
        secondsSpent: Math.max(secondsSpent, total),
        secondsByDevice: { ...secondsByDevice, ...device },
      });
    },

    fetchAttempts: (after: number) =>
      Object.fromEntries(Object.entries(attempts).filter(([, each]) => each.updatedAt > after)),
  };
}
