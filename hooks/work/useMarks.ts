import { useTranslation } from 'react-i18next';

import { hideToast, showToast } from '@/components/ui/toasts';
import { useAccount } from '@/hooks/account/AccountProvider';
import { tapLightly } from '@/lib/device/haptics';

import { useProgress } from './useWork';

/** Like and done: shown at once, sent through the outbox. */
export function useMarks(exerciseId: string) {
  const { t } = useTranslation();
  const { outbox, sync } = useAccount();
  const { liked, done } = useProgress(exerciseId);

  function set(mark: 'liked' | 'done', value: boolean): void {
    outbox.setMark(exerciseId, mark, value);
    void sync.send(exerciseId);
    if (value) tapLightly();
  }

  function toggleDone(): void {
    set('done', !done);
    const undo = { label: t('exercise.undo'), onPress: () => set('done', false) };
    if (done) hideToast();
    else showToast({ message: t('exercise.markedDone'), action: undo });
  }

  return { liked, done, toggleDone, toggleLiked: () => set('liked', !liked) };
}
