import {
  collection,
  collectionGroup,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';

import { createExercise, createHandout } from '@/test/support/data';

import { type Actor, as, isAllowed, setUpActors } from './actors';
import { storeSamples } from './samples';

setUpActors();

const numbered = (prefix: string, length: number) =>
  Array.from({ length }, (_, index) => `${prefix}${index}`);
const HANDOUT_IDS = numbered('handout', 8);
const published = where('published', '==', true);

beforeAll(async () => {
  await storeSamples();
  const resources = [{ type: 'link', title: 'Cours', url: 'https://example.com' } as const];
  await createExercise({ id: 'hidden', lessonId: 'derivatives', published: false, resources });
  await createHandout({ id: 'hidden', published: false, exerciseIds: ['tangent'] });
  for (const id of HANDOUT_IDS) await createHandout({ id, exerciseIds: ['tangent'] });
});

type Row = [name: string, what: string, constraints: QueryConstraint[], size: number];

const queryAs = (actor: Actor, name: string, constraints: QueryConstraint[]) =>
  query(collection(as[actor], name), ...constraints);

test.each<Row>([
  [
    'attempts',
    'changed since',
    [where('userId', '==', 'student'), where('updatedAt', '>', new Date(0))],
    1,
  ],
  ['lessons', 'of a grade', [where('grade', '==', 11)], 1],
  ['exercises', 'of a lesson', [where('lessonId', '==', 'derivatives'), published], 1],
  [
    'exercises',
    'by 30 ids',
    [where('id', 'in', ['tangent', 'hidden', ...numbered('x', 28)]), published],
    1,
  ],
  ['resources', 'of an exercise', [where('exerciseId', '==', 'tangent')], 1],
  ['handouts', 'of a grade', [where('grade', '==', 11), published], 9],
  ['handouts', 'newest first', [published, orderBy('createdAt', 'desc'), limit(3)], 3],
  ['handoutItems', 'of a handout', [where('handoutId', '==', 'review')], 1],
  ['handoutItems', 'of 8 handouts', [where('handoutId', 'in', HANDOUT_IDS)], 8],
])('a student lists %s %s, and a visitor cannot', async (name, _, constraints, size) => {
  expect((await getDocs(queryAs('student', name, constraints))).size).toBe(size);
  expect(await isAllowed(getDocs(queryAs('nobody', name, constraints)))).toBe(false);
});

test.each<Row>([
  ['exercises', 'unpublished', [where('published', '==', false)], 1],
  ['exercises', 'of a lesson, published or not', [where('lessonId', '==', 'derivatives')], 2],
  ['resources', 'of a withdrawn exercise', [where('exerciseId', '==', 'hidden')], 1],
  ['handoutItems', 'of a withdrawn handout', [where('handoutId', 'in', ['review', 'hidden'])], 2],
  ['solutions', 'by status', [where('status', '==', 'pending')], 1],
  ['solutions', 'by a guess at their text', [where('text', '>=', 'S')], 1],
  ['reports', 'by state', [where('state', '==', 'open'), orderBy('createdAt')], 1],
])('only an editor lists or counts %s %s', async (name, _, constraints, size) => {
  for (const read of [getDocs, getCountFromServer]) {
    expect(await isAllowed(read(queryAs('student', name, constraints)))).toBe(false);
  }
  const counted = await getCountFromServer(queryAs('colleague', name, constraints));
  expect(counted.data().count).toBe(size);
});

test.each(['classmate', 'editor'] as const)(
  '%s cannot list a student’s attempts',
  async (actor) => {
    const attempts = queryAs(actor, 'attempts', [where('userId', '==', 'student')]);
    expect(await isAllowed(getDocs(attempts))).toBe(false);
  },
);

test('a collection group is no way round to the solutions', async () => {
  expect(await isAllowed(getDocs(collectionGroup(as.student, 'solutions')))).toBe(false);
});

test('an account with no profile can see that it has none', async () => {
  expect((await getDoc(doc(as.deleted, 'users/deleted'))).exists()).toBe(false);
});

test.each(['exercises', 'handouts'])(
  'only an editor can tell unknown %s from withdrawn ones',
  async (name) => {
    expect(await isAllowed(getDoc(doc(as.student, name, 'unknown')))).toBe(false);
    expect(await isAllowed(getDoc(doc(as.editor, name, 'unknown')))).toBe(true);
  },
);
