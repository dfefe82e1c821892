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

/** The ids with this one added at the end, or taken out. */
export function toggled(ids: string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
}

/** The ids with this one a place earlier or later. At either end it stays. */
export function moved(ids: string[], id: string, step: -1 | 1): string[] {
  const others = ids.filter((other) => other !== id);
  others.splice(Math.max(0, ids.indexOf(id) + step), 0, id);
  return others;
}
