import { expect, type Page } from '@playwright/test';

/** Signs in through the form, on the page that is open or else from home. */
export async function signIn(page: Page, account: { email: string; password: string }) {
  if (page.url() === 'about:blank') await page.goto('/');
  const password = page.getByLabel('Mot de passe', { exact: true });
  await page.getByLabel('Adresse e-mail', { exact: true }).fill(account.email);
  await password.fill(account.password);
  await page.getByRole('button', { name: 'Continuer', exact: true }).click();
  await expect(password).toBeHidden();
}
