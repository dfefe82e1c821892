import { type DocumentData, FieldValue, type Transaction } from 'firebase-admin/firestore';

import { type Attempt, attemptIdOf, attemptSchema } from '@/core/schemas/attempt';
import type { Caller } from '@/functions/caller';

/** The caller's attempt at an exercise. One that does not exist yet reads as untouched. */
export function ownAttempt({ db, uid }: Caller, exerciseId: string) {
  const reference = db.doc(`attempts/${attemptIdOf(uid, exerciseId)}`);
  return {
    async read(transaction?: Transaction): Promise<Attempt> {
      const snapshot = await (transaction ? transaction.get(reference) : reference.get());
      return attemptSchema.parse(snapshot.data() ?? {});
    },
    write(transaction: Transaction, fields: DocumentData) {
      transaction.set(
        reference,
        { ...fields, userId: uid, exerciseId, updatedAt: FieldValue.serverTimestamp() },
        { merge: true },
      );
    },
  };
}
