import { deleteField, doc, setDoc } from 'firebase/firestore';

import { type Actor, as, isAllowed, setUpActors } from './actors';
import { canCreate, canUpdate } from './requests';
import { type Collection, pathOf, SAMPLES, storeSample, storeSamples } from './samples';

setUpActors();
beforeAll(storeSamples);

const PAST = new Date('2020-01-01');

const FORGERIES: [Actor, Collection, object][] = [
  ['student', 'users', { role: 'editor' }],
  ['student', 'users', { createdAt: PAST }],
  ['student', 'users', { deletionRequestedAt: PAST }],
  ['student', 'users', { authUid: 'classmate' }],
  ['student', 'users', { id: 'classmate' }],
  ['student', 'users', { spentUntil: PAST }],
  ['student', 'attempts', { unlockedAt: PAST }],
  ['student', 'attempts', { completedAt: PAST }],
  ['student', 'attempts', { liked: true }],
  ['student', 'attempts', { lastViewDay: '2020-01-01' }],
  ['student', 'attempts', { likedStamp: 1 }],
  ['student', 'attempts', { doneStamp: 1 }],
  ['student', 'attempts', { updatedAt: PAST }],
  ['student', 'attempts', { userId: 'classmate' }],
  ['student', 'attempts', { exerciseId: 'other' }],
  ['editor', 'subjects', { ownerUid: 'colleague' }],
  ['editor', 'subjects', { name: 'physics' }],
  ['editor', 'lessons', { exerciseIds: ['tangent'] }],
  ['editor', 'lessons', { ownerUid: 'colleague' }],
  ['editor', 'lessons', { id: 'other' }],
  ['editor', 'lessons', { subjectId: 'physics' }],
  ['editor', 'handouts', { ownerUid: 'colleague' }],
  ['editor', 'handouts', { createdAt: PAST }],
  ['editor', 'handouts', { version: 3 }],
  ['editor', 'handoutItems', { exerciseId: 'other' }],
  ['editor', 'handoutItems', { ownerUid: 'editor' }],
  ['editor', 'figures', { ownerUid: 'colleague' }],
];

test.each(FORGERIES)(
  'the %s who owns one of the %s cannot write %j',
  async (actor, name, field) => {
    expect(await canCreate(actor, name, field)).toBe(false);
    expect(await canUpdate(actor, name, field)).toBe(false);
  },
);

test('a lesson keeps its grade, and a handout refuses a save over a newer version', async () => {
  expect(await canUpdate('editor', 'lessons', { grade: 12 })).toBe(false);
  expect(await canUpdate('editor', 'handouts', { version: 1 })).toBe(false);
});

describe.each(['unlockedAt', 'completedAt', 'liked', 'lastViewDay'])('a stored %s', (field) => {
  beforeEach(() => storeSample('attempts', { [field]: true }));

  test('does not stand in the way of more seconds', async () => {
    expect(await canUpdate('student', 'attempts')).toBe(true);
  });

  test('cannot be removed, to be counted again', async () => {
    const attempt = doc(as.student, pathOf('attempts'));
    expect(await isAllowed(setDoc(attempt, SAMPLES.attempts.fields))).toBe(false);
    expect(await canUpdate('student', 'attempts', { [field]: deleteField() })).toBe(false);
  });
});
