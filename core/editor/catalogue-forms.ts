import { z } from 'zod';

import {
  type Lesson,
  lessonInputSchema,
  type Subject,
  subjectInputSchema,
} from '@/core/schemas/lesson';
import { gradeSchema, SUBJECT_IDS, subjectIdSchema, trackSchema } from '@/core/schemas/school';

import { startingValues, typedNumber } from './form-values';

/** Subjects and lessons store no version: all that can change in one stands for it. */
export function versionOf({ order, title, tracks }: Pick<Lesson, 'order'> & Partial<Lesson>) {
  return JSON.stringify([order, title, tracks]);
}

const positioned = z.object({ baseVersion: z.string(), order: z.string() });
const positionRules = {
  baseVersion: z.string(),
  order: z.string().transform(typedNumber).pipe(subjectInputSchema.shape.order),
};

export const SUBJECT_FORM = {
  name: 'subject',
  shape: positioned.extend({ name: subjectIdSchema }),
  rules: subjectInputSchema.extend(positionRules),
};

export const LESSON_FORM = {
  name: 'lesson',
  shape: positioned.extend({
    subjectId: subjectIdSchema,
    grade: gradeSchema,
    title: z.string(),
    tracks: z.array(trackSchema),
  }),
  rules: lessonInputSchema.required({ tracks: true }).extend(positionRules),
};

function storedValues(stored: Subject | Lesson) {
  return { ...stored, order: String(stored.order), baseVersion: versionOf(stored) };
}

const FIRST = { baseVersion: '', order: '1' };

export function subjectValuesOf(stored: Subject | null, start: object) {
  const { shape } = SUBJECT_FORM;
  if (stored) return shape.parse(storedValues(stored));
  return startingValues(shape, { ...FIRST, name: 'math' }, start);
}

export function lessonValuesOf(stored: Lesson | null, start: object) {
  const { shape } = LESSON_FORM;
  if (stored) return shape.parse(storedValues(stored));
  return startingValues(
    shape,
    { ...FIRST, subjectId: 'math', grade: 10, title: '', tracks: [] },
    start,
  );
}

export function inOrder<T extends { order: number }>(list: T[]): T[] {
  return [...list].sort((a, b) => a.order - b.order);
}

/** The position after the last, as a form holds it. */
export function nextPosition(list: { order: number }[] = []): string {
  return String(Math.max(0, ...list.map(({ order }) => order)) + 1);
}

export function missingSubjects(subjects: Subject[]) {
  return SUBJECT_IDS.filter((id) => !subjects.some((subject) => subject.id === id));
}
