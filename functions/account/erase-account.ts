import { getAuth } from 'firebase-admin/auth';
import type { DocumentSnapshot, Firestore, Query, WriteBatch } from 'firebase-admin/firestore';

import { hasCode } from '@/functions/documents';
import { phoneCodeOf } from '@/functions/phone/phone-code';

import { findAccount } from './sign-in-account';
import { isSigned } from './signed-comment';

const PAGE = 500;

const DELETED_WITH_USER = ['attempts', 'shareEvents'];

/** An editor's content stays, with the field that named them set to null. */
const UNLINKED = {
  ownerUid: ['subjects', 'lessons', 'exercises', 'solutions', 'handouts', 'figures'],
  verifiedBy: ['solutions'],
};

/** Every step can be run again. The profile goes last, since it is what marks the work as unfinished. */
export async function eraseAccount(db: Firestore, uid: string) {
  await eraseSignIn(db, uid);

  const naming = (collection: string, field: string) =>
    db.collection(collection).where(field, '==', uid).select();
  for (const collection of DELETED_WITH_USER) {
    await drain(naming(collection, 'userId'), (batch, { ref }) => batch.delete(ref));
  }
  for (const [field, collections] of Object.entries(UNLINKED)) {
    for (const collection of collections) {
      await drain(naming(collection, field), (batch, { ref }) => batch.update(ref, field, null));
    }
  }
  await unlinkReports(db, uid);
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

async function unlinkReports(db: Firestore, uid: string) {
  const displayName: string = (await db.doc(`users/${uid}`).get()).get('displayName') ?? '';
  await drain(db.collection('reports').where('userId', '==', uid), (batch, report) => {
    const signed = isSigned(report.get('comment') ?? '', displayName);
    batch.update(report.ref, { userId: null, ...(signed && { comment: null }) });
  });
}

/** `change` must take a document out of the query. */
async function drain(query: Query, change: (batch: WriteBatch, found: DocumentSnapshot) => void) {
  for (;;) {
    const page = await query.limit(PAGE).get();
    if (page.empty) return;
    const batch = query.firestore.batch();
    for (const found of page.docs) change(batch, found);
    await batch.commit();
  }
}
