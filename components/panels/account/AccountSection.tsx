import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Menu } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/hooks/account/useSignOut';

import { DeletionSheet } from './DeletionSheet';

export function AccountSection() {
  const { t } = useTranslation();
  const { start, doubt, confirm, cancel } = useSignOut();
  const [deleting, setDeleting] = useState(false);

  return (
    <Section title={t('profile.account')}>
      <Menu
        items={[
          {
            icon: 'shield-outline',
            label: t('privacy.title'),
            onPress: () => router.navigate('/profile/data'),
          },
          {
            icon: 'log-out-outline',
            label: t('profile.signOut'),
            onPress: start.run,
            busy: start.busy,
          },
          {
            icon: 'trash-outline',
            label: t('deletion.title'),
            onPress: () => setDeleting(true),
            destructive: true,
          },
        ]}
      />
      <Sheet
        open={doubt.asking}
        title={t('profile.signOut')}
        onClose={cancel}
        footer={
          <>
            <Button label={t('common.cancel')} onPress={cancel} />
            <Button variant="link" label={t('profile.signOutAnyway')} onPress={confirm} />
          </>
        }
      >
        {doubt.offline && <Text>{t('profile.signOutOffline')}</Text>}
        {doubt.unsent && <Text>{t('profile.signOutUnsent')}</Text>}
      </Sheet>
      <DeletionSheet open={deleting} onClose={() => setDeleting(false)} />
    </Section>
  );
}
