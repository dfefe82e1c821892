import { expect, type Page } from '@playwright/test';

import { button } from '@/test/browser/support/exercise-screen';
import { signIn } from '@/test/browser/support/sign-in';
import { createAttempt, createExercise, createLesson, createStudent } from '@/test/support/data';

type Student = Awaited<ReturnType<typeof createStudent>>;
type ExerciseFields = Parameters<typeof createExercise>[0];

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

/** Signs in on that page, as a new student unless told. */
export async function startAt(page: Page, route: string, student?: Student) {
  const [account] = await Promise.all([student ?? createStudent(), page.goto(route)]);
  await signIn(page, account);
  return account;
}

/** Covered screens stay in the page, so text is looked for in what is on show. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByRole('main').getByText(text).filter({ visible: true });

export const sheet = (page: Page) => page.getByRole('dialog');
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const exerciseCards = (page: Page) =>
  page.getByRole('button').filter({ has: page.getByRole('img', { name: /\d+ vues?$/ }) });

/** These cards and no other, in this order. */
export const expectCards = (page: Page, titles: string[]) =>
  expect(exerciseCards(page)).toHaveText(titles.map((title) => new RegExp(title)));

/** Opens the sheet of that chip, and picks one of its choices. */
async function choose(page: Page, chip: RegExp, name: string) {
  await page.getByRole('button', { name: chip }).click();
  await sheet(page).getByRole('radio', { name }).click();
  await expect(sheet(page)).toBeHidden();
}

export const sortBy = (page: Page, name: string) => choose(page, /^Trier/, name);
export const lookAtGrade = (page: Page, name: string) => choose(page, /autre classe$/, name);

/** `count` is what the sheet's button must then say. */
export async function filterBy(page: Page, names: string[], count: string) {
  await page.getByRole('button', { name: /^Filtres/ }).click();
  for (const name of names) await sheet(page).getByRole('checkbox', { name, exact: true }).click();
  await button(page, count).click();
  await expect(sheet(page)).toBeHidden();
}
