import { View } from 'react-native';

import { placeName } from '@/components/domain/place-name';
import { Text } from '@/components/ui/Text';
import type { HandoutValues } from '@/core/editor/handout-form';
import type { Exercise } from '@/core/schemas/exercise';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';

/** An exercise's title, and what would keep a student from finding it in this handout. */
export function ExerciseName({
  exercise,
  handout,
}: {
  exercise: Exercise;
  handout: HandoutValues;
}) {
  const t = useEditorTexts();
  const hasMoved = exercise.subjectId !== handout.subjectId || exercise.grade !== handout.grade;
  const warning = hasMoved
    ? t('editor:handout.movedTo', { place: placeName(exercise) })
    : !exercise.published && t('editor:handout.hidden');
  return (
    <View className="flex-1">
      <Text strong>{exercise.title}</Text>
      <Text size="caption" tone={warning ? 'warning' : 'muted'}>
        {warning || t(`school.complexity.${exercise.complexity}`)}
      </Text>
    </View>
  );
}
