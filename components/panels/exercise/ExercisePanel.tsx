import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ExerciseHeading } from '@/components/domain/exercise/ExerciseHeading';
import { Resources } from '@/components/domain/exercise/Resources';
import { statementBlocks } from '@/components/domain/exercise/statement-blocks';
import { MarkupView } from '@/components/domain/markup/MarkupView';
import { DeadEnd } from '@/components/domain/screen/DeadEnd';
import { Header } from '@/components/domain/screen/Header';
import { Pending } from '@/components/domain/screen/Pending';
import { Screen } from '@/components/domain/screen/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { isDone } from '@/core/work/progress';
import { useProfile } from '@/hooks/account/AccountProvider';
import { useLesson } from '@/hooks/catalogue/useLessons';
import { useExercise } from '@/hooks/exercise/useExercise';
import { useIsWarmingUp } from '@/hooks/exercise/useWarmExercisePage';
import { useWork } from '@/hooks/work/useWork';

import { NextStepButton } from './NextStepButton';
import { WorkBar } from './WorkBar';

/** One instance serves exercise after exercise, to keep its page warm: state is keyed by `id`. */
export function ExercisePanel({ id, handoutId }: { id: string; handoutId?: string }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const { grade } = useProfile();
  const warmingUp = useIsWarmingUp(id);
  const load = useExercise(id);
  const exercise = load.data;
  const lesson = useLesson(exercise?.lessonId).data;
  const done = useWork((work) => isDone(work, id));
  const [drawnKeys, setDrawnKeys] = useState<string[]>([]);
  const drawn = drawnKeys.includes(id);
  // A warm page draws within a few frames, and sooner still if the bar comes after it.
  const [wasWarm] = useState(warmingUp);
  const barWaits = wasWarm && drawnKeys.length === 0;
  const replacesAnother = drawnKeys.length > 0 && !drawn;

  const body = useRef<ScrollView>(null);
  useEffect(() => {
    if (replacesAnother) body.current?.scrollTo({ y: 0, animated: false });
  }, [replacesAnother]);

  return (
    <Screen
      title={exercise?.title ?? t('exercise.title')}
      footer={
        exercise &&
        !barWaits && (
          <WorkBar
            key={id}
            exercise={exercise}
            handoutId={handoutId}
            statementOnShow={focused && drawn}
          />
        )
      }
    >
      <Header title={lesson?.title ?? t('exercise.title')} />
      <ScrollBody ref={body}>
        {!warmingUp && <Pending load={load} height={280} count={1} />}
        {(warmingUp ? focused : exercise === null) && (
          <DeadEnd title={t('exercise.notFound')} hint={t('catalogue.goneHint')} />
        )}
        {exercise && (
          <ExerciseHeading
            exercise={exercise}
            otherGrade={exercise.grade === grade ? undefined : exercise.grade}
          />
        )}
        <MarkupView
          label={t('exercise.statement')}
          blocks={exercise ? statementBlocks(exercise) : []}
          onRendered={(reports) => setDrawnKeys(Object.keys(reports))}
        />
        {exercise && drawn && <Resources key={id} exerciseId={id} />}
        {exercise && drawn && done && (
          <NextStepButton
            variant="tinted"
            exercise={exercise}
            handoutId={handoutId}
            // Clear of the toast that comes with the done mark.
            className="mb-16"
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
