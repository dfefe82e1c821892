import { expect, test } from '@/test/browser/support/fixtures';
import { expectCards, lookAtGrade } from '@/test/browser/support/lists';
import { button, card, heading, openTab, shown } from '@/test/browser/support/locators';
import { createFilledLesson, expectStored, markDone } from '@/test/browser/support/server-data';
import { startAt } from '@/test/browser/support/start';
import { createExercise, createHandout, createStudent, readDocument } from '@/test/support/data';

test.beforeEach(async () => {
  await createFilledLesson({ grade: 11, title: 'Dérivation' }, [
    { id: 'own', title: 'Fonction dérivée' },
  ]);
  await createFilledLesson({ grade: 12, title: 'Logarithme' }, [
    { id: 'other', title: 'Fonction ln' },
  ]);
  await createExercise({ grade: 12, subjectId: 'physics' });
  await createExercise({ grade: 11, subjectId: 'chemistry', published: false });
});

test('the chip looks at another grade everywhere, until a tap or a restart', async ({ page }) => {
  await createHandout({ grade: 12, title: 'Réviser le bac', exerciseIds: ['other'] });
  const { uid } = await startAt(page, '/');
  const subjects = page.getByRole('button', { name: '1 leçon · 1 exercice' });
  await expect(subjects).toHaveText([/Mathématiques/]);

  await lookAtGrade(page, 'Terminale');
  await expect(shown(page, 'Tu regardes la Terminale.')).toBeVisible();
  await expect(subjects).toHaveText([/Mathématiques/, /Physique/]);
  await openTab(page, 'Fiches');
  await expect(card(page, 'Réviser le bac')).toBeVisible();
  await openTab(page, 'Recherche');
  await page.getByRole('searchbox').fill('fonction');
  await expectCards(page, ['Fonction ln']);

  await button(page, 'Revenir en Première').click();
  await expectCards(page, ['Fonction dérivée']);
  await openTab(page, 'Fiches');
  await expect(heading(page, 'Pas encore de fiches en Première.')).toBeVisible();

  await openTab(page, 'Accueil');
  await card(page, 'Mathématiques').click();
  await lookAtGrade(page, 'Terminale');
  await card(page, 'Logarithme').click();
  await expect(shown(page, /^Terminale$/)).toBeVisible();
  await button(page, 'Retour').click();
  await expect(page).toHaveURL('/subject/math');
  await page.reload();
  await expect(card(page, 'Dérivation')).toBeVisible();
  expect(await readDocument(`users/${uid}`)).toMatchObject({ grade: 11 });
});

test('a link to another grade’s exercise opens, and names its grade', async ({ page }) => {
  await startAt(page, '/exercise/other');
  await expect(heading(page, 'Fonction ln')).toBeVisible();
  await expect(shown(page, 'Terminale')).toBeVisible();
  await button(page, 'Retour').click();
  await expect(card(page, 'Première, regarder une autre classe')).toBeVisible();
});

test('editing the profile changes name, grade and track, and keeps the work', async ({
  page,
  network,
}) => {
  const student = await createStudent();
  await markDone(student, 'own');
  await startAt(page, '/', student);
  await lookAtGrade(page, 'Seconde');
  await openTab(page, 'Profil');
  await button(page, 'Modifier').click();

  await page.getByLabel('Ton prénom').fill('Binta');
  await button(page, 'Retour').click();
  await button(page, 'Rester').click();
  await expect(page.getByLabel('Ton prénom')).toHaveValue('Binta');
  await button(page, 'Retour').click();
  await button(page, 'Quitter quand même').click();
  await button(page, 'Modifier').click();
  await expect(page.getByLabel('Ton prénom')).toHaveValue('Awa');

  await page.getByLabel('Ton prénom').fill('  ');
  await button(page, 'Enregistrer').click();
  await expect(shown(page, 'Ton prénom doit avoir de 2 à 40 caractères.')).toBeVisible();

  await page.getByLabel('Ton prénom').fill(' N’Dèye ');
  await page.getByRole('radio', { name: 'Terminale' }).click();
  await page.getByRole('combobox', { name: 'Ta série' }).click();
  await page.getByRole('menu').getByText('Littéraire').click();
  await network.cut();
  await button(page, 'Enregistrer').click();
  await expect(button(page, 'Réessayer')).toBeVisible();
  await network.restore();
  await button(page, 'Réessayer').click();

  await expect(shown(page, 'Terminale · Littéraire')).toBeVisible();
  await expect(page.getByRole('main')).toContainText(/1\s*exercice terminé/);
  await expectStored(`users/${student.uid}`, {
    displayName: 'N’Dèye',
    grade: 12,
    track: 'literature',
  });

  await openTab(page, 'Accueil');
  await expect(heading(page, 'Salut, N’Dèye')).toBeVisible();
  await expect(card(page, 'Physique')).toBeVisible();
  await lookAtGrade(page, 'Première');
  await card(page, 'Mathématiques').click();
  await expect(card(page, 'Dérivation')).toContainText('1 exercice · 1 terminé');
});
