import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '@/core/callables';
import { accountCallable } from '@/functions/callable';

import { eraseAccount } from './erase-account';

const TIMEOUT = { timeoutSeconds: 540 };

/** Needs no profile, so that it can be called again whether or not the first call got to the end. */
export const deleteAccount = accountCallable(
  'deleteAccount',
  async (_input, { db, uid }) => {
    // From this mark on, the rules and the functions refuse every write in the user's name.
    await db.runTransaction(async (transaction) => {
      const profile = await transaction.get(db.doc(`users/${uid}`));
      if (profile.exists && !profile.get('deletionRequestedAt')) {
        transaction.update(profile.ref, { deletionRequestedAt: FieldValue.serverTimestamp() });
      }
    });
    await eraseAccount(db, uid);
    return {};
  },
  TIMEOUT,
);

export const finishDeletions = onSchedule(
  { ...TIMEOUT, region: FUNCTIONS_REGION, schedule: 'every day 03:00', timeZone: 'Etc/UTC' },
  async () => {
    const db = getFirestore();
    const marked = db.collection('users').where('deletionRequestedAt', '>', new Timestamp(0, 0));
    const errors: unknown[] = [];
    for (const { id } of (await marked.select().get()).docs) {
      await eraseAccount(db, id).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw new AggregateError(errors, 'Some deletions are still unfinished.');
  },
);
