import { MINUTE } from '@/core/time';
import { db, emptyEmulators } from '@/test/support/admin';
import {
  createAttempt,
  createExercise,
  createStudent,
  readDocument,
  SOLUTION_TEXT,
} from '@/test/support/data';

import { atOnce, call, outcome, passTime, tally } from './call';

beforeAll(emptyEmulators);

/** A two-minute exercise on which the student has claimed this much time. */
async function worked(student: { uid: string }, secondsSpent: number, fields = {}) {
  const { id } = await createExercise({ unlockMinutes: 2, solution: {}, ...fields });
  await createAttempt(student.uid, id, { secondsSpent });
  return { exerciseId: id };
}

const unlock = (student, exercise) => call(student, 'unlockSolution', exercise);
const studentOfAge = (age: number) => createStudent({ createdAt: Date.now() - age });

test('a second early, the answer is the time to go and nothing else', async () => {
  const student = await createStudent();
  const answer = await unlock(student, await worked(student, 119));
  expect(answer).toEqual({ state: 'locked', secondsToGo: 1, unlockSeconds: 120 });
});

test('a classmate’s work and unlock open nothing', async () => {
  const student = await createStudent();
  const exercise = await worked(student, 120);
  await unlock(student, exercise);
  expect(await unlock(await createStudent(), exercise)).toMatchObject({ secondsToGo: 120 });
});

test('the time of two phones unlocks, and the reply names no editor', async () => {
  const student = await createStudent();
  const { id } = await createExercise({ ownerUid: 'editor', solution: {} });
  await createAttempt(student.uid, id, {
    secondsSpent: 60,
    secondsByDevice: { a: 60, b: 60 },
    updatedAt: 1,
  });

  const { solution, attempt } = await unlock(student, { exerciseId: id });
  const unlockedAt = (await readDocument(`attempts/${student.uid}_${id}`)).unlockedAt.toMillis();
  expect(solution).toEqual({ text: SOLUTION_TEXT, status: 'verified' });
  expect(attempt).toMatchObject({ unlockedAt, updatedAt: unlockedAt, secondsSpent: 60 });
});

test('claiming more seconds than the account has existed waits for them to pass', async () => {
  const student = await studentOfAge(0);
  const exercise = await worked(student, 3_600);
  const answer = await unlock(student, exercise);
  expect(answer).toEqual({ state: 'locked', secondsToGo: expect.any(Number), unlockSeconds: 120 });
  expect(answer.secondsToGo).toBeGreaterThan(60);

  passTime(answer.secondsToGo * 1_000);
  expect((await unlock(student, exercise)).state).toBe('unlocked');
});

test('unlocks asked at the same moment cannot spend the same time', async () => {
  const student = await studentOfAge(4 * MINUTE);
  const exercises = await atOnce(5, () => worked(student, 120));
  const states = await atOnce(5, async (index) => (await unlock(student, exercises[index])).state);
  expect(tally(states)).toEqual({ unlocked: 2, locked: 3 });
});

test('one unlock asked three times spends its time once', async () => {
  const student = await studentOfAge(10 * MINUTE);
  const exercise = await worked(student, 120);
  await atOnce(3, () => unlock(student, exercise));
  const { spentUntil } = await readDocument(`quotas/${student.uid}`);
  expect(spentUntil.toMillis()).toBe(student.createdAt + 2 * MINUTE);
});

test('it stays unlocked when the minutes rise, and serves a corrected text', async () => {
  const student = await createStudent();
  const exercise = await worked(student, 120);
  const { attempt } = await unlock(student, exercise);

  const solution = { text: 'Sept.', status: 'pending' };
  await db.doc(`exercises/${exercise.exerciseId}`).update({ unlockMinutes: 60 });
  await db.doc(`solutions/${exercise.exerciseId}`).update(solution);
  expect(await unlock(student, exercise)).toEqual({ state: 'unlocked', solution, attempt });
});

test('with no solution nothing is spent', async () => {
  const student = await createStudent();
  const exercise = await worked(student, 120, { solution: undefined });
  expect(await unlock(student, exercise)).toEqual({ state: 'unavailable' });
  expect(await readDocument(`quotas/${student.uid}`)).toBeUndefined();
});

test('a draft is never served, and the time earned stands', async () => {
  const student = await createStudent();
  const exercise = await worked(student, 120);
  const answers = [];
  for (const status of ['draft', 'pending', 'draft']) {
    await db.doc(`solutions/${exercise.exerciseId}`).update({ status });
    answers.push(await unlock(student, exercise));
  }
  const unavailable = { state: 'unavailable' };
  expect(answers).toEqual([
    unavailable,
    expect.objectContaining({ state: 'unlocked' }),
    unavailable,
  ]);
});

test('an unpublished exercise answers as an unknown one does', async () => {
  const student = await createStudent();
  for (const exercise of [await worked(student, 120, { published: false }), { exerciseId: 'no' }]) {
    expect(await outcome(student, 'unlockSolution', exercise)).toBe('not-found');
  }
});
