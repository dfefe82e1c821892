import { z } from 'zod';

import { LIMITS } from '@/core/limits';
import {
  complexitySchema,
  type Exercise,
  type ExerciseInput,
  exerciseInputSchema,
} from '@/core/schemas/exercise';
import { type Resource, RESOURCE_TYPES, resourceSchema } from '@/core/schemas/resource';
import { gradeSchema, subjectIdSchema } from '@/core/schemas/school';
import type { Solution } from '@/core/schemas/solution';

import { type FormModel, startingValues, typedNumber } from './form-values';

export interface WholeExercise {
  exercise: Exercise;
  resources: Resource[];
  solution: Solution | null;
}

const shape = z.object({
  id: z.string(),
  baseVersion: z.int(),
  subjectId: subjectIdSchema,
  grade: gradeSchema,
  lessonId: z.string(),
  title: z.string(),
  statement: z.string(),
  instructions: z.string(),
  complexity: complexitySchema,
  relevance: z.int(),
  unlockMinutes: z.string(),
  published: z.boolean(),
  resources: z.array(
    z.object({ type: z.enum(RESOURCE_TYPES), title: z.string(), url: z.string() }),
  ),
});
export type ExerciseValues = z.infer<typeof shape>;

/** The subject and the grade only serve to find the lesson. */
export function exerciseRequestOf(values: ExerciseValues): z.input<typeof exerciseInputSchema> {
  const { subjectId, grade, unlockMinutes, ...sent } = values;
  return {
    ...sent,
    unlockMinutes: typedNumber(unlockMinutes.replace(/(min(ute)?s?|mn)\.?\s*$/i, '')),
  };
}

export const EXERCISE_FORM: FormModel<ExerciseValues, ExerciseInput> = {
  name: 'exercise',
  shape,
  rules: shape.transform(exerciseRequestOf).pipe(exerciseInputSchema),
};

export function exerciseValuesOf(exercise: Exercise, resources: Resource[]): ExerciseValues {
  const unlockMinutes = String(exercise.unlockMinutes);
  return shape.parse({ ...exercise, resources, unlockMinutes, baseVersion: exercise.version });
}

export function newExerciseValues(id: string, start: object): ExerciseValues {
  const blank: ExerciseValues = {
    id,
    baseVersion: 0,
    subjectId: 'math',
    grade: 10,
    lessonId: '',
    title: '',
    statement: '',
    instructions: '',
    complexity: 'medium',
    relevance: 3,
    unlockMinutes: String(LIMITS.unlockMinutes.default),
    published: false,
    resources: [],
  };
  return startingValues(shape, blank, start);
}

/** The resources that are filled in well enough to be shown. */
export function completeResources({ id: exerciseId, resources }: ExerciseValues): Resource[] {
  return resources.flatMap((resource, position) => {
    const id = `${position}:${resource.url}`;
    return resourceSchema.safeParse({ ...resource, id, exerciseId, position }).data ?? [];
  });
}
