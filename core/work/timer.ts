import { SECOND } from '@/core/time';

import type { Clock } from './clock';
import type { Outbox } from './outbox';
import { secondsWorked } from './progress';
import type { Sync } from './sync';

const TICK = 250;
/** A longer silence between two ticks means that the app was suspended. */
const LONGEST_GAP = 5 * SECOND;
/** With the wait for the next tick, a killed app loses less than five seconds. */
const SAVE_AFTER = 4 * SECOND;
const SEND_AFTER = 15 * SECOND;

interface TimerParts {
  outbox: Outbox;
  sync: Pick<Sync, 'send'>;
  clock: Clock;
  exerciseId: string;
  unlockSeconds: number;
  /** Given all the seconds worked so far, saved or not. */
  onTick(seconds: number): void;
}

/** Counts time on an exercise up to its unlock time. Returns the way to stop, which saves. */
export function startTimer(parts: TimerParts): () => void {
  const { outbox, sync, clock, exerciseId, unlockSeconds, onTick } = parts;
  let lastTick = clock.elapsed();
  let unsaved = 0;
  let unsent = 0;
  let cancelTick: (() => void) | undefined = clock.after(TICK, tick);

  /** Returns the milliseconds worked in all. */
  function count(): number {
    const work = outbox.store.getState();
    const fraction = (work.entries[exerciseId]?.milliseconds ?? 0) % SECOND;
    const saved = secondsWorked(work, exerciseId) * SECOND + fraction;
    const gap = Math.floor(clock.elapsed() - lastTick);
    lastTick += gap;
    const left = unlockSeconds * SECOND - saved - unsaved;
    const gained = gap > LONGEST_GAP ? 0 : Math.max(0, Math.min(gap, left));
    unsaved += gained;
    unsent += gained;
    return saved + unsaved;
  }

  function save(): void {
    if (unsaved > 0) outbox.addTime(exerciseId, unsaved);
    unsaved = 0;
  }

  function saveAndSend(): void {
    save();
    unsent = 0;
    void sync.send(exerciseId);
  }

  function tick(): void {
    const seconds = Math.floor(count() / SECOND);
    onTick(seconds);
    if (seconds >= unlockSeconds) return stop();
    if (unsent >= SEND_AFTER) saveAndSend();
    else if (unsaved >= SAVE_AFTER) save();
    cancelTick = clock.after(TICK, tick);
  }

  function stop(): void {
    if (!cancelTick) return;
    cancelTick();
    cancelTick = undefined;
    count();
    saveAndSend();
  }

  return stop;
}
