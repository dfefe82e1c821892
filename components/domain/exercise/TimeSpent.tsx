import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ExerciseSummary } from '@/core/schemas/exercise';
import { formatMinutesSeconds } from '@/core/time';
import { unlockSecondsOf } from '@/core/unlock-rule';
import type { Progress } from '@/core/work/progress';
import { unlockStageOf } from '@/core/work/unlock-stage';

/** On the card of a started exercise: how far the student is from its solution. */
export function TimeSpent({
  exercise,
  progress,
}: {
  exercise: ExerciseSummary;
  progress: Progress;
}) {
  const { t } = useTranslation();
  const { stage, secondsLeft } = unlockStageOf(exercise, progress);

  function describe(): string {
    if (stage === 'counting')
      return t('catalogue.timeLeft', { time: formatMinutesSeconds(secondsLeft) });
    if (stage === 'earned' || stage === 'unlocked') return t('home.solutionReady');
    return t('catalogue.timeSpent', { time: formatMinutesSeconds(progress.seconds) });
  }

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <ProgressBar
          share={1 - secondsLeft / unlockSecondsOf(exercise)}
          accent={exercise.subjectId}
        />
      </View>
      <Text size="caption" tone="muted">
        {describe()}
      </Text>
    </View>
  );
}
