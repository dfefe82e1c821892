import { useAccount } from './account/AccountProvider';
import { useAction } from './useAction';

/** Reads again all that the screen shows. */
export function useRefresh() {
  const { queries, sync } = useAccount();
  return useAction(() => {
    void sync.refresh();
    return queries.refetchQueries({ type: 'active' }, { throwOnError: true });
  });
}
