import { expect, type Page } from '@playwright/test';

import { button, field, openTab } from './locators';

export async function continueWith(page: Page, email: string, password: string) {
  await field(page, 'Adresse e-mail').fill(email);
  await field(page, 'Mot de passe').fill(password);
  await button(page, 'Continuer').click();
}

/** Signs in through the form, on the page that is open or else from home. */
export async function signIn(page: Page, account: { email: string; password: string }) {
  if (page.url() === 'about:blank') await page.goto('/');
  await continueWith(page, account.email, account.password);
  await expect(field(page, 'Mot de passe')).toBeHidden();
}

export async function askToSignOut(page: Page) {
  await openTab(page, 'Profil');
  await button(page, 'Se déconnecter').click();
}
