import { expect, type Page } from '@playwright/test';

import { attemptIdOf } from '@/core/schemas/attempt';
import { createExercise, createStudent } from '@/test/support/data';

import { card } from './locators';
import type { ExerciseFields, Student } from './server-data';
import { signIn } from './sign-in';

/** Signs in on that page, as a new student unless told. */
export async function startAt(page: Page, route: string, student?: Student) {
  const [account] = await Promise.all([student ?? createStudent(), page.goto(route)]);
  await signIn(page, account);
  return account;
}

/** A student signed in on the list of a lesson with one exercise, whose solution is verified. */
export async function startInLesson(
  page: Page,
  fields: ExerciseFields = {},
  profile: Parameters<typeof createStudent>[0] = {},
) {
  const [student, exercise] = await Promise.all([
    createStudent(profile),
    createExercise({ solution: {}, ...fields }),
  ]);
  await startAt(page, `/lesson/${exercise.lessonId}`, student);
  await expect(card(page, exercise.title)).toBeVisible();
  return {
    student,
    exercise,
    attemptPath: `attempts/${attemptIdOf(student.uid, exercise.id)}`,
    exercisePath: `exercises/${exercise.id}`,
    open: () => card(page, exercise.title).click(),
  };
}
