import { queryOptions } from '@tanstack/react-query';
import type { ZodType } from 'zod';

import type { AccountStorage } from '@/lib/storage/account-storage';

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
