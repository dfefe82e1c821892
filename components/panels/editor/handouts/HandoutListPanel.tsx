import { useState } from 'react';

import { placeName } from '@/components/domain/place-name';
import { ContentRow } from '@/components/panels/editor/lists/ContentRow';
import { NewButton } from '@/components/panels/editor/lists/NewButton';
import { PagedList } from '@/components/panels/editor/lists/PagedList';
import { PlaceFilters } from '@/components/panels/editor/lists/PlaceFilters';
import { ConsolePage } from '@/components/panels/editor/shell/ConsolePage';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Narrowing } from '@/core/editor/narrowing';
import { useEditorTexts } from '@/hooks/editor/useEditorTexts';
import { usePages } from '@/hooks/editor/usePages';
import { itemRoute } from '@/lib/editor/routes';
import { fetchHandoutPage } from '@/lib/firebase/editor/handouts';

export function HandoutListPanel() {
  const t = useEditorTexts();
  const [narrowing, setNarrowing] = useState<Narrowing>({});
  const pages = usePages(['handouts', narrowing], (server, after) =>
    fetchHandoutPage(server, narrowing, after),
  );
  return (
    <ConsolePage
      title={t('editor:sections.handouts')}
      detail={t('editor:sectionHints.handouts')}
      actions={<NewButton kind="handout" />}
    >
      <PagedList
        pages={pages}
        header={
          <PlaceFilters
            narrowing={narrowing}
            narrow={(change) => setNarrowing({ ...narrowing, ...change })}
          />
        }
        row={(handout) => (
          <ContentRow
            tile={{ accent: handout.subjectId, icon: 'albums' }}
            title={handout.title}
            detail={placeName(handout)}
            route={itemRoute('handouts', handout.id)}
            content={handout}
          />
        )}
        empty={
          <EmptyState
            icon="albums-outline"
            title={t('editor:handout.empty')}
            hint={t('handouts.emptyHint')}
          />
        }
      />
    </ConsolePage>
  );
}
