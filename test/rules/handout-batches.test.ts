import { doc, runTransaction, serverTimestamp, writeBatch } from 'firebase/firestore';

import { LIMITS } from '@/core/limits';
import { handoutItemIdOf } from '@/core/schemas/handout';
import { db } from '@/test/support/admin';
import { createHandout, newId } from '@/test/support/data';

import { type Actor, as, isAllowed, setUpActors } from './actors';
import { SAMPLES } from './samples';

setUpActors();

const fullList = (prefix: string) =>
  Array.from({ length: LIMITS.exercisesPerHandout }, (_, index) => `${prefix}${index}`);

const itemOf = (actor: Actor, handoutId: string, exerciseId: string) =>
  doc(as[actor], 'handoutItems', handoutItemIdOf(handoutId, exerciseId));

async function storedList(handoutId: string) {
  const items = db.collection('handoutItems').where('handoutId', '==', handoutId);
  return (await items.orderBy('position').get()).docs.map((item) => item.get('exerciseId'));
}

function create(actor: Actor, id: string, exerciseIds: string[]) {
  const handout = { ...SAMPLES.handouts.fields, id, ownerUid: actor, createdAt: serverTimestamp() };
  const batch = writeBatch(as[actor]).set(doc(as[actor], 'handouts', id), handout);
  for (const [position, exerciseId] of exerciseIds.entries()) {
    batch.set(itemOf(actor, id, exerciseId), { handoutId: id, exerciseId, position });
  }
  return batch.commit();
}

test('a full handout is created in one batch', async () => {
  const id = newId();
  await create('editor', id, fullList('a'));
  expect(await storedList(id)).toEqual(fullList('a'));
});

test('all its items are replaced in one transaction', async () => {
  const { id } = await createHandout({ ownerUid: 'editor', exerciseIds: fullList('a') });
  await runTransaction(as.editor, async (transaction) => {
    const stored = await transaction.get(doc(as.editor, 'handouts', id));
    transaction.update(stored.ref, { version: stored.get('version') + 1 });
    for (const old of fullList('a')) transaction.delete(itemOf('editor', id, old));
    for (const [position, exerciseId] of fullList('b').entries()) {
      transaction.set(itemOf('editor', id, exerciseId), { handoutId: id, exerciseId, position });
    }
  });
  expect(await storedList(id)).toEqual(fullList('b'));
});

test('it is deleted with its items by its owner alone, also twice', async () => {
  const { id } = await createHandout({ ownerUid: 'editor', exerciseIds: fullList('a') });
  function canRemove(actor: Actor) {
    const batch = writeBatch(as[actor]).delete(doc(as[actor], 'handouts', id));
    for (const exerciseId of fullList('a')) batch.delete(itemOf(actor, id, exerciseId));
    return isAllowed(batch.commit());
  }
  expect(await canRemove('colleague')).toBe(false);
  expect(await canRemove('editor')).toBe(true);
  expect(await canRemove('editor')).toBe(true);
  expect(await storedList(id)).toEqual([]);
});

test('a colleague cannot overwrite an item through ids that spell the same name', async () => {
  await createHandout({ id: 'a_b', ownerUid: 'editor', exerciseIds: ['c'] });
  expect(await isAllowed(create('colleague', 'a', ['b_c']))).toBe(false);
});
