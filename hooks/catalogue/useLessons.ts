import { useMemo } from 'react';

import { summariseSubjects } from '@/core/listing/lessons';
import type { Grade } from '@/core/schemas/school';
import { useAccount } from '@/hooks/account/AccountProvider';
import { joinLoads, type Load, useLoad } from '@/hooks/useLoad';
import { lessonQuery, lessonsQuery, subjectsQuery } from '@/lib/queries/catalogue';

export function useLessons(grade: Grade, freshness?: { staleTime: number }) {
  return useLoad({ ...lessonsQuery(useAccount(), grade), ...freshness });
}

export function useLesson(id: string | undefined) {
  return useLoad(lessonQuery(useAccount(), id ?? ''), id !== undefined);
}

export function useSubjects(grade: Grade) {
  return joinLoads(useLoad(subjectsQuery(useAccount())), useLessons(grade), summariseSubjects);
}

/** The ids of the grade's published exercises, which its lessons hold. */
export function usePublishedIds(grade: Grade): Load<Set<string>> {
  const { data: lessons, ...load } = useLessons(grade);
  const data = useMemo(
    () => lessons && new Set(lessons.flatMap((each) => each.exerciseIds)),
    [lessons],
  );
  return { ...load, data };
}
