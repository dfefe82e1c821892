import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { exerciseRoute, WARM_UP_ID } from '@/lib/links/routes';

/** Long enough for the list to be drawn first. */
const SETTLE_TIME = 250;

/** A second prefetch would replace the warm page with a cold one. */
let waitingPages = 0;

/** Has the exercise screen and its formula page loaded, unseen, before a card is tapped. */
export function useWarmExercisePage(hasCards: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!hasCards) return;
      const timer = setTimeout(() => {
        if (waitingPages === 0) router.prefetch(exerciseRoute(WARM_UP_ID));
      }, SETTLE_TIME);
      return () => clearTimeout(timer);
    }, [hasCards]),
  );
}

/** Whether this exercise screen is the one that waits for a tap. */
export function useIsWarmingUp(id: string): boolean {
  const waiting = id === WARM_UP_ID;
  useEffect(() => {
    if (!waiting) return;
    waitingPages += 1;
    return () => void (waitingPages -= 1);
  }, [waiting]);
  return waiting;
}
