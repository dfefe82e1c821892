import { knownAttemptsSchema, NO_ATTEMPTS } from '@/core/work/known-attempts';
import type { Outbox, OutboxStorage } from '@/core/work/outbox';
import { outboxEntrySchema } from '@/core/work/outbox-entry';

import type { AccountStorage } from './account-storage';

/** An entry a key: each save is small, and a corrupt entry takes no other with it. */
const OUTBOX = 'outbox:';
const ATTEMPTS = 'attempts';

export async function restoreWork({ kept, earned }: AccountStorage) {
  const [entries, known = NO_ATTEMPTS] = await Promise.all([
    kept.readAll(OUTBOX, outboxEntrySchema),
    earned.read(ATTEMPTS, knownAttemptsSchema),
  ]);
  return { entries, ...known };
}

/** A tab that missed another's work would save its own older state over it. */
export function followOtherTabs({ kept, earned }: AccountStorage, outbox: Outbox): () => void {
  const stops = [
    kept.watch(OUTBOX, outboxEntrySchema, outbox.learnEntry),
    earned.watch(ATTEMPTS, knownAttemptsSchema, (_, known) => {
      if (known) void outbox.learnAttempts(known.attempts, known.readUntil);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

export function outboxStorageOf({ kept, earned }: AccountStorage): OutboxStorage {
  return {
    saveEntry: (id, entry) => (entry ? kept.write(OUTBOX + id, entry) : kept.remove(OUTBOX + id)),
    saveAttempts: (known) => earned.write(ATTEMPTS, known),
  };
}
