import { createStore } from 'zustand/vanilla';

import type { Failure } from '@/core/failure';
import type { Grade } from '@/core/schemas/school';
import { createOutbox } from '@/core/work/outbox';
import { createSync } from '@/core/work/sync';
import { deviceClock as clock } from '@/lib/device/clock';
import { randomId } from '@/lib/device/random-id';
import { workServerOf } from '@/lib/firebase/attempts';
import type { Server } from '@/lib/firebase/server';
import { exerciseKeyOf, keepExercise } from '@/lib/queries/exercise-copies';
import { keepCounts } from '@/lib/queries/exercise-counts';
import { keepSolution } from '@/lib/queries/solutions';
import { createQueryClient } from '@/lib/queries/sources';
import type { AccountStorage } from '@/lib/storage/account-storage';
import { outboxStorageOf, restoreWork } from '@/lib/storage/work-storage';

import { openRecents } from './recents';

export type Account = Awaited<ReturnType<typeof openAccount>>;

/** All that the app holds for one account, opened from the phone alone. */
export async function openAccount(
  server: Server,
  storage: AccountStorage,
  onRefused: (failure: Failure) => void,
) {
  const sources = { server, storage, queries: createQueryClient() };
  const [restored, recents] = await Promise.all([restoreWork(storage), openRecents(storage)]);
  const outbox = createOutbox({
    restored,
    storage: outboxStorageOf(storage),
    clock,
    newId: randomId,
  });
  const readAgain = (id: string) =>
    void sources.queries.invalidateQueries({ queryKey: exerciseKeyOf(id) });

  const sync = createSync({
    outbox,
    clock,
    server: workServerOf(server),
    onCounts: (id, counts) => void keepCounts(sources, id, counts),
    onSolution: (id, solution) => keepSolution(sources, id, solution),
    onOutdated: readAgain,
    onRefused(id, failure) {
      if (failure.kind === 'not-found') void keepExercise(sources, id, null);
      readAgain(id);
      onRefused(failure);
    },
  });

  /** The grade that the header chip is looking at. Never stored, so it ends with the app. */
  const visit = createStore<{ grade?: Grade }>(() => ({}));

  return { ...sources, outbox, sync, recents, visit };
}
