import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Screen } from '@/components/domain/screen/Screen';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { Mark } from '@/components/ui/Mark';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useEmailSignIn } from '@/hooks/account/useEmailSignIn';
import { usePhoneSignIn } from '@/hooks/account/usePhoneSignIn';
import { useSession } from '@/hooks/account/useSession';
import { routeWithinApp } from '@/lib/links/routes';

import { EmailFields } from './EmailFields';
import { PhoneFields } from './PhoneFields';

/** On a short screen it shrinks, so that both fields show without scrolling. */
function Welcome() {
  const { t } = useTranslation();
  const short = useWindowDimensions().height < 680;
  return (
    <View className={short ? 'flex-row items-center gap-4 pt-6' : 'gap-3 pb-3 pt-12'}>
      <Mark size={64} />
      <View className={short ? 'flex-1' : 'gap-1'}>
        <Text level={1} size={short ? 'heading' : 'display'}>
          Leerna
        </Text>
        <Text size={short ? 'body' : 'lead'} tone="muted">
          {t('signIn.tagline')}
        </Text>
      </View>
    </View>
  );
}

export function SignInPanel() {
  const { t } = useTranslation();
  const { status } = useSession();
  const { next } = useLocalSearchParams();
  const [method, setMethod] = useState<'email' | 'phone'>('email');
  const email = useEmailSignIn();
  const phone = usePhoneSignIn();
  const phoneStep = phone.sentTo ? phone.verify : phone.sendCode;
  const step = method === 'email' ? email.submit : phoneStep;

  if (status !== 'signed-out') return <Redirect href={routeWithinApp(next)} />;
  return (
    <Screen
      title={t('signIn.title')}
      needsNetwork
      footer={
        <BottomBar flat>
          <Button label={t('common.continue')} busy={step.busy} onPress={step.run} />
          <Text size="caption" tone="muted" className="py-1 text-center">
            {t('signIn.firstVisit')}
          </Text>
        </BottomBar>
      }
    >
      <ScrollBody>
        <Welcome />
        <Segmented
          value={method}
          onChange={setMethod}
          options={[
            { value: 'email', label: t('signIn.byEmail') },
            { value: 'phone', label: t('signIn.byPhone') },
          ]}
        />
        {method === 'email' ? (
          <EmailFields {...email} />
        ) : (
          <PhoneFields phone={phone} onUseEmail={() => setMethod('email')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
