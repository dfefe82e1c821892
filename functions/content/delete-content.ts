import { Failure, refusal } from '@/core/failure';
import { editorCallable } from '@/functions/callable';
import { transactAs } from '@/functions/caller';

import { listInLesson } from './lesson-list';
import { readResources, replaceResources } from './resources';

/** The collections whose documents name each kind, in a field such as `lessonId`. */
const DEPENDANTS = {
  subject: ['lessons', 'handouts'],
  lesson: ['exercises'],
  exercise: ['attempts', 'reports', 'shareEvents', 'handoutItems'],
};

export const deleteContent = editorCallable('deleteContent', ({ kind, id }, { db, uid }) =>
  transactAs('editor', { db, uid }, async (transaction) => {
    const content = await transaction.get(db.doc(`${kind}s/${id}`));
    if (!content.exists) return {};
    if (content.get('ownerUid') !== uid) throw new Failure('not-allowed');

    // The count also remembers students whose attempts went with their accounts.
    if (content.get('viewCount') > 0) throw refusal('in-use');
    for (const collection of DEPENDANTS[kind]) {
      const dependants = db.collection(collection).where(`${kind}Id`, '==', id).select().limit(1);
      if (!(await transaction.get(dependants)).empty) throw refusal('in-use');
    }

    if (kind === 'exercise') {
      replaceResources(db, transaction, id, await readResources(db, id), []);
      listInLesson(db, transaction, { id, lessonId: content.get('lessonId'), published: false });
      transaction.delete(db.doc(`solutions/${id}`));
    }
    transaction.delete(content.ref);
    return {};
  }),
);
