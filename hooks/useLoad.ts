import { type QueryKey, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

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
  const { data, error, refetch } = useQuery({ ...options, enabled: useIsFocused() && wanted });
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
