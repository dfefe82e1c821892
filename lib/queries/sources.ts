import { QueryClient } from '@tanstack/react-query';

import { MINUTE } from '@/core/time';
import type { Server } from '@/lib/firebase/server';
import type { AccountStorage } from '@/lib/storage/account-storage';

const FRESH_FOR = 10 * MINUTE;

/** Where one account's data comes from: memory, the phone, the server. */
export interface Sources {
  queries: QueryClient;
  storage: AccountStorage;
  server: Server;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default mode would wait for ever offline, and never read the stored copy.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        staleTime: FRESH_FOR,
        gcTime: FRESH_FOR,
      },
    },
  });
}

/** An item from the most recently read of the lists of that kind that hold it. */
export function findListed<T extends { id: string }>(
  queries: QueryClient,
  kind: string,
  id: string,
) {
  return queries
    .getQueryCache()
    .findAll({ queryKey: [kind] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as T[] | undefined) ?? [])
    .find((item) => item.id === id);
}
