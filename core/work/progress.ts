import { storedSeconds } from '@/core/unlock-rule';

import type { AttemptsById } from './known-attempts';
import { isWaiting, type OutboxEntry, ownSeconds } from './outbox-entry';

/** Every tick, bar and total is computed from these two, so they all agree. */
export interface Work {
  attempts: AttemptsById;
  entries: Record<string, OutboxEntry>;
}

export interface Progress {
  seconds: number;
  unlocked: boolean;
  done: boolean;
  liked: boolean;
  /** What still waits to be added to the exercise's public counts. */
  unsentLikes: number;
  unsentViews: number;
}

/** Less than this is a glance. */
const STARTED_SECONDS = 15;

export function secondsWorked({ attempts, entries }: Work, exerciseId: string): number {
  const attempt = attempts[exerciseId];
  const entry = entries[exerciseId];
  const onServer = attempt ? storedSeconds(attempt) : 0;
  if (!entry) return onServer;
  const ownOnServer = attempt?.secondsByDevice[entry.deviceId] ?? 0;
  return onServer + Math.max(0, ownSeconds(entry) - ownOnServer);
}

export function isDone({ attempts, entries }: Work, exerciseId: string): boolean {
  return entries[exerciseId]?.done?.value ?? Boolean(attempts[exerciseId]?.completedAt);
}

export function progressOf(work: Work, exerciseId: string): Progress {
  const attempt = work.attempts[exerciseId];
  const entry = work.entries[exerciseId];
  const likedOnServer = attempt?.liked ?? false;
  const liked = entry?.liked?.value ?? likedOnServer;
  return {
    seconds: secondsWorked(work, exerciseId),
    unlocked: Boolean(attempt?.unlockedAt),
    done: isDone(work, exerciseId),
    liked,
    unsentLikes: Number(liked) - Number(likedOnServer),
    unsentViews: entry?.viewed ? 1 : 0,
  };
}

export function isStarted(seconds: number): boolean {
  return seconds >= STARTED_SECONDS;
}

export function countDone(work: Work, exerciseIds: string[]): number {
  return exerciseIds.filter((id) => isDone(work, id)).length;
}

function touchedIds({ attempts, entries }: Work): string[] {
  return [...Object.keys(attempts), ...Object.keys(entries).filter((id) => !attempts[id])];
}

/** Started and not done, latest first. */
export function idsToResume(work: Work): string[] {
  const lastActive = (id: string) =>
    work.entries[id]?.workedAt || (work.attempts[id]?.updatedAt ?? 0);
  return touchedIds(work)
    .filter((id) => !isDone(work, id) && isStarted(secondsWorked(work, id)))
    .sort((a, b) => lastActive(b) - lastActive(a));
}

export function totalsOf(work: Work): { done: number; unlocked: number } {
  return {
    done: countDone(work, touchedIds(work)),
    unlocked: Object.values(work.attempts).filter((attempt) => attempt.unlockedAt).length,
  };
}

export function hasUnsentWork({ entries }: Work): boolean {
  return Object.values(entries).some(isWaiting);
}
