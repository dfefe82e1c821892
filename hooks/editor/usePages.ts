import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import { asFailure } from '@/core/failure';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useAction } from '@/hooks/useAction';
import type { Load } from '@/hooks/useLoad';
import type { Cursor, Page } from '@/lib/firebase/editor/pages';
import type { Server } from '@/lib/firebase/server';

import { editorQuery } from './editor-queries';

export interface Pages<T> extends Load<T[]> {
  /** Reads the next page, while there is one. */
  more?: { run(): void; busy: boolean };
}

export function usePages<T>(
  key: unknown[],
  fetchPage: (server: Server, after: Cursor) => Promise<Page<T>>,
): Pages<T> {
  const { server } = useAccount();
  const { data, error, refetch, fetchNextPage, hasNextPage } = useInfiniteQuery({
    ...editorQuery('pages', ...key),
    queryFn: ({ pageParam }) => fetchPage(server, pageParam),
    initialPageParam: null as Cursor,
    getNextPageParam: (page) => page.next,
    enabled: useIsFocused(),
  });
  const more = useAction(() => fetchNextPage({ throwOnError: true }));
  return {
    data: useMemo(() => data?.pages.flatMap(({ items }) => items), [data]),
    failure: error ? asFailure(error) : undefined,
    refresh: () => refetch({ throwOnError: true }),
    more: hasNextPage ? more : undefined,
  };
}
