import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  ownerSchema,
  requiredMarkupSchema,
  versionSchema,
} from './fields';

export const SOLUTION_STATUSES = ['draft', 'pending', 'verified'] as const;
const statusSchema = z.enum(SOLUTION_STATUSES);

export const solutionInputSchema = z.strictObject({
  exerciseId: idSchema,
  text: requiredMarkupSchema,
  status: statusSchema,
  baseVersion: versionSchema.default(0),
  /** The version of the exercise that was read, so that a verdict is on the statement as it is. */
  exerciseVersion: versionSchema.optional(),
});
export type SolutionInput = z.infer<typeof solutionInputSchema>;

/** `solutions/{exerciseId}` */
export const solutionSchema = z.object({
  id: z.string(),
  exerciseId: z.string(),
  text: z.string(),
  status: statusSchema,
  verifiedBy: z.string().nullish(),
  verifiedAt: instantSchema.nullish(),
  ownerUid: ownerSchema,
  version: versionSchema.default(1),
  updatedAt: instantSchema.default(0),
});
export type Solution = z.infer<typeof solutionSchema>;

/** What a student who has earned the solution is given. */
export const earnedSolutionSchema = z.object({
  text: z.string(),
  status: statusSchema.exclude(['draft']),
});
export type EarnedSolution = z.infer<typeof earnedSolutionSchema>;
