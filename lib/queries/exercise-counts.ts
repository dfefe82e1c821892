import type { Counts, Exercise } from '@/core/schemas/exercise';

import { findKnown, keepExercise } from './exercise-copies';
import type { Sources } from './sources';

const COUNTS = 'counts';

/** The counts as the student's own view, like or mark left them. */
export async function keepCounts(sources: Sources, id: string, counts: Counts): Promise<void> {
  sources.queries.setQueryData([COUNTS, id], counts);
  const known = await findKnown(sources, id);
  if (known) await keepExercise(sources, id, { ...known, ...counts });
}

/** Called before a read, so that its answer cannot undo the counts that overtake it. */
export function watchCounts({ queries }: Sources): (exercise: Exercise) => Exercise {
  const before = new Set(queries.getQueriesData({ queryKey: [COUNTS] }).map(([, each]) => each));
  return (exercise) => {
    const counts = queries.getQueryData<Counts>([COUNTS, exercise.id]);
    return before.has(counts) ? exercise : { ...exercise, ...counts };
  };
}
