import type { Grade } from '@/core/schemas/school';
import { idsToResume } from '@/core/work/progress';
import { useWork } from '@/hooks/work/useWork';

import { useChosenExercises } from './useChosenExercises';
import { usePublishedIds } from './useLessons';

const MOST_SHOWN = 6;

export function useExercisesToResume(grade: Grade) {
  const published = usePublishedIds(grade).data;
  const ids = useWork((work) =>
    idsToResume(work)
      .filter((id) => published?.has(id))
      .slice(0, MOST_SHOWN),
  );
  return useChosenExercises(ids);
}
