import { FieldValue } from 'firebase-admin/firestore';

import { utcDay } from '@/core/time';
import { studentCallable } from '@/functions/callable';

import { markAttempt } from './counts';

export const recordView = studentCallable('recordView', ({ exerciseId }, caller) =>
  markAttempt(caller, { exerciseId, count: 'viewCount' }, ({ lastViewDay }) => {
    const today = utcDay(Date.now());
    return lastViewDay === today ? null : { fields: { lastViewDay: today }, step: 1 };
  }),
);

export const setLiked = studentCallable('setLiked', ({ exerciseId, liked, stamp }, caller) =>
  markAttempt(caller, { exerciseId, count: 'likeCount' }, (attempt) => {
    const tap = weigh({ on: liked, stamp }, { on: !!attempt.liked, stamp: attempt.likedStamp });
    return tap && { fields: { liked, likedStamp: tap.stamp }, step: tap.step };
  }),
);

export const setDone = studentCallable('setDone', ({ exerciseId, done, stamp }, caller) =>
  markAttempt(caller, { exerciseId, count: 'completedCount' }, (attempt) => {
    const tap = weigh({ on: done, stamp }, { on: !!attempt.completedAt, stamp: attempt.doneStamp });
    if (!tap) return null;
    const completion = { completedAt: done ? FieldValue.serverTimestamp() : null };
    return { fields: { ...(tap.step !== 0 && completion), doneStamp: tap.stamp }, step: tap.step };
  }),
);

interface Mark {
  on: boolean;
  stamp: number | undefined;
}

/**
 * Null for a late or repeated tap. A newer one is kept even where the mark stays as it is, since
 * the opposite tap that it overtook may still arrive.
 */
function weigh(wanted: Mark, stored: Mark) {
  const storedStamp = stored.stamp ?? 0;
  const stamp = wanted.stamp ?? storedStamp;
  const step = Number(wanted.on) - Number(stored.on);
  const changesNothing = stamp < storedStamp || (stamp === storedStamp && step === 0);
  return changesNothing ? null : { stamp, step };
}
