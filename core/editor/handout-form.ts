import { z } from 'zod';

import type { Exercise } from '@/core/schemas/exercise';
import { type FilledHandout, handoutInputSchema } from '@/core/schemas/handout';

import { startingValues } from './form-values';

const fields = handoutInputSchema.extend({ baseVersion: z.int() });
const shape = fields.extend({
  title: z.string(),
  intro: z.string(),
  exerciseIds: z.array(z.string()),
});
export type HandoutValues = z.infer<typeof shape>;

export function lacksExercises({ published, exerciseIds }: HandoutValues): boolean {
  return published && exerciseIds.length === 0;
}

const rules = fields.refine((handout) => !lacksExercises(handout), {
  path: ['exerciseIds'],
  message: 'required',
});

export const HANDOUT_FORM = { name: 'handout', shape, rules };

/** Those of its exercises that students find in it. With none, their lists leave it out. */
export function shownExercises(handout: HandoutValues, exercises: Exercise[]): Exercise[] {
  return exercises.filter(({ published, grade }) => published && grade === handout.grade);
}

export function handoutValuesOf(stored: FilledHandout | null, start: object = {}): HandoutValues {
  if (stored) return shape.parse({ ...stored, baseVersion: stored.version });
  const blank: HandoutValues = {
    baseVersion: 0,
    subjectId: 'math',
    grade: 10,
    title: '',
    intro: '',
    published: false,
    exerciseIds: [],
  };
  return startingValues(shape, blank, start);
}
