import { useEffect, useRef } from 'react';

import type { Exercise } from '@/core/schemas/exercise';
import { unlockSecondsOf } from '@/core/unlock-rule';
import { hasSolutionToGive, unlockStageOf } from '@/core/work/unlock-stage';
import { useAccount } from '@/hooks/account/AccountProvider';
import { useLoad } from '@/hooks/useLoad';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { tapLightly } from '@/lib/device/haptics';
import { solutionQuery } from '@/lib/queries/solutions';

import { useProgress, useWork } from './useWork';
import { useWorkTimer } from './useWorkTimer';

/** Runs one exercise's timer and claims its solution. Its component is keyed by the exercise. */
export function useUnlock(exercise: Exercise, onShow: boolean) {
  const { id } = exercise;
  const account = useAccount();
  const unlockSeconds = unlockSecondsOf(exercise);
  const seconds = useWorkTimer(id, unlockSeconds, onShow);
  const { unlocked } = useProgress(id);
  const serverWait = useSecondsUntil(useWork((work) => work.askAgainAt[id] ?? 0));
  const toClaim = !unlocked && hasSolutionToGive(exercise);

  // Again after each edit of the exercise, which may have ended a claim by taking the solution back.
  useEffect(() => {
    if (!toClaim) return;
    account.outbox.wantSolution(id, unlockSeconds);
    void account.sync.send(id);
  }, [account, id, toClaim, unlockSeconds, exercise.updatedAt]);

  // Unlocked on another phone or since corrected, the solution is there before the tap.
  useLoad(solutionQuery(account, id), unlocked);

  const openedLocked = useRef(!unlocked);
  useEffect(() => {
    if (unlocked && openedLocked.current) tapLightly();
  }, [unlocked]);

  const { stage, secondsLeft } = unlockStageOf(exercise, { seconds, unlocked });
  return stage === 'earned' && serverWait > 0
    ? { stage: 'counting' as const, secondsLeft: serverWait }
    : { stage, secondsLeft };
}
