import { emptyEmulators } from '@/test/support/admin';
import { npmRun } from '@/test/support/commands';
import {
  EXERCISE_ID,
  exerciseWith,
  HANDOUT_ID,
  LESSON_ID,
  writeCatalogue,
} from '@/test/support/content-files';
import { createEditor, createStudent, readDocument } from '@/test/support/data';
import { readCollection } from '@/test/support/database';

import { runOnProject, writeTimes } from './project';

let editor;
beforeEach(async () => {
  await emptyEmulators();
  editor = await createEditor();
});

const runImport = (folder: string, ...flags: string[]) =>
  runOnProject('content:import', folder, '--owner', editor.email, ...flags);

test('loads a catalogue unpublished, with pending solutions, and says so', async () => {
  const { code, stdout } = await runImport(writeCatalogue());
  expect(code).toBe(0);
  expect(stdout).toContain(`[3/4] created exercise ${EXERCISE_ID}`);
  expect(stdout).toContain('created: 1 subject, 1 lesson, 1 exercise, 1 solution, 1 handout');

  const ownerUid = editor.uid;
  expect(await readCollection('subjects')).toMatchObject([{ id: 'math', ownerUid }]);
  expect(await readCollection('lessons')).toMatchObject([
    { id: LESSON_ID, exerciseIds: [], ownerUid },
  ]);
  expect(await readCollection('exercises')).toMatchObject([
    { id: EXERCISE_ID, grade: 11, published: false, answerKeyStatus: 'pending', ownerUid },
  ]);
  expect(await readCollection('resources')).toMatchObject([
    { exerciseId: EXERCISE_ID, type: 'link' },
  ]);
  expect(await readCollection('handouts')).toMatchObject([
    { id: HANDOUT_ID, published: false, ownerUid },
  ]);
  expect(await readCollection('handoutItems')).toEqual([
    { handoutId: HANDOUT_ID, exerciseId: EXERCISE_ID, position: 0 },
  ]);
  expect(JSON.stringify(await readCollection('imports'))).not.toContain(ownerUid);

  const [solution] = await readCollection('solutions');
  const [, figureId] = /figure:(\w+)/.exec(solution.text);
  expect(solution).toMatchObject({ status: 'pending', verifiedBy: null, ownerUid });
  expect(await readDocument(`figures/${figureId}`)).toMatchObject({ ownerUid });
  expect(JSON.stringify(await readCollection('exercises'))).not.toContain(figureId);
});

test('--publish publishes what an earlier run loaded, and a repeat writes nothing', async () => {
  const folder = writeCatalogue();
  await runImport(folder);
  expect((await runImport(folder, '--publish')).stdout).toContain('changed: 1 exercise, 1 handout');
  expect(await readCollection('lessons')).toMatchObject([{ exerciseIds: [EXERCISE_ID] }]);
  expect(await readCollection('handouts')).toMatchObject([{ published: true }]);

  const before = await writeTimes();
  const { stdout } = await runImport(folder, '--publish');
  expect(stdout).toMatch(/created: nothing\nchanged: nothing\n.*\nskipped: nothing/);
  expect(await writeTimes()).toEqual(before);
});

describe('writes nothing', () => {
  async function expectRefusal(run: () => ReturnType<typeof npmRun>, message: RegExp) {
    const before = await writeTimes();
    expect(await run()).toMatchObject({ code: 1, stderr: expect.stringMatching(message) });
    expect(await writeTimes()).toEqual(before);
  }

  test.each([
    ['a check is false', { '== 6': '== 7' }, /tangente\.md:11: .*\n1 problem\. Nothing was/],
    ['a figure is unknown', { 'courbe.svg': 'figure:perdue' }, /tangente\.md:18: .*perdue/],
  ])('when %s', (_, change, message) =>
    expectRefusal(() => runImport(writeCatalogue(exerciseWith(change))), message),
  );

  test('for an owner who is a student', async () => {
    editor = await createStudent();
    await expectRefusal(() => runImport(writeCatalogue()), /is not an editor/);
  });

  test('without --project, though the environment names one', () =>
    expectRefusal(
      () => npmRun('content:import', [writeCatalogue(), '--owner', editor.email]),
      /--project/,
    ));
});
