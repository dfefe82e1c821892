import { z } from 'zod';

import { asFailure, Failure, type FailureKind, type Refusal, refusalSchema } from '@/core/failure';

const firebaseErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.object({ reason: refusalSchema }).optional().catch(undefined),
});

const REFUSALS: Record<string, Refusal> = {
  'auth/invalid-credential': 'wrong-password',
  'auth/wrong-password': 'wrong-password',
  'auth/user-not-found': 'wrong-password',
  'auth/email-already-in-use': 'wrong-password',
  'auth/invalid-email': 'invalid-input',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/too-many-requests': 'too-many-tries',
  'auth/user-disabled': 'account-disabled',
};

const KINDS: Record<string, FailureKind> = {
  'auth/network-request-failed': 'unreachable',
  'auth/user-token-expired': 'signed-out',
  'auth/invalid-user-token': 'signed-out',
  'auth/invalid-refresh-token': 'signed-out',
  // Firestore Lite's word for a request that got no answer.
  unknown: 'unreachable',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'permission-denied': 'not-allowed',
  unauthenticated: 'signed-out',
  'not-found': 'not-found',
  'functions/deadline-exceeded': 'unreachable',
  'functions/permission-denied': 'not-allowed',
  'functions/unauthenticated': 'signed-out',
  'functions/not-found': 'not-found',
};

/** Some outcomes of a call share a code, and only the SDK's message tells them apart. */
const KINDS_BY_MESSAGE: [RegExp, FailureKind][] = [
  // No answer, or one cut short, rather than a crash.
  [/^(internal \[0\]|Response is not valid JSON object\.)$/, 'unreachable'],
  // Said by the host of a function that is not deployed as it should be: no verdict on the request.
  [/^(not-found \[404\]|permission-denied \[403\])$/, 'unexpected'],
  // Firestore's own crash, which has the code of a request that got no answer.
  [/^Request failed with error: (An i|I)nternal error/, 'unexpected'],
];

export function toFailure(cause: unknown): Failure {
  const { data: error } = firebaseErrorSchema.safeParse(cause);
  if (!error) return asFailure(cause);

  const reason = error.details?.reason ?? REFUSALS[error.code];
  if (reason) return new Failure('refused', { reason, cause });

  const byMessage = KINDS_BY_MESSAGE.find(([message]) => message.test(error.message))?.[1];
  return new Failure(byMessage ?? KINDS[error.code] ?? 'unexpected', { cause });
}
