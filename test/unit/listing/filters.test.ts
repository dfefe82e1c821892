import { countActiveFilters, filterExercises, filtersSchema } from '@/core/listing/filters';
import { sampleExercise } from '@/test/support/sample-exercise';

import { idsOf } from './samples';

const exercises = [
  sampleExercise('a', { complexity: 'easy', relevance: 1, answerKeyStatus: 'verified' }),
  sampleExercise('b', { complexity: 'medium', relevance: 3, answerKeyStatus: 'none' }),
  sampleExercise('c', { complexity: 'hard', relevance: 2, answerKeyStatus: 'verified' }),
  sampleExercise('d', { complexity: 'hard', relevance: 5, answerKeyStatus: 'pending' }),
  sampleExercise('e', { complexity: 'advanced', relevance: 4, answerKeyStatus: 'verified' }),
];

test.each([
  [{}, 'abcde', 0],
  [{ minRelevance: 1 }, 'abcde', 0],
  [{ complexities: ['medium', 'hard'] }, 'bcd', 2],
  [{ minRelevance: 3 }, 'bde', 1],
  [{ answerKeyStatuses: ['verified'] }, 'ace', 1],
  [{ answerKeyStatuses: ['pending', 'none'] }, 'bd', 2],
  [{ complexities: ['hard'], answerKeyStatuses: ['verified'] }, 'c', 2],
  [{ complexities: ['hard'], answerKeyStatuses: ['verified'], minRelevance: 3 }, '', 3],
])('%j lets "%s" through and counts as %i', (chosen, expected, active) => {
  const filters = filtersSchema.parse(chosen);
  expect(idsOf(filterExercises(exercises, filters)).join('')).toBe(expected);
  expect(countActiveFilters(filters)).toBe(active);
});

test.each([{ complexities: ['extreme'] }, { minRelevance: 6 }, { minRelevance: 2.5 }, { x: 1 }])(
  '%j is refused',
  (chosen) => expect(filtersSchema.safeParse(chosen).success).toBe(false),
);
