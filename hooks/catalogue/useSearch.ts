import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { asFailure } from '@/core/failure';
import { filterExercises, type Filters, NO_FILTERS } from '@/core/listing/filters';
import type { Sort } from '@/core/listing/sorts';
import { lineSchema } from '@/core/schemas/fields';
import { type SearchHit, searchInputSchema } from '@/core/schemas/search';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useAction } from '@/hooks/useAction';
import type { Load } from '@/hooks/useLoad';
import { searchQuery } from '@/lib/queries/search';

import { useGrade } from './useGrade';

const TYPING_PAUSE = 350;
const SHORTEST_SEARCH = 2;

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text ? TYPING_PAUSE : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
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
  const query = useInfiniteQuery({
    ...searchQuery(account, { grade, text, filters, sort: sort === 'match' ? undefined : sort }),
    enabled: text !== '',
    placeholderData: keepPreviousData,
  });

  const pages = query.data?.pages;
  const hits = useMemo(() => pages?.flatMap((page) => page.hits), [pages]);
  const { total = 0, tallies = [] } = pages?.[0] ?? {};
  const countWith = (draft: Filters) =>
    filterExercises(tallies, draft).reduce((sum, { count }) => sum + count, 0);
  const searching = text !== wanted || query.isPlaceholderData;
  const results: Load<SearchHit[]> = {
    // While the next search runs the last hits stay, but the last "nothing" would be false.
    data: searching && hits?.length === 0 ? undefined : hits,
    failure: query.error ? asFailure(query.error) : undefined,
    refresh: () => query.refetch({ throwOnError: true }),
  };
  const more = useAction(() => query.fetchNextPage({ throwOnError: true }));

  return {
    ...{ typed, setTyped, problem, results, total, searching },
    active: wanted !== '',
    more: query.hasNextPage ? more : undefined,
    controls: { filters, setFilters, sort, setSort, countWith },
    remember() {
      if (wanted) account.recents.add('searches', wanted);
    },
  };
}
