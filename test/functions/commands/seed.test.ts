import { exerciseSchema } from '@/core/schemas/exercise';
import { reportSchema } from '@/core/schemas/report';
import { ONE_MINUTE_EXERCISES, SAMPLE_ACCOUNTS } from '@/dev/seed/accounts';
import { SAMPLE_REPORTS } from '@/dev/seed/samples';
import { starterCatalogueFolder } from '@/scripts/content/catalogue';
import { digestOf, receiptOf } from '@/scripts/content/import/receipt';
import { readCatalogue } from '@/scripts/content/read/read-catalogue';
import { auth, db, emptyEmulators } from '@/test/support/admin';
import { runToEnd } from '@/test/support/commands';
import { readDocument } from '@/test/support/data';
import { readCollection } from '@/test/support/database';

import { writeTimes } from './project';

const seed = (env = {}) => runToEnd('node', ['--import', 'tsx', 'dev/seed/run.ts'], { env });

beforeAll(async () => {
  await emptyEmulators();
  expect(await seed()).toEqual({ code: 0, stdout: expect.stringMatching(/^Seeded/), stderr: '' });
});

test('makes the sample accounts', async () => {
  for (const { email, profile } of SAMPLE_ACCOUNTS) {
    const { uid } = await auth.getUserByEmail(email);
    expect(await readDocument(`users/${uid}`)).toMatchObject(profile);
  }
});

test('publishes the whole catalogue, with solutions in every state and most verified', async () => {
  const exercises = (await readCollection('exercises')).map((fields) =>
    exerciseSchema.parse(fields),
  );
  const { catalogue } = readCatalogue(starterCatalogueFolder());
  expect(exercises.filter(({ published }) => published)).toHaveLength(catalogue.exercises.length);

  const statuses = new Map(
    (await readCollection('solutions')).map(({ id, status }) => [id, status]),
  );
  const states = exercises.map(
    (one) => `${statuses.get(one.id)} ${one.answerKeyStatus} ${one.solutionIsDraft}`,
  );
  expect(new Set(states)).toEqual(
    new Set([
      'verified verified false',
      'pending pending false',
      'draft pending true',
      'undefined none false',
    ]),
  );
  const verified = states.filter((state) => state.startsWith('verified'));
  expect(verified.length).toBeGreaterThan(exercises.length / 2);
});

test.each(ONE_MINUTE_EXERCISES)(
  'gives grade $grade an untouched one-minute exercise',
  async (one) => {
    expect(await readDocument(`exercises/${one.id}`)).toMatchObject({
      ...one,
      unlockMinutes: 1,
      answerKeyStatus: 'verified',
    });
    expect((await readCollection('attempts')).map(({ exerciseId }) => exerciseId)).not.toContain(
      one.id,
    );
  },
);

test('adds reports, and work at every stage', async () => {
  const reports = (await readCollection('reports')).map((fields) => reportSchema.parse(fields));
  expect(reports).toHaveLength(SAMPLE_REPORTS.length);
  const stages = (await readCollection('attempts')).map(({ completedAt, unlockedAt }) =>
    completedAt ? 'done' : unlockedAt ? 'unlocked' : 'begun',
  );
  expect(new Set(stages)).toEqual(new Set(['done', 'unlocked', 'begun']));
});

test('a second run writes nothing, and so keeps what was entered', async () => {
  const { uid } = await auth.getUserByEmail('premiere@example.com');
  await db.doc(`users/${uid}`).update({ grade: 12 });
  await db.doc(`exercises/${ONE_MINUTE_EXERCISES[0].id}`).update({ title: 'Mon titre' });
  await db.doc(`solutions/${ONE_MINUTE_EXERCISES[1].id}`).update({ status: 'pending' });
  await db.recursiveDelete(db.collection('reports'));
  const before = await writeTimes();
  expect(await seed()).toMatchObject({ code: 0 });
  expect(await writeTimes()).toEqual(before);
});

test('a corrected file replaces a solution whose verdict was only a sample', async () => {
  const { id } = ONE_MINUTE_EXERCISES[2];
  const { text } = await readDocument(`solutions/${id}`);
  const earlier = { text: 'Ce que disait le fichier hier.' };
  await db.doc(`solutions/${id}`).update(earlier);
  await receiptOf(db, 'solution', id).set({ digest: digestOf(earlier) });
  await seed();
  expect(await readDocument(`solutions/${id}`)).toMatchObject({ text, status: 'verified' });
  expect(await readDocument(`exercises/${id}`)).toMatchObject({ answerKeyStatus: 'verified' });
});

test('refuses to run without the emulators’ addresses', async () => {
  expect(await seed({ FIREBASE_AUTH_EMULATOR_HOST: '' })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('only to emulators'),
  });
});
