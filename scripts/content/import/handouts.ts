import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

import { handoutItemIdOf, handoutItemSchema, handoutSchema } from '@/core/schemas/handout';
import { parseDocument } from '@/functions/documents';
import type { HandoutEntry } from '@/scripts/content/catalogue';

import { saveFigures } from './figures';
import { type Outcome, skip, writes } from './outcome';
import { type ImportRun, planPublication, receiptOf, receiptSchema } from './receipt';

export async function importHandout(run: ImportRun, entry: HandoutEntry): Promise<Outcome> {
  const { db, ownerUid } = run;
  const { id, fields, figures } = entry;
  const { exerciseIds, ...written } = fields;
  const reference = db.doc(`handouts/${id}`);
  const receiptReference = receiptOf(db, 'handout', id);

  const taken = await db.runTransaction(async (transaction) => {
    const handout = parseDocument(handoutSchema, await transaction.get(reference));
    const receipt = parseDocument(receiptSchema, await transaction.get(receiptReference));
    const items = await transaction.get(db.collection('handoutItems').where('handoutId', '==', id));
    const storedIds = items.docs
      .map((item) => handoutItemSchema.parse(item.data()))
      .sort((a, b) => a.position - b.position)
      .map(({ exerciseId }) => exerciseId);
    const stored = handout && { ...handout, exerciseIds: storedIds };
    const { step, published, receiptAt } = planPublication(run, fields, stored, receipt);
    if (step.result === 'skipped') return step;

    const version = (handout?.version ?? 0) + (writes(step) ? 1 : 0);
    if (writes(step)) {
      const exercises = exerciseIds.map((exerciseId) => db.doc(`exercises/${exerciseId}`));
      const missing = (await transaction.getAll(...exercises)).find(({ exists }) => !exists);
      if (missing) return skip(`its exercise ${missing.id} is not in the project`);

      await saveFigures(run, figures, [written.intro]);
      const birth = !handout && { id, ownerUid, createdAt: FieldValue.serverTimestamp() };
      transaction.set(reference, { ...birth, ...written, published, version }, { merge: true });
      const dropped = items.docs.filter((item) => !exerciseIds.includes(item.get('exerciseId')));
      for (const { ref } of dropped) transaction.delete(ref);
      exerciseIds.forEach((exerciseId, position) => {
        const item = db.doc(`handoutItems/${handoutItemIdOf(id, exerciseId)}`);
        transaction.set(item, { handoutId: id, exerciseId, position });
      });
    }
    if (!isDeepStrictEqual(receipt, receiptAt(version))) {
      transaction.set(receiptReference, receiptAt(version));
    }
    return step;
  });
  return { kind: 'handout', id, ...taken };
}
