import { isDeepStrictEqual } from 'node:util';

import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { CallableOutput } from '@/core/callables';
import { titleKeysOf } from '@/core/editor/title-keys';
import { Failure, refusal } from '@/core/failure';
import {
  complexityRankOf,
  type Exercise,
  type ExerciseInput,
  exerciseSchema,
} from '@/core/schemas/exercise';
import { lessonSchema } from '@/core/schemas/lesson';
import { transactAs } from '@/functions/caller';
import { ifDocumentGone, parseDocument } from '@/functions/documents';

import { listInLesson } from './lesson-list';
import { readResources, replaceResources } from './resources';
import { solutionStatusFields } from './solution-status';
import { requireSoundMarkup } from './sound-markup';

const UNTOUCHED = {
  answerKeyStatus: 'none',
  solutionIsDraft: false,
  viewCount: 0,
  completedCount: 0,
  likeCount: 0,
  shareCount: 0,
} satisfies Partial<Exercise>;

/** Writes the exercise, its resources and its lesson's list together. It never touches the counts. */
export async function saveExercise(
  db: Firestore,
  editorUid: string,
  { baseVersion, resources, ...written }: ExerciseInput,
): Promise<CallableOutput<'saveExercise'>> {
  const { id } = written;
  const reference = db.doc(`exercises/${id}`);

  // A lesson's subject and grade never change, so it needs no lock and its saves do not queue.
  const lesson = parseDocument(lessonSchema, await db.doc(`lessons/${written.lessonId}`).get());
  if (!lesson) throw refusal('unknown-lesson');
  if (written.published) await requireSoundMarkup(written.statement, written.instructions);

  return transactAs('editor', { db, uid: editorUid }, async (transaction) => {
    const stored = parseDocument(exerciseSchema, await transaction.get(reference));
    if (!stored && baseVersion > 0) throw new Failure('not-found');
    if (stored && stored.ownerUid !== editorUid) throw new Failure('not-allowed');

    const storedResources = stored ? await readResources(db, id) : [];
    const sameResources = isDeepStrictEqual(
      storedResources,
      resources.map((resource, position) => ({ ...storedResources[position], ...resource })),
    );
    if (stored && sameResources && isDeepStrictEqual(stored, { ...stored, ...written })) {
      return { id, version: stored.version };
    }
    if (stored && stored.version !== baseVersion) throw refusal('newer-version');

    const now = FieldValue.serverTimestamp();
    const version = baseVersion + 1;
    const voidsVerdict =
      stored?.answerKeyStatus === 'verified' && stored.statement !== written.statement;
    const fields = {
      ...(!stored && { ...UNTOUCHED, ownerUid: editorUid, createdAt: now }),
      ...(voidsVerdict && { answerKeyStatus: 'pending' }),
      ...written,
      subjectId: lesson.subjectId,
      grade: lesson.grade,
      complexityRank: complexityRankOf(written.complexity),
      titleKeys: titleKeysOf(written.title),
      version,
      updatedAt: now,
    };
    transaction.set(reference, fields, { mergeFields: Object.keys(fields) });
    if (voidsVerdict) {
      transaction.update(db.doc(`solutions/${id}`), {
        ...solutionStatusFields('pending', editorUid),
        version: FieldValue.increment(1),
      });
    }
    if (!sameResources) replaceResources(db, transaction, id, storedResources, resources);
    listInLesson(db, transaction, written);
    if (stored && stored.lessonId !== written.lessonId) {
      listInLesson(db, transaction, { ...stored, published: false });
    }
    return { id, version };
  }).catch(ifDocumentGone(refusal('unknown-lesson')));
}
