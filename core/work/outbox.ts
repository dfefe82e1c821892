import { createStore } from 'zustand/vanilla';

import { SECOND, utcDay } from '@/core/time';

import type { Clock } from './clock';
import { type AttemptsById, type KnownAttempts, newerAttempts } from './known-attempts';
import { isWaiting, type OutboxEntry, outboxEntrySchema } from './outbox-entry';
import type { Work } from './progress';

export interface WorkState extends Work, KnownAttempts {
  /** When the server said to ask again for a solution, on the `elapsed` clock. */
  askAgainAt: Record<string, number>;
  /** Whether the last try at sending failed. */
  retrying: boolean;
}

export interface OutboxStorage {
  /** No entry means that it is removed. */
  saveEntry(exerciseId: string, entry: OutboxEntry | undefined): Promise<void>;
  saveAttempts(known: KnownAttempts): Promise<void>;
}

interface OutboxParts {
  restored: Work & KnownAttempts;
  storage: OutboxStorage;
  clock: Clock;
  newId(): string;
}

export type Outbox = ReturnType<typeof createOutbox>;

/** Records what the student does, on the phone first. `sync.ts` sends it. */
export function createOutbox({ restored, storage, clock, newId }: OutboxParts) {
  const store = createStore<WorkState>(() => ({ ...restored, askAgainAt: {}, retrying: false }));

  /** In memory only. No entry means that it is removed. */
  function learnEntry(exerciseId: string, entry?: OutboxEntry): void {
    const { [exerciseId]: _, ...others } = store.getState().entries;
    store.setState({ entries: entry ? { ...others, [exerciseId]: entry } : others });
  }

  function change(exerciseId: string, edit: (entry: OutboxEntry) => Partial<OutboxEntry>): void {
    const { attempts, entries } = store.getState();
    const before = entries[exerciseId] ?? outboxEntrySchema.parse({ deviceId: newId() });
    const after = { ...before, ...edit(before) };
    const stillCounts = after.milliseconds > 0 && !attempts[exerciseId]?.unlockedAt;
    const needed = stillCounts || isWaiting(after) || after.unlockSeconds !== undefined;
    const entry = needed ? after : undefined;
    learnEntry(exerciseId, entry);
    void storage.saveEntry(exerciseId, entry);
  }

  return {
    store,
    change,
    learnEntry,

    addTime(exerciseId: string, milliseconds: number): void {
      const secondsByDevice = store.getState().attempts[exerciseId]?.secondsByDevice;
      change(exerciseId, (entry) => {
        // A write lost to a full disk leaves the server ahead; time under its total would vanish.
        const onServer = (secondsByDevice?.[entry.deviceId] ?? 0) * SECOND;
        return {
          milliseconds: Math.max(entry.milliseconds, onServer) + milliseconds,
          workedAt: clock.now(),
        };
      });
    },

    /** The solution is fetched as soon as the time is reached, wherever the student then is. */
    wantSolution(exerciseId: string, unlockSeconds: number): void {
      change(exerciseId, () => ({ unlockSeconds }));
    },

    recordView(exerciseId: string): void {
      if (store.getState().attempts[exerciseId]?.lastViewDay === utcDay(clock.now())) return;
      change(exerciseId, () => ({ viewed: true }));
    },

    setMark(exerciseId: string, mark: 'liked' | 'done', value: boolean): void {
      const onServer = store.getState().attempts[exerciseId]?.[`${mark}Stamp`] ?? 0;
      change(exerciseId, (entry) => {
        // Later than every tap known, even on a phone whose clock was set back.
        const stamp = Math.max(clock.now(), onServer + 1, (entry[mark]?.stamp ?? 0) + 1);
        return { [mark]: { value, stamp } };
      });
    },

    recordShare(exerciseId: string): void {
      change(exerciseId, ({ shareIds }) => ({ shareIds: [...shareIds, newId()] }));
    },

    async learnAttempts(incoming: AttemptsById, readUntil = 0): Promise<void> {
      const before = store.getState();
      const newer = newerAttempts(before.attempts, incoming);
      if (Object.keys(newer).length === 0 && readUntil <= before.readUntil) return;
      const known = {
        attempts: { ...before.attempts, ...newer },
        readUntil: Math.max(before.readUntil, readUntil),
      };
      store.setState(known);
      await storage.saveAttempts(known);
    },
  };
}
