import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/domain/screen/Screen';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import { useSession } from '@/hooks/account/useSession';
import { routeWithinApp } from '@/lib/links/routes';

import { NotYou } from './NotYou';
import { ProfileFields } from './ProfileFields';

export function SetupPanel() {
  const { t } = useTranslation();
  const session = useSession();
  const params = useLocalSearchParams();
  const { control, save } = useProfileForm();

  if (session.status === 'signed-out') return <Redirect href={{ pathname: '/sign-in', params }} />;
  if (session.status !== 'needs-profile') return <Redirect href={routeWithinApp(params.next)} />;
  return (
    <Screen
      title={t('setup.title')}
      needsNetwork
      footer={
        <BottomBar flat>
          <Button label={t('setup.start')} busy={save.busy} onPress={save.run} />
          <View className="-my-2">
            <NotYou contact={session.identity.contact} />
          </View>
        </BottomBar>
      }
    >
      <ScrollBody>
        <View className="gap-1 pt-8">
          <Text level={1} size="heading">
            {t('setup.title')}
          </Text>
          <Text tone="muted">{t('setup.subtitle')}</Text>
        </View>
        <ProfileFields control={control} hint={t('setup.changeLater')} />
      </ScrollBody>
    </Screen>
  );
}
