import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import type { Exercise } from '@/core/schemas/exercise';
import { earnedSolutionSchema } from '@/core/schemas/solution';
import { decideUnlock, storedSeconds, unlockSecondsOf } from '@/core/unlock-rule';
import { studentCallable } from '@/functions/callable';
import { type Caller, transactAs } from '@/functions/caller';
import { readPublishedExercise } from '@/functions/published-exercise';

import { ownAttempt } from './own-attempt';

export const unlockSolution = studentCallable('unlockSolution', async ({ exerciseId }, caller) => {
  const [exercise, stored] = await Promise.all([
    readPublishedExercise(caller.db, exerciseId),
    caller.db.doc(`solutions/${exerciseId}`).get(),
  ]);
  if (!stored.exists || stored.get('status') === 'draft') return { state: 'unavailable' };

  const secondsToGo = await unlockIfEarned(caller, exercise);
  if (secondsToGo > 0) {
    return { state: 'locked', secondsToGo, unlockSeconds: unlockSecondsOf(exercise) };
  }
  return {
    state: 'unlocked',
    solution: earnedSolutionSchema.parse(stored.data()),
    attempt: await ownAttempt(caller, exerciseId).read(),
  };
});

/** Returns the seconds still to go: none once the attempt is unlocked, now or before. */
function unlockIfEarned(caller: Caller, exercise: Exercise): Promise<number> {
  const { db, uid } = caller;
  const attempt = ownAttempt(caller, exercise.id);
  return transactAs('student', caller, async (transaction, user) => {
    const stored = await attempt.read(transaction);
    if (stored.unlockedAt) return 0;

    const quota = await transaction.get(db.doc(`quotas/${uid}`));
    const spentUntil: Timestamp | undefined = quota.get('spentUntil');
    const decision = decideUnlock({
      workedSeconds: storedSeconds(stored),
      unlockSeconds: unlockSecondsOf(exercise),
      spentUntil: spentUntil?.toMillis() ?? user.createdAt,
      now: Date.now(),
    });
    if (decision.state === 'locked') return decision.secondsToGo;

    const spent = { spentUntil: Timestamp.fromMillis(decision.spentUntil) };
    transaction.set(quota.ref, spent, { merge: true });
    attempt.write(transaction, { unlockedAt: FieldValue.serverTimestamp() });
    return 0;
  });
}
