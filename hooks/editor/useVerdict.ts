import { t } from 'i18next';

import type { WholeExercise } from '@/core/editor/exercise-form';
import { verdictOn } from '@/core/editor/solution-form';

import { useWrite } from './useWrite';

/** Takes what was on the screen at the tap, so that a retry cannot verify a later text. */
export function useVerdict(leave?: () => void) {
  return useWrite(async (server, { exercise, solution }: WholeExercise) => {
    if (!solution) return undefined;
    await server.call('saveSolution', verdictOn(exercise, solution));
    return t('editor:verify.done');
  }, leave);
}
