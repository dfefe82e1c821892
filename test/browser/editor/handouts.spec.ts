import { checkAccess } from '@/test/browser/support/access';
import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import {
  button,
  card,
  field,
  heading,
  openTab,
  toast,
  toggle,
} from '@/test/browser/support/locators';
import { startAt } from '@/test/browser/support/start';
import { db } from '@/test/support/admin';
import { createEditor, createExercise, createHandout } from '@/test/support/data';
import { readCollection } from '@/test/support/database';

import { confirm, fill, publishSwitch, saveAndRead } from './steps';

test.use({ viewport: { width: 320, height: 568 } });

test('a handout is written, filled, ordered and published on a small phone', async ({ page }) => {
  const { lessonId } = await createExercise({ title: 'Exercice un' });
  await createExercise({ lessonId, title: 'Exercice deux' });
  await createExercise({ lessonId, title: 'Exercice trois' });
  await createExercise({ title: 'En seconde', grade: 10 });
  await createExercise({ title: 'En chimie', subjectId: 'chemistry' });

  await startAt(page, '/editor/handouts', await createEditor());
  await button(page, 'Nouvelle fiche').click();
  await fill(page, { Titre: 'Tout réviser', Introduction: 'Retiens $\\fracc{1}$.' });
  await publishSwitch(page).click();
  await button(page, 'Enregistrer').click();
  await expect(toast(page, 'Choisis au moins un exercice')).toHaveCount(2);
  expect(await readCollection('handouts')).toEqual([]);
  await publishSwitch(page).click();
  await button(page, 'Choisir des exercices').click();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  for (const name of ['un', 'deux', 'trois']) await toggle(page, `Exercice ${name}`).click();
  await button(page, 'Garder 3 exercices').click();
  await saveAndRead(page, 'Enregistré, sans être publié.');

  await button(page, 'Retirer Exercice deux').click();
  await button(page, 'Monter Exercice trois').click();
  await publishSwitch(page).press('Space');
  await saveAndRead(page, 'Corrige les problèmes du texte');
  await fill(page, { Introduction: 'Retiens $\\frac{1}{2}$.' });
  await saveAndRead(page, 'Enregistré et publié.');
  await checkAccess(page);

  for (const title of ['Fiches', 'Espace éditeur', 'Salut']) {
    await button(page, 'Retour').click();
    await expect(heading(page, title).first()).toBeVisible();
  }
  await openTab(page, 'Fiches');
  await card(page, 'Tout réviser').click();
  await expect(card(page, 'Exercice ')).toHaveText([/Exercice trois/, /Exercice un/]);
});

test('a handout is not saved over a newer one or without the role, and goes with its items', async ({
  page,
}) => {
  const editor = await createEditor();
  const exerciseIds = [(await createExercise()).id];
  const { id } = await createHandout({ ownerUid: editor.uid, exerciseIds });
  await startAt(page, `/editor/handouts/${id}`, editor);
  await fill(page, { Titre: 'Mon titre' });

  await db.doc(`users/${editor.uid}`).update({ role: 'student' });
  expectRefusal(page, /documents:(commit|runQuery)/);
  await saveAndRead(page, 'Action non autorisée.');
  await db.doc(`users/${editor.uid}`).update({ role: 'editor' });

  await db.doc(`handouts/${id}`).update({ title: 'Un autre titre', version: 2 });
  await saveAndRead(page, 'Une version plus récente');
  await expect(field(page, 'Titre')).toHaveValue('Mon titre');
  expect(await readCollection('handouts')).toMatchObject([{ title: 'Un autre titre' }]);

  await confirm(page, 'Supprimer la fiche', 'Supprimer');
  await expect(heading(page, 'Pas encore de fiche')).toBeVisible();
  expect(await readCollection('handoutItems')).toEqual([]);
  expect(await readCollection('exercises')).toHaveLength(1);
});
