import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { COLUMN } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { connection } from '@/lib/connection';

interface Props {
  tellsOffline: boolean;
  /** Runs on behind the rounded corners of a bottom bar. */
  underBar: boolean;
}

export function ConnectionStrip({ tellsOffline, underBar }: Props) {
  const { t } = useTranslation();
  const state = useStore(connection, ({ offline, slowRequests }) => {
    if (offline && tellsOffline) return 'offline';
    return slowRequests > 0 ? 'slow' : undefined;
  });
  if (!state) return null;

  const shape = underBar ? '-mb-6 w-full max-w-column self-center rounded-t-sheet pb-6' : '';
  return (
    <View role="status" aria-live="polite" className={`bg-warning-tint ${shape}`}>
      <View className={`${COLUMN} flex-row items-center gap-2.5 py-2`}>
        <Icon
          name={state === 'offline' ? 'cloud-offline-outline' : 'hourglass-outline'}
          size={19}
          tone="warning"
        />
        <Text size="caption" tone="warning" className="flex-1">
          {t(`common.${state}`)}
        </Text>
      </View>
    </View>
  );
}
