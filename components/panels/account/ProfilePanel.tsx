import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/domain/screen/Screen';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Menu } from '@/components/ui/Menu';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { totalsOf } from '@/core/work/progress';
import { useProfile } from '@/hooks/account/AccountProvider';
import { useWork } from '@/hooks/work/useWork';

import { AccountSection } from './AccountSection';
import { SupportSection } from './SupportSection';

const TOTALS = [
  { name: 'done', icon: 'checkmark-circle', tone: 'success' },
  { name: 'unlocked', icon: 'lock-open', tone: 'brand' },
] as const;

export function ProfilePanel() {
  const { t } = useTranslation();
  const { displayName, grade, track, role } = useProfile();
  const totals = useWork(totalsOf);
  return (
    <Screen title={t('profile.title')} inTabs>
      <ScrollBody>
        <View className="flex-row items-center gap-3 pb-1.5 pt-5">
          <Tile accent="brand" text={[...displayName][0]?.toUpperCase()} />
          <View className="flex-1">
            <Text level={1} size="title" numberOfLines={2} className="text-left">
              {displayName}
            </Text>
            <Text size="caption" tone="muted">
              {`${t(`school.grade.${grade}`)} · ${t(`school.track.${track}`)}`}
            </Text>
          </View>
          <Chip label={t('profile.edit')} onPress={() => router.navigate('/profile/edit')} />
        </View>
        <View className="flex-row gap-3">
          {TOTALS.map(({ name, icon, tone }) => (
            <Card key={name} className="flex-1 gap-1">
              <View className="flex-row items-center gap-2">
                <Icon name={icon} tone={tone} />
                <Text strong size="heading">
                  {totals[name]}
                </Text>
              </View>
              <Text size="caption" tone="muted">
                {t(`profile.${name}`, { count: totals[name] })}
              </Text>
            </Card>
          ))}
        </View>
        {role === 'editor' && (
          <Menu
            items={[
              {
                icon: 'create-outline',
                label: t('profile.console'),
                onPress: () => router.navigate('/editor'),
              },
            ]}
          />
        )}
        <SupportSection />
        <AccountSection />
      </ScrollBody>
    </Screen>
  );
}
