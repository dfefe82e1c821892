import type { Grade } from '@/core/schemas/school';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useChosenExercises } from '@/hooks/catalogue/useChosenExercises';
import { usePublishedIds, useSubjects } from '@/hooks/catalogue/useLessons';
import { joinLoads, useLoad } from '@/hooks/useLoad';
import { handoutQuery, handoutsQuery } from '@/lib/queries/handouts';

/** A grade's handouts, newest first, each with its published exercises only. */
export function useHandouts(grade: Grade, most?: number) {
  const handouts = useLoad(handoutsQuery(useAccount(), grade, most));
  return joinLoads(handouts, usePublishedIds(grade), (all, published) =>
    all
      .map((each) => ({ ...each, exerciseIds: each.exerciseIds.filter((id) => published.has(id)) }))
      .filter(({ exerciseIds }) => exerciseIds.length > 0),
  );
}

export function useHandoutsBySubject(grade: Grade) {
  return joinLoads(useSubjects(grade), useHandouts(grade), (subjects, all) =>
    subjects
      .map(({ id }) => ({ subjectId: id, handouts: all.filter((each) => each.subjectId === id) }))
      .filter(({ handouts }) => handouts.length > 0),
  );
}

/** Null if it is not there. */
export function useHandout(id: string) {
  const load = useLoad(handoutQuery(useAccount(), id));
  const chosen = useChosenExercises(load.data?.exerciseIds ?? []);
  return joinLoads(load, chosen, (handout, exercises) => handout && { handout, exercises });
}
