import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import { asFailure } from '@/core/failure';
import type { FigureState } from '@/core/markup/protocol';
import { useAccount } from '@/hooks/account/AccountProvider';
import { figureQuery } from '@/lib/queries/catalogue';

function stateOf({ data, error }: UseQueryResult<string | null>): FigureState {
  if (data) return { dataUri: data };
  if (error) return asFailure(error).kind === 'unreachable' ? 'offline' : 'missing';
  return data === null ? 'missing' : 'loading';
}

export function useFigures(ids: string[]): Record<string, FigureState> {
  const account = useAccount();
  const distinct = [...new Set(ids)];
  return useQueries({
    queries: distinct.map((id) => figureQuery(account, id)),
    combine: (results) =>
      Object.fromEntries(results.map((result, index) => [distinct[index], stateOf(result)])),
  });
}
