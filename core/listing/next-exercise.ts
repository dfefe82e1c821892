import type { ExerciseSummary } from '@/core/schemas/exercise';

import { DEFAULT_SORT, sortExercises } from './sorts';

/** The lesson's easiest exercise not yet done that is at least as hard, else any not done. */
export function nextInLesson<T extends ExerciseSummary>(
  current: ExerciseSummary,
  lessonExercises: T[],
  isDone: (exerciseId: string) => boolean,
): T | undefined {
  const remaining = lessonExercises.filter(({ id }) => id !== current.id && !isDone(id));
  const easiestFirst = sortExercises(remaining, DEFAULT_SORT).sort(
    (a, b) => a.complexityRank - b.complexityRank,
  );
  return (
    easiestFirst.find(({ complexityRank }) => complexityRank >= current.complexityRank) ??
    easiestFirst[0]
  );
}

/** The next one still to do in a handout's order, going round to those that were skipped. */
export function nextInHandout(
  currentId: string,
  exerciseIds: string[],
  isDone: (exerciseId: string) => boolean,
): string | undefined {
  const after = exerciseIds.slice(exerciseIds.indexOf(currentId) + 1);
  return [...after, ...exerciseIds].find((id) => id !== currentId && !isDone(id));
}
