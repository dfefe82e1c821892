import type { Attempt } from './schemas/attempt';
import { DAY, SECOND } from './time';

/** How much work done offline can unlock at once. */
const OFFLINE_ALLOWANCE = DAY;

/** Each phone writes the sum that it knows, which may lack what another phone has sent since. */
export function storedSeconds(attempt: Pick<Attempt, 'secondsSpent' | 'secondsByDevice'>): number {
  const onAllDevices = Object.values(attempt.secondsByDevice).reduce((sum, own) => sum + own, 0);
  return Math.max(attempt.secondsSpent, onAllDevices);
}

export function unlockSecondsOf(exercise: { unlockMinutes: number }): number {
  return exercise.unlockMinutes * 60;
}

interface UnlockClaim {
  workedSeconds: number;
  unlockSeconds: number;
  /** The instant up to which earlier unlocks have used real time: at first, the account's creation. */
  spentUntil: number;
  now: number;
}

type UnlockDecision =
  { state: 'unlocked'; spentUntil: number } | { state: 'locked'; secondsToGo: number };

/** Offline work looks the same as a false claim, so an unlock also spends time that really passed. */
export function decideUnlock(claim: UnlockClaim): UnlockDecision {
  const { workedSeconds, unlockSeconds, now } = claim;
  if (workedSeconds < unlockSeconds) {
    return { state: 'locked', secondsToGo: Math.ceil(unlockSeconds - workedSeconds) };
  }
  const spentUntil = Math.max(claim.spentUntil, now - OFFLINE_ALLOWANCE) + unlockSeconds * SECOND;
  return spentUntil > now
    ? { state: 'locked', secondsToGo: Math.ceil((spentUntil - now) / SECOND) }
    : { state: 'unlocked', spentUntil };
}
