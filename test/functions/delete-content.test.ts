import { db, emptyEmulators } from '@/test/support/admin';
import {
  createAttempt,
  createEditor,
  createExercise,
  createHandout,
  createLesson,
  createReport,
  createStudent,
  createSubject,
  readDocument,
} from '@/test/support/data';
import { readDatabase } from '@/test/support/database';

import { outcome } from './call';
import { exerciseInput, link } from './exercise-input';

const editor = { uid: 'editor' };
const ownerUid = editor.uid;

beforeEach(async () => {
  await emptyEmulators();
  await createEditor(editor);
  await createLesson({ id: 'derivatives', ownerUid });
  await createExercise({
    id: 'cubic',
    lessonId: 'derivatives',
    ownerUid,
    solution: {},
    resources: [link('A')],
  });
});

const remove = (kind: string, id: string, who = editor) =>
  outcome(who, 'deleteContent', { kind, id });

test('an exercise goes with its parts, then its lesson and its subject can', async () => {
  expect(await remove('lesson', 'derivatives')).toBe('in-use');
  expect(await remove('exercise', 'cubic')).toBe('ok');
  expect(await remove('exercise', 'cubic')).toBe('ok');
  expect((await readDocument('lessons/derivatives')).exerciseIds).toEqual([]);
  expect(await remove('subject', 'math')).toBe('in-use');
  expect(await remove('lesson', 'derivatives')).toBe('ok');
  expect(await remove('subject', 'math')).toBe('ok');
  expect(Object.keys(await readDatabase())).toEqual(['users/editor']);
});

test.each([
  ['a student’s attempt', () => createAttempt('student', 'cubic')],
  ['the view of a student who has left', () => db.doc('exercises/cubic').update({ viewCount: 1 })],
  ['a report', () => createReport('student', 'cubic')],
  ['a handout', () => createHandout({ published: false, exerciseIds: ['cubic'] })],
])('%s keeps an exercise', async (_, depend) => {
  await depend();
  const before = await readDatabase();
  expect(await remove('exercise', 'cubic')).toBe('in-use');
  expect(await readDatabase()).toEqual(before);
});

test('an unpublished exercise keeps its lesson, and a handout its subject', async () => {
  const { lessonId } = await createExercise({ ownerUid, published: false });
  await createSubject('physics', ownerUid);
  await createHandout({ subjectId: 'physics' });
  expect(await remove('lesson', lessonId)).toBe('in-use');
  expect(await remove('subject', 'physics')).toBe('in-use');
});

test('a colleague cannot delete', async () => {
  expect(await remove('exercise', 'cubic', await createEditor())).toBe('permission-denied');
});

test('a deletion and a first view at the same moment do not both succeed', async () => {
  const view = outcome(await createStudent(), 'recordView', { exerciseId: 'cubic' });
  const outcomes = await Promise.all([remove('exercise', 'cubic'), view]);
  expect(['ok,not-found', 'in-use,ok']).toContain(outcomes.join());
});

test('nor do a lesson’s deletion and a save into it', async () => {
  const { id } = await createLesson({ ownerUid });
  const save = outcome(editor, 'saveExercise', exerciseInput({ lessonId: id, published: false }));
  const outcomes = await Promise.all([remove('lesson', id), save]);
  expect(['ok,unknown-lesson', 'in-use,ok']).toContain(outcomes.join());
});
