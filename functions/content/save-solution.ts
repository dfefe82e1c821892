import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { CallableOutput } from '@/core/callables';
import { Failure, refusal } from '@/core/failure';
import { exerciseSchema } from '@/core/schemas/exercise';
import { type SolutionInput, solutionSchema } from '@/core/schemas/solution';
import { transactAs } from '@/functions/caller';
import { parseDocument } from '@/functions/documents';

import { answerKeyFields, solutionStatusFields } from './solution-status';
import { requireSoundMarkup } from './sound-markup';

/** `askedStatus` tells the repeat of a save that came back pending from a new verdict. */
const storedSchema = solutionSchema.extend({ askedStatus: solutionSchema.shape.status.optional() });
type StoredSolution = z.infer<typeof storedSchema>;

/** Writes a solution, or a verdict on it, together with its mirror on the exercise. */
export async function saveSolution(
  db: Firestore,
  editorUid: string,
  input: SolutionInput,
): Promise<CallableOutput<'saveSolution'>> {
  const { exerciseId, text, baseVersion } = input;
  const exerciseReference = db.doc(`exercises/${exerciseId}`);
  const reference = db.doc(`solutions/${exerciseId}`);
  if (input.status !== 'draft') await requireSoundMarkup(text);

  return transactAs('editor', { db, uid: editorUid }, async (transaction) => {
    const exercise = parseDocument(exerciseSchema, await transaction.get(exerciseReference));
    if (!exercise) throw new Failure('not-found');
    const stored = parseDocument(storedSchema, await transaction.get(reference));
    if (stored && isRepeat(input, stored))
      return { status: stored.status, version: stored.version };

    const statementIsNewer = (input.exerciseVersion ?? exercise.version) !== exercise.version;
    if (baseVersion !== (stored?.version ?? 0)) throw refusal('newer-version');
    if (input.status === 'verified' && statementIsNewer) throw refusal('newer-version');
    if (stored && stored.ownerUid !== editorUid && !isVerdict(input, stored)) {
      throw new Failure('not-allowed');
    }

    const voidsVerdict = stored?.status === 'verified' && stored.text !== text;
    const status = voidsVerdict && input.status === 'verified' ? 'pending' : input.status;
    const version = baseVersion + 1;
    transaction.set(reference, {
      ...solutionStatusFields(status, editorUid),
      askedStatus: input.status,
      id: exerciseId,
      exerciseId,
      text,
      ownerUid: stored ? stored.ownerUid : editorUid,
      version,
    });
    if (status !== stored?.status) transaction.update(exerciseReference, answerKeyFields(status));
    return { status, version };
  });
}

function isRepeat({ text, status, baseVersion }: SolutionInput, stored: StoredSolution): boolean {
  const askedBefore = status === stored.askedStatus && baseVersion === stored.version - 1;
  return text === stored.text && (status === stored.status || askedBefore);
}

/** What a colleague may do. A draft is its owner's alone to show or to go back to. */
function isVerdict({ text, status }: SolutionInput, stored: StoredSolution): boolean {
  return text === stored.text && status !== 'draft' && stored.status !== 'draft';
}
