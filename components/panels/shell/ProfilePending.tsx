import { useTranslation } from 'react-i18next';

import { Header } from '@/components/domain/screen/Header';
import { Pending } from '@/components/domain/screen/Pending';
import { Screen } from '@/components/domain/screen/Screen';
import { NotYou } from '@/components/panels/account/NotYou';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { Failure } from '@/core/failure';
import { useServices } from '@/hooks/ServicesProvider';

/** A profile that cannot be read may well exist, so this never leads to the setup. */
export function ProfilePending({ contact, failure }: { contact: string; failure?: Failure }) {
  const { t } = useTranslation();
  const { session } = useServices();
  return (
    <Screen title={t('signIn.title')} needsNetwork>
      <Header title="Leerna" large />
      <ScrollBody>
        <Pending load={{ data: undefined, failure, refresh: session.refreshProfile }} height={78} />
        {failure && <NotYou contact={contact} />}
      </ScrollBody>
    </Screen>
  );
}
