import type { Exercise } from '@/core/schemas/exercise';
import {
  fetchExercise,
  fetchLessonExercises,
  fetchPublishedExercises,
} from '@/lib/firebase/catalogue';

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
import { watchCounts } from './exercise-counts';
import type { Sources } from './sources';
import { queryWithCopy } from './stored-query';

async function readList(sources: Sources, reading: Promise<Exercise[]>) {
  const withLatestCounts = watchCounts(sources);
  return (await reading).map(withLatestCounts);
}

async function readExercise(sources: Sources, id: string) {
  const withLatestCounts = watchCounts(sources);
  const exercise = await fetchExercise(sources.server, id);
  return exercise && withLatestCounts(exercise);
}

/** Restored whole or not at all, since its exercises are counted. */
function wholeListCopy(sources: Sources, key: string[]) {
  const name = key.join(':');
  return {
    restore: () => restoreList(sources, name),
    keep: (exercises: Exercise[]) => keepExercises(sources, exercises, name),
  };
}

export function lessonExercisesQuery(sources: Sources, lessonId: string) {
  const key = [LISTS, 'lesson', lessonId];
  const fetch = () => readList(sources, fetchLessonExercises(sources.server, lessonId));
  return queryWithCopy(key, fetch, wholeListCopy(sources, key));
}

/** The published ones, in no set order. */
export function handoutExercisesQuery(sources: Sources, handoutId: string, ids: string[]) {
  const key = [LISTS, 'handout', handoutId];
  const fetch = () => readList(sources, fetchPublishedExercises(sources.server, ids));
  return queryWithCopy([...key, ...ids], fetch, wholeListCopy(sources, key));
}

/** Those of the ids that are published, in no set order. Offline, those that the phone has. */
export function chosenExercisesQuery(sources: Sources, ids: string[]) {
  const key = [LISTS, 'chosen', ...[...ids].sort()];
  return queryWithCopy(key, () => readList(sources, fetchPublishedExercises(sources.server, ids)), {
    async restore() {
      const stored = (await restoreExercises(sources, ids)).filter((copy) => !!copy);
      return stored.length > 0 ? stored : undefined;
    },
    async keep(exercises) {
      const withdrawn = ids.filter((id) => !exercises.some((each) => each.id === id));
      await keepExercises(sources, exercises);
      for (const id of withdrawn) await keepExercise(sources, id, null);
    },
  });
}

/** Shown at once from its list. Null if it is not there. */
export function exerciseQuery(sources: Sources, id: string) {
  return {
    ...queryWithCopy(exerciseKeyOf(id), () => readExercise(sources, id), {
      restore: () => restoreExercise(sources, id),
      keep: (exercise) => keepExercise(sources, id, exercise),
    }),
    initialData: () => findInLists(sources, id),
  };
}
