import { t } from 'i18next';

import { showToast } from '@/components/ui/toasts';
import { asFailure, Failure, isFinal } from '@/core/failure';
import { reportCrash } from '@/lib/crash-reports/crash-reports';
import { failureMessage } from '@/lib/i18n/messages';

/** The one place where a failure becomes a toast. Returns the way to take it down. */
export function showFailure(error: unknown, retry?: () => void): () => void {
  // A request has already reported its own.
  if (!(error instanceof Failure)) reportCrash(error);
  const failure = asFailure(error);
  const worthRetrying = !isFinal(failure) || failure.reason === 'wrong-password';
  return showToast({
    message: failureMessage(failure),
    action: retry && worthRetrying ? { label: t('common.retry'), onPress: retry } : undefined,
  });
}
