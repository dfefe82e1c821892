import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import {
  button,
  card,
  field,
  heading,
  openTab,
  shown,
  toast,
} from '@/test/browser/support/locators';
import { askToSignOut, signIn } from '@/test/browser/support/sign-in';
import { startAt, startInLesson } from '@/test/browser/support/start';
import { db } from '@/test/support/admin';
import { createEditor, createLesson, createStudent } from '@/test/support/data';
import { readCollection } from '@/test/support/database';

import { choose, fill, publishSwitch, saveAndRead, section } from './steps';

const EXERCISE = { Titre: 'Une tangente', Énoncé: 'Soit $f(x) = x^2$.', Consignes: 'Justifie.' };

test('acceptance check 2: a published grade 11 exercise shows in grade 11, not in grade 10', async ({
  page,
  secondPhone: { page: phone },
}) => {
  await createLesson({ title: 'Dérivation', grade: 11 });
  await startAt(page, '/profile', await createEditor({ grade: 12 }));
  await button(page, 'Espace éditeur').click();
  await section(page, 'Exercices').click();
  await button(page, 'Nouvel exercice').click();
  await choose(page, 'Classe', 'Première');
  await choose(page, 'Leçon', 'Dérivation');
  await fill(page, EXERCISE);
  await publishSwitch(page).click();
  await saveAndRead(page, 'Enregistré et publié.');

  await startAt(phone, '/', await createStudent({ grade: 10 }));
  await expect(heading(phone, 'Pas encore d’exercices pour ta classe.')).toBeVisible();
  await askToSignOut(phone);
  await signIn(phone, await createStudent({ grade: 11 }));
  await card(phone, 'Mathématiques').click();
  await card(phone, 'Dérivation').click();
  await expect(card(phone, EXERCISE.Titre)).toBeVisible();
});

test('acceptance check 9: a report needs its reason, and the editor then sees it open', async ({
  page,
  secondPhone: { page: phone },
}) => {
  const { exercise, student, open } = await startInLesson(phone);
  await open();
  await button(phone, 'Signaler').click();
  await button(phone, 'Envoyer').click();
  await expect(phone.getByText('Choisis un motif.')).toBeVisible();
  expect(await readCollection('reports')).toEqual([]);
  await phone.getByRole('radio', { name: 'Erreur dans l’énoncé' }).click();
  await fill(phone, { 'Commentaire (facultatif)': 'Il manque <b>une</b> donnée.' });
  await button(phone, 'Envoyer').click();
  await expect(toast(phone, 'Merci, nous allons vérifier.')).toBeVisible();

  await startAt(page, '/editor', await createEditor());
  await expect(section(page, 'Signalements')).toContainText('1 en attente');
  await section(page, 'Signalements').click();
  await expect(card(page, exercise.title)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Erreur dans l’énoncé' })).toContainText(
    'Il manque <b>une</b> donnée.',
  );
  await expect(shown(page, new RegExp(`${student.displayName}|${student.uid}`))).toHaveCount(0);
});

test('acceptance check 12: a write from someone who is no longer an editor is not allowed', async ({
  page,
}) => {
  const [editor] = await Promise.all([createEditor(), createLesson()]);
  await startAt(page, '/editor/exercises/new', editor);
  await choose(page, 'Leçon', 'Dérivation');
  await fill(page, EXERCISE);

  await db.doc(`users/${editor.uid}`).update({ role: 'student' });
  expectRefusal(page, /saveExercise/);
  await saveAndRead(page, 'Action non autorisée.');
  expect(await readCollection('exercises')).toEqual([]);
  await expect(field(page, 'Énoncé')).toHaveValue(EXERCISE.Énoncé);
});

test('a student has no way in, and downloads nothing of the console', async ({ page }) => {
  const scripts: Promise<string>[] = [];
  page.on(
    'response',
    (response) => response.url().endsWith('.js') && scripts.push(response.text()),
  );
  // One name from the console's texts, and one from its queries.
  const traces = async () =>
    new Set((await Promise.all(scripts)).join().match(/savedPublished|titleKeys/g)).size;

  const student = await createStudent();
  await startAt(page, '/editor/exercises/new', student);
  await expect(heading(page, 'Action non autorisée.')).toBeVisible();
  await button(page, 'Retour à l’accueil').click();
  await openTab(page, 'Profil');
  await expect(card(page, 'déconnecter')).toBeVisible();
  await expect(button(page, 'Espace éditeur')).toBeHidden();
  expect(await traces()).toBe(0);

  await db.doc(`users/${student.uid}`).update({ role: 'editor' });
  await page.goto('/editor');
  await expect(section(page, 'Signalements')).toBeVisible();
  expect(await traces()).toBe(2);
});
