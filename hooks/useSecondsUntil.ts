import { useCallback, useSyncExternalStore } from 'react';

import { SECOND } from '@/core/time';
import { deviceClock } from '@/lib/device/clock';

/** Counts down to an instant of the `elapsed` clock, then stays at 0. */
export function useSecondsUntil(instant: number): number {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(() => {
        if (deviceClock.elapsed() >= instant) clearInterval(timer);
        onChange();
      }, SECOND / 4);
      return () => clearInterval(timer);
    },
    [instant],
  );
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil((instant - deviceClock.elapsed()) / SECOND)),
  );
}
