import { useMemo, useState } from 'react';

import { filterExercises, type Filters, NO_FILTERS } from '@/core/listing/filters';
import { DEFAULT_SORT, sortExercises } from '@/core/listing/sorts';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useLoad } from '@/hooks/useLoad';
import { lessonExercisesQuery } from '@/lib/queries/exercises';

/** One lesson's exercises, read once. Filters and sorts then cost no request. */
export function useLessonList(lessonId: string) {
  const all = useLoad(lessonExercisesQuery(useAccount(), lessonId));
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useState(DEFAULT_SORT);

  // An exercise read again since may have moved to another lesson.
  const inLesson = useMemo(
    () => all.data?.filter((each) => each.lessonId === lessonId) ?? [],
    [all.data, lessonId],
  );
  const shown = useMemo(
    () => sortExercises(filterExercises(inLesson, filters), sort),
    [inLesson, filters, sort],
  );
  const countWith = (draft: Filters) => filterExercises(inLesson, draft).length;

  return {
    all,
    total: inLesson.length,
    shown,
    controls: { filters, setFilters, sort, setSort, countWith },
  };
}
