import { getAuth } from 'firebase-admin/auth';
import type { DocumentReference, Firestore, Query, WriteBatch } from 'firebase-admin/firestore';

import { hasCode } from '@/functions/documents';
import { phoneCodeOf } from '@/functions/phone/phone-code';

import { findAccount } from './sign-in-account';

const PAGE = 500;

const DELETED_WITH_USER = ['attempts', 'shareEvents'];

/** What stays, with the field that named the user set to null. */
const UNLINKED = {
  userId: ['reports'],
  ownerUid: ['subjects', 'lessons', 'exercises', 'solutions', 'handouts', 'figures'],
  verifiedBy: ['solutions'],
};

/** Every step can be run again. The profile goes last, since it is what marks the work as unfinished. */
export async function eraseAccount(db: Firestore, uid: string) {
  await eraseSignIn(db, uid);

  const naming = (collection: string, field: string) =>
    db.collection(collection).where(field, '==', uid);
  for (const collection of DELETED_WITH_USER) {
    await drain(naming(collection, 'userId'), (batch, found) => batch.delete(found));
  }
  for (const [field, collections] of Object.entries(UNLINKED)) {
    for (const collection of collections) {
      await drain(naming(collection, field), (batch, found) => batch.update(found, field, null));
    }
  }
  await db.doc(`quotas/${uid}`).delete();
  await db.doc(`users/${uid}`).delete();
}

/** Goes first, so that signing in again starts afresh even while the rest waits for the daily run. */
async function eraseSignIn(db: Firestore, uid: string) {
  const account = await findAccount({ uid });
  if (account?.phoneNumber) await phoneCodeOf(db, account.phoneNumber).delete();
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!hasCode(error, 'auth/user-not-found')) throw error;
  }
}

/** `change` must take a document out of the query. */
async function drain(query: Query, change: (batch: WriteBatch, found: DocumentReference) => void) {
  for (;;) {
    const page = await query.select().limit(PAGE).get();
    if (page.empty) return;
    const batch = query.firestore.batch();
    for (const found of page.docs) change(batch, found.ref);
    await batch.commit();
  }
}
