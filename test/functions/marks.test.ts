import { db, emptyEmulators } from '@/test/support/admin';
import { createAttempt, createExercise, createStudent, readDocument } from '@/test/support/data';

import { atOnce, call, outcome, setServerClock } from './call';

let student: { uid: string };
let exerciseId: string;

beforeAll(emptyEmulators);
beforeEach(async () => {
  student = await createStudent();
  exerciseId = (await createExercise()).id;
  setServerClock('2030-01-01T23:00Z');
});

const mark = (name, fields = {}) => call(student, name, { exerciseId, ...fields });
const storedCount = async (count: string) => (await readDocument(`exercises/${exerciseId}`))[count];

test('50 students liking at once give exactly 50', async () => {
  const students = await atOnce(50, () => createStudent());
  await atOnce(50, (index) => call(students[index], 'setLiked', { exerciseId, liked: true }));
  expect(await storedCount('likeCount')).toBe(50);
});

test('a view counts once a UTC day', async () => {
  await mark('recordView');
  expect((await mark('recordView')).counts.viewCount).toBe(1);
  setServerClock('2030-01-02T00:01Z');
  expect(await mark('recordView')).toMatchObject({
    attempt: { lastViewDay: '2030-01-02' },
    counts: { viewCount: 2 },
  });
});

describe.each([
  ['recordView', {}, 'viewCount'],
  ['setLiked', { liked: true }, 'likeCount'],
  ['setDone', { done: true }, 'completedCount'],
  ['recordShare', { shareId: 'first' }, 'shareCount'],
] as const)('%s', (name, fields, count) => {
  test('sent twice at once moves its count by one, and nothing else of the exercise', async () => {
    const before = await readDocument(`exercises/${exerciseId}`);
    await atOnce(2, () => mark(name, fields));
    const after = await readDocument(`exercises/${exerciseId}`);
    expect(after).toEqual({ ...before, [count]: 1, countedAt: expect.anything() });
  });

  test('keeps the seconds worked', async () => {
    const time = { secondsSpent: 45, secondsByDevice: { a1: 45 } };
    await createAttempt(student.uid, exerciseId, time);
    expect((await mark(name, fields)).attempt).toMatchObject(time);
  });

  test('finds neither a withdrawn exercise nor an unknown one', async () => {
    for (const id of [(await createExercise({ published: false })).id, 'unknown']) {
      expect(await outcome(student, name, { ...fields, exerciseId: id })).toBe('not-found');
      expect(await readDocument(`attempts/${student.uid}_${id}`)).toBeUndefined();
    }
  });
});

describe.each([
  ['setLiked', 'liked', 'likeCount'],
  ['setDone', 'done', 'completedCount'],
])('taps on %s', (name, field, count) => {
  const tap = (on: boolean, stamp?: number) => mark(name, { [field]: on, stamp });

  test.each<[string, [boolean, number?][], number[]]>([
    ['an undo', [[true], [false], [false]], [1, 0, 0]],
    ['an undo of nothing', [[false]], [0]],
    [
      'a late copy of an older tap',
      [
        [true, 1],
        [false, 2],
        [true, 1],
      ],
      [1, 0, 0],
    ],
    [
      'an undo that overtakes its tap',
      [
        [false, 2],
        [true, 1],
      ],
      [0, 0],
    ],
    ['a tap with no stamp', [[true, 5], [false], [true, 4]], [1, 0, 0]],
  ])('count right after %s', async (_, taps, expected) => {
    const counts = [];
    for (const [on, stamp] of taps) counts.push((await tap(on, stamp)).counts[count]);
    expect(counts).toEqual(expected);
  });

  test('move updatedAt, as it is stored, unless they are repeats', async () => {
    const first = await tap(true, 1);
    expect(await tap(true, 1)).toEqual(first);

    const { attempt } = await tap(false, 2);
    const stored = await readDocument(`attempts/${student.uid}_${exerciseId}`);
    expect(attempt.updatedAt).toBeGreaterThan(first.attempt.updatedAt);
    expect(stored.updatedAt.toMillis()).toBe(attempt.updatedAt);
    expect(stored).toMatchObject({ userId: student.uid, exerciseId });
  });
});

test('completedAt keeps the first moment until the mark is undone', async () => {
  const completedAt = async (done: boolean, stamp: number) =>
    (await mark('setDone', { done, stamp })).attempt.completedAt;
  const first = await completedAt(true, 1);
  expect(first).toEqual(expect.any(Number));
  expect(await completedAt(true, 2)).toBe(first);
  expect(await completedAt(false, 3)).toBeNull();
});

test('50 shares a day are counted, also when the last ones come at once', async () => {
  const share = (shareId: string) => mark('recordShare', { shareId });
  for (let index = 0; index < 48; index++) await share(`early${index}`);
  await atOnce(5, (index) => share(`late${index}`));

  const events = await db.collection('shareEvents').where('userId', '==', student.uid).get();
  expect(events.docs.map((event) => event.get('exerciseId'))).toEqual(Array(50).fill(exerciseId));
  expect(await storedCount('shareCount')).toBe(50);

  setServerClock('2030-01-02T00:01Z');
  await share('early0');
  expect((await share('tomorrow')).counts.shareCount).toBe(51);
});
