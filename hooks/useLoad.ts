import {
  type QueryKey,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { asFailure, type Failure } from '@/core/failure';

/** Data for a screen: there, on its way, or failed. Stored data stays when a refresh fails. */
export interface Load<T> {
  data: T | undefined;
  failure?: Failure;
  /** Rejects if it fails. */
  refresh(): Promise<unknown>;
}

/** A covered screen asks for nothing, and reads again what went stale once it is back. */
export function useLoad<T, Key extends QueryKey>(
  options: UseQueryOptions<T, Error, T, Key>,
  wanted = true,
): Load<T> {
  const queries = useQueryClient();
  // Not `useIsFocused`, which would draw the whole screen again each time that it is covered.
  const navigation = useNavigation();
  const enabled = () => wanted && navigation.isFocused();
  const { data, error, refetch } = useQuery({ ...options, enabled });
  const readIfStale = useEffectEvent(() => wanted && queries.prefetchQuery(options));
  useEffect(() => navigation.addListener('focus', () => readIfStale()), [navigation]);

  return {
    data,
    failure: error ? asFailure(error) : undefined,
    refresh: async () => wanted && refetch({ throwOnError: true }),
  };
}

export function joinLoads<A, B, T>(a: Load<A>, b: Load<B>, join: (a: A, b: B) => T): Load<T> {
  const failureIfEmpty = (load: Load<unknown>) =>
    load.data === undefined ? load.failure : undefined;
  return {
    data: a.data === undefined || b.data === undefined ? undefined : join(a.data, b.data),
    failure: failureIfEmpty(a) ?? failureIfEmpty(b),
    refresh: () => Promise.all([a.refresh(), b.refresh()]),
  };
}
