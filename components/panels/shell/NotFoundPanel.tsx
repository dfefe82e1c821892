import { useTranslation } from 'react-i18next';

import { DeadEnd } from '@/components/domain/screen/DeadEnd';
import { Header } from '@/components/domain/screen/Header';
import { Screen } from '@/components/domain/screen/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';

export function NotFoundPanel() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFound')} needsNetwork>
      <Header title="Leerna" large />
      <ScrollBody>
        <DeadEnd title={t('common.notFound')} hint={t('common.notFoundHint')} />
      </ScrollBody>
    </Screen>
  );
}
