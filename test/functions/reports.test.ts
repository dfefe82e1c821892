import { DAY } from '@/core/time';
import { emptyEmulators } from '@/test/support/admin';
import { createEditor, createExercise, createStudent } from '@/test/support/data';
import { readCollection } from '@/test/support/database';

import { atOnce, outcome, passTime, setServerClock, tally } from './call';

const student = { uid: 'student' };
const editor = { uid: 'editor' };

beforeEach(async () => {
  await emptyEmulators();
  await createStudent(student);
  await createEditor(editor);
  await atOnce(10, (index) => createExercise({ id: `e${index}`, ownerUid: 'colleague' }));
  setServerClock('2030-01-01T12:00Z');
});

const report = (index: number, fields = {}, who = student) =>
  outcome(who, 'submitReport', { exerciseId: `e${index}`, reason: 'typo', ...fields });

async function closeFirst(state: string) {
  const [{ id }] = await readCollection('reports');
  return outcome(editor, 'closeReport', { reportId: id, state });
}

test('a report is stored open, with its comment as typed', async () => {
  await report(0, { reason: 'wrong_solution', comment: ' <b>x < 2</b> ' });
  expect(await readCollection('reports')).toMatchObject([
    {
      exerciseId: 'e0',
      userId: 'student',
      reason: 'wrong_solution',
      comment: '<b>x < 2</b>',
      state: 'open',
    },
  ]);
});

test('it needs a reason, at most 500 characters and a published exercise', async () => {
  await createExercise({ id: 'e10', published: false });
  expect(await report(10)).toBe('not-found');
  expect(await report(0, { reason: '' })).toBe('invalid-input');
  expect(await report(0, { comment: 'é'.repeat(501) })).toBe('invalid-input');
  expect(await report(0, { comment: 'é'.repeat(500) })).toBe('ok');
});

test('of ten at the same moment five are taken, and more only the next day', async () => {
  const outcomes = await atOnce(10, (index) => report(index));
  expect(tally(outcomes)).toEqual({ ok: 5, 'report-limit': 5 });
  expect(await readCollection('reports')).toHaveLength(5);

  const refused = outcomes.indexOf('report-limit');
  await closeFirst('resolved');
  expect(await report(refused)).toBe('report-limit');
  passTime(DAY);
  expect(await report(refused)).toBe('ok');
});

test('of six on one exercise at the same moment one is taken, and only it is counted', async () => {
  expect(tally(await atOnce(6, () => report(0)))).toEqual({ ok: 1, 'report-already-open': 5 });
  for (const index of [1, 2, 3, 4]) expect(await report(index)).toBe('ok');
});

test('an open report blocks only its author, and only until it is closed', async () => {
  await report(0);
  await closeFirst('dismissed');
  expect(await report(0)).toBe('ok');
  expect(await report(0, {}, await createStudent())).toBe('ok');
});

test('any editor closes a report, and the first decision stands', async () => {
  await report(0);
  expect(await closeFirst('resolved')).toBe('ok');
  expect(await closeFirst('dismissed')).toBe('ok');
  expect(await closeFirst('open')).toBe('invalid-input');
  expect(await readCollection('reports')).toMatchObject([{ state: 'resolved' }]);
  expect(await outcome(editor, 'closeReport', { reportId: 'no', state: 'resolved' })).toBe(
    'not-found',
  );
});
