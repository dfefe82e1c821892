import { expect, type Page } from '@playwright/test';

import { button, heading } from '@/test/browser/support/exercise-screen';

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

export async function continueWith(page: Page, email: string, password: string) {
  await field(page, 'Adresse e-mail').fill(email);
  await field(page, 'Mot de passe').fill(password);
  await button(page, 'Continuer').click();
}

export async function setUpProfile(page: Page, name: string) {
  await field(page, 'Ton prénom').fill(name);
  await page.getByRole('radio', { name: 'Première' }).click();
  await page.getByRole('combobox', { name: 'Ta série' }).click();
  await page.getByRole('menu').getByText('Scientifique').click();
  await button(page, 'C’est parti').click();
}

export async function askToSignOut(page: Page) {
  await page.getByRole('tab', { name: 'Profil' }).click();
  await page.getByRole('button', { name: 'Se déconnecter' }).click();
}

export const expectHome = (page: Page, name = 'Awa') =>
  expect(heading(page, `Salut, ${name}`)).toBeVisible();

export const expectSignIn = (page: Page) => expect(field(page, 'Adresse e-mail')).toBeVisible();

/** From the next load on, tells whether this text has ever been in the page, however briefly. */
export async function watchForText(page: Page, text: string) {
  await page.addInitScript((wanted) => {
    new MutationObserver(() => {
      if (document.body?.textContent.includes(wanted)) sessionStorage.setItem(wanted, 'seen');
    }).observe(document, { childList: true, subtree: true });
  }, text);
  return () => page.evaluate((wanted) => wanted in sessionStorage, text);
}
