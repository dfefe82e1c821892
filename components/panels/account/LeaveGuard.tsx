import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

/** Asks before Back drops what was changed on this screen. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  const stay = () => setLeaving(undefined);

  function leave(): void {
    stay();
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <Sheet
      open={leaving !== undefined}
      title={t('profile.leave.title')}
      onClose={stay}
      footer={
        <>
          <Button label={t('profile.leave.stay')} onPress={stay} />
          <Button variant="link" label={t('profile.leave.confirm')} onPress={leave} />
        </>
      }
    >
      <Text>{t('profile.leave.warning')}</Text>
    </Sheet>
  );
}
