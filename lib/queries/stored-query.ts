import { QueryClient, queryOptions } from '@tanstack/react-query';
import type { ZodType } from 'zod';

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

type Key = (string | number)[];

interface Copy<T> {
  restore(): Promise<T | undefined>;
  keep(data: T): Promise<void>;
}

/** A query that shows the phone's copy at once, then asks the server and keeps the answer. */
export function queryWithCopy<T>(queryKey: Key, fetch: () => Promise<T>, copy: Copy<T>) {
  return queryOptions({
    queryKey,
    async queryFn({ client }) {
      if (client.getQueryData(queryKey) === undefined) {
        const restored = await copy.restore();
        client.setQueryData<T>(queryKey, (newer) => newer ?? restored, { updatedAt: 1 });
      }
      const data = await fetch();
      void copy.keep(data);
      return data;
    },
  });
}

/** The usual case, where the copy is one entry named after the query. */
export function storedQuery<T>(
  shelf: AccountStorage['copy'],
  queryKey: Key,
  schema: ZodType<T>,
  fetch: () => Promise<T>,
) {
  const name = queryKey.join(':');
  return queryWithCopy(queryKey, fetch, {
    restore: () => shelf.read(name, schema),
    keep: (data) => shelf.write(name, data),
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
