import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { renderMarkup } from '@/core/markup/render';
import { idSchema, ownerSchema } from '@/core/schemas/fields';
import { Problem } from '@/scripts/runner/problem';

/** Resources and handout items have no owner of their own: they follow their parent. */
export const OWNED_KINDS = ['subject', 'lesson', 'exercise', 'solution', 'handout', 'figure'];

const ownerOf = (document: DocumentSnapshot) => ownerSchema.parse(document.get('ownerUid'));

/** Null finds what deleted accounts left behind. */
export async function findOwnedBy(db: Firestore, ownerUid: string | null) {
  const queries = OWNED_KINDS.map((kind) =>
    db.collection(`${kind}s`).where('ownerUid', '==', ownerUid).select('ownerUid').get(),
  );
  return (await Promise.all(queries)).flatMap((found) => found.docs);
}

/** An exercise with its solution and figures, and apart from them those that a colleague made. */
export async function findExerciseParts(db: Firestore, id: string) {
  const paths = [`exercises/${id}`, `solutions/${id}`];
  const [exercise, solution] = idSchema.safeParse(id).success
    ? await db.getAll(...paths.map((path) => db.doc(path)))
    : [];
  if (!exercise?.exists || !solution) throw new Problem(`No exercise has the id "${id}".`);

  const texts = [exercise.get('statement'), exercise.get('instructions'), solution.get('text')];
  const figureIds = new Set(texts.flatMap((text = '') => renderMarkup(text).figureIds));
  const figures = await Promise.all(
    [...figureIds].map((figureId) => db.doc(`figures/${figureId}`).get()),
  );
  const parts = [exercise, solution, ...figures].filter((part) => part.exists);
  const follows = (part: DocumentSnapshot) => [null, ownerOf(exercise)].includes(ownerOf(part));
  return { own: parts.filter(follows), colleagues: parts.filter((part) => !follows(part)) };
}

export function notOwnedBy(documents: DocumentSnapshot[], ownerUid: string) {
  return documents.filter((document) => ownerOf(document) !== ownerUid);
}

/** One write, so that no exercise ends up apart from its solution. */
export async function giveTo(db: Firestore, documents: DocumentSnapshot[], ownerUid: string) {
  const batch = db.batch();
  for (const { ref } of documents) batch.update(ref, { ownerUid });
  await batch.commit();
}
