import { z } from 'zod';

import { LIMITS } from '@/core/limits';
import {
  ANSWER_KEY_STATUSES,
  answerKeyStatusSchema,
  COMPLEXITIES,
  complexitySchema,
  type ExerciseSummary,
  relevanceSchema,
} from '@/core/schemas/exercise';

/** An empty list lets everything through. */
export const filtersSchema = z.strictObject({
  complexities: z.array(complexitySchema).max(COMPLEXITIES.length).default([]),
  minRelevance: relevanceSchema.default(LIMITS.relevance.min),
  answerKeyStatuses: z.array(answerKeyStatusSchema).max(ANSWER_KEY_STATUSES.length).default([]),
});
export type Filters = z.infer<typeof filtersSchema>;

export const NO_FILTERS: Filters = filtersSchema.parse({});

type Filterable = Pick<ExerciseSummary, 'complexity' | 'relevance' | 'answerKeyStatus'>;

export function filterExercises<T extends Filterable>(exercises: T[], filters: Filters): T[] {
  const admits = <V>(chosen: V[], value: V) => chosen.length === 0 || chosen.includes(value);
  return exercises.filter(
    (exercise) =>
      exercise.relevance >= filters.minRelevance &&
      admits(filters.complexities, exercise.complexity) &&
      admits(filters.answerKeyStatuses, exercise.answerKeyStatus),
  );
}

export function countActiveFilters(filters: Filters): number {
  const byRelevance = filters.minRelevance > NO_FILTERS.minRelevance ? 1 : 0;
  return filters.complexities.length + byRelevance + filters.answerKeyStatuses.length;
}
