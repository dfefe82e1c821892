import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { reportCrash } from '@/lib/crash-reports/crash-reports';
import { restartAtHome } from '@/lib/device/restart';

/** Replaces the whole app, navigation included, so it relies on nothing that may have broken. */
export function CrashPanel({ error }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => {
    hideSplash();
    reportCrash(error);
  }, [error]);

  return (
    <View role="main" className="flex-1 justify-center bg-background">
      <EmptyState
        icon="construct-outline"
        title={t('common.crashed')}
        hint={t('common.crashedHint')}
        action={{ label: t('common.goHome'), onPress: restartAtHome }}
      />
    </View>
  );
}
