import { expect, type Page } from '@playwright/test';

import { button, field, heading, openTab, select } from '@/test/browser/support/locators';

export async function setUpProfile(page: Page, name: string) {
  await field(page, 'Ton prénom').fill(name);
  await page.getByRole('radio', { name: 'Première' }).click();
  await select(page, 'Ta série').click();
  await page.getByRole('menu').getByText('Scientifique').click();
  await button(page, 'C’est parti').click();
}

export const expectHome = (page: Page, name = 'Awa') =>
  expect(heading(page, `Salut, ${name}`)).toBeVisible();

export const expectSignIn = (page: Page) => expect(field(page, 'Adresse e-mail')).toBeVisible();

export const NUMBER = '+221770000001';

export const codeField = (page: Page) => page.getByLabel('Code reçu par SMS');

export const codeIn = (message: string) => /\d{6}/.exec(message)![0];

export async function askForCode(page: Page, typed: string) {
  await openTab(page, 'Téléphone');
  await page.getByLabel('Numéro de téléphone').fill(typed);
  await button(page, 'Continuer').click();
}
