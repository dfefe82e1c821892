import {
  type DocumentReference,
  type DocumentSnapshot,
  GrpcStatus,
  type WriteResult,
} from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { Failure } from '@/core/failure';

/** Null for a missing document. */
export function parseDocument<T>(schema: z.ZodType<T>, snapshot: DocumentSnapshot): T | null {
  return snapshot.exists ? schema.parse({ id: snapshot.id, ...snapshot.data() }) : null;
}

export function hasCode(error: unknown, code: string | number): boolean {
  return Object(error).code === code;
}

/** For the `catch` of a write that updates a document without having locked it. */
export function ifDocumentGone(failure: Failure) {
  return (error: unknown): never => {
    throw hasCode(error, GrpcStatus.NOT_FOUND) ? failure : error;
  };
}

/**
 * The document exactly as this write left it. After an `increment`, that gives each of a crowd of
 * callers a number of their own, where transactions on the one counter would time each other out.
 */
export function readAsLeftBy(
  { writeTime }: WriteResult,
  reference: DocumentReference,
): Promise<DocumentSnapshot> {
  return reference.firestore.runTransaction((past) => past.get(reference), {
    readOnly: true,
    readTime: writeTime,
  });
}
