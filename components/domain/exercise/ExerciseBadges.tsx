import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Accent } from '@/constants/design';
import type { Complexity, ExerciseSummary } from '@/core/schemas/exercise';

const COMPLEXITY_ACCENTS: Record<Complexity, Accent> = {
  easy: 'success',
  medium: 'warning',
  hard: 'danger',
  advanced: 'advanced',
};

export function ExerciseBadges(props: Pick<ExerciseSummary, 'complexity' | 'answerKeyStatus'>) {
  const { t } = useTranslation();
  const { complexity, answerKeyStatus } = props;
  return (
    <>
      <Badge label={t(`school.complexity.${complexity}`)} accent={COMPLEXITY_ACCENTS[complexity]} />
      {answerKeyStatus === 'verified' && (
        <Badge label={t('catalogue.verifiedSolution')} accent="success" icon="shield-checkmark" />
      )}
      {answerKeyStatus === 'none' && <Badge label={t('school.answerKey.none')} />}
    </>
  );
}
