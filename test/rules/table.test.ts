import { collection, doc, getDoc, getDocs } from 'firebase/firestore';

import { type Actor, ACTORS, as, isAllowed, setUpActors } from './actors';
import { canCreate, canDelete, canUpdate } from './requests';
import { type Collection, COLLECTIONS, pathOf, storeSample, storeSamples } from './samples';

setUpActors();
beforeAll(storeSamples);

const OPERATIONS = {
  get: (actor: Actor, name: Collection) => isAllowed(getDoc(doc(as[actor], pathOf(name)))),
  list: (actor: Actor, name: Collection) => isAllowed(getDocs(collection(as[actor], name))),
  create: canCreate,
  update: canUpdate,
  delete: canDelete,
};
type Operation = keyof typeof OPERATIONS;

const signedIn = ACTORS.filter((actor) => actor !== 'nobody');
const editors = ['editor', 'colleague'];
const student = ['student'];
const editor = ['editor'];

/** Who may do what with a document of `student` or `editor`. `list` is the whole collection. */
const ALLOWED: Record<Collection, Partial<Record<Operation, string[]>>> = {
  users: { get: student, update: student },
  attempts: { get: student, create: student, update: student },
  subjects: { get: signedIn, list: signedIn, create: editor, update: editor },
  lessons: { get: signedIn, list: signedIn, create: editor, update: editor },
  handouts: { get: signedIn, list: editors, create: editor, update: editor, delete: editor },
  handoutItems: { get: signedIn, list: editors, create: editor, update: editor, delete: editor },
  figures: { get: signedIn, create: editor },
  exercises: { get: signedIn, list: editors },
  resources: { get: signedIn, list: editors },
  solutions: { get: editors, list: editors },
  reports: { get: editors, list: editors },
  shareEvents: {},
  quotas: {},
  phoneCodes: {},
  smsQuotas: {},
  imports: {},
  anythingElse: {},
};

async function whoCan(operation: Operation, name: Collection) {
  const allowed: Actor[] = [];
  for (const actor of ACTORS) if (await OPERATIONS[operation](actor, name)) allowed.push(actor);
  return allowed;
}

describe.each(COLLECTIONS)('%s', (name) => {
  test.each(Object.keys(OPERATIONS) as Operation[])('%s', async (operation) => {
    expect(await whoCan(operation, name)).toEqual(ALLOWED[name][operation] ?? []);
  });
});

test.each([
  ['exercises', 'resources'],
  ['handouts', 'handoutItems'],
] as const)('unpublished %s and their %s are for editors', async (parent, part) => {
  await storeSample(parent, { published: false });
  expect(await whoCan('get', parent)).toEqual(editors);
  expect(await whoCan('get', part)).toEqual(editors);
});

describe.each(['subjects', 'lessons', 'handouts', 'figures'] as const)('owning %s', (name) => {
  test.each(['student', 'deleted', 'leaving'] as const)('is not enough for %s', async (actor) => {
    expect(await canCreate(actor, name, { ownerUid: actor })).toBe(false);
    for (const write of [canUpdate, canDelete]) {
      await storeSample(name, { ownerUid: actor });
      expect(await write(actor, name)).toBe(false);
    }
  });

  test('cannot be claimed where the owner has gone', async () => {
    await storeSample(name, { ownerUid: null });
    expect(await canUpdate('editor', name, { ownerUid: 'editor' })).toBe(false);
  });
});
