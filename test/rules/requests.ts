import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

import { db } from '@/test/support/admin';

import { type Actor, as, isAllowed } from './actors';
import { type Collection, pathOf, SAMPLES, storeSample } from './samples';

// Each tries one write of a collection's sample, says whether it was allowed, and puts the sample back.

async function thenRestore(collection: Collection, write: Promise<void>) {
  const allowed = await isAllowed(write);
  await storeSample(collection);
  return allowed;
}

export async function canCreate(actor: Actor, collection: Collection, extra = {}) {
  await db.doc(pathOf(collection)).delete();
  const fields = { ...SAMPLES[collection].fields, ...extra };
  return thenRestore(collection, setDoc(doc(as[actor], pathOf(collection)), fields));
}

export function canUpdate(actor: Actor, collection: Collection, extra = {}) {
  const change = { ...SAMPLES[collection].change, ...extra };
  return thenRestore(collection, updateDoc(doc(as[actor], pathOf(collection)), change));
}

export function canDelete(actor: Actor, collection: Collection) {
  return thenRestore(collection, deleteDoc(doc(as[actor], pathOf(collection))));
}
