import { asFailure } from '@/core/failure';
import { type EarnedSolution, earnedSolutionSchema } from '@/core/schemas/solution';

import { type Sources, storedQuery } from './stored-query';

const storedSchema = earnedSolutionSchema.nullable();

/** Null while the server has none to give. */
export function solutionQuery({ storage, server, queries }: Sources, exerciseId: string) {
  const key = ['solution', exerciseId];
  return storedQuery(storage.earned, key, storedSchema, async () => {
    const answer = await server.call('unlockSolution', { exerciseId }).catch((error: unknown) => {
      if (asFailure(error).kind !== 'not-found') throw error;
    });
    if (answer?.state === 'unlocked') return answer.solution;
    // An editor may have taken it back. What was earned stays, without its label.
    const earned = queries.getQueryData<EarnedSolution | null>(key);
    return earned ? { ...earned, status: 'pending' as const } : null;
  });
}

export function keepSolution(sources: Sources, exerciseId: string, solution: EarnedSolution) {
  const { queryKey } = solutionQuery(sources, exerciseId);
  sources.queries.setQueryData(queryKey, solution);
  return sources.storage.earned.write(queryKey.join(':'), solution);
}
