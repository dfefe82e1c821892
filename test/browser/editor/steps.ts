import { expect, type Page } from '@playwright/test';

import { button, field, markup, select, toast } from '@/test/browser/support/locators';
import { startAt } from '@/test/browser/support/start';
import { createEditor, createExercise } from '@/test/support/data';

export const LAPTOP = { width: 1280, height: 800 };

export const publishSwitch = (page: Page) => page.getByRole('switch', { name: 'Publié' });
export const preview = (page: Page) => markup(page, 'Ce que voit l’élève');

/** On the side bar, or on a phone's first page. */
export const section = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });

/** The rows of a list of exercises or handouts. */
export const rows = (page: Page) =>
  page.getByRole('button', { name: / · (Seconde|Première|Terminale)/ });
export const expectRows = (page: Page, titles: string[]) =>
  expect(rows(page)).toHaveText(titles.map((title) => new RegExp(title)));

/** An editor on the form of an exercise of their own. */
export async function openOwnExercise(page: Page, fields?: Parameters<typeof createExercise>[0]) {
  const editor = await createEditor();
  const exercise = await createExercise({ ownerUid: editor.uid, ...fields });
  await startAt(page, `/editor/exercises/${exercise.id}`, editor);
  await expect(field(page, 'Titre')).toHaveValue(exercise.title);
  return { editor, exercise, path: `exercises/${exercise.id}` };
}

export async function fill(page: Page, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text);
}

export async function choose(page: Page, name: string, option: string) {
  await select(page, name).click();
  await page.getByRole('menuitem', { name: option, exact: true }).click();
}

export async function saveAndRead(page: Page, message: string) {
  await button(page, 'Enregistrer').click();
  await expect(toast(page, message)).toBeVisible();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

/** Taps a button that asks first, then its answer. */
export async function confirm(page: Page, name: string, answer: string) {
  await button(page, name).click();
  await button(page, answer).click();
}

export async function addFigure(page: Page, mimeType: string, buffer: Buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Figure').click();
  await (await choosing).setFiles({ name: 'figure', mimeType, buffer });
}
