import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/ServicesProvider';

/** The way out for someone who mistyped their address, or picked up another's phone. */
export function NotYou({ contact }: { contact: string }) {
  const { t } = useTranslation();
  const { session } = useServices();
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Text size="caption" tone="muted" numberOfLines={1} className="shrink">
        {contact}
      </Text>
      <Button variant="link" label={t('setup.notYou')} onPress={session.signOut} />
    </View>
  );
}
