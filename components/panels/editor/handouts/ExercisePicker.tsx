import { View } from 'react-native';

import { placeName } from '@/components/domain/place-name';
import { LessonFilter } from '@/components/panels/editor/lists/LessonFilter';
import { ListEnd } from '@/components/panels/editor/lists/PagedList';
import { TitleFilter } from '@/components/panels/editor/lists/TitleFilter';
import { Checkbox } from '@/components/ui/Checkbox';
import { FieldRow } from '@/components/ui/FieldRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { HandoutValues } from '@/core/editor/handout-form';
import { LIMITS } from '@/core/limits';
import type { Exercise } from '@/core/schemas/exercise';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { useExerciseList } from '@/hooks/editor/useExerciseList';

import { ExerciseName } from './ExerciseName';

interface Props {
  handout: HandoutValues;
  onToggle(exercise: Exercise): void;
}

/** The exercises of the handout's subject and grade. */
export function ExercisePicker({ handout, onToggle }: Props) {
  const t = useEditorTexts();
  const { subjectId, grade, exerciseIds } = handout;
  const { pages, narrowing, narrow } = useExerciseList({ subjectId, grade });
  const filters = { narrow, narrowing: { ...narrowing, subjectId, grade } };
  const isFull = exerciseIds.length >= LIMITS.exercisesPerHandout;
  return (
    <>
      <FieldRow>
        <LessonFilter {...filters} />
        <TitleFilter {...filters} />
      </FieldRow>
      {isFull && <Notice icon="albums-outline" text={t('validation.handoutExercises')} />}
      <View className="min-h-72 gap-2">
        {pages.data?.map((exercise) => {
          const checked = exerciseIds.includes(exercise.id);
          return (
            <Checkbox
              key={exercise.id}
              label={exercise.title}
              checked={checked}
              disabled={isFull && !checked}
              onPress={() => onToggle(exercise)}
            >
              <ExerciseName exercise={exercise} handout={handout} />
            </Checkbox>
          );
        })}
        <ListEnd
          pages={pages}
          empty={
            <Text tone="muted">{t('editor:handout.none', { place: placeName(handout) })}</Text>
          }
        />
      </View>
    </>
  );
}
