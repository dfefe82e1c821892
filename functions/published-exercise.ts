import type { Firestore } from 'firebase-admin/firestore';

import { Failure } from '@/core/failure';
import { type Exercise, exerciseSchema } from '@/core/schemas/exercise';

import { parseDocument } from './documents';

/** Takes no lock: a class that opens one exercise together would wait on each other's. */
export async function readPublishedExercise(db: Firestore, id: string): Promise<Exercise> {
  const exercise = parseDocument(exerciseSchema, await db.doc(`exercises/${id}`).get());
  if (!exercise?.published) throw new Failure('not-found');
  return exercise;
}
