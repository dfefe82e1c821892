import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { exerciseSchema } from '@/core/schemas/exercise';
import { resourceSchema } from '@/core/schemas/resource';
import { solutionSchema } from '@/core/schemas/solution';
import { parseDocument } from '@/functions/documents';
import type { ExerciseEntry } from '@/scripts/content/catalogue';

import { receiptOf, receiptSchema } from './receipt';

export type Stored = Awaited<ReturnType<typeof readStored>>[number]['stored'];

/** What the project holds of one lesson's exercises, in five requests however many they are. */
export async function readStored(db: Firestore, entries: ExerciseEntry[]) {
  if (entries.length === 0) return [];
  async function readEach<T>(schema: z.ZodType<T>, referenceTo: (id: string) => DocumentReference) {
    const found = await db.getAll(...entries.map(({ id }) => referenceTo(id)));
    return found.map((snapshot) => parseDocument(schema, snapshot));
  }
  // A lesson's ids share a prefix, so one range covers them, where `in` would stop at thirty.
  const ids = entries.map(({ id }) => id).sort();
  const [exercises, solutions, exerciseReceipts, solutionReceipts, inRange] = await Promise.all([
    readEach(exerciseSchema, (id) => db.doc(`exercises/${id}`)),
    readEach(solutionSchema, (id) => db.doc(`solutions/${id}`)),
    readEach(receiptSchema, (id) => receiptOf(db, 'exercise', id)),
    readEach(receiptSchema, (id) => receiptOf(db, 'solution', id)),
    db.collection('resources').orderBy('exerciseId').startAt(ids[0]).endAt(ids.at(-1)).get(),
  ]);
  const allResources = inRange.docs
    .map((resource) => resourceSchema.parse(resource.data()))
    .sort((a, b) => a.position - b.position);

  return entries.map((entry, index) => {
    const exercise = exercises[index];
    const resources = allResources
      .filter(({ exerciseId }) => exerciseId === entry.id)
      .map(({ type, title, url }) => ({ type, title, url }));
    const stored = {
      exercise: exercise ? { ...exercise, resources } : null,
      solution: solutions[index] ?? null,
      exerciseReceipt: exerciseReceipts[index] ?? null,
      solutionReceipt: solutionReceipts[index] ?? null,
    };
    return { entry, stored };
  });
}
