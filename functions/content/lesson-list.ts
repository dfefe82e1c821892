import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { Exercise } from '@/core/schemas/exercise';

/** Puts the exercise in its lesson's list or takes it out. Either fails if the lesson has gone. */
export function listInLesson(
  db: Firestore,
  transaction: Transaction,
  { id, lessonId, published }: Pick<Exercise, 'id' | 'lessonId' | 'published'>,
) {
  transaction.update(db.doc(`lessons/${lessonId}`), {
    exerciseIds: published ? FieldValue.arrayUnion(id) : FieldValue.arrayRemove(id),
  });
}
