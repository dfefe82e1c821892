import { FieldValue } from 'firebase-admin/firestore';

import { refusal } from '@/core/failure';
import { LIMITS } from '@/core/limits';
import { studentCallable } from '@/functions/callable';
import { transactAs } from '@/functions/caller';
import { oneMoreToday } from '@/functions/daily-quota';
import { readPublishedExercise } from '@/functions/published-exercise';

export const submitReport = studentCallable('submitReport', async (report, { db, uid }) => {
  await readPublishedExercise(db, report.exerciseId);
  const stillOpen = db
    .collection('reports')
    .where('userId', '==', uid)
    .where('exerciseId', '==', report.exerciseId)
    .where('state', '==', 'open');

  return transactAs('student', { db, uid }, async (transaction) => {
    // Every report writes the quota, so its lock also puts simultaneous duplicates in turn.
    const quota = await transaction.get(db.doc(`quotas/${uid}`));
    if (!(await stillOpen.get()).empty) throw refusal('report-already-open');
    const reports = oneMoreToday(quota, 'reports', LIMITS.reportsPerDay);
    if (!reports) throw refusal('report-limit');

    const reference = db.collection('reports').doc();
    transaction.set(quota.ref, { reports }, { merge: true });
    transaction.create(reference, {
      ...report,
      id: reference.id,
      userId: uid,
      comment: report.comment || null,
      state: 'open',
      createdAt: FieldValue.serverTimestamp(),
    });
    return {};
  });
});
