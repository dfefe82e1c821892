import { asFailure } from '@/core/failure';
import { type EarnedSolution, earnedSolutionSchema } from '@/core/schemas/solution';

import { keepAsEarned } from './exercise-copies';
import type { Sources } from './sources';
import { queryWithCopy } from './stored-query';

const keyOf = (exerciseId: string) => ['solution', exerciseId];
const nameOf = (exerciseId: string) => `solution:${exerciseId}`;

async function fetchSolution({ server, queries }: Sources, exerciseId: string) {
  const answer = await server.call('unlockSolution', { exerciseId }).catch((error: unknown) => {
    if (asFailure(error).kind !== 'not-found') throw error;
  });
  if (answer?.state === 'unlocked') return answer.solution;
  const earned = queries.getQueryData<EarnedSolution | null>(keyOf(exerciseId)) ?? null;
  // An editor may have taken it back. What was earned stays, without its label.
  return earned && answer?.state !== 'locked' ? { ...earned, status: 'pending' as const } : earned;
}

async function store(sources: Sources, exerciseId: string, solution: EarnedSolution | null) {
  if (!solution) return;
  await sources.storage.earned.write(nameOf(exerciseId), solution);
  await keepAsEarned(sources, exerciseId);
}

/** Null while the server has none to give, which is not worth storing. */
export function solutionQuery(sources: Sources, exerciseId: string) {
  const { earned } = sources.storage;
  return queryWithCopy(keyOf(exerciseId), () => fetchSolution(sources, exerciseId), {
    restore: () => earned.read(nameOf(exerciseId), earnedSolutionSchema),
    keep: (solution) => store(sources, exerciseId, solution),
  });
}

export function keepSolution(sources: Sources, exerciseId: string, solution: EarnedSolution) {
  sources.queries.setQueryData(keyOf(exerciseId), solution);
  return store(sources, exerciseId, solution);
}
