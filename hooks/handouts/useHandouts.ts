import { inOrderOf } from '@/core/listing/sorts';
import type { Exercise } from '@/core/schemas/exercise';
import type { Handout } from '@/core/schemas/handout';
import type { Grade } from '@/core/schemas/school';
import { useAccount } from '@/hooks/account/AccountProvider';
import { usePublishedIds, useSubjects } from '@/hooks/catalogue/useLessons';
import { joinLoads, type Load, useLoad } from '@/hooks/useLoad';
import { handoutExercisesQuery } from '@/lib/queries/exercises';
import { handoutQuery, handoutsQuery } from '@/lib/queries/handouts';

interface OpenedHandout {
  handout: Handout;
  exercises: Exercise[];
}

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

/** A handout with the exercises that it shows, in order. Null if it is not there. */
export function useHandout(id: string | undefined): Load<OpenedHandout | null> {
  const account = useAccount();
  const load = useLoad(handoutQuery(account, id ?? ''), id !== undefined);
  const ids = load.data?.exerciseIds ?? [];
  const published = useLoad(handoutExercisesQuery(account, id ?? '', ids), Boolean(load.data));
  if (load.data === null) return { ...load, data: null };

  return joinLoads(load, published, (handout, found) => {
    // As on the handout's row, an exercise since moved to another grade is left out.
    const ofGrade = found.filter(({ grade }) => grade === handout?.grade);
    return handout && { handout, exercises: inOrderOf(ids, ofGrade) };
  });
}
