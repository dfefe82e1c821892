import { expect, type Page } from '@playwright/test';

import { attemptIdOf } from '@/core/schemas/attempt';
import { createExercise, createStudent, readDocument } from '@/test/support/data';

import { signIn } from './sign-in';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const toggle = (page: Page, name: string) => page.getByRole('checkbox', { name });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name });
export const card = (page: Page, title: string) => page.getByRole('button', { name: title });
export const toast = (page: Page, text: string) =>
  page.getByRole('alert').filter({ hasText: text });
export const markup = (page: Page, label: string) =>
  page.frameLocator(`iframe[title="${label}"]:visible`).locator('body');

export const expectTimer = (page: Page, text: string) =>
  expect(page.getByRole('timer')).toContainText(text);

/** Waits for the server's document to hold these fields. */
export const expectStored = (path: string, fields: Record<string, unknown>) =>
  expect.poll(async () => (await readDocument(path)) ?? {}, path).toMatchObject(fields);

/** A student signed in on the list of a lesson with one exercise, whose solution is verified. */
export async function startInLesson(
  page: Page,
  fields: Parameters<typeof createExercise>[0] = {},
  profile: Parameters<typeof createStudent>[0] = {},
) {
  const [student, exercise] = await Promise.all([
    createStudent(profile),
    createExercise({ solution: {}, ...fields }),
  ]);
  await page.goto(`/lesson/${exercise.lessonId}`);
  await signIn(page, student);
  await expect(card(page, exercise.title)).toBeVisible();
  return {
    student,
    exercise,
    attemptPath: `attempts/${attemptIdOf(student.uid, exercise.id)}`,
    exercisePath: `exercises/${exercise.id}`,
    open: () => card(page, exercise.title).click(),
  };
}
