import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Grade } from '@/core/schemas/school';

/** Names the grade of what is not from the student's own. */
export function GradeBadge({ grade }: { grade: Grade }) {
  const { t } = useTranslation();
  return <Badge label={t(`school.grade.${grade}`)} accent="brand" icon="school" />;
}
