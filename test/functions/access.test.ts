import { type CallableName, CALLABLES } from '@/core/callables';
import { db, emptyEmulators } from '@/test/support/admin';
import {
  createAccount,
  createEditor,
  createExercise,
  createReport,
  createStudent,
} from '@/test/support/data';
import { readDatabase } from '@/test/support/database';

import { call, functions, outcome, sms } from './call';
import { exerciseInput } from './exercise-input';

const exerciseId = 'tangent';
const phoneNumber = '+221770000001';

const OPEN = {
  requestPhoneCode: { phoneNumber },
  verifyPhoneCode: { phoneNumber, code: '123456' },
};
const FOR_ACCOUNTS = {
  createProfile: { displayName: 'Awa', grade: 11, track: 'science' },
  searchExercises: { grade: 11, text: 'tangente' },
  deleteAccount: {},
};
const FOR_STUDENTS = {
  unlockSolution: { exerciseId },
  recordView: { exerciseId },
  setLiked: { exerciseId, liked: true },
  setDone: { exerciseId, done: true },
  recordShare: { exerciseId, shareId: 'first' },
  submitReport: { exerciseId, reason: 'typo' },
};
const FOR_EDITORS = {
  saveExercise: exerciseInput({ lessonId: 'derivatives' }),
  saveSolution: { exerciseId, text: 'Six.', status: 'verified' },
  deleteContent: { kind: 'exercise', id: exerciseId },
  closeReport: { reportId: 'report', state: 'resolved' },
};
const REQUESTS = { ...OPEN, ...FOR_ACCOUNTS, ...FOR_STUDENTS, ...FOR_EDITORS };

const namesOf = (...groups: object[]) => groups.flatMap(Object.keys) as CallableName[];
const NOT_ALLOWED = { code: 'permission-denied', message: 'Not allowed.' };

let before: object;

beforeAll(async () => {
  await emptyEmulators();
  await createStudent({ uid: 'student' });
  await createEditor({ uid: 'editor' });
  await createEditor({ uid: 'leaving', deletionRequestedAt: Date.now() });
  await createAccount({ uid: 'newcomer' });
  await createExercise({ id: exerciseId, ownerUid: 'editor' });
  await createReport('student', exerciseId, { id: 'report' });
  before = await readDatabase();
});

afterEach(async () => expect(await readDatabase()).toEqual(before));

test.each(namesOf(FOR_ACCOUNTS, FOR_STUDENTS, FOR_EDITORS))('%s needs a sign-in', async (name) => {
  expect(await outcome(null, name, REQUESTS[name])).toBe('unauthenticated');
});

test.each(namesOf(FOR_STUDENTS, FOR_EDITORS))('%s needs a living profile', async (name) => {
  await expect(call({ uid: 'newcomer' }, name, REQUESTS[name])).rejects.toMatchObject(NOT_ALLOWED);
  await expect(call({ uid: 'leaving' }, name, REQUESTS[name])).rejects.toMatchObject(NOT_ALLOWED);
});

test.each(namesOf(FOR_EDITORS))('%s tells a student "Not allowed."', async (name) => {
  await expect(call({ uid: 'student' }, name, REQUESTS[name])).rejects.toMatchObject(NOT_ALLOWED);
});

test('an editor is refused at the first write after losing the role', async () => {
  await db.doc('users/editor').update({ role: 'student' });
  const refused = await outcome({ uid: 'editor' }, 'saveSolution', REQUESTS.saveSolution);
  await db.doc('users/editor').update({ role: 'editor' });
  expect(refused).toBe('permission-denied');
});

test.each(namesOf(CALLABLES))('%s refuses a malformed call and writes nothing', async (name) => {
  const good = REQUESTS[name];
  const wrongTypes = Object.keys(good).map((field) => ({ ...good, [field]: { a: 1 } }));
  for (const data of ['text', [good], { ...good, role: 'editor' }, ...wrongTypes]) {
    await expect(call({ uid: 'editor' }, name, data)).rejects.toMatchObject({
      code: 'invalid-argument',
      details: { reason: 'invalid-input' },
    });
  }
  expect(sms.send).not.toHaveBeenCalled();
});

test.each(['', 'a/b/c', '../solutions/tangent', '__id__', 'x'.repeat(129)])(
  '%j is no id',
  async (id) => {
    expect(await outcome({ uid: 'student' }, 'recordView', { exerciseId: id })).toBe(
      'invalid-input',
    );
  },
);

test('every function runs in Europe', () => {
  const regions = Object.values(functions).flatMap((each) => each.__endpoint.region);
  expect(new Set(regions)).toEqual(new Set(['europe-west1']));
});
