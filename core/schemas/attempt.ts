import { z } from 'zod';

import { instantSchema } from './fields';

/** `attempts/{uid}_{exerciseId}`, less the two ids that its name repeats. */
export const attemptSchema = z.object({
  secondsSpent: z.number().default(0),
  secondsByDevice: z.record(z.string(), z.number()).default({}),
  unlockedAt: instantSchema.nullish(),
  completedAt: instantSchema.nullish(),
  liked: z.boolean().optional(),
  lastViewDay: z.string().nullish(),
  /** The `stamp` of the last like or done mark applied, so that a late older one is ignored. */
  likedStamp: z.number().optional(),
  doneStamp: z.number().optional(),
  updatedAt: instantSchema.default(0),
});
export type Attempt = z.infer<typeof attemptSchema>;

export function attemptIdOf(userId: string, exerciseId: string): string {
  return `${userId}_${exerciseId}`;
}
