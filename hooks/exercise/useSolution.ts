import { useAccount } from '@/hooks/account/AccountProvider';
import { joinLoads, useLoad } from '@/hooks/useLoad';
import { exerciseQuery } from '@/lib/queries/exercises';
import { solutionQuery } from '@/lib/queries/solutions';

/** Null if the exercise is not there; its solution is null until earned. A correction shows. */
export function useSolution(id: string) {
  const account = useAccount();
  const found = useLoad(exerciseQuery(account, id));
  const earned = useLoad({ ...solutionQuery(account, id), staleTime: 0 });
  if (found.data === null) return { ...found, data: null };
  return joinLoads(found, earned, (exercise, solution) => exercise && { exercise, solution });
}
