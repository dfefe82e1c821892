import { db, emptyEmulators } from '@/test/support/admin';
import { createEditor, createExercise, readDocument } from '@/test/support/data';
import { readDatabase } from '@/test/support/database';

import { atOnce, call, outcomeOf, tally } from './call';
import { BROKEN_MARKUP } from './exercise-input';

const author = { uid: 'author' };
const colleague = { uid: 'colleague' };

beforeEach(async () => {
  await emptyEmulators();
  await createEditor(author);
  await createEditor(colleague);
  await createExercise({ id: 'cubic', ownerUid: colleague.uid, updatedAt: 1 });
});

const save = (who, status: string, baseVersion = 0, fields = {}) =>
  call(who, 'saveSolution', { exerciseId: 'cubic', text: 'Six.', status, baseVersion, ...fields });
const tried = (...args: Parameters<typeof save>) => outcomeOf(save(...args));
const solution = () => readDocument('solutions/cubic');
const exercise = () => readDocument('exercises/cubic');
const corrected = { text: 'Sept.' };

test.each([
  ['draft', 'pending', true],
  ['pending', 'pending', false],
  ['verified', 'verified', false],
])(
  'any editor writes a missing solution: %s shows as %s',
  async (status, answerKeyStatus, solutionIsDraft) => {
    const before = await exercise();
    expect(await save(author, status)).toEqual({ status, version: 1 });
    expect(await solution()).toMatchObject({ status, text: 'Six.', ownerUid: author.uid });

    const after = await exercise();
    expect(after).toEqual({
      ...before,
      answerKeyStatus,
      solutionIsDraft,
      updatedAt: after.updatedAt,
    });
    expect(after.updatedAt).not.toEqual(before.updatedAt);
  },
);

test('of two editors who write it at once, one is refused', async () => {
  const editors = [author, colleague];
  const outcomes = await atOnce(2, (index) =>
    tried(editors[index], 'pending', 0, { text: `T${index}` }),
  );
  expect(tally(outcomes)).toEqual({ ok: 1, 'newer-version': 1 });
});

test('a colleague’s verdict records who and when, and can be taken back', async () => {
  await save(author, 'pending');
  await save(colleague, 'verified', 1, { exerciseVersion: 1 });
  expect(await solution()).toMatchObject({
    ownerUid: author.uid,
    verifiedBy: colleague.uid,
    verifiedAt: expect.anything(),
  });
  await save(colleague, 'pending', 2);
  expect(await solution()).toMatchObject({ status: 'pending', verifiedBy: null, verifiedAt: null });
});

test('a colleague can neither show a draft, change the text, nor hide it', async () => {
  await save(author, 'draft');
  expect(await tried(colleague, 'verified', 1)).toBe('permission-denied');
  await save(author, 'pending', 1);
  expect(await tried(colleague, 'verified', 2, corrected)).toBe('permission-denied');
  expect(await tried(colleague, 'draft', 2)).toBe('permission-denied');
});

test('a verdict on a text or a statement that has changed since it was read is refused', async () => {
  await save(author, 'pending');
  await save(author, 'pending', 1, corrected);
  expect(await tried(colleague, 'verified', 1)).toBe('newer-version');

  await db.doc('exercises/cubic').update({ statement: 'Autre.', version: 2 });
  expect(await tried(colleague, 'verified', 2, { ...corrected, exerciseVersion: 1 })).toBe(
    'newer-version',
  );
  expect(await solution()).toMatchObject({ ...corrected, status: 'pending' });
});

test('a changed verified solution comes back pending, also when the save is repeated', async () => {
  await save(author, 'verified');
  const pending = { status: 'pending', version: 2 };
  expect(await save(author, 'verified', 1, corrected)).toEqual(pending);
  expect(await save(author, 'verified', 1, corrected)).toEqual(pending);
  expect((await exercise()).answerKeyStatus).toBe('pending');

  expect(await save(author, 'verified', 2, corrected)).toEqual({ status: 'verified', version: 3 });
});

test('a repeated verdict changes nothing', async () => {
  await save(author, 'pending');
  const reply = await save(colleague, 'verified', 1);
  const before = await readDatabase();
  expect(await save(colleague, 'verified', 1)).toEqual(reply);
  expect(await readDatabase()).toEqual(before);
});

test('text with a problem is saved only as a draft', async () => {
  const broken = { text: BROKEN_MARKUP };
  expect(await tried(author, 'draft', 0, broken)).toBe('ok');
  expect(await tried(author, 'pending', 1, broken)).toBe('markup-problems');
  expect(await tried(author, 'verified', 1, broken)).toBe('markup-problems');
});

test('an unknown exercise gets no solution', async () => {
  expect(await tried(author, 'draft', 0, { exerciseId: 'unknown' })).toBe('not-found');
});
