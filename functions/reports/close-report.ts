import { Failure } from '@/core/failure';
import { editorCallable } from '@/functions/callable';

/** A report is closed once: the first editor's decision stands. */
export const closeReport = editorCallable('closeReport', ({ reportId, state }, { db }) =>
  db.runTransaction(async (transaction) => {
    const report = await transaction.get(db.doc(`reports/${reportId}`));
    if (!report.exists) throw new Failure('not-found');
    if (report.get('state') === 'open') transaction.update(report.ref, { state });
    return {};
  }),
);
