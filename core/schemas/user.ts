import { z } from 'zod';

import { LIMITS } from '@/core/limits';

import { instantSchema, lineSchema } from './fields';
import { gradeSchema, trackSchema } from './school';

export const profileInputSchema = z.strictObject({
  displayName: lineSchema
    .min(LIMITS.nameLength.min, 'nameLength')
    .max(LIMITS.nameLength.max, 'nameLength')
    .regex(/\p{L}/u, 'nameLetters'),
  grade: gradeSchema,
  track: trackSchema,
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

/** `users/{uid}` */
export const userSchema = z.object({
  ...profileInputSchema.shape,
  id: z.string(),
  authUid: z.string(),
  role: z.enum(['student', 'editor']),
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.nullish(),
});
export type User = z.infer<typeof userSchema>;
