import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowCard } from '@/components/ui/RowCard';
import type { FilledHandout } from '@/core/schemas/handout';
import { useDoneCount } from '@/hooks/work/useWork';
import { handoutRoute } from '@/lib/links/routes';

export function HandoutRow({ handout }: { handout: FilledHandout }) {
  const { t } = useTranslation();
  const { id, title, subjectId, exerciseIds } = handout;
  const done = useDoneCount(exerciseIds);
  const total = exerciseIds.length;
  return (
    <RowCard
      tile={{ accent: subjectId, icon: 'albums' }}
      title={title}
      detail={t('handouts.progress', { done, total })}
      onPress={() => router.navigate(handoutRoute(id))}
    >
      <ProgressBar share={done / total} accent={subjectId} />
    </RowCard>
  );
}
