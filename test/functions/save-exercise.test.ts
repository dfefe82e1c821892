import { db, emptyEmulators } from '@/test/support/admin';
import { createEditor, createLesson, createStudent, readDocument } from '@/test/support/data';
import { readCollection, readDatabase } from '@/test/support/database';

import { atOnce, call, outcomeOf, tally } from './call';
import { BROKEN_MARKUP, exerciseInput, link } from './exercise-input';

const editor = { uid: 'editor' };
const input = exerciseInput({
  id: 'cubic',
  lessonId: 'derivatives',
  resources: [link('A'), link('B')],
});
const onIt = { exerciseId: 'cubic' };

beforeEach(async () => {
  await emptyEmulators();
  await createEditor(editor);
  await createLesson({ id: 'derivatives', ownerUid: 'colleague' });
});

const save = (changes = {}, who = editor) => call(who, 'saveExercise', { ...input, ...changes });
const stored = () => readDocument('exercises/cubic');
const listed = async (id = 'derivatives') => (await readDocument(`lessons/${id}`)).exerciseIds;

test('a double tap creates one exercise, with its resources and its place in the lesson', async () => {
  expect(await atOnce(2, () => save())).toEqual(Array(2).fill({ id: 'cubic', version: 1 }));
  expect(await readCollection('exercises')).toMatchObject([
    {
      subjectId: 'math',
      grade: 11,
      complexityRank: 3,
      unlockMinutes: 10,
      answerKeyStatus: 'none',
      viewCount: 0,
      ownerUid: 'editor',
    },
  ]);
  expect(await readCollection('resources')).toMatchObject([
    { ...onIt, title: 'A', position: 0 },
    { ...onIt, title: 'B', position: 1 },
  ]);
  expect(await listed()).toEqual(['cubic']);
});

test('the repeat of an edit whose reply was lost changes nothing', async () => {
  await save();
  const edit = { baseVersion: 1, resources: [link('B')] };
  const reply = await save(edit);
  const before = await readDatabase();
  expect(await save(edit)).toEqual(reply);
  expect(await readDatabase()).toEqual(before);
  expect(await readCollection('resources')).toMatchObject([{ title: 'B', position: 0 }]);
});

test('of two edits of one version, one is refused', async () => {
  await save();
  const outcomes = await atOnce(2, (index) =>
    outcomeOf(save({ baseVersion: 1, title: `T${index}` })),
  );
  expect(tally(outcomes)).toEqual({ ok: 1, 'newer-version': 1 });
  expect(await stored()).toMatchObject({ version: 2, title: `T${outcomes.indexOf('ok')}` });
});

test('only its owner changes it, and nobody once the owner has gone', async () => {
  await save();
  const edit = { baseVersion: 1, title: 'Autre' };
  expect(await outcomeOf(save(edit, await createEditor()))).toBe('permission-denied');
  await db.doc('exercises/cubic').update({ ownerUid: null });
  expect(await outcomeOf(save(edit))).toBe('permission-denied');
});

test.each([
  [{ lessonId: 'unknown' }, 'unknown-lesson'],
  [{ baseVersion: 3 }, 'not-found'],
  [{ statement: BROKEN_MARKUP }, 'markup-problems'],
  [{ instructions: BROKEN_MARKUP }, 'markup-problems'],
  [{ likeCount: 99 }, 'invalid-input'],
  [{ resources: [{ ...link('A'), url: 'http://example.com' }] }, 'invalid-input'],
])('%j is refused as %s, and nothing is written', async (changes, reason) => {
  const before = await readDatabase();
  expect(await outcomeOf(save(changes))).toBe(reason);
  expect(await readDatabase()).toEqual(before);
});

test('text with a problem is saved unpublished, and cannot then be published', async () => {
  await save({ statement: BROKEN_MARKUP, published: false });
  const publishing = save({ statement: BROKEN_MARKUP, baseVersion: 1 });
  expect(await outcomeOf(publishing)).toBe('markup-problems');
  expect(await listed()).toEqual([]);
});

test('30 exercises published at once are all in their lesson', async () => {
  const saved = await atOnce(30, (index) => save({ id: `e${index}` }));
  expect(new Set(await listed())).toEqual(new Set(saved.map(({ id }) => id)));
});

test('saves go through while a class is viewing, and lose no view', async () => {
  await save();
  const students = await atOnce(30, () => createStudent());
  const views = atOnce(30, async (index) => {
    await call(students[index], 'recordView', onIt);
    await call(students[index], 'setLiked', { ...onIt, liked: true });
  });
  await save({ baseVersion: 1, title: 'Deux' });
  await call(editor, 'saveSolution', {
    ...onIt,
    text: 'Six.',
    status: 'verified',
    exerciseVersion: 2,
  });
  await save({ baseVersion: 2, title: 'Trois' });
  await views;
  expect(await stored()).toMatchObject({ version: 3, viewCount: 30, likeCount: 30 });
});

test('moving and withdrawing keep the lists, the counts and the students’ work', async () => {
  await createLesson({ id: 'forces', subjectId: 'physics', grade: 12 });
  await save();
  await call(await createStudent(), 'setDone', { ...onIt, done: true });
  const { createdAt } = await stored();
  const attempts = await readCollection('attempts');

  await save({ baseVersion: 1, lessonId: 'forces' });
  expect([await listed(), await listed('forces')]).toEqual([[], ['cubic']]);
  await save({ baseVersion: 2, lessonId: 'forces', published: false });
  expect(await listed('forces')).toEqual([]);
  expect(await stored()).toMatchObject({
    subjectId: 'physics',
    grade: 12,
    completedCount: 1,
    createdAt,
  });
  expect(await readCollection('attempts')).toEqual(attempts);
});

test('a changed statement returns a verified solution to pending; a changed title does not', async () => {
  await save();
  const verdict = { ...onIt, text: 'Six.', status: 'verified' };
  const colleague = await createEditor();
  await call(colleague, 'saveSolution', verdict);
  await save({ baseVersion: 1, title: 'Autre' });
  expect((await stored()).answerKeyStatus).toBe('verified');

  await save({ baseVersion: 2, statement: 'Étudie $x^4$.' });
  expect(await outcomeOf(call(colleague, 'saveSolution', verdict))).toBe('newer-version');
  expect((await stored()).answerKeyStatus).toBe('pending');
  expect(await readCollection('solutions')).toMatchObject([
    { status: 'pending', verifiedBy: null, verifiedAt: null, ownerUid: colleague.uid },
  ]);
});
