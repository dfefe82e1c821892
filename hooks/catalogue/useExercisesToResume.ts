import type { Grade } from '@/core/schemas/school';
import { idsToResume, type Work } from '@/core/work/progress';
import { useWork } from '@/hooks/work/useWork';

import { useChosenExercises } from './useChosenExercises';
import { usePublishedIds } from './useLessons';

const MOST_SHOWN = 6;

/** A selector runs several times a render, and this one goes through every attempt. */
const startedIn = new WeakMap<Work, string[]>();

function startedIds(work: Work): string[] {
  const ids = startedIn.get(work) ?? idsToResume(work);
  startedIn.set(work, ids);
  return ids;
}

export function useExercisesToResume(grade: Grade) {
  const published = usePublishedIds(grade).data;
  const ids = useWork((work) =>
    startedIds(work)
      .filter((id) => published?.has(id))
      .slice(0, MOST_SHOWN),
  );
  return useChosenExercises(ids);
}
