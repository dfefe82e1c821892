import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReportSheet } from '@/components/domain/exercise/ReportSheet';
import { UnlockTimer } from '@/components/domain/exercise/UnlockTimer';
import { ActionButton } from '@/components/ui/ActionButton';
import { BottomBar } from '@/components/ui/BottomBar';
import type { Exercise } from '@/core/schemas/exercise';
import { useReport } from '@/hooks/exercise/useReport';
import { useShare } from '@/hooks/exercise/useShare';
import { useJustAppeared } from '@/hooks/useJustAppeared';
import { useMarks } from '@/hooks/work/useMarks';
import { solutionRoute } from '@/lib/links/routes';

interface Props {
  exercise: Exercise;
  handoutId?: string;
  statementOnShow: boolean;
}

/** Under an exercise: its timer, and what the student can do with it. */
export function WorkBar({ exercise, handoutId, statementOnShow }: Props) {
  const { t } = useTranslation();
  const { done, liked, toggleDone, toggleLiked } = useMarks(exercise.id);
  const share = useShare(exercise);
  const report = useReport(exercise.id);
  // These actions take the place of « Exercice suivant » and « Continuer la fiche ».
  const pointerEvents = useJustAppeared() ? 'none' : 'auto';
  return (
    <BottomBar>
      <UnlockTimer
        exercise={exercise}
        statementOnShow={statementOnShow && !share.busy}
        onShowSolution={() => router.navigate(solutionRoute(exercise.id, handoutId))}
      />
      <View className="-mb-1 flex-row" style={{ pointerEvents }}>
        <ActionButton
          icon="checkmark-circle-outline"
          label={t('exercise.done')}
          toggle={{ on: done, icon: 'checkmark-circle', accent: 'success' }}
          onPress={toggleDone}
        />
        <ActionButton
          icon="heart-outline"
          label={t('exercise.like')}
          toggle={{ on: liked, icon: 'heart', accent: 'danger' }}
          onPress={toggleLiked}
        />
        <ActionButton icon="share-social-outline" label={t('exercise.share')} onPress={share.run} />
        <ActionButton icon="flag-outline" label={t('exercise.report')} onPress={report.open} />
      </View>
      <ReportSheet {...report} />
    </BottomBar>
  );
}
