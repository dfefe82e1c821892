import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';

import { Failure } from '@/core/failure';
import { type User, userSchema } from '@/core/schemas/user';

import { parseDocument } from './documents';

export interface Caller {
  db: Firestore;
  uid: string;
}

export type Role = User['role'];

/** Twice the default: a burst of one user's calls all want the same quota. */
const ATTEMPTS = 10;

/** The profile, if it may act in this role. An editor may do all that a student may. */
export function admittedUser(profile: DocumentSnapshot, role: Role): User {
  const user = parseDocument(userSchema, profile);
  if (!user || user.deletionRequestedAt || (role === 'editor' && user.role !== 'editor')) {
    throw new Failure('not-allowed');
  }
  return user;
}

/**
 * A transaction that holds the caller's profile until it commits, so that nothing in their name can
 * be written behind a deletion that has begun.
 */
export function transactAs<T>(
  role: Role,
  { db, uid }: Caller,
  work: (transaction: Transaction, user: User) => Promise<T>,
): Promise<T> {
  return db.runTransaction(
    async (transaction) =>
      work(transaction, admittedUser(await transaction.get(db.doc(`users/${uid}`)), role)),
    { maxAttempts: ATTEMPTS },
  );
}
