import { keepPreviousData } from '@tanstack/react-query';

import { inOrderOf } from '@/core/listing/sorts';
import type { Exercise } from '@/core/schemas/exercise';
import { useAccount } from '@/hooks/account/AccountProvider';
import { type Load, useLoad } from '@/hooks/useLoad';
import { chosenExercisesQuery } from '@/lib/queries/exercises';

/** The published exercises among these ids, in the order given. Offline, those on the phone. */
export function useChosenExercises(ids: string[]): Load<Exercise[]> {
  const query = { ...chosenExercisesQuery(useAccount(), ids), placeholderData: keepPreviousData };
  const load = useLoad(query, ids.length > 0);
  const found = ids.length > 0 ? load.data : [];
  return { ...load, data: found && inOrderOf(ids, found) };
}
