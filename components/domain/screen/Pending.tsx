import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { showFailure } from '@/hooks/show-failure';
import type { Load } from '@/hooks/useLoad';

interface Props {
  load: Load<unknown>;
  /** The height and number of what is awaited. */
  height: number;
  count?: number;
}

/** Stands in for data that is not there: a skeleton while it loads, a way to retry if it failed. */
export function Pending({ load, height, count = 3 }: Props) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const awaited = load.data === undefined;
  const failure = awaited ? load.failure : undefined;
  // The app's own tries fail quietly: a toast answers only the first one and the student's.
  const hideToast = useRef<() => void>(undefined);

  function retry(): void {
    hideToast.current?.();
    hideToast.current = undefined;
    // A second failure comes back here as `load.failure`.
    load.refresh().catch(() => {});
  }

  const tell = useEffectEvent(() => showFailure(failure, retry));
  useEffect(() => {
    if (failure && focused) hideToast.current ??= tell();
  }, [failure, focused]);
  useEffect(() => () => hideToast.current?.(), [awaited, focused]);

  if (!awaited) return null;
  if (!failure) return <Skeleton label={t('common.loading')} height={height} count={count} />;
  const action = { label: t('common.retry'), onPress: retry };
  return failure.kind === 'unreachable' ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('common.needsConnection')}
      hint={t('common.needsConnectionHint')}
      action={action}
    />
  ) : (
    <EmptyState icon="alert-circle-outline" title={t('common.loadFailed')} action={action} />
  );
}
