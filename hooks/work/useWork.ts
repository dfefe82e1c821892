import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { WorkState } from '@/core/work/outbox';
import { countDone, progressOf } from '@/core/work/progress';
import { useAccount } from '@/hooks/account/AccountProvider';

/** Something computed from the student's attempts and outbox. It draws again only if that changes. */
export function useWork<T>(compute: (work: WorkState) => T): T {
  return useStore(useAccount().outbox.store, useShallow(compute));
}

export function useProgress(exerciseId: string) {
  return useWork((work) => progressOf(work, exerciseId));
}

export function useDoneCount(exerciseIds: string[]): number {
  return useWork((work) => countDone(work, exerciseIds));
}
