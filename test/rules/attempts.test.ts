import { doc, getDoc, maximum, serverTimestamp, setDoc } from 'firebase/firestore';

import { LIMITS } from '@/core/limits';
import { attemptSchema } from '@/core/schemas/attempt';
import { storedSeconds } from '@/core/unlock-rule';
import { createAttempt, createExercise, readDocument } from '@/test/support/data';

import { type Actor, as, isAllowed, setUpActors } from './actors';

setUpActors();

let exerciseId: string;
beforeEach(async () => {
  exerciseId = (await createExercise()).id;
});

function canWrite(time: object, actor: Actor = 'student', name = `${actor}_${exerciseId}`) {
  const fields = { userId: actor, exerciseId, secondsSpent: 0, updatedAt: serverTimestamp() };
  const attempt = doc(as[actor], 'attempts', name);
  return isAllowed(setDoc(attempt, { ...fields, ...time }, { merge: true }));
}

const seconds = (device: string, own: number) => ({
  secondsSpent: maximum(own),
  secondsByDevice: { [device]: maximum(own) },
});

test('two phones add up, in any order and however often they write', async () => {
  for (const [device, own] of [
    ['a1', 60],
    ['0b', 60],
    ['a1', 45],
    ['0b', 60],
  ] as const) {
    expect(await canWrite(seconds(device, own))).toBe(true);
  }
  const attempt = attemptSchema.parse(await readDocument(`attempts/student_${exerciseId}`));
  expect(storedSeconds(attempt)).toBe(120);
});

test('a missing attempt can be read by its owner alone', async () => {
  const path = `attempts/student_${exerciseId}`;
  expect(await isAllowed(getDoc(doc(as.student, path)))).toBe(true);
  expect(await isAllowed(getDoc(doc(as.classmate, path)))).toBe(false);
});

test('nobody can take the name of a classmate’s future attempt', async () => {
  expect(await canWrite({}, 'classmate', `student_${exerciseId}`)).toBe(false);
});

test.each(['deleted', 'leaving'] as const)(
  'the outbox of %s brings nothing back',
  async (actor) => {
    expect(await canWrite(seconds('a1', 15), actor)).toBe(false);
  },
);

test('a withdrawn exercise takes the time worked on it, and an unknown one does not', async () => {
  exerciseId = (await createExercise({ published: false })).id;
  expect(await canWrite(seconds('a1', 15))).toBe(true);
  exerciseId = 'unknown';
  expect(await canWrite(seconds('a1', 15))).toBe(false);
});

test.each([
  { secondsSpent: -1 },
  { secondsSpent: '60' },
  { secondsSpent: Infinity },
  { secondsByDevice: 60 },
  { secondsByDevice: { a1: '60' } },
  { secondsByDevice: { a1: -1 } },
  { secondsByDevice: { a1: NaN } },
  { secondsByDevice: { a1: 1, b2: 'hidden behind the first' } },
  { secondsByDevice: { 'not a device': 1 } },
])('%p is refused', async (time) => {
  expect(await canWrite(time)).toBe(false);
});

test('the total never falls', async () => {
  await createAttempt('student', exerciseId, { secondsSpent: 60 });
  expect(await canWrite({ secondsSpent: 59 })).toBe(false);
});

test('the limits on seconds and devices are those of core', async () => {
  const { secondsPerDevice, devicesPerAttempt } = LIMITS;
  const others = Array.from({ length: devicesPerAttempt - 1 }, (_, index) => [`d${index}`, 1]);
  await createAttempt('student', exerciseId, { secondsByDevice: Object.fromEntries(others) });

  expect(await canWrite(seconds('last', secondsPerDevice + 1))).toBe(false);
  expect(await canWrite(seconds('last', secondsPerDevice))).toBe(true);
  expect(await canWrite(seconds('extra', 1))).toBe(false);
  expect(await canWrite({ secondsSpent: secondsPerDevice * devicesPerAttempt })).toBe(true);
  expect(await canWrite({ secondsSpent: secondsPerDevice * devicesPerAttempt + 1 })).toBe(false);
});
