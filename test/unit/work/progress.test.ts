import { attemptSchema } from '@/core/schemas/attempt';
import { newerAttempts } from '@/core/work/known-attempts';
import { outboxEntrySchema } from '@/core/work/outbox-entry';
import { hasUnsentWork, idsToResume, progressOf, totalsOf } from '@/core/work/progress';
import { unlockStageOf } from '@/core/work/unlock-stage';

const parseEach = (parse, records: object) =>
  Object.fromEntries(Object.entries(records).map(([id, fields]) => [id, parse(fields)]));

const workOf = (attempts: object, entries: object = {}) => ({
  attempts: parseEach(attemptSchema.parse, attempts),
  entries: parseEach((fields) => outboxEntrySchema.parse({ deviceId: 'own', ...fields }), entries),
});
const tap = (value: boolean) => ({ value, stamp: 1 });

test.each([
  ['nothing is sent yet', {}, 20],
  ['part is sent', { secondsSpent: 15, secondsByDevice: { own: 15 } }, 20],
  ['another phone worked', { secondsSpent: 40, secondsByDevice: { own: 15, other: 40 } }, 60],
  ['the server is ahead of this phone', { secondsSpent: 30, secondsByDevice: { own: 30 } }, 30],
  ['the server has only a sum', { secondsSpent: 100 }, 120],
])('20.9 s on this phone are counted once where %s', (_, attempt, seconds) => {
  const work = workOf({ a: attempt }, { a: { milliseconds: 20_900 } });
  expect(progressOf(work, 'a').seconds).toBe(seconds);
});

test.each([
  [false, true, +1],
  [true, true, 0],
  [true, false, -1],
  [false, false, 0],
])('a like stored as %s and waiting as %s moves the count by %i', (stored, liked, unsentLikes) => {
  const work = workOf({ a: { liked: stored } }, { a: { liked: tap(liked) } });
  expect(progressOf(work, 'a')).toMatchObject({ liked, unsentLikes });
});

test('the totals count what waits, each exercise once', () => {
  const work = workOf(
    {
      sent: { completedAt: 1, unlockedAt: 1 },
      undone: { completedAt: 1 },
      both: { completedAt: 1 },
    },
    { undone: { done: tap(false) }, both: { done: tap(true) }, waiting: { done: tap(true) } },
  );
  expect(totalsOf(work)).toEqual({ done: 3, unlocked: 1 });
});

test('to resume are those started and not done, latest first', () => {
  const work = workOf(
    {
      old: { secondsSpent: 15, updatedAt: 1 },
      elsewhere: { secondsSpent: 90, updatedAt: 9 },
      done: { secondsSpent: 90, completedAt: 1 },
    },
    {
      offline: { milliseconds: 20_000, workedAt: 5 },
      glanced: { milliseconds: 14_999, workedAt: 6 },
    },
  );
  expect(idsToResume(work)).toEqual(['elsewhere', 'offline', 'old']);
});

test.each([
  [{ milliseconds: 15_900, sentSeconds: 15, unlockSeconds: 60 }, false],
  [{ milliseconds: 16_000, sentSeconds: 15 }, true],
  [{ viewed: true }, true],
  [{ liked: tap(false) }, true],
  [{ shareIds: ['a'] }, true],
])('%j is unsent work: %s', (entry, unsent) => {
  expect(hasUnsentWork(workOf({}, { a: entry }))).toBe(unsent);
});

test('an answer older than what is known is left out', () => {
  const known = workOf({ a: { updatedAt: 5, unlockedAt: 5 }, b: { updatedAt: 5 } }).attempts;
  const late = workOf({ a: { updatedAt: 4 }, b: { updatedAt: 6 }, c: { updatedAt: 1 } }).attempts;
  expect(Object.keys(newerAttempts(known, late))).toEqual(['b', 'c']);
  expect(newerAttempts(known, known)).toEqual({});
});

test.each([
  ['verified', 119, false, 'counting', 1],
  ['verified', 120, false, 'earned', 0],
  ['verified', 10, true, 'unlocked', 0],
  ['draft', 100, false, 'counting', 20],
  ['draft', 500, false, 'in-preparation', 0],
  ['none', 500, false, 'no-solution', 0],
])(
  'of 120 s, a %s solution at %i s, unlocked %s, is %s',
  (status, seconds, unlocked, stage, left) => {
    const solutionIsDraft = status === 'draft';
    const answerKeyStatus = solutionIsDraft ? 'pending' : status;
    const exercise = { unlockMinutes: 2, answerKeyStatus, solutionIsDraft };
    expect(unlockStageOf(exercise, { seconds, unlocked })).toEqual({ stage, secondsLeft: left });
  },
);
