import { expect } from '@playwright/test';

import {
  createAttempt,
  createExercise,
  createLesson,
  type createStudent,
  readDocument,
} from '@/test/support/data';

export type Student = Awaited<ReturnType<typeof createStudent>>;
export type ExerciseFields = Parameters<typeof createExercise>[0];

export async function createFilledLesson(
  fields: Parameters<typeof createLesson>[0],
  contents: ExerciseFields[],
) {
  const lesson = await createLesson(fields);
  const exercises = [];
  for (const each of contents)
    exercises.push(await createExercise({ ...each, lessonId: lesson.id }));
  return { ...lesson, exercises, exerciseIds: exercises.map(({ id }) => id) };
}

export const markDone = ({ uid }: Student, exerciseId: string) =>
  createAttempt(uid, exerciseId, { completedAt: Date.now() });

export const markUnlocked = ({ uid }: Student, exerciseId: string) =>
  createAttempt(uid, exerciseId, { secondsSpent: 120, unlockedAt: Date.now() });

/** Waits for the server's document to hold these fields. */
export const expectStored = (path: string, fields: Record<string, unknown>) =>
  expect.poll(async () => (await readDocument(path)) ?? {}, path).toMatchObject(fields);
