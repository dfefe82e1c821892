import { useTranslation } from 'react-i18next';

import { SearchHitCard } from '@/components/domain/exercise/SearchHitCard';
import { CardList } from '@/components/domain/listing/CardList';
import { ListControls } from '@/components/domain/listing/ListControls';
import { NothingMatches } from '@/components/domain/listing/NothingMatches';
import { Pending } from '@/components/domain/screen/Pending';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { NO_FILTERS } from '@/core/listing/filters';
import { SORTS } from '@/core/listing/sorts';
import type { Search } from '@/hooks/catalogue/useSearch';
import { useWarmExercisePage } from '@/hooks/exercise/useWarmExercisePage';

export function SearchResults({ search }: { search: Search }) {
  const { t } = useTranslation();
  const { results, total, searching, controls, more } = search;
  useWarmExercisePage(total > 0);

  function emptyState() {
    if (!results.data) return <Pending load={results} height={113} />;
    if (controls.countWith(NO_FILTERS)) return <NothingMatches setFilters={controls.setFilters} />;
    return <EmptyState icon="search" title={t('search.nothing')} hint={t('search.nothingHint')} />;
  }

  return (
    <>
      <ListControls {...controls} sorts={['match', ...SORTS]} />
      <CardList
        request={search.request}
        data={results.data}
        keyExtractor={({ exercise }) => exercise.id}
        renderItem={({ item }) => <SearchHitCard hit={item} onOpen={search.noteOpenedHit} />}
        ListHeaderComponent={
          <Text size="caption" tone="muted" aria-live="polite" className="min-h-[30px] pb-3">
            {searching ? t('search.searching') : total > 0 && t('search.results', { count: total })}
          </Text>
        }
        ListEmptyComponent={emptyState()}
        ListFooterComponent={
          more && (
            <Button
              variant="tinted"
              label={t('search.more')}
              busy={more.busy}
              onPress={more.run}
              className="mb-3"
            />
          )
        }
      />
    </>
  );
}
