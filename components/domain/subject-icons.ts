import type { IconName } from '@/components/ui/Icon';
import type { SubjectId } from '@/core/schemas/school';

export const SUBJECT_ICONS: Record<SubjectId, IconName> = {
  math: 'calculator',
  physics: 'magnet',
  chemistry: 'flask',
};
