import { infiniteQueryOptions } from '@tanstack/react-query';

import type { CallableRequest } from '@/core/callables';
import { MINUTE, SECOND } from '@/core/time';

import type { Sources } from './sources';

const SEARCHES = 'search';

/**
 * Each search has its own key, so a late reply can never replace a newer one. With no text it finds
 * nothing, but has the server build the grade's index while the student is still typing.
 */
export function searchQuery({ server }: Sources, asked: CallableRequest<'searchExercises'>) {
  const search = asked.text ? asked : { grade: asked.grade, text: '' };
  return infiniteQueryOptions({
    queryKey: [SEARCHES, search],
    queryFn: ({ pageParam: page }) => server.call('searchExercises', { ...search, page }),
    initialPageParam: 0,
    getNextPageParam: (last, pages) => (last.hasMore ? pages.length : undefined),
    staleTime: search.text ? 30 * SECOND : 10 * MINUTE,
  });
}

/** Has each search asked again when it is next on show. */
export function outdateSearches({ queries }: Sources): void {
  void queries.invalidateQueries({ queryKey: [SEARCHES], refetchType: 'none' });
}
