import { db, emptyEmulators } from '@/test/support/admin';
import {
  createEditor,
  createExercise,
  createHandout,
  createLesson,
  createStudent,
  readDocument,
} from '@/test/support/data';

import { runOnProject, writeTimes } from './project';

const EXERCISE_PARTS = [
  'exercises/tangente',
  'figures/courbe',
  'figures/droite',
  'solutions/tangente',
];
const EVERYTHING = [
  ...EXERCISE_PARTS,
  'handouts/fiche',
  'lessons/derivation',
  'subjects/math',
].sort();

async function createContent(ownerUid: string | null) {
  await createLesson({ id: 'derivation', ownerUid });
  await createExercise({
    id: 'tangente',
    lessonId: 'derivation',
    ownerUid,
    statement: '![La courbe](figure:courbe)',
    solution: { text: '![La droite](figure:droite)' },
    likeCount: 3,
  });
  await createExercise({ id: 'autre', lessonId: 'derivation', ownerUid: 'colleague' });
  await createHandout({ id: 'fiche', ownerUid, exerciseIds: ['tangente'] });
  for (const id of ['courbe', 'droite']) await db.doc(`figures/${id}`).set({ ownerUid });
}

async function ownedByHeir() {
  const paths = Object.keys(await writeTimes()).sort();
  const documents = await Promise.all(paths.map(readDocument));
  return paths.filter((_, index) => documents[index].ownerUid === 'heir');
}

const transfer = (...args: string[]) =>
  runOnProject('content:transfer', '--to', 'heir@example.com', ...args);

beforeEach(async () => {
  await emptyEmulators();
  await createEditor({ uid: 'heir' });
  await createStudent({ uid: 'former' });
});

test('--exercise moves it with its solution and figures, and changes only their owner', async () => {
  await createContent('former');
  const before = await Promise.all(EXERCISE_PARTS.map(readDocument));
  const { stdout } = await transfer('--exercise', 'tangente');
  expect(stdout).toContain('Gave 1 exercise, 1 solution, 2 figures to');
  expect(await ownedByHeir()).toEqual(EXERCISE_PARTS);
  expect(await Promise.all(EXERCISE_PARTS.map(readDocument))).toEqual(
    before.map((part) => ({ ...part, ownerUid: 'heir' })),
  );
});

test('a solution that a colleague wrote stays theirs', async () => {
  await createExercise({ id: 'seul', ownerUid: 'former', solution: { ownerUid: 'colleague' } });
  expect((await transfer('--exercise', 'seul')).stdout).toContain('solutions/seul stays');
  expect(await ownedByHeir()).toEqual(['exercises/seul']);
});

test.each([
  [['--from', 'former@example.com'], 'former'],
  [['--unowned'], null],
])('%j moves all of that content, and nobody else’s', async (args, ownerUid) => {
  await createContent(ownerUid);
  expect(await transfer(...args)).toMatchObject({ code: 0 });
  expect(await ownedByHeir()).toEqual(EVERYTHING);
});

test.each([
  [['--exercise', 'inconnu'], /No exercise has the id "inconnu"/],
  [['--unowned', '--exercise', 'tangente'], /one of --exercise, --from and --unowned/],
  [['--unowned', '--to', 'former@example.com'], /is not an editor/],
])('%j is refused', async (args, message) => {
  await createContent(null);
  const before = await writeTimes();
  expect(await transfer(...args)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(message),
  });
  expect(await writeTimes()).toEqual(before);
});
