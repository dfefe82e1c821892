import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toasts';
import type { Exercise } from '@/core/schemas/exercise';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useServices } from '@/hooks/ServicesProvider';
import { useAction } from '@/hooks/useAction';
import { exerciseLink } from '@/lib/links/routes';
import { openShareSheet } from '@/lib/sharing/share-sheet';

export function useShare({ id, title }: Exercise) {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { outbox, sync } = useAccount();

  return useAction(async () => {
    const link = exerciseLink(id, settings.webOrigin);
    const outcome = await openShareSheet(t('exercise.shareMessage', { title, link }));
    if (outcome === 'dismissed') return;
    if (outcome === 'copied') showToast({ message: t('exercise.linkCopied') });
    outbox.recordShare(id);
    void sync.send(id);
  });
}
