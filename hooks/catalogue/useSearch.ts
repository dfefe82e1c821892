import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';

import { asFailure } from '@/core/failure';
import { filterExercises, type Filters, NO_FILTERS } from '@/core/listing/filters';
import type { Sort } from '@/core/listing/sorts';
import { lineSchema } from '@/core/schemas/fields';
import { type SearchHit, searchInputSchema } from '@/core/schemas/search';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useAction } from '@/hooks/useAction';
import { useAfterPause } from '@/hooks/useAfterPause';
import type { Load } from '@/hooks/useLoad';
import { useOffline } from '@/hooks/useOffline';
import { outdateSearches, searchQuery } from '@/lib/queries/search';

import { useGrade } from './useGrade';

const SHORTEST_SEARCH = 2;

/** A like or a save between two pages can move a hit from one to the next. */
function joinPages(pages: { hits: SearchHit[] }[]): SearchHit[] {
  const hits = pages.flatMap((page) => page.hits);
  return [...new Map(hits.map((hit) => [hit.exercise.id, hit])).values()];
}

export type Search = ReturnType<typeof useSearch>;

export function useSearch() {
  const account = useAccount();
  const { grade } = useGrade();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [sort, setSort] = useState<Sort | 'match'>('match');

  const cleaned = lineSchema.parse(typed);
  const problem = searchInputSchema.shape.text.safeParse(cleaned).error?.issues[0]?.message;
  const wanted = !problem && cleaned.length >= SHORTEST_SEARCH ? cleaned : '';
  const text = useAfterPause(wanted);
  const request = { grade, text, filters, sort: sort === 'match' ? undefined : sort };
  const query = useInfiniteQuery({
    ...searchQuery(account, request),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });

  const searching = text !== wanted || query.isPlaceholderData;
  // While the next search runs the last hits stay, but the last "nothing" would be false.
  const pages = searching && query.data?.pages[0]?.total === 0 ? undefined : query.data?.pages;
  const results: Load<SearchHit[]> = {
    data: useMemo(() => pages && joinPages(pages), [pages]),
    failure: query.error && !searching ? asFailure(query.error) : undefined,
    refresh: () => query.refetch({ throwOnError: true }),
  };
  const { total = 0, tallies } = pages?.[0] ?? {};
  const countWith = (draft: Filters) =>
    tallies && filterExercises(tallies, draft).reduce((sum, { count }) => sum + count, 0);
  const more = useAction(() => query.fetchNextPage({ throwOnError: true }));

  const active = wanted !== '';
  const answered = active && !searching && results.data !== undefined;
  const unreachable = useOffline() || results.failure?.kind === 'unreachable';

  function remember(): void {
    if (wanted) account.recents.add('searches', wanted);
  }

  return {
    typed,
    setTyped,
    problem,
    active,
    request,
    results,
    total,
    searching,
    remember,
    offline: unreachable && !answered,
    more: query.hasNextPage ? more : undefined,
    controls: { filters, setFilters, sort, setSort, countWith },
    noteOpenedHit() {
      remember();
      // The student is about to change the views and likes that its card shows.
      outdateSearches(account);
    },
  };
}
