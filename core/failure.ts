import { z } from 'zod';

/** Why a well-formed request was turned down. Each reason has its own message in the app. */
export const refusalSchema = z.enum([
  'invalid-input',
  'wrong-password',
  'weak-password',
  'too-many-tries',
  'account-disabled',
  'report-limit',
  'report-already-open',
  'newer-version',
  'markup-problems',
  'unknown-lesson',
  'in-use',
  'phone-invalid',
  'phone-country',
  'sms-too-soon',
  'sms-limit',
  'sms-unavailable',
  'code-wrong',
  'code-expired',
]);
export type Refusal = z.infer<typeof refusalSchema>;

export type FailureKind =
  'unreachable' | 'not-allowed' | 'signed-out' | 'not-found' | 'refused' | 'unexpected';

/** The one error that requests end in, on the server and in the app. */
export class Failure extends Error {
  readonly kind: FailureKind;
  readonly reason?: Refusal;

  constructor(kind: FailureKind, details: { reason?: Refusal; cause?: unknown } = {}) {
    super(details.reason ?? kind, { cause: details.cause });
    this.name = 'Failure';
    this.kind = kind;
    this.reason = details.reason;
  }
}

export function refusal(reason: Refusal): Failure {
  return new Failure('refused', { reason });
}

export function asFailure(error: unknown): Failure {
  return error instanceof Failure ? error : new Failure('unexpected', { cause: error });
}

/** Whether sending the same request again would get the same answer. */
export function isFinal({ kind }: Failure): boolean {
  return kind === 'not-allowed' || kind === 'not-found' || kind === 'refused';
}
