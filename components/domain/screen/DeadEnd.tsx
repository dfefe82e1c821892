import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';

interface Props {
  title: string;
  hint?: string;
  icon?: IconName;
}

/** A page with nothing on it, and the way home. */
export function DeadEnd({ icon = 'compass-outline', ...words }: Props) {
  const { t } = useTranslation();
  const action = { label: t('common.goHome'), onPress: () => router.dismissTo('/') };
  return <EmptyState icon={icon} {...words} action={action} />;
}
