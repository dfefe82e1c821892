import { useEffect, useState } from 'react';

import { startTimer } from '@/core/work/timer';
import { useAccount } from '@/hooks/account/AccountProvider';
import { deviceClock as clock } from '@/lib/device/clock';
import { watchForeground } from '@/lib/device/foreground';
import { keepScreenAwake } from '@/lib/device/screen-awake';

import { useProgress } from './useWork';

/** Counts while `onShow` and the app is in front. Returns all the seconds worked. */
export function useWorkTimer(exerciseId: string, unlockSeconds: number, onShow: boolean): number {
  const { outbox, sync } = useAccount();
  const saved = useProgress(exerciseId);
  const [ticked, onTick] = useState(0);
  const counts = onShow && !saved.unlocked && saved.seconds < unlockSeconds;

  useEffect(() => {
    if (!counts) return;
    let stops: (() => void)[] = [];
    const pause = () => stops.splice(0).forEach((stop) => stop());
    const unwatch = watchForeground((inFront) => {
      pause();
      if (!inFront) return;
      stops = [
        startTimer({ outbox, sync, clock, exerciseId, unlockSeconds, onTick }),
        keepScreenAwake(),
      ];
    });
    return () => {
      unwatch();
      pause();
    };
  }, [counts, outbox, sync, exerciseId, unlockSeconds]);

  return Math.max(saved.seconds, ticked);
}
