import { fetchExercise, fetchExercises, fetchLessonExercises } from '@/lib/firebase/catalogue';

import {
  exerciseKeyOf,
  findInLists,
  keepExercise,
  keepExercises,
  LISTS,
  restoreExercise,
  restoreExercises,
  restoreList,
} from './exercise-copies';
import { queryWithCopy, type Sources } from './stored-query';

export function lessonExercisesQuery(sources: Sources, lessonId: string) {
  const key = [LISTS, 'lesson', lessonId];
  return queryWithCopy(key, () => fetchLessonExercises(sources.server, lessonId), {
    restore: () => restoreList(sources, key.join(':')),
    keep: (exercises) => keepExercises(sources, exercises, key.join(':')),
  });
}

/** Those of the ids that are published, in no set order. Offline, those that the phone has. */
export function chosenExercisesQuery(sources: Sources, ids: string[]) {
  const key = [LISTS, 'chosen', ...[...ids].sort()];
  return queryWithCopy(key, () => fetchExercises(sources.server, ids), {
    async restore() {
      const stored = (await restoreExercises(sources, ids)).filter((copy) => !!copy);
      return stored.length > 0 ? stored : undefined;
    },
    keep: (exercises) => keepExercises(sources, exercises),
  });
}

/** Shown at once from its list. Null if it is not there. */
export function exerciseQuery(sources: Sources, id: string) {
  return {
    ...queryWithCopy(exerciseKeyOf(id), () => fetchExercise(sources.server, id), {
      restore: () => restoreExercise(sources, id),
      keep: (exercise) => keepExercise(sources, id, exercise),
    }),
    initialData: () => findInLists(sources, id),
  };
}
