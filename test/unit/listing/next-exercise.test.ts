import { nextInHandout, nextInLesson } from '@/core/listing/next-exercise';
import { sampleExercise } from '@/test/support/sample-exercise';

import { among } from './samples';

test('a lesson climbs from the current complexity, then returns to what is easier', () => {
  const current = sampleExercise('current', { complexity: 'medium', relevance: 5 });
  const exercises = [
    sampleExercise('advanced', { complexity: 'advanced', relevance: 5 }),
    sampleExercise('easy'),
    sampleExercise('medium', { complexity: 'medium' }),
    current,
    sampleExercise('hard', { complexity: 'hard' }),
    sampleExercise('medium-relevant', { complexity: 'medium', relevance: 4 }),
  ];
  const order = ['medium-relevant', 'medium', 'hard', 'advanced', 'easy'];
  const offered = [0, 1, 2, 3, 4, 5].map(
    (count) => nextInLesson(current, exercises, among(order.slice(0, count)))?.id,
  );
  expect(offered).toEqual([...order, undefined]);
});

test.each([
  ['the one that follows', 'b', '', 'c'],
  ['not one that is done', 'b', 'c', 'd'],
  ['one that was skipped, after the last', 'd', 'a', 'b'],
  ['the first not done, for an exercise that left it', 'x', 'a', 'b'],
  ['never the current one', 'b', 'acd', undefined],
])('next in a handout is %s', (_, current, done, expected) => {
  expect(nextInHandout(current, [...'abcd'], among([...done]))).toBe(expected);
});
