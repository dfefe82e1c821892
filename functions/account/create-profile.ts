import { Timestamp } from 'firebase-admin/firestore';

import { Failure } from '@/core/failure';
import { accountCallable } from '@/functions/callable';
import { admittedUser } from '@/functions/caller';

import { findAccount } from './sign-in-account';

/** A profile that exists is returned as it is, so that a repeat resets neither role nor age. */
export const createProfile = accountCallable('createProfile', (input, { db, uid }) =>
  db.runTransaction(async (transaction) => {
    const profile = await transaction.get(db.doc(`users/${uid}`));
    if (profile.exists) return admittedUser(profile, 'student');
    // A deleted account's token stays valid for up to an hour.
    if (!(await findAccount({ uid }))) throw new Failure('not-allowed');

    const createdAt = Timestamp.now();
    const user = { ...input, id: uid, authUid: uid, role: 'student', createdAt } as const;
    transaction.create(profile.ref, user);
    return user;
  }),
);
