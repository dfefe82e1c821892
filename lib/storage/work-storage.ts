import { knownAttemptsSchema, NO_ATTEMPTS } from '@/core/work/known-attempts';
import type { OutboxStorage } from '@/core/work/outbox';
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

export function outboxStorageOf({ kept, earned }: AccountStorage): OutboxStorage {
  return {
    saveEntry: (id, entry) => (entry ? kept.write(OUTBOX + id, entry) : kept.remove(OUTBOX + id)),
    saveAttempts: (known) => earned.write(ATTEMPTS, known),
  };
}
