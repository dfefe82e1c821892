import { expect, test } from '@/test/browser/support/fixtures';
import { button, openTab, sheet, shown, toggle } from '@/test/browser/support/locators';
import { expectStored, markDone, markUnlocked } from '@/test/browser/support/server-data';
import { signIn } from '@/test/browser/support/sign-in';
import { startAt } from '@/test/browser/support/start';
import { watchOpenedLinks } from '@/test/browser/support/watch';
import { createExercise, createStudent, readDocument } from '@/test/support/data';

test('the profile gives the totals, three ways to support, and what is stored', async ({
  page,
}) => {
  const student = await createStudent();
  await Promise.all([markDone(student, 'a'), markDone(student, 'b'), markUnlocked(student, 'c')]);
  const opened = await watchOpenedLinks(page);
  await startAt(page, '/profile', student);
  await expect(page.getByRole('main')).toHaveText(/2exercices terminés.*1corrigé débloqué/);
  await expect(button(page, 'Espace éditeur')).toBeHidden();

  for (const name of ['WhatsApp', 'E-mail', 'Site web']) await button(page, name).click();
  await expect
    .poll(() => opened)
    .toEqual(['https://wa.me/221000000000', 'mailto:aide@example.com', 'https://127.0.0.1/']);

  await button(page, 'Tes données').click();
  await expect(shown(page, 'Ton adresse e-mail ou ton numéro')).toBeVisible();
});

test('signing out first sends what waits, and asks if it cannot', async ({ page, network }) => {
  const { id } = await createExercise();
  const student = await startAt(page, `/exercise/${id}`);

  async function markOffline(name: string) {
    await expect(toggle(page, name)).toBeVisible();
    await network.cut();
    await toggle(page, name).click();
    await button(page, 'Retour').click();
    await openTab(page, 'Profil');
  }

  // The emulator's first start of these two functions can outlast the sign-out's patience.
  await toggle(page, 'Terminé').click();
  await expectStored(`exercises/${id}`, { viewCount: 1, completedCount: 1 });

  await markOffline('Terminé');
  await network.restore();
  await button(page, 'Se déconnecter').click();
  await expect(page).toHaveURL('/sign-in');
  expect(await readDocument(`exercises/${id}`)).toMatchObject({ completedCount: 0 });

  await startAt(page, `/exercise/${id}`, student);
  await markOffline('J’aime');
  await button(page, 'Se déconnecter').click();
  await expect(sheet(page)).toHaveText(/Tu es hors ligne.*pas encore envoyée/);
  await button(page, 'Me déconnecter quand même').click();
  await expect(page).toHaveURL('/sign-in');
  await network.restore();
  await signIn(page, student);
  await expectStored(`exercises/${id}`, { likeCount: 1 });
});
