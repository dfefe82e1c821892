import { WriteBatch } from 'firebase-admin/firestore';

import { auth, db, emptyEmulators } from '@/test/support/admin';
import {
  createAccount,
  createAttempt,
  createEditor,
  createExercise,
  createHandout,
  createStudent,
  readDocument,
} from '@/test/support/data';
import { readCollection, readDatabase } from '@/test/support/database';

import { atOnce, call, functions, outcome } from './call';
import { askCode, PHONE_NUMBER } from './phone';

const leaver = { uid: 'leaver', displayName: 'Aïssatou', phoneNumber: PHONE_NUMBER };
const TRACES = /leaver|Aïssatou|770000001|phoneCodes/;
const onIt = { exerciseId: 'cubic' };

const dailyRun = () => functions.finishDeletions.run({ scheduleTime: new Date().toISOString() });

async function studyAs(student: { uid: string }) {
  await createAttempt(student.uid, 'cubic', { secondsSpent: 120 });
  await call(student, 'unlockSolution', onIt);
  await call(student, 'setLiked', { ...onIt, liked: true });
  await call(student, 'recordShare', { ...onIt, shareId: 'first' });
  await call(student, 'submitReport', { ...onIt, reason: 'typo' });
}

/** An editor who has also studied, and so has left something in every collection. */
async function fillDatabase() {
  const ownerUid = leaver.uid;
  await emptyEmulators();
  await createEditor(leaver);
  await createExercise({ id: 'cubic', ownerUid, solution: { status: 'verified' } });
  await createHandout({ ownerUid, exerciseIds: ['cubic'] });
  await db.doc('figures/circuit').set({ dataUri: 'data:image/png;base64,AAAA', ownerUid });
  await askCode();
  await studyAs(leaver);
}

async function expectNoTrace() {
  expect(JSON.stringify([await readDatabase(), await auth.listUsers()])).not.toMatch(TRACES);
}

beforeEach(fillDatabase);

test('with 5,000 attempts, the id, name and number are then nowhere', async () => {
  await atOnce(10, (page) => {
    const batch = db.batch();
    for (let index = page * 500; index < (page + 1) * 500; index++) {
      batch.set(db.doc(`attempts/leaver_e${index}`), { userId: 'leaver', exerciseId: `e${index}` });
    }
    return batch.commit();
  });
  await call(leaver, 'deleteAccount', null);
  await expectNoTrace();
});

test('the content, the counts, the reports and a classmate’s data stay', async () => {
  await studyAs(await createStudent({ uid: 'classmate', deletionRequestedAt: null }));
  const kept = Object.entries(await readDatabase()).filter(([path]) => !TRACES.test(path));

  await call(leaver, 'deleteAccount');
  await dailyRun();
  const unlinked = JSON.stringify(Object.fromEntries(kept)).replaceAll('"leaver"', 'null');
  expect(JSON.parse(JSON.stringify(await readDatabase()))).toEqual(JSON.parse(unlinked));
  expect(await readDocument('exercises/cubic')).toMatchObject({ likeCount: 2, ownerUid: null });
  expect(await readCollection('reports')).toHaveLength(2);
});

test('a comment goes if it gives the name, a number or an address, and stays otherwise', async () => {
  const unsigned = 'Au 2), je trouve 1 250 000 J et non 6,02 × 10^23.';
  const signed = [
    'Il manque un signe. AISSATOU',
    'De la part d’Aïssatou, 1re S2',
    'Appelez-moi au 77 000 00 01',
    'Mon numéro : (77) 000 00 01',
    '77 – 000  00/01',
    '77\u200E 000\u200E 00\u200E 01',
    'WhatsApp : +228.90.00.00.01',
    'Répondez à eleve@example.com',
  ];
  await db.recursiveDelete(db.collection('reports'));
  for (const comment of [unsigned, ...signed]) {
    await db.collection('reports').add({ ...onIt, userId: leaver.uid, comment });
  }

  await call(leaver, 'deleteAccount');
  const comments = (await readCollection('reports')).map(({ comment }) => comment);
  expect(comments.sort()).toEqual([unsigned, ...signed.map(() => null)]);
});

/** Lets this many writes through, to Firestore or to Auth, and fails all that follow. */
function cutPowerAfter(writes: number) {
  for (const [target, method] of [
    [WriteBatch.prototype, 'commit'],
    [auth, 'deleteUser'],
  ] as any) {
    const write = target[method];
    jest.spyOn(target, method).mockImplementation(function (this: unknown, ...args) {
      return writes-- > 0 ? write.apply(this, args) : Promise.reject(new Error('Cut short'));
    });
  }
}

const WRITES_OF_A_DELETION = 14;

test.each([...Array(WRITES_OF_A_DELETION).keys()])(
  'cut short after %i writes, the daily run finishes it',
  async (writes) => {
    cutPowerAfter(writes);
    await expect(call(leaver, 'deleteAccount')).rejects.toThrow('Cut short');
    jest.restoreAllMocks();

    expect(await outcome(leaver, 'recordView', onIt)).toBe('permission-denied');
    await dailyRun();
    await expectNoTrace();
  },
);

test('those are all of its writes, and it can be asked again', async () => {
  cutPowerAfter(WRITES_OF_A_DELETION);
  expect(await outcome(leaver, 'deleteAccount')).toBe('ok');
  jest.restoreAllMocks();
  expect(await outcome(leaver, 'deleteAccount')).toBe('ok');
});

test('one deletion that fails does not hold up the others of the daily run', async () => {
  await createStudent({ uid: 'earlier', deletionRequestedAt: 1 });
  await db.doc('users/leaver').update({ deletionRequestedAt: new Date() });
  jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is down'));
  await expect(dailyRun()).rejects.toThrow('unfinished');
  await expectNoTrace();
});

test('a second phone’s call, let in just before it, brings nothing back', async () => {
  jest.spyOn(db, 'runTransaction').mockImplementationOnce(async (work) => {
    await call(leaver, 'deleteAccount');
    return db.runTransaction(work);
  });
  expect(await outcome(leaver, 'setDone', { ...onIt, done: true })).toBe('permission-denied');
  await expectNoTrace();
});

test('an account that never made a profile can be deleted', async () => {
  const account = await createAccount();
  await call(account, 'deleteAccount');
  await expect(auth.getUser(account.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
