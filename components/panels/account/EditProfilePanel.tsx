import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/domain/screen/Header';
import { Screen } from '@/components/domain/screen/Screen';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { showToast } from '@/components/ui/toasts';
import { useProfile } from '@/hooks/account/AccountProvider';
import { useProfileForm } from '@/hooks/account/useProfileForm';
import { useGrade } from '@/hooks/catalogue/useGrade';
import { goBack } from '@/lib/links/go-back';

import { LeaveGuard } from './LeaveGuard';
import { ProfileFields } from './ProfileFields';

export function EditProfilePanel() {
  const { t } = useTranslation();
  const { ownGrade, lookAt } = useGrade();
  const [saved, setSaved] = useState(false);
  const { control, save } = useProfileForm(useProfile(), () => {
    lookAt(ownGrade);
    showToast({ message: t('profile.saved') });
    setSaved(true);
  });
  const { isDirty } = useFormState({ control });

  // Only once the guard has stood down.
  useEffect(() => {
    if (saved) goBack();
  }, [saved]);

  return (
    <Screen
      title={t('profile.editTitle')}
      needsNetwork
      footer={
        <BottomBar flat>
          <Button label={t('common.save')} busy={save.busy} onPress={save.run} />
        </BottomBar>
      }
    >
      <Header title={t('profile.editTitle')} />
      <ScrollBody>
        <ProfileFields control={control} hint={t('profile.workStays')} />
      </ScrollBody>
      <LeaveGuard unsaved={isDirty && !saved} />
    </Screen>
  );
}
