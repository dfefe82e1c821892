import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import type { Exercise } from '@/core/schemas/exercise';
import { useMarks } from '@/hooks/work/useMarks';

import { NextStepButton } from './NextStepButton';

export function SolutionBar({ exercise, handoutId }: { exercise: Exercise; handoutId?: string }) {
  const { t } = useTranslation();
  const { done, toggleDone } = useMarks(exercise.id);

  return (
    <BottomBar>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="tinted"
          icon={done ? 'checkmark-circle' : 'checkmark-circle-outline'}
          label={t('exercise.done')}
          checked={done}
          onPress={toggleDone}
          className="flex-auto"
        />
        <NextStepButton exercise={exercise} handoutId={handoutId} className="flex-auto" />
      </View>
    </BottomBar>
  );
}
