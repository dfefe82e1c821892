import { inOrderOf, sortExercises, SORTS } from '@/core/listing/sorts';

import { exercise, idsOf } from './samples';

test.each([
  ['relevant', 'relevance'],
  ['viewed', 'viewCount'],
  ['completed', 'completedCount'],
  ['complex', 'complexityRank'],
  ['liked', 'likeCount'],
  ['shared', 'shareCount'],
] as const)('"%s" puts the highest %s first, and ties newest first', (sort, field) => {
  const exercises = [
    exercise('low', { [field]: 1, createdAt: 40 }),
    exercise('tied-early', { [field]: 2, createdAt: 20 }),
    exercise('high', { [field]: 4, createdAt: 10 }),
    exercise('tied-late', { [field]: 2, createdAt: 30 }),
  ];
  expect(idsOf(sortExercises(exercises, sort))).toEqual(['high', 'tied-late', 'tied-early', 'low']);
});

test('"newest" looks at nothing but the date', () => {
  const exercises = [
    exercise('old', { createdAt: 9, relevance: 5, likeCount: 50 }),
    exercise('new', { createdAt: 100 }),
    exercise('between', { createdAt: 20 }),
  ];
  expect(idsOf(sortExercises(exercises, 'newest'))).toEqual(['new', 'between', 'old']);
});

test.each(SORTS)('"%s" orders a full tie one way, and leaves its input as it was', (sort) => {
  for (const ids of ['cab', 'bca', 'abc']) {
    const exercises = [...ids].map((id) => exercise(id));
    expect(idsOf(sortExercises(exercises, sort))).toEqual(['a', 'b', 'c']);
    expect(idsOf(exercises)).toEqual([...ids]);
  }
});

test('chosen exercises follow their ids, less those not found', () => {
  expect(idsOf(inOrderOf(['b', 'gone', 'a'], [exercise('a'), exercise('b')]))).toEqual(['b', 'a']);
});
