import { z } from 'zod';

import { SECOND } from '@/core/time';

const markSchema = z.object({ value: z.boolean(), stamp: z.int() });

/** What this phone has to tell the server about one exercise. The latest state wins. */
export const outboxEntrySchema = z.object({
  /** Kept with the total it names, so a lost total restarts under a new id and still adds up. */
  deviceId: z.string(),
  /** All the time worked on this phone, sent or not. */
  milliseconds: z.number().default(0),
  sentSeconds: z.int().default(0),
  workedAt: z.number().default(0),
  /** Set while a solution is to be fetched, to the time that earns it. */
  unlockSeconds: z.int().optional(),
  viewed: z.boolean().optional(),
  liked: markSchema.optional(),
  done: markSchema.optional(),
  shareIds: z.array(z.string()).default([]),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

export function ownSeconds(entry: OutboxEntry): number {
  return Math.floor(entry.milliseconds / SECOND);
}

export function hasUnsentSeconds(entry: OutboxEntry): boolean {
  return ownSeconds(entry) > entry.sentSeconds;
}

export function isWaiting(entry: OutboxEntry): boolean {
  const { viewed, liked, done, shareIds } = entry;
  return Boolean(hasUnsentSeconds(entry) || viewed || liked || done || shareIds.length);
}
