import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { AccountStorage } from '@/lib/storage/account-storage';

const NAME = 'recents';
const KEPT = 5;

const recentsSchema = z.object({ searches: z.array(z.string()), exerciseIds: z.array(z.string()) });

/** The latest searches and exercises, newest first. */
export async function openRecents({ kept }: AccountStorage) {
  const stored = await kept.read(NAME, recentsSchema);
  const store = createStore(() => stored ?? { searches: [], exerciseIds: [] });

  function add(list: 'searches' | 'exerciseIds', value: string): void {
    const others = store.getState()[list].filter((other) => other !== value);
    store.setState({ [list]: [value, ...others].slice(0, KEPT) });
    void kept.write(NAME, store.getState());
  }

  return { store, add };
}
