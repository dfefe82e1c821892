import { watchNetwork, watchServer } from '@/lib/connection';
import { watchReturns } from '@/lib/device/foreground';
import { followOtherTabs } from '@/lib/storage/work-storage';

import type { Account } from './open-account';

/** Catches up with the server now and whenever it can be reached again. Returns the way to stop. */
export function stayCurrent(account: Account, onBackOnline: () => void): () => void {
  const { sync, queries, storage, outbox } = account;
  const readStale = () =>
    void queries.refetchQueries(
      { type: 'active', predicate: (query) => query.isStale() || query.state.status === 'error' },
      { cancelRefetch: false },
    );

  const stops = [
    watchNetwork(() => void sync.refresh()),
    watchReturns(() => {
      void sync.refresh();
      readStale();
    }),
    watchServer({
      onLost: sync.watchForReturn,
      onBack() {
        void sync.send();
        readStale();
        onBackOnline();
      },
    }),
    followOtherTabs(storage, outbox),
    sync.stop,
  ];
  void sync.refresh();
  return () => stops.forEach((stop) => stop());
}
