import { saveExercise } from '@/functions/content/save-exercise';
import { saveSolution } from '@/functions/content/save-solution';
import { importCatalogue } from '@/scripts/content/import/import-catalogue';
import { readCatalogue } from '@/scripts/content/read/read-catalogue';
import { db, emptyEmulators } from '@/test/support/admin';
import {
  EXERCISE,
  EXERCISE_ID,
  exerciseWith,
  type Files,
  HANDOUT,
  HANDOUT_ID,
  HANDOUT_PATH,
  LESSON,
  LESSON_ID,
  LESSON_PATH,
  writeCatalogue,
} from '@/test/support/content-files';
import { createEditor, readDocument } from '@/test/support/data';
import { readCollection } from '@/test/support/database';

import { writeTimes } from './project';

const NEW_STATEMENT = { 'x^2': '2x^2' };
const NEW_SOLUTION = { '= 6$': '= 12$' };
const exercise = () => readDocument(`exercises/${EXERCISE_ID}`);
const solution = () => readDocument(`solutions/${EXERCISE_ID}`);
let ownerUid: string;

/** Returns all but what was unchanged. */
async function load(changes: Files = {}, options = {}) {
  const { catalogue } = readCatalogue(writeCatalogue(changes));
  const outcomes = await importCatalogue({ db, ownerUid, publish: true, ...options }, catalogue);
  return outcomes
    .filter(({ result }) => result !== 'unchanged')
    .map(({ result, kind, note }) => `${result} ${kind}${note ? `: ${note}` : ''}`);
}

async function editExercise(changes: object) {
  const [{ id, fields }] = readCatalogue(writeCatalogue()).catalogue.exercises;
  const baseVersion = (await exercise()).version;
  await saveExercise(db, ownerUid, { ...fields, id, published: true, baseVersion, ...changes });
}

async function editSolution(changes: object) {
  const { exerciseId, text, status, version } = await solution();
  await saveSolution(db, ownerUid, { exerciseId, text, status, baseVersion: version, ...changes });
}

beforeEach(async () => {
  await emptyEmulators();
  ownerUid = (await createEditor()).uid;
  await load();
});

test('changed files replace their texts, and keep counts, date and publication', async () => {
  await db.doc(`exercises/${EXERCISE_ID}`).update({ viewCount: 7 });
  const { createdAt } = await exercise();
  const changes = {
    ...exerciseWith({ ...NEW_STATEMENT, ...NEW_SOLUTION }),
    [LESSON_PATH]: LESSON.replace('Dérivation', 'Dérivées'),
  };
  expect(await load(changes, { publish: false })).toEqual([
    'changed lesson',
    'changed exercise',
    'changed solution',
  ]);
  expect(await exercise()).toMatchObject({
    statement: expect.stringContaining('2x^2'),
    viewCount: 7,
    createdAt,
    published: true,
  });
  expect((await solution()).text).toContain('= 12');
  expect(await readCollection('lessons')).toMatchObject([
    { title: 'Dérivées', exerciseIds: [EXERCISE_ID] },
  ]);
  expect(await load(changes)).toEqual([]);
});

test('a handout’s items follow its file', async () => {
  await load({
    'math/11/05-derivation/secante.md': EXERCISE,
    [HANDOUT_PATH]: HANDOUT.replace('tangente', 'secante'),
  });
  expect(await readCollection('handoutItems')).toMatchObject([
    { exerciseId: `${LESSON_ID}-secante` },
  ]);
});

test('what was edited in the console is skipped, also when its file has changed', async () => {
  await db.doc(`lessons/${LESSON_ID}`).update({ order: 1 });
  await db.doc(`handouts/${HANDOUT_ID}`).update({ intro: 'À rendre lundi.', version: 2 });
  await editExercise({ resources: [] });
  await editSolution({ text: 'Six.' });
  const before = await writeTimes();
  const skips = ['lesson', 'exercise', 'solution', 'handout'].map(
    (kind) => `skipped ${kind}: edited in the console`,
  );
  expect(await load()).toEqual(skips);
  expect(await load(exerciseWith({ ...NEW_STATEMENT, ...NEW_SOLUTION }))).toEqual(skips);
  expect(await writeTimes()).toEqual(before);
});

test('a withdrawn exercise stays withdrawn, while its text follows the file', async () => {
  await editExercise({ published: false });
  const note = 'exercise: left unpublished, as in the console';
  expect(await load(exerciseWith(NEW_STATEMENT))).toEqual([`changed ${note}`]);
  expect(await load(exerciseWith(NEW_STATEMENT))).toEqual([`skipped ${note}`]);
  expect(await exercise()).toMatchObject({ published: false });
});

test('a deleted exercise does not come back', async () => {
  await db.doc(`exercises/${EXERCISE_ID}`).delete();
  await db.doc(`solutions/${EXERCISE_ID}`).delete();
  expect(await load()).toContain('skipped exercise: deleted in the console');
  expect([await exercise(), await solution()]).toEqual([undefined, undefined]);
});

describe('a verified solution', () => {
  beforeEach(() => editSolution({ status: 'verified' }));

  test('keeps its text, its verdict and the statement that it answers', async () => {
    const before = await writeTimes();
    expect(await load()).toEqual([]);
    expect(await load(exerciseWith({ ...NEW_STATEMENT, ...NEW_SOLUTION }))).toEqual([
      'skipped exercise: its new solution cannot be imported',
      'skipped solution: marked verified in the console',
    ]);
    expect(await writeTimes()).toEqual(before);
  });

  test('returns to pending when the statement alone changes', async () => {
    expect(await load(exerciseWith(NEW_STATEMENT))).toEqual([
      'changed exercise: its solution must be verified again',
    ]);
    expect(await solution()).toMatchObject({ status: 'pending' });
  });

  test('follows the file again once an editor has set it to pending', async () => {
    await editSolution({ status: 'pending' });
    expect(await load(exerciseWith(NEW_SOLUTION))).toEqual(['changed solution']);
  });
});

test('a solution is not put under a statement that was rewritten in the console', async () => {
  await editExercise({ statement: 'Un tout autre énoncé.' });
  expect(await load(exerciseWith(NEW_SOLUTION))).toContain(
    'skipped solution: its statement was not imported',
  );
  expect((await solution()).text).toContain('= 6');
});

test('another editor’s import changes nothing', async () => {
  const colleague = { ownerUid: (await createEditor()).uid };
  const before = await writeTimes();
  expect(await load(exerciseWith({ ...NEW_STATEMENT, ...NEW_SOLUTION }), colleague)).toEqual([
    expect.stringMatching(/^skipped exercise: .*content:transfer/),
    expect.stringMatching(/^skipped solution: .*content:transfer/),
  ]);
  expect(await writeTimes()).toEqual(before);
});

test('an import cut short before its receipts is finished by the next', async () => {
  await db.recursiveDelete(db.collection('imports'));
  await db.doc(`solutions/${EXERCISE_ID}`).delete();
  expect(await load()).toEqual(['created solution']);
  expect(await load(exerciseWith(NEW_STATEMENT))).toEqual(['changed exercise']);
});
