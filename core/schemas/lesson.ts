import { z } from 'zod';

import { ownerSchema, positionSchema, titleSchema } from './fields';
import { gradeSchema, subjectIdSchema, TRACKS, trackSchema } from './school';

export const subjectInputSchema = z.object({ name: subjectIdSchema, order: positionSchema });

/** `subjects/{name}` */
export const subjectSchema = subjectInputSchema.extend({
  id: subjectIdSchema,
  ownerUid: ownerSchema,
});
export type Subject = z.infer<typeof subjectSchema>;

export const lessonInputSchema = z.object({
  subjectId: subjectIdSchema,
  grade: gradeSchema,
  title: titleSchema,
  order: positionSchema,
  /** Empty means every track. */
  tracks: z.array(trackSchema).max(TRACKS.length).default([]),
});

/** `lessons/{id}`. Its subject and grade never change, since its exercises repeat them. */
export const lessonSchema = lessonInputSchema.extend({
  id: z.string(),
  ownerUid: ownerSchema,
  /** The published ones only. */
  exerciseIds: z.array(z.string()).default([]),
});
export type Lesson = z.infer<typeof lessonSchema>;
