import { LIMITS } from '@/core/limits';
import { DAY } from '@/core/time';
import { emptyEmulators } from '@/test/support/admin';
import { createExercise, createLesson, createStudent } from '@/test/support/data';

import { call, outcome } from './call';

let student: { uid: string };

const search = (text: string, listing = {}) =>
  call(student, 'searchExercises', { grade: 11, text, ...listing });

beforeEach(async () => {
  await emptyEmulators();
  student = await createStudent();
});

test('a hit holds its card, its lesson and why it matched, and no other text', async () => {
  const { id } = await createExercise({
    title: 'Bissap',
    statement: String.raw`On ajoute $\ce{H2O}$.`,
    instructions: 'Pense au baobab.',
    solution: { text: 'Le baobab contient H2O.' },
  });
  const answer = await search('h2o');
  expect(answer.hits).toEqual([
    {
      exercise: expect.objectContaining({ id, answerKeyStatus: 'verified' }),
      title: [{ text: 'Bissap', matched: false }],
      lessonTitle: [{ text: 'Dérivation', matched: false }],
      excerpt: [
        { text: 'On ajoute ', matched: false },
        { text: 'H₂O', matched: true },
        { text: '.', matched: false },
      ],
    },
  ]);
  expect(JSON.stringify(answer)).not.toContain('baobab');
});

test('a solution, an unpublished exercise and another grade are not searched', async () => {
  await createExercise({ solution: { text: 'Un baobab.' } });
  await createExercise({ title: 'Un baobab', published: false });
  await createExercise({ title: 'Un baobab', grade: 12 });
  expect(await search('baobab')).toEqual({ hits: [], total: 0, hasMore: false, tallies: [] });
  expect((await search('baobab', { grade: 12 })).total).toBe(1);
});

test('a query is refused from one character past the limit', async () => {
  const outcomeAt = (length: number) =>
    outcome(student, 'searchExercises', { grade: 11, text: 'a'.repeat(length) });
  expect(await outcomeAt(LIMITS.searchLength)).toBe('ok');
  expect(await outcomeAt(LIMITS.searchLength + 1)).toBe('invalid-input');
});

test('a sort by a count brings up at once an exercise from past the first page', async () => {
  const { id: lessonId } = await createLesson({ grade: 10 });
  for (let at = 0; at < 25; at += 1) {
    await createExercise({ id: `e${at}`, lessonId, createdAt: at, updatedAt: Date.now() - DAY });
  }
  const firstBy = async (sort: string) =>
    (await search('tangente', { grade: 10, sort })).hits[0].exercise.id;
  expect(await firstBy('viewed')).toBe('e24');

  await call(student, 'recordView', { exerciseId: 'e0' });
  expect(await firstBy('viewed')).toBe('e0');
  await call(student, 'setLiked', { exerciseId: 'e1', liked: true });
  expect(await firstBy('liked')).toBe('e1');
  await call(student, 'setDone', { exerciseId: 'e2', done: true });
  expect(await firstBy('completed')).toBe('e2');
  await call(student, 'recordShare', { exerciseId: 'e3', shareId: 'once' });
  expect(await firstBy('shared')).toBe('e3');
});
