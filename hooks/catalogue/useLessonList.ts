import { useMemo, useState } from 'react';

import { filterExercises, type Filters, NO_FILTERS } from '@/core/listing/filters';
import { DEFAULT_SORT, sortExercises } from '@/core/listing/sorts';
import type { Exercise } from '@/core/schemas/exercise';
import { useAccount } from '@/hooks/account/AccountProvider';
import { type Load, useLoad } from '@/hooks/useLoad';
import { lessonExercisesQuery } from '@/lib/queries/exercises';

export function useLessonExercises(
  lessonId: string,
  wanted = true,
  freshness?: { staleTime: number },
): Load<Exercise[]> {
  const query = { ...lessonExercisesQuery(useAccount(), lessonId), ...freshness };
  const { data: read, ...load } = useLoad(query, wanted);
  // An exercise read again since may have moved to another lesson.
  const data = useMemo(() => read?.filter((each) => each.lessonId === lessonId), [read, lessonId]);
  return { ...load, data };
}

/** One lesson's exercises, read once. Filters and sorts then cost no request. */
export function useLessonList(lessonId: string) {
  const all = useLessonExercises(lessonId);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useState(DEFAULT_SORT);

  const shown = useMemo(
    () => sortExercises(filterExercises(all.data ?? [], filters), sort),
    [all.data, filters, sort],
  );
  const countWith = (draft: Filters) => all.data && filterExercises(all.data, draft).length;

  return {
    all,
    total: all.data?.length ?? 0,
    shown,
    controls: { filters, setFilters, sort, setSort, countWith },
  };
}
