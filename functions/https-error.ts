import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

import type { Failure, FailureKind, Refusal } from '@/core/failure';

const BY_KIND: Record<FailureKind, [FunctionsErrorCode, string]> = {
  'signed-out': ['unauthenticated', 'Sign in first.'],
  'not-allowed': ['permission-denied', 'Not allowed.'],
  'not-found': ['not-found', 'Not found.'],
  refused: ['failed-precondition', 'Refused.'],
  unreachable: ['unavailable', 'Unavailable.'],
  unexpected: ['internal', 'Internal error.'],
};

const BY_REASON: Partial<Record<Refusal, FunctionsErrorCode>> = {
  'invalid-input': 'invalid-argument',
  'phone-invalid': 'invalid-argument',
  'report-already-open': 'already-exists',
  'report-limit': 'resource-exhausted',
  'sms-too-soon': 'resource-exhausted',
  'sms-limit': 'resource-exhausted',
};

export function toHttpsError({ kind, reason }: Failure): HttpsError {
  const [code, message] = BY_KIND[kind];
  return reason
    ? new HttpsError(BY_REASON[reason] ?? code, `Refused: ${reason}.`, { reason })
    : new HttpsError(code, message);
}
