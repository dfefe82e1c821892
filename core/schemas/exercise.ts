import { z } from 'zod';

import { LIMITS } from '@/core/limits';
import { seemsToOpenSolution } from '@/core/solution-heading';

import {
  idSchema,
  instantSchema,
  markupSchema,
  ownerSchema,
  requiredMarkupSchema,
  titleSchema,
  versionSchema,
  wholeNumberSchema,
} from './fields';
import { resourceInputSchema } from './resource';
import { gradeSchema, subjectIdSchema } from './school';

export const COMPLEXITIES = ['easy', 'medium', 'hard', 'advanced'] as const;
export const complexitySchema = z.enum(COMPLEXITIES, 'required');
export type Complexity = z.infer<typeof complexitySchema>;

export function complexityRankOf(complexity: Complexity): number {
  return COMPLEXITIES.indexOf(complexity) + 1;
}

export const ANSWER_KEY_STATUSES = ['verified', 'pending', 'none'] as const;
export const answerKeyStatusSchema = z.enum(ANSWER_KEY_STATUSES);
export type AnswerKeyStatus = z.infer<typeof answerKeyStatusSchema>;

export const RELEVANCES = Array.from(
  { length: LIMITS.relevance.max - LIMITS.relevance.min + 1 },
  (_, step) => LIMITS.relevance.min + step,
);
export const relevanceSchema = wholeNumberSchema(LIMITS.relevance, 'relevance');

const writtenByEditor = {
  lessonId: idSchema,
  title: titleSchema,
  statement: requiredMarkupSchema,
  instructions: markupSchema,
  complexity: complexitySchema,
  relevance: relevanceSchema,
  unlockMinutes: wholeNumberSchema(LIMITS.unlockMinutes, 'unlockMinutes').default(
    LIMITS.unlockMinutes.default,
  ),
  published: z.boolean(),
};

/** An exercise pasted whole would show its solution before it is earned. */
const unsolvedSchema = requiredMarkupSchema.pipe(
  z.string().refine((text) => !text.split('\n').some(seemsToOpenSolution), 'holdsSolution'),
);

/** What an editor or the content import sends. The subject and grade are the lesson's. */
export const exerciseInputSchema = z.strictObject({
  ...writtenByEditor,
  id: idSchema,
  baseVersion: versionSchema.default(0),
  statement: unsolvedSchema,
  instructions: unsolvedSchema,
  resources: z.array(resourceInputSchema).max(LIMITS.resourcesPerExercise, 'resources').default([]),
});
export type ExerciseInput = z.infer<typeof exerciseInputSchema>;

export const countsSchema = z.object({
  viewCount: z.int(),
  completedCount: z.int(),
  likeCount: z.int(),
  shareCount: z.int(),
});
export type Counts = z.infer<typeof countsSchema>;

/** `exercises/{id}`. A change of counts moves neither `version` nor `updatedAt`. */
export const exerciseSchema = z.object({
  ...writtenByEditor,
  ...countsSchema.shape,
  id: z.string(),
  subjectId: subjectIdSchema,
  grade: gradeSchema,
  complexityRank: z.int(),
  answerKeyStatus: answerKeyStatusSchema,
  solutionIsDraft: z.boolean().default(false),
  ownerUid: ownerSchema,
  version: versionSchema.default(1),
  createdAt: instantSchema,
  updatedAt: instantSchema.default(0),
});
export type Exercise = z.infer<typeof exerciseSchema>;

/** All that a card, a filter or a sort needs. */
export const exerciseSummarySchema = exerciseSchema.omit({
  statement: true,
  instructions: true,
  published: true,
  ownerUid: true,
  version: true,
  updatedAt: true,
});
export type ExerciseSummary = z.infer<typeof exerciseSummarySchema>;
