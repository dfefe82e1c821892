import { renderMarkup } from '@/core/markup/render';
import { exerciseSchema } from '@/core/schemas/exercise';
import { generateCatalogue } from '@/test/bench/catalogue';

const [small, large] = [600, 6_000].map((size) => generateCatalogue({ grade: 11, size }));

test('generated grades differ in size, and not in the lessons that are measured', () => {
  expect([small.exercises.length, large.exercises.length]).toEqual([600, 6_000]);
  expect(large.lessons).toHaveLength(small.lessons.length);
  const sizes = Object.values(large.measured).map((lesson) => lesson.exerciseIds.length);
  expect(sizes).toEqual([30, 50, 500]);
  expect(large.exercises.slice(0, 580)).toEqual(small.exercises.slice(0, 580));
  expect(large.solutions).toHaveLength(580);
});

test('generated exercises could have been published by an editor', () => {
  const sample = large.exercises.filter((_, at) => at % 100 === 0);
  expect(sample.map((exercise) => exerciseSchema.parse(exercise))).toEqual(sample);
  const texts = [...sample.map((exercise) => exercise.statement), large.solutions[0].text];
  expect(texts.flatMap((text) => renderMarkup(text).problems)).toEqual([]);
});
