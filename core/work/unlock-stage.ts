import type { ExerciseSummary } from '@/core/schemas/exercise';
import { unlockSecondsOf } from '@/core/unlock-rule';

import type { Progress } from './progress';

/** 'earned' is the time reached, with the solution still to come from the server. */
export type UnlockStage = 'no-solution' | 'counting' | 'in-preparation' | 'earned' | 'unlocked';

export function hasSolutionToGive(exercise: ExerciseSummary): boolean {
  return exercise.answerKeyStatus !== 'none' && !exercise.solutionIsDraft;
}

export function unlockStageOf(
  exercise: ExerciseSummary,
  { seconds, unlocked }: Pick<Progress, 'seconds' | 'unlocked'>,
): { stage: UnlockStage; secondsLeft: number } {
  if (unlocked) return { stage: 'unlocked', secondsLeft: 0 };
  const secondsLeft = Math.max(0, unlockSecondsOf(exercise) - seconds);
  if (exercise.answerKeyStatus === 'none') return { stage: 'no-solution', secondsLeft };
  if (secondsLeft > 0) return { stage: 'counting', secondsLeft };
  return { stage: exercise.solutionIsDraft ? 'in-preparation' : 'earned', secondsLeft };
}
