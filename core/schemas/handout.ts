import { z } from 'zod';

import { LIMITS } from '@/core/limits';

import {
  idSchema,
  instantSchema,
  markupSchema,
  ownerSchema,
  positionSchema,
  titleSchema,
  versionSchema,
} from './fields';
import { gradeSchema, subjectIdSchema } from './school';

const writtenByEditor = z.object({
  subjectId: subjectIdSchema,
  grade: gradeSchema,
  title: titleSchema,
  intro: markupSchema,
  published: z.boolean(),
});

export const handoutInputSchema = writtenByEditor.extend({
  exerciseIds: z.array(idSchema).max(LIMITS.exercisesPerHandout, 'handoutExercises'),
});

/** `handouts/{id}` */
export const handoutSchema = writtenByEditor.extend({
  id: z.string(),
  ownerUid: ownerSchema,
  version: versionSchema.default(1),
  createdAt: instantSchema.default(0),
});
export type Handout = z.infer<typeof handoutSchema>;

/** `handoutItems/{handoutId}_{exerciseId}`. Its owner and visibility are its handout's. */
export const handoutItemSchema = z.object({
  handoutId: idSchema,
  exerciseId: idSchema,
  position: positionSchema,
});

export function handoutItemIdOf(handoutId: string, exerciseId: string): string {
  return `${handoutId}_${exerciseId}`;
}

/** A handout with its items read, in their order. */
export const filledHandoutSchema = handoutSchema.extend({ exerciseIds: z.array(z.string()) });
export type FilledHandout = z.infer<typeof filledHandoutSchema>;
