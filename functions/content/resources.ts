import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { ExerciseInput } from '@/core/schemas/exercise';
import { type Resource, resourceSchema } from '@/core/schemas/resource';

/** Resources change only with their exercise, so a lock on the exercise covers this read. */
export async function readResources(db: Firestore, exerciseId: string): Promise<Resource[]> {
  const found = await db.collection('resources').where('exerciseId', '==', exerciseId).get();
  return found.docs
    .map((resource) => resourceSchema.parse(resource.data()))
    .sort((a, b) => a.position - b.position);
}

export function replaceResources(
  db: Firestore,
  transaction: Transaction,
  exerciseId: string,
  stored: Resource[],
  wanted: ExerciseInput['resources'],
) {
  const resources = wanted.map((resource, position) => ({
    ...resource,
    id: `${exerciseId}_${position}`,
    exerciseId,
    position,
  }));
  const dropped = stored.filter(({ id }) => !resources.some((kept) => kept.id === id));
  for (const { id } of dropped) transaction.delete(db.doc(`resources/${id}`));
  for (const resource of resources) transaction.set(db.doc(`resources/${resource.id}`), resource);
}
