import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/components/domain/screen/Header';
import { Screen } from '@/components/domain/screen/Screen';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';

const TOPICS = [
  ['account', 'person-outline'],
  ['work', 'time-outline'],
  ['phone', 'phone-portrait-outline'],
  ['crashes', 'construct-outline'],
  ['erase', 'trash-outline'],
] as const;

export function PrivacyPanel() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <Header title={t('privacy.title')} />
      <ScrollBody>
        {TOPICS.map(([topic, icon]) => (
          <Card key={topic} className="gap-1.5">
            <View className="flex-row items-center gap-2">
              <Icon name={icon} size={20} tone="brand" />
              <Text level={2} size="lead" className="flex-1">
                {t(`privacy.${topic}.title`)}
              </Text>
            </View>
            <Text tone="muted">{t(`privacy.${topic}.text`)}</Text>
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
