import { expect, type Page } from '@playwright/test';

import { button, sheet } from './locators';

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
