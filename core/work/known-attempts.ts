import { z } from 'zod';

import { type Attempt, attemptSchema } from '@/core/schemas/attempt';

/** The phone's copy of the student's attempts, by exercise id. */
export const knownAttemptsSchema = z.object({
  attempts: z.record(z.string(), attemptSchema),
  /** The server's time of the latest change read; only later ones are asked for. */
  readUntil: z.number(),
});
export type KnownAttempts = z.infer<typeof knownAttemptsSchema>;
export type AttemptsById = Record<string, Attempt>;

export const NO_ATTEMPTS: KnownAttempts = { attempts: {}, readUntil: 0 };

/** Replies arrive in any order, so a copy older than the one known is left out. */
export function newerAttempts(known: AttemptsById, incoming: AttemptsById): AttemptsById {
  return Object.fromEntries(
    Object.entries(incoming).filter(([id, attempt]) => {
      const current = known[id];
      if (!current || attempt.updatedAt > current.updatedAt) return true;
      const sameMoment = attempt.updatedAt === current.updatedAt;
      return sameMoment && JSON.stringify(attempt) !== JSON.stringify(current);
    }),
  );
}
