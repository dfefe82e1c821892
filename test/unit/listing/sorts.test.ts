import { inOrderOf, sortExercises, SORTS } from '@/core/listing/sorts';
import { sampleExercise } from '@/test/support/sample-exercise';

import { idsOf } from './samples';

test.each([
  ['relevant', 'relevance'],
  ['viewed', 'viewCount'],
  ['completed', 'completedCount'],
  ['complex', 'complexityRank'],
  ['liked', 'likeCount'],
  ['shared', 'shareCount'],
] as const)('"%s" puts the highest %s first, and ties newest first', (sort, field) => {
  const exercises = [
    sampleExercise('low', { [field]: 1, createdAt: 40 }),
    sampleExercise('tied-early', { [field]: 2, createdAt: 20 }),
    sampleExercise('high', { [field]: 4, createdAt: 10 }),
    sampleExercise('tied-late', { [field]: 2, createdAt: 30 }),
  ];
  expect(idsOf(sortExercises(exercises, sort))).toEqual(['high', 'tied-late', 'tied-early', 'low']);
});

test('"newest" looks at nothing but the date', () => {
  const exercises = [
    sampleExercise('old', { createdAt: 9, relevance: 5, likeCount: 50 }),
    sampleExercise('new', { createdAt: 100 }),
    sampleExercise('between', { createdAt: 20 }),
  ];
  expect(idsOf(sortExercises(exercises, 'newest'))).toEqual(['new', 'between', 'old']);
});

test.each(SORTS)('"%s" orders a full tie one way, and leaves its input as it was', (sort) => {
  for (const ids of ['cab', 'bca', 'abc']) {
    const exercises = [...ids].map((id) => sampleExercise(id));
    expect(idsOf(sortExercises(exercises, sort))).toEqual(['a', 'b', 'c']);
    expect(idsOf(exercises)).toEqual([...ids]);
  }
});

test('chosen exercises follow their ids, less those not found', () => {
  expect(idsOf(inOrderOf(['b', 'gone', 'a'], [sampleExercise('a'), sampleExercise('b')]))).toEqual([
    'b',
    'a',
  ]);
});
