import { z } from 'zod';

import { type FilledHandout, handoutInputSchema } from '@/core/schemas/handout';

import { startingValues } from './form-values';

const rules = handoutInputSchema.extend({ baseVersion: z.int() });
const shape = rules.extend({
  title: z.string(),
  intro: z.string(),
  exerciseIds: z.array(z.string()),
});
export type HandoutValues = z.infer<typeof shape>;

export const HANDOUT_FORM = { name: 'handout', shape, rules };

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
