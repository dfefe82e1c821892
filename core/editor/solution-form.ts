import { z } from 'zod';

import type { AnswerKeyStatus } from '@/core/schemas/exercise';
import {
  type Solution,
  SOLUTION_STATUSES,
  type SolutionInput,
  solutionInputSchema,
} from '@/core/schemas/solution';

import type { WholeExercise } from './exercise-form';
import type { FormModel } from './form-values';

const shape = z.object({
  exerciseId: z.string(),
  baseVersion: z.int(),
  text: z.string(),
  status: z.enum(SOLUTION_STATUSES),
});
export type SolutionValues = z.infer<typeof shape>;

export const SOLUTION_FORM: FormModel<SolutionValues, SolutionInput> = {
  name: 'solution',
  shape,
  rules: solutionInputSchema.required({ baseVersion: true }),
};

export function solutionValuesOf(exerciseId: string, stored?: Solution | null): SolutionValues {
  const { text = '', status = 'pending', version = 0 } = stored ?? {};
  return { exerciseId, baseVersion: version, text, status };
}

/** A verdict holds for the statement and the solution that were read, and for no others. */
export function voidsVerdict(stored: WholeExercise | null, statement: string, text: string) {
  if (stored?.solution?.status !== 'verified') return false;
  return stored.exercise.statement !== statement || stored.solution.text !== text;
}

type Standing = Pick<SolutionValues, 'status' | 'baseVersion'>;

/**
 * A new statement returns its solution to pending, as a version of its own. Typed text moves on
 * to that version, unless the text that it started from has changed too.
 */
export function afterVoidedVerdict(typed: Standing, read: SolutionValues, now: Solution | null) {
  const follows = now?.text === read.text && typed.baseVersion === read.baseVersion;
  return {
    status: typed.status === 'verified' ? 'pending' : typed.status,
    baseVersion: follows ? now.version : typed.baseVersion,
  } satisfies Standing;
}

/** What the exercise will say of its solution once the form is saved. */
export function answerKeyAfter({ text, status }: SolutionValues, voided: boolean): AnswerKeyStatus {
  if (!text.trim()) return 'none';
  return status === 'verified' && !voided ? 'verified' : 'pending';
}

/** Names the versions that were read, so that the server refuses it if either has changed. */
export function verdictOn(exercise: { version: number }, solution: Solution): SolutionInput {
  const { exerciseId, text, version: baseVersion } = solution;
  return { exerciseId, text, baseVersion, status: 'verified', exerciseVersion: exercise.version };
}
