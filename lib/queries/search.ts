import { infiniteQueryOptions } from '@tanstack/react-query';

import type { CallableRequest } from '@/core/callables';
import { SECOND } from '@/core/time';

import type { Sources } from './stored-query';

/** Each search has its own key, so a late reply can never replace a newer one. */
export function searchQuery({ server }: Sources, search: CallableRequest<'searchExercises'>) {
  return infiniteQueryOptions({
    queryKey: ['search', search],
    queryFn: ({ pageParam: page }) => server.call('searchExercises', { ...search, page }),
    initialPageParam: 0,
    getNextPageParam: (last, pages) => (last.hasMore ? pages.length : undefined),
    staleTime: 30 * SECOND,
  });
}
