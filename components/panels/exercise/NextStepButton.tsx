import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { hideToast } from '@/components/ui/toasts';
import type { Exercise } from '@/core/schemas/exercise';
import { useNextStep } from '@/hooks/exercise/useNextStep';

interface Props {
  exercise: Exercise;
  handoutId?: string;
  variant?: 'tinted';
  className?: string;
}

export function NextStepButton({ exercise, handoutId, ...look }: Props) {
  const { t } = useTranslation();
  const step = useNextStep(exercise, handoutId);

  function go(): void {
    if (!step) return;
    // An « Annuler » left on show would seem to be about the next exercise.
    hideToast();
    // Going back to the exercise screen, with another id, keeps its page warm.
    router.dismissTo(step.route);
  }

  return (
    <Button
      {...look}
      label={t(`solution.next.${step?.to ?? 'exercise'}`)}
      disabled={!step}
      onPress={go}
    />
  );
}
