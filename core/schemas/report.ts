import { z } from 'zod';

import { LIMITS } from '@/core/limits';

import { idSchema, instantSchema } from './fields';

export const REPORT_REASONS = [
  'typo',
  'wrong_statement',
  'wrong_solution',
  'broken_resource',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportInputSchema = z.strictObject({
  exerciseId: idSchema,
  reason: z.enum(REPORT_REASONS, 'reason'),
  comment: z.string().trim().max(LIMITS.commentLength, 'commentLength').optional(),
});

export const reportStateSchema = z.enum(['open', 'resolved', 'dismissed']);

/** `reports/{id}`, less the `userId` that no screen shows. */
export const reportSchema = z.object({
  id: z.string(),
  exerciseId: z.string(),
  reason: z.enum(REPORT_REASONS),
  comment: z.string().nullish(),
  state: reportStateSchema,
  createdAt: instantSchema,
});
export type Report = z.infer<typeof reportSchema>;
