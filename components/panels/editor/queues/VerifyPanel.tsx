import { NothingMatches } from '@/components/domain/listing/NothingMatches';
import { ExerciseRow } from '@/components/panels/editor/lists/ExerciseRow';
import { PagedList } from '@/components/panels/editor/lists/PagedList';
import { PlaceFilters } from '@/components/panels/editor/lists/PlaceFilters';
import { ConsolePage } from '@/components/panels/editor/shell/ConsolePage';
import { EmptyState } from '@/components/ui/EmptyState';
import { isNarrowed } from '@/core/editor/narrowing';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { useExerciseList } from '@/hooks/editor/useExerciseList';
import { itemRoute } from '@/lib/editor/routes';

export function VerifyPanel() {
  const t = useEditorTexts();
  const { pages, total, narrowing, narrow, clear } = useExerciseList({ solution: 'pending' });
  const empty = isNarrowed(narrowing) ? (
    <NothingMatches setFilters={clear} />
  ) : (
    <EmptyState
      icon="shield-checkmark-outline"
      title={t('editor:verify.empty')}
      hint={t('editor:verify.emptyHint')}
    />
  );
  return (
    <ConsolePage
      title={t('editor:sections.verify')}
      detail={total ? t('editor:verify.count', { count: total }) : ''}
    >
      <PagedList
        pages={pages}
        header={<PlaceFilters narrowing={narrowing} narrow={narrow} />}
        row={(each) => <ExerciseRow exercise={each} route={itemRoute('verify', each.id)} />}
        empty={empty}
      />
    </ConsolePage>
  );
}
