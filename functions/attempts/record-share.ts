import { FieldValue } from 'firebase-admin/firestore';

import { LIMITS } from '@/core/limits';
import { studentCallable } from '@/functions/callable';
import { oneMoreToday } from '@/functions/daily-quota';

import { moveCount } from './counts';

/** A share past the day's limit has still been made, so it succeeds without being counted. */
export const recordShare = studentCallable('recordShare', ({ exerciseId, shareId }, { db, uid }) =>
  moveCount({ db, uid }, { exerciseId, count: 'shareCount' }, async (transaction) => {
    const [event, quota] = await Promise.all([
      transaction.get(db.doc(`shareEvents/${uid}_${shareId}`)),
      transaction.get(db.doc(`quotas/${uid}`)),
    ]);
    const shares = oneMoreToday(quota, 'shares', LIMITS.sharesPerDay);
    if (event.exists || !shares) return 0;

    transaction.set(quota.ref, { shares }, { merge: true });
    transaction.create(event.ref, {
      id: event.id,
      exerciseId,
      userId: uid,
      createdAt: FieldValue.serverTimestamp(),
    });
    return 1;
  }),
);
