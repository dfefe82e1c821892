import type { ExerciseSummary } from '@/core/schemas/exercise';

export const SORTS = [
  'relevant',
  'newest',
  'viewed',
  'completed',
  'complex',
  'liked',
  'shared',
] as const;
export type Sort = (typeof SORTS)[number];

export const DEFAULT_SORT: Sort = 'relevant';

const SORTED_FIELD = {
  relevant: 'relevance',
  newest: 'createdAt',
  viewed: 'viewCount',
  completed: 'completedCount',
  complex: 'complexityRank',
  liked: 'likeCount',
  shared: 'shareCount',
} as const satisfies Record<Sort, keyof ExerciseSummary>;

type Sortable = Pick<ExerciseSummary, (typeof SORTED_FIELD)[Sort] | 'id'>;

/** Highest first, ties newest first. The id settles the rest, so that pages never overlap. */
export function sortExercises<T extends Sortable>(exercises: T[], sort: Sort): T[] {
  const field = SORTED_FIELD[sort];
  return [...exercises].sort(
    (a, b) => b[field] - a[field] || b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1),
  );
}

/** Those of the ids that were found, in the ids' order. */
export function inOrderOf<T extends { id: string }>(ids: string[], found: T[]): T[] {
  return ids.flatMap((id) => found.find((each) => each.id === id) ?? []);
}
