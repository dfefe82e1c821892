import { lessonSchema } from '@/core/schemas/lesson';
import { SUBJECT_IDS, type SubjectId } from '@/core/schemas/school';
import { parseDocument } from '@/functions/documents';
import type { LessonEntry } from '@/scripts/content/catalogue';

import { type Outcome, writes } from './outcome';
import { digestOf, type ImportRun, planText, receiptOf, receiptSchema } from './receipt';

export function importSubject({ db, ownerUid }: ImportRun, id: SubjectId): Promise<Outcome> {
  const reference = db.doc(`subjects/${id}`);
  return db.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(reference);
    const order = SUBJECT_IDS.indexOf(id) + 1;
    if (!exists) transaction.create(reference, { id, name: id, order, ownerUid });
    return { kind: 'subject', id, result: exists ? 'unchanged' : 'created' };
  });
}

export function importLesson(run: ImportRun, { id, fields }: LessonEntry): Promise<Outcome> {
  const { db, ownerUid } = run;
  const reference = db.doc(`lessons/${id}`);
  const receiptReference = receiptOf(db, 'lesson', id);
  return db.runTransaction(async (transaction) => {
    const stored = parseDocument(lessonSchema, await transaction.get(reference));
    const receipt = parseDocument(receiptSchema, await transaction.get(receiptReference));
    const step = planText(ownerUid, fields, stored, receipt);
    if (writes(step)) {
      const lesson = stored ? fields : { ...fields, id, ownerUid, exerciseIds: [] };
      transaction.set(reference, lesson, { merge: true });
    }
    const digest = digestOf(fields);
    if (step.result !== 'skipped' && receipt?.digest !== digest) {
      transaction.set(receiptReference, { digest });
    }
    return { kind: 'lesson', id, ...step };
  });
}
