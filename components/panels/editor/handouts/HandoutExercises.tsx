import { useState } from 'react';
import { View } from 'react-native';

import { Pending } from '@/components/domain/screen/Pending';
import { Button } from '@/components/ui/Button';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { type HandoutValues, lacksExercises, shownExercises } from '@/core/editor/handout-form';
import { moved, toggled } from '@/core/editor/id-lists';
import { LIMITS } from '@/core/limits';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import type { useHandoutExercises } from '@/hooks/editor/useHandoutExercises';

import { ExerciseName } from './ExerciseName';
import { ExercisePicker } from './ExercisePicker';

interface Props {
  handout: HandoutValues;
  exercises: ReturnType<typeof useHandoutExercises>;
  onChange(exerciseIds: string[]): void;
  readOnly: boolean;
}

/** The handout's exercises in their order, and the way to pick more. */
export function HandoutExercises({ handout, exercises, onChange, readOnly }: Props) {
  const t = useEditorTexts();
  const [picking, setPicking] = useState(false);
  const ids = handout.exerciseIds;
  const listed = exercises.data ?? [];
  const isUnseen = listed.length > 0 && shownExercises(handout, listed).length === 0;
  return (
    <FieldFrame
      label={t('editor:sections.exercises')}
      counter={`${ids.length}/${LIMITS.exercisesPerHandout}`}
      error={lacksExercises(handout) ? t('editor:handout.needsExercise') : undefined}
    >
      {handout.published && isUnseen && (
        <Notice icon="eye-off-outline" text={t('editor:handout.unseen')} />
      )}
      {ids.length > 0 && <Pending load={exercises} height={60} count={ids.length} />}
      {listed.map((exercise, index) => {
        const { id, title } = exercise;
        return (
          <View
            key={id}
            className="flex-row flex-wrap items-center justify-end rounded-card border border-border bg-surface py-2 pl-3.5 pr-1"
          >
            <View className="grow basis-56 flex-row items-center gap-3">
              <Text strong tone={handout.subjectId}>
                {index + 1}
              </Text>
              <ExerciseName exercise={exercise} handout={handout} />
            </View>
            {!readOnly && (
              <View className="flex-row">
                <IconButton
                  icon="arrow-up"
                  label={t('editor:handout.up', { title })}
                  disabled={index === 0}
                  onPress={() => onChange(moved(ids, id, -1))}
                />
                <IconButton
                  icon="arrow-down"
                  label={t('editor:handout.down', { title })}
                  disabled={index === listed.length - 1}
                  onPress={() => onChange(moved(ids, id, 1))}
                />
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('editor:handout.remove', { title })}
                  onPress={() => onChange(toggled(ids, id))}
                />
              </View>
            )}
          </View>
        );
      })}
      {!readOnly && (
        <Button
          variant="tinted"
          icon="add"
          label={t('editor:handout.pick')}
          onPress={() => setPicking(true)}
        />
      )}
      <Sheet
        open={picking}
        title={t('editor:handout.pick')}
        onClose={() => setPicking(false)}
        footer={
          <Button
            label={t('editor:handout.picked', { count: ids.length })}
            onPress={() => setPicking(false)}
          />
        }
      >
        <ExercisePicker
          handout={handout}
          onToggle={(exercise) => {
            exercises.notePicked(exercise);
            onChange(toggled(ids, exercise.id));
          }}
        />
      </Sheet>
    </FieldFrame>
  );
}
