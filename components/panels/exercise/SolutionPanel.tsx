import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DeadEnd } from '@/components/domain/screen/DeadEnd';
import { Header } from '@/components/domain/screen/Header';
import { Pending } from '@/components/domain/screen/Pending';
import { Screen } from '@/components/domain/screen/Screen';
import { Badge } from '@/components/ui/Badge';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { hasSolutionToGive } from '@/core/work/unlock-stage';
import { useSolution } from '@/hooks/exercise/useSolution';
import { exerciseRoute } from '@/lib/links/routes';

import { SolutionBar } from './SolutionBar';
import { SolutionSteps } from './SolutionSteps';

const LABEL_LOOKS = {
  verified: { accent: 'success', icon: 'shield-checkmark' },
  pending: { accent: 'warning', icon: 'time-outline' },
} as const;

export function SolutionPanel({ id, handoutId }: { id: string; handoutId?: string }) {
  const { t } = useTranslation();
  const load = useSolution(id);
  const { exercise, solution } = load.data ?? {};
  const footer = exercise && solution && <SolutionBar exercise={exercise} handoutId={handoutId} />;

  return (
    <Screen title={t('solution.title')} footer={footer}>
      <Header title={t('solution.title')}>
        {solution && (
          <Badge
            label={t(`school.answerKey.${solution.status}`)}
            {...LABEL_LOOKS[solution.status]}
          />
        )}
      </Header>
      {exercise && solution ? (
        <SolutionSteps key={id} exercise={exercise} text={solution.text} />
      ) : (
        <ScrollBody>
          <Pending load={load} height={280} count={1} />
          {load.data === null && (
            <DeadEnd title={t('exercise.notFound')} hint={t('catalogue.goneHint')} />
          )}
          {exercise && solution === null && (
            <EmptyState
              icon="lock-closed"
              title={t(hasSolutionToGive(exercise) ? 'solution.locked' : 'unlock.noSolution')}
              hint={t(
                hasSolutionToGive(exercise) ? 'solution.lockedHint' : 'unlock.noSolutionHint',
              )}
              action={{
                label: t('solution.backToExercise'),
                onPress: () => router.dismissTo(exerciseRoute(id, handoutId)),
              }}
            />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
