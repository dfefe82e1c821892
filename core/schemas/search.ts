import { z } from 'zod';

import { LIMITS } from '@/core/limits';
import { filtersSchema, NO_FILTERS } from '@/core/listing/filters';
import { SORTS } from '@/core/listing/sorts';

import { exerciseSummarySchema } from './exercise';
import { gradeSchema } from './school';

export const searchInputSchema = z.strictObject({
  grade: gradeSchema,
  text: z.string().max(LIMITS.searchLength, 'searchLength'),
  filters: filtersSchema.default(NO_FILTERS),
  /** Left out, the best match comes first. */
  sort: z.enum(SORTS).optional(),
  page: z.int().min(0).default(0),
});

/** A text cut into the parts that matched and those between. */
const markedTextSchema = z.array(z.object({ text: z.string(), matched: z.boolean() }));
export type MarkedText = z.infer<typeof markedTextSchema>;

const searchHitSchema = z.object({
  exercise: exerciseSummarySchema,
  title: markedTextSchema,
  lessonTitle: markedTextSchema,
  /** The statement around the match; empty when the title or the lesson explains it. */
  excerpt: markedTextSchema,
});
export type SearchHit = z.infer<typeof searchHitSchema>;

export const searchResultSchema = z.object({
  hits: z.array(searchHitSchema),
  total: z.int(),
  hasMore: z.boolean(),
  /** All matches before filtering, tallied, so that the filter sheet counts without asking again. */
  tallies: z.array(
    exerciseSummarySchema
      .pick({ complexity: true, relevance: true, answerKeyStatus: true })
      .extend({ count: z.int() }),
  ),
});
