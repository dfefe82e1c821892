import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeBadge } from '@/components/domain/grade/GradeBadge';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/core/limits';
import type { Exercise } from '@/core/schemas/exercise';
import type { Grade } from '@/core/schemas/school';

import { ExerciseBadges } from './ExerciseBadges';

interface Props {
  exercise: Pick<Exercise, 'title' | 'complexity' | 'answerKeyStatus' | 'relevance'>;
  /** The exercise's grade, when it is not the student's. */
  otherGrade?: Grade;
}

export function ExerciseHeading({ exercise, otherGrade }: Props) {
  const { t } = useTranslation();
  const { title, complexity, answerKeyStatus, relevance } = exercise;
  return (
    <View className="gap-3">
      <Text level={2} size="title">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {otherGrade && <GradeBadge grade={otherGrade} />}
        <ExerciseBadges complexity={complexity} answerKeyStatus={answerKeyStatus} />
        <Badge
          icon="star"
          label={`${relevance}/${LIMITS.relevance.max}`}
          spoken={t('exercise.relevance', { value: relevance })}
        />
      </View>
    </View>
  );
}
