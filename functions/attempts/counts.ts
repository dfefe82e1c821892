import { type DocumentData, FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { Marked } from '@/core/callables';
import { Failure } from '@/core/failure';
import type { Attempt } from '@/core/schemas/attempt';
import { type Counts, countsSchema } from '@/core/schemas/exercise';
import { type Caller, transactAs } from '@/functions/caller';
import { ifDocumentGone } from '@/functions/documents';
import { readPublishedExercise } from '@/functions/published-exercise';

import { ownAttempt } from './own-attempt';

/**
 * Moves one of an exercise's counts by what `record` returns, in the transaction in which `record`
 * writes the caller's own proof of it.
 */
export async function moveCount(
  caller: Caller,
  { exerciseId, count }: { exerciseId: string; count: keyof Counts },
  record: (transaction: Transaction) => Promise<number>,
): Promise<Marked> {
  const { db } = caller;
  const reference = db.doc(`exercises/${exerciseId}`);
  await readPublishedExercise(db, exerciseId);

  await transactAs('student', caller, async (transaction) => {
    const step = await record(transaction);
    if (step === 0) return;
    transaction.update(reference, {
      [count]: FieldValue.increment(step),
      countedAt: FieldValue.serverTimestamp(),
    });
  }).catch(ifDocumentGone(new Failure('not-found')));

  const [attempt, exercise] = await Promise.all([
    ownAttempt(caller, exerciseId).read(),
    reference.get(),
  ]);
  return { attempt, counts: countsSchema.parse(exercise.data()) };
}

/** The fields to write to the attempt and how they move the count; null to change nothing. */
type Change = { fields: DocumentData; step: number } | null;

export function markAttempt(
  caller: Caller,
  target: { exerciseId: string; count: keyof Counts },
  changeOf: (attempt: Attempt) => Change,
): Promise<Marked> {
  const attempt = ownAttempt(caller, target.exerciseId);
  return moveCount(caller, target, async (transaction) => {
    const change = changeOf(await attempt.read(transaction));
    if (change) attempt.write(transaction, change.fields);
    return change?.step ?? 0;
  });
}
