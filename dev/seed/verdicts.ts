import type { WriteBatch } from 'firebase-admin/firestore';

import type { Solution } from '@/core/schemas/solution';
import { answerKeyFields, solutionStatusFields } from '@/functions/content/solution-status';
import type { ExerciseEntry } from '@/scripts/content/catalogue';
import type { Outcome } from '@/scripts/content/import/outcome';
import type { ImportRun } from '@/scripts/content/import/receipt';

/** Any save of the solution in the console drops `sampleStatus`, which marks a made-up verdict. */
export function setSampleVerdict(
  { db, ownerUid }: ImportRun,
  batch: WriteBatch,
  id: string,
  status: Solution['status'],
) {
  const verdict = { ...solutionStatusFields(status, ownerUid), sampleStatus: status };
  batch.update(db.doc(`solutions/${id}`), verdict);
  batch.update(db.doc(`exercises/${id}`), answerKeyFields(status));
}

/** The import leaves a verified solution alone, but a made-up verdict must not hold a file back. */
export async function despiteSampleVerdicts(
  run: ImportRun,
  exercises: ExerciseEntry[],
  runImport: () => Promise<Outcome[]>,
) {
  const { docs } = await run.db.collection('solutions').get();
  const samples = docs.filter((stored) => stored.get('sampleStatus') === stored.get('status'));
  async function setEach(solutions: typeof samples, status?: Solution['status']) {
    const batch = run.db.batch();
    for (const one of solutions) setSampleVerdict(run, batch, one.id, status ?? one.get('status'));
    await batch.commit();
  }

  const outdated = samples.filter((stored) =>
    exercises.some(
      ({ id, solution }) => id === stored.id && solution && solution !== stored.get('text'),
    ),
  );
  await setEach(outdated, 'pending');
  const outcomes = await runImport();
  const changedIds = outcomes.filter(({ result }) => result === 'changed').map(({ id }) => id);
  await setEach(samples.filter((one) => outdated.includes(one) || changedIds.includes(one.id)));
  return outcomes;
}
