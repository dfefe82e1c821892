import { FieldValue, Query } from 'firebase-admin/firestore';

import { searchInputSchema } from '@/core/schemas/search';
import { DAY, MINUTE } from '@/core/time';
import { LiveIndex } from '@/functions/search/live-index';
import { searchGrade } from '@/functions/search/search-grade';
import { generateCatalogue, loadCatalogue } from '@/test/bench/catalogue';
import { db, emptyEmulators } from '@/test/support/admin';
import { createExercise, createLesson } from '@/test/support/data';

let live: LiveIndex;

const search = (text: string) => searchGrade(live, searchInputSchema.parse({ grade: 11, text }));
const idsFor = async (text: string) => (await search(text)).hits.map((hit) => hit.exercise.id);
const save = (id: string, fields: object) =>
  db.doc(`exercises/${id}`).update({ ...fields, updatedAt: FieldValue.serverTimestamp() });

/** Its place is on the second page, where reading the hits again cannot see a change. */
const LAST = 'e0';

beforeEach(async () => {
  await emptyEmulators();
  await createLesson({ id: 'lesson', title: 'Dérivation' });
  for (let at = 0; at < 23; at += 1) {
    const dates = { createdAt: at, updatedAt: Date.now() - DAY };
    await createExercise({ id: `e${at}`, lessonId: 'lesson', title: 'Tangente', ...dates });
  }
  live = new LiveIndex(db, 11);
  await search('tangente');
});
afterEach(() => jest.restoreAllMocks());

test('a new exercise is found by the next call, under its new lesson’s name too', async () => {
  await createLesson({ id: 'suites', title: 'Suites numériques' });
  const { id } = await createExercise({ lessonId: 'suites', title: 'La tontine' });
  expect(await idsFor('tontine suites')).toEqual([id]);
});

test('a corrected exercise is found by its new words only', async () => {
  await save(LAST, { title: 'Asymptote' });
  expect(await idsFor('asymptote')).toEqual([LAST]);
  expect((await search('tangente')).total).toBe(22);
});

test.each([
  ['withdrawn', { published: false }],
  ['moved to another grade', { grade: 12 }],
  ['malformed', { complexity: 'unheard of' }],
])('an exercise that is %s no longer counts', async (_, fields) => {
  await save(LAST, fields);
  expect((await search('tangente')).total).toBe(22);
});

test('a deleted hit gives its place to the next, and the total follows', async () => {
  for (const id of ['e22', LAST]) await db.doc(`exercises/${id}`).delete();
  await db.doc('lessons/lesson').update({ exerciseIds: FieldValue.arrayRemove('e22', LAST) });
  const { hits, total } = await search('tangente');
  expect([hits.length, hits[0].exercise.id, total]).toEqual([20, 'e21', 21]);
});

test('within a minute, a deletion past the page and a renamed lesson show too', async () => {
  await db.doc(`exercises/${LAST}`).delete();
  await db
    .doc('lessons/lesson')
    .update({ title: 'Pente', exerciseIds: FieldValue.arrayRemove(LAST) });
  const aMinuteOn = performance.now() + MINUTE;
  jest.spyOn(performance, 'now').mockReturnValue(aMinuteOn);
  const { hits, total } = await search('tangente');
  expect([hits[0].lessonTitle[0].text, total]).toEqual(['Pente', 22]);
});

test('a lesson is found at once under its new name', async () => {
  await db.doc('lessons/lesson').update({ title: 'Variations' });
  expect((await search('variations')).total).toBe(23);
});

test('nothing is left of a database that was emptied and filled again', async () => {
  await emptyEmulators();
  await createExercise({ id: 'e5', title: 'Une autre tangente' });
  const { hits, total } = await search('tangente');
  expect([hits[0].exercise.title, total]).toEqual(['Une autre tangente', 1]);
});

test('calls that arrive together read the grade once', async () => {
  live = new LiveIndex(db, 11);
  const readings = jest.spyOn(Query.prototype, 'stream');
  const answers = await Promise.all(Array.from({ length: 10 }, () => search('tangente')));
  expect(answers.map(({ total }) => total)).toEqual(Array(10).fill(23));
  expect(readings).toHaveBeenCalledTimes(1);
});

test('a first reading that fails is made again by the next call', async () => {
  live = new LiveIndex(db, 11);
  jest.spyOn(Query.prototype, 'stream').mockImplementationOnce(() => {
    throw new Error('unavailable');
  });
  await expect(search('tangente')).rejects.toThrow('unavailable');
  expect((await search('tangente')).total).toBe(23);
});

test('a catalogue restored with its old dates is found through its lessons', async () => {
  await loadCatalogue(db, generateCatalogue({ grade: 11, size: 600 }));
  expect((await search('second degré')).total).toBe(500);
});
