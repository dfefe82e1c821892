import { t } from 'i18next';

import { asFailure } from '@/core/failure';

import { validation } from './fr/common';

export function failureMessage(error: unknown): string {
  const { kind, reason } = asFailure(error);
  return t(`failure.${reason ?? kind}`);
}

/** The words for the message of a schema's issue. */
export function validationMessage(key: string | undefined): string | undefined {
  if (key === undefined) return undefined;
  return t(`validation.${key in validation ? (key as keyof typeof validation) : 'invalid'}`);
}
