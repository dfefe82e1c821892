import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { SolutionState } from '@/core/editor/narrowing';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { useLock } from '@/hooks/editor/useLock';

const SOLUTION_LOOKS = {
  none: { accent: 'muted' },
  draft: { accent: 'muted', icon: 'pencil' },
  pending: { accent: 'warning', icon: 'time-outline' },
  verified: { accent: 'success', icon: 'shield-checkmark' },
} as const;

export interface StateProps {
  content: { ownerUid: string | null; published?: boolean };
  solution?: SolutionState;
}

export function StateBadges({ content, solution }: StateProps) {
  const t = useEditorTexts();
  const lock = useLock(content);
  if (!lock && content.published === undefined) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {lock && <Badge label={t('editor:list.readOnly')} icon="lock-closed" />}
      {solution && (
        <Badge label={t(`editor:solutionStates.${solution}`)} {...SOLUTION_LOOKS[solution]} />
      )}
      {content.published && <Badge label={t('editor:fields.published')} accent="brand" />}
      {content.published === false && (
        <Badge label={t('editor:list.unpublished')} icon="eye-off-outline" />
      )}
    </View>
  );
}
