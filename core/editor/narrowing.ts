import type { Exercise } from '@/core/schemas/exercise';
import { SOLUTION_STATUSES } from '@/core/schemas/solution';

export const SOLUTION_STATES = ['none', ...SOLUTION_STATUSES] as const;
export type SolutionState = (typeof SOLUTION_STATES)[number];

/** Unlike a student, an editor tells a draft from a solution that waits for its verdict. */
export function solutionStateOf(exercise: Exercise): SolutionState {
  return exercise.solutionIsDraft ? 'draft' : exercise.answerKeyStatus;
}

/** What a list is narrowed by. Whatever is left out narrows nothing. */
export interface Narrowing extends Partial<
  Pick<Exercise, 'subjectId' | 'grade' | 'lessonId' | 'published' | 'title'>
> {
  solution?: SolutionState;
  ownerUid?: string;
}

const FIELDS_OF_STATE: Record<SolutionState, Partial<Exercise>> = {
  none: { answerKeyStatus: 'none' },
  draft: { solutionIsDraft: true },
  pending: { answerKeyStatus: 'pending', solutionIsDraft: false },
  verified: { answerKeyStatus: 'verified' },
};

/** The stored fields that a narrowing fixes, with their values. The title is not among them. */
export function fixedFields({ title, solution, ...fields }: Narrowing): [string, unknown][] {
  return Object.entries({ ...fields, ...(solution && FIELDS_OF_STATE[solution]) }).filter(
    ([, value]) => value !== undefined,
  );
}

export function isNarrowed(narrowing: Narrowing): boolean {
  return fixedFields(narrowing).length > 0 || !!narrowing.title?.trim();
}
