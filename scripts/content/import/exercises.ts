import { isDeepStrictEqual } from 'node:util';

import { exerciseInputSchema } from '@/core/schemas/exercise';
import { solutionInputSchema } from '@/core/schemas/solution';
import { saveExercise } from '@/functions/content/save-exercise';
import { saveSolution } from '@/functions/content/save-solution';
import type { ExerciseEntry } from '@/scripts/content/catalogue';

import { saveFigures } from './figures';
import { type Outcome, skip, skipIfRefused, type Step, writes } from './outcome';
import { digestOf, type ImportRun, planPublication, planText, receiptOf } from './receipt';
import type { Stored } from './stored-exercises';

function planSolution({ ownerUid }: ImportRun, text: string, stored: Stored): Step {
  const step = planText(ownerUid, { text }, stored.solution, stored.solutionReceipt);
  const status = stored.solution?.status ?? 'pending';
  return writes(step) && status !== 'pending' ? skip(`marked ${status} in the console`) : step;
}

/** Whether the file changes statement and solution together, and only the statement could follow. */
function wouldOutrunSolution(run: ImportRun, { fields, solution }: ExerciseEntry, stored: Stored) {
  if (!solution || !stored.exercise || stored.exercise.statement === fields.statement) return false;
  const isNew = digestOf({ text: solution }) !== stored.solutionReceipt?.digest;
  return isNew && planSolution(run, solution, stored).result === 'skipped';
}

async function importStatement(
  run: ImportRun,
  entry: ExerciseEntry,
  stored: Stored,
): Promise<Step> {
  const { id, fields, figures } = entry;
  const { exercise, exerciseReceipt } = stored;
  const { step, published, receiptAt } = planPublication(run, fields, exercise, exerciseReceipt);
  if (step.result === 'skipped') return step;
  if (wouldOutrunSolution(run, entry, stored)) return skip('its new solution cannot be imported');

  let version = exercise?.version ?? 0;
  if (writes(step)) {
    const input = exerciseInputSchema.parse({ ...fields, id, published, baseVersion: version });
    await saveFigures(run, figures, [fields.statement, fields.instructions]);
    ({ version } = await saveExercise(run.db, run.ownerUid, input));
  }
  if (!isDeepStrictEqual(exerciseReceipt, receiptAt(version))) {
    await receiptOf(run.db, 'exercise', id).set(receiptAt(version));
  }
  const losesVerdict =
    exercise?.answerKeyStatus === 'verified' && exercise.statement !== fields.statement;
  return losesVerdict ? { ...step, note: 'its solution must be verified again' } : step;
}

async function importSolution(run: ImportRun, entry: ExerciseEntry, stored: Stored): Promise<Step> {
  const { id, solution: text, figures } = entry;
  if (!text) return skip('no longer in the file, and the import deletes nothing');
  const step = planSolution(run, text, stored);
  if (writes(step)) {
    const baseVersion = stored.solution?.version;
    const input = solutionInputSchema.parse({
      exerciseId: id,
      text,
      status: 'pending',
      baseVersion,
    });
    await saveFigures(run, figures, [text]);
    await saveSolution(run.db, run.ownerUid, input);
  }
  const digest = digestOf({ text });
  if (step.result !== 'skipped' && stored.solutionReceipt?.digest !== digest) {
    await receiptOf(run.db, 'solution', id).set({ digest });
  }
  return step;
}

/** Imports an exercise, then its solution if the statement that it answers is the one in place. */
export async function importExercise(
  run: ImportRun,
  entry: ExerciseEntry,
  stored: Stored,
): Promise<Outcome[]> {
  const { id, fields, solution } = entry;
  const step = await importStatement(run, entry, stored).catch(skipIfRefused);
  const outcome: Outcome = { kind: 'exercise', id, ...step };
  if (!solution && !stored.solutionReceipt) return [outcome];

  const inPlace = step.result !== 'skipped' || stored.exercise?.statement === fields.statement;
  const solutionStep =
    !inPlace && solution && writes(planSolution(run, solution, stored))
      ? skip('its statement was not imported')
      : await importSolution(run, entry, stored).catch(skipIfRefused);
  return [outcome, { kind: 'solution', id, ...solutionStep }];
}
