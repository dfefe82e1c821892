import { expect, test } from '@/test/browser/support/fixtures';
import { heading, openTab } from '@/test/browser/support/locators';
import { signIn } from '@/test/browser/support/sign-in';
import { createExercise, createStudent } from '@/test/support/data';

test('each page names itself, in French, and leaves no other within reach', async ({ page }) => {
  const { title } = await createExercise();
  await page.goto('/');
  await expect(page).toHaveTitle('Connexion · Leerna');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');

  await signIn(page, await createStudent());
  for (const name of ['Recherche', 'Fiches', 'Profil', 'Accueil']) {
    await openTab(page, name);
    await expect(page).toHaveTitle(`${name} · Leerna`);
    await expect(page.locator('[aria-hidden="true"] button:visible')).toHaveCount(0);
  }
  for (const name of ['Mathématiques', 'Dérivation', title]) {
    await page.getByRole('button', { name }).click();
    await expect(page).toHaveTitle(`${name} · Leerna`);
  }

  await page.goBack();
  await expect(page).toHaveTitle('Dérivation · Leerna');
});

test('an unknown address says so and leads home, through sign-in if need be', async ({ page }) => {
  const goHome = () => page.getByRole('button', { name: 'Retour à l’accueil' }).click();
  await page.goto('/nulle/part');
  await expect(page).toHaveTitle('Page introuvable · Leerna');
  await goHome();
  await signIn(page, await createStudent());

  await page.goto('/subject/histoire');
  await goHome();
  await expect(heading(page, 'Salut, Awa')).toBeVisible();

  await page.goto('/_sitemap');
  await expect(heading(page, 'Page introuvable')).toBeVisible();
});

for (const { locale, lang, title, field } of [
  { locale: 'en-GH', lang: 'en', title: 'Sign in', field: 'E-mail address' },
  { locale: 'ar-MR', lang: 'fr', title: 'Connexion', field: 'Adresse e-mail' },
]) {
  test.describe(`a phone set to ${locale}`, () => {
    test.use({ locale });

    test(`reads "${lang}"`, async ({ page }) => {
      await page.goto('/');

      await expect(page.getByLabel(field)).toBeVisible();
      await expect(page).toHaveTitle(`${title} · Leerna`);
      await expect(page.locator('html')).toHaveAttribute('lang', lang);
    });
  });
}
