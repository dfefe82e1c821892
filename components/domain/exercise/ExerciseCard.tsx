import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ExerciseSummary } from '@/core/schemas/exercise';
import { isStarted } from '@/core/work/progress';
import { useProgress } from '@/hooks/work/useWork';
import { exerciseRoute } from '@/lib/links/routes';

import { ExerciseBadges } from './ExerciseBadges';
import { TimeSpent } from './TimeSpent';

interface Props {
  exercise: ExerciseSummary;
  /** What a search result adds: its lesson, and the words that matched. */
  match?: { lesson: ReactNode; title: ReactNode; excerpt: ReactNode };
  onOpen?(): void;
}

function Count({ icon, count, spoken }: { icon: IconName; count: number; spoken: string }) {
  return (
    <View role="img" aria-label={spoken} className="flex-row items-center gap-1">
      <Icon name={icon} size={16} tone="muted" />
      <Text size="caption" tone="muted">
        {count}
      </Text>
    </View>
  );
}

export const ExerciseCard = memo(function ExerciseCard({ exercise, match, onOpen }: Props) {
  const { t } = useTranslation();
  const progress = useProgress(exercise.id);
  const views = exercise.viewCount + progress.unsentViews;
  const likes = Math.max(0, exercise.likeCount + progress.unsentLikes);

  function open(): void {
    onOpen?.();
    router.navigate(exerciseRoute(exercise.id));
  }

  return (
    <Card onPress={open} className="gap-2">
      {match?.lesson}
      <View className="flex-row items-start gap-3">
        <Text strong size="lead" className="min-w-0 flex-1">
          {match?.title ?? exercise.title}
        </Text>
        {progress.done ? (
          <View role="img" aria-label={t('exercise.done')}>
            <Icon name="checkmark-circle" size={23} tone="success" />
          </View>
        ) : (
          <Text size="caption" tone="muted" className="pt-0.5">
            {t('catalogue.minutes', { minutes: exercise.unlockMinutes })}
          </Text>
        )}
      </View>
      {match?.excerpt}
      {!progress.done && isStarted(progress.seconds) && (
        <TimeSpent exercise={exercise} progress={progress} />
      )}
      <View className="flex-row flex-wrap items-center gap-1.5">
        <ExerciseBadges
          complexity={exercise.complexity}
          answerKeyStatus={exercise.answerKeyStatus}
        />
        <View className="ml-auto flex-row gap-2">
          <Count icon="eye-outline" count={views} spoken={t('catalogue.views', { count: views })} />
          <Count
            icon={progress.liked ? 'heart' : 'heart-outline'}
            count={likes}
            spoken={t('catalogue.likes', { count: likes })}
          />
        </View>
      </View>
    </Card>
  );
});
