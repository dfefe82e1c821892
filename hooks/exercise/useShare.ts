import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { showToast } from '@/components/ui/toasts';
import type { Exercise } from '@/core/schemas/exercise';
import { MINUTE } from '@/core/time';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useServices } from '@/hooks/ServicesProvider';
import { useAction } from '@/hooks/useAction';
import { exerciseLink } from '@/lib/links/routes';
import { openShareSheet } from '@/lib/sharing/share-sheet';

const aMinute = () => new Promise((resolve) => setTimeout(resolve, MINUTE));

export function useShare({ id, title }: Exercise) {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { outbox, sync } = useAccount();

  async function share(): Promise<void> {
    const link = exerciseLink(id, settings.webOrigin);
    const outcome = await openShareSheet(t('exercise.shareMessage', { title, link }));
    if (outcome === 'dismissed') return;
    if (outcome === 'copied') showToast({ message: t('exercise.linkCopied') });
    outbox.recordShare(id);
    void sync.send(id);
  }

  // iOS may never answer when an app is picked and then left, and the timer waits for this action.
  return useAction(() => (Platform.OS === 'ios' ? Promise.race([share(), aMinute()]) : share()));
}
