import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Ring } from '@/components/ui/Ring';
import { Section } from '@/components/ui/Section';
import { SideScroll } from '@/components/ui/SideScroll';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/design';
import type { Exercise } from '@/core/schemas/exercise';
import type { Grade } from '@/core/schemas/school';
import { formatMinutesSeconds } from '@/core/time';
import { unlockSecondsOf } from '@/core/unlock-rule';
import { unlockStageOf } from '@/core/work/unlock-stage';
import { useExercisesToResume } from '@/hooks/catalogue/useExercisesToResume';
import { useWarmExercisePage } from '@/hooks/exercise/useWarmExercisePage';
import { useProgress } from '@/hooks/work/useWork';
import { exerciseRoute } from '@/lib/links/routes';

const STAGE_TEXTS = {
  'no-solution': 'school.answerKey.none',
  counting: 'home.solutionIn',
  'in-preparation': 'unlock.inPreparation',
  earned: 'home.solutionReady',
  unlocked: 'home.solutionReady',
} as const;

function ResumeCard({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation();
  const { stage, secondsLeft } = unlockStageOf(exercise, useProgress(exercise.id));
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(exerciseRoute(exercise.id))}
      className="min-h-24 w-[280px] grow flex-row items-center gap-3 rounded-sheet bg-brand px-4 py-3 active:opacity-80"
    >
      <Ring
        seconds={unlockSecondsOf(exercise)}
        secondsLeft={secondsLeft}
        color={colors.spark}
        trackColor={colors.sparkTrack}
      >
        <Icon name="play" size={18} tone="inverse" />
      </Ring>
      <View className="flex-1 gap-1">
        <Text strong size="lead" tone="inverse" numberOfLines={2}>
          {exercise.title}
        </Text>
        <Text size="caption" tone="inverse">
          {t(STAGE_TEXTS[stage], { time: formatMinutesSeconds(secondsLeft) })}
        </Text>
      </View>
    </Pressable>
  );
}

/** The exercises started and not done, latest first. */
export function ResumeRow({ grade }: { grade: Grade }) {
  const { t } = useTranslation();
  const { data: exercises, failure } = useExercisesToResume(grade);
  useWarmExercisePage(Boolean(exercises?.length));

  if (exercises ? exercises.length === 0 : failure) return null;
  return (
    <Section title={t('home.resume')}>
      {exercises ? (
        <SideScroll>
          {exercises.map((exercise) => (
            <ResumeCard key={exercise.id} exercise={exercise} />
          ))}
        </SideScroll>
      ) : (
        <Skeleton label={t('common.loading')} height={96} />
      )}
    </Section>
  );
}
