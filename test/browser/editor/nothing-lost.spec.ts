import { HOUR } from '@/core/time';
import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import {
  button,
  field,
  heading,
  openTab,
  select,
  sheet,
  shown,
  toast,
} from '@/test/browser/support/locators';
import { expectStored } from '@/test/browser/support/server-data';
import { signIn } from '@/test/browser/support/sign-in';
import { startAt } from '@/test/browser/support/start';
import { auth, db } from '@/test/support/admin';
import { createEditor, createLesson } from '@/test/support/data';
import { readCollection } from '@/test/support/database';

import { choose, confirm, fill, openOwnExercise, saveAndRead } from './steps';

const TYPED = { Titre: 'Une tangente', Énoncé: 'Soit $f(x) = x^2$.', Consignes: 'Justifie.' };

test('a new exercise survives a reload and a lost answer, and is created once', async ({
  page,
  network,
}) => {
  await createLesson();
  await startAt(page, '/editor/exercises/new', await createEditor());
  await choose(page, 'Leçon', 'Dérivation');
  await fill(page, TYPED);
  await openTab(page, 'Corrigé');
  await fill(page, { Corrigé: 'On trouve six.' });

  await page.reload();
  await expect(field(page, 'Énoncé')).toHaveValue(TYPED.Énoncé);
  await network.loseAnswers(/saveExercise/);
  await saveAndRead(page, 'Pas de connexion');
  await network.restore();
  await button(page, 'Réessayer').click();
  await expect(toast(page, 'Enregistré, sans être publié.')).toBeVisible();
  const exercises = await readCollection('exercises');
  expect(exercises).toMatchObject([{ title: TYPED.Titre, version: 1 }]);
  await expectStored(`solutions/${exercises[0]?.id}`, { text: 'On trouve six.' });
  await expect(page).toHaveURL(new RegExp(`/editor/exercises/${exercises[0]?.id}`));

  await test.step('the next starts in the same lesson, and a double tap creates one', async () => {
    await button(page, 'Écrire le suivant').click();
    await expect(field(page, 'Titre')).toHaveValue('');
    await expect(select(page, 'Leçon')).toContainText('Dérivation');
    await fill(page, { ...TYPED, Titre: 'La suivante' });
    await button(page, 'Enregistrer').dblclick();
    await expect(shown(page, 'Exercice créé.')).toBeVisible();
    expect(await readCollection('exercises')).toHaveLength(2);
  });
});

test('each of two tabs keeps what was typed in it', async ({ page, context }) => {
  await openOwnExercise(page);
  const other = await context.newPage();
  await other.goto(page.url());
  await expect(field(other, 'Titre')).toBeVisible();
  await fill(page, { Titre: 'Ici' });
  await fill(other, { Titre: 'Là-bas' });
  await page.reload();
  await expect(field(page, 'Titre')).toHaveValue('Ici');

  await page.goto('/editor/exercises/new');
  await fill(page, { Titre: 'Le premier' });
  await other.goto(page.url());
  await expect(field(other, 'Titre')).toHaveValue('');
  await choose(other, 'Leçon', 'Dérivation');
  await fill(other, TYPED);
  await saveAndRead(other, 'Enregistré, sans être publié.');
  await page.reload();
  await expect(field(page, 'Titre')).toHaveValue('Le premier');
});

test('what was typed survives a failed save and an expired session', async ({
  page,
  network,
  clock,
}) => {
  const { editor, path } = await openOwnExercise(page);
  await fill(page, TYPED);
  await network.cut();
  await saveAndRead(page, 'Pas de connexion');
  await expect(shown(page, 'Ce que tu écris reste sur cet appareil')).toBeVisible();

  expectRefusal(page, /securetoken/);
  await auth.updateUser(editor.uid, { disabled: true });
  await clock.moveDate(2 * HOUR);
  await network.restore();
  await clock.jump(60);
  await expect(page).toHaveURL(/sign-in/);
  await auth.updateUser(editor.uid, { disabled: false });
  await signIn(page, editor);

  await expect(field(page, 'Énoncé')).toHaveValue(TYPED.Énoncé);
  await saveAndRead(page, 'Enregistré et publié.');
  await expectStored(path, { title: TYPED.Titre, statement: TYPED.Énoncé });
});

test('a save over a newer version is refused until the editor has seen it', async ({ page }) => {
  const { path } = await openOwnExercise(page);
  await fill(page, TYPED);
  await db.doc(path).update({ title: 'Écrit sur un autre appareil', version: 2 });

  expectRefusal(page, /saveExercise/);
  await saveAndRead(page, 'Une version plus récente a été enregistrée');
  await page.reload();
  await expect(field(page, 'Titre')).toHaveValue(TYPED.Titre);
  await saveAndRead(page, 'Une version plus récente a été enregistrée');
  await expectStored(path, { title: 'Écrit sur un autre appareil' });

  await button(page, 'Comparer').click();
  await expect(sheet(page)).toContainText('Écrit sur un autre appareil');
  await button(page, 'Garder mon texte').click();
  await saveAndRead(page, 'Enregistré et publié.');
  await expectStored(path, { title: TYPED.Titre, version: 3 });
});

test('a save keeps the counts made since the form opened, and what is typed while it runs', async ({
  page,
  network,
}) => {
  const { path } = await openOwnExercise(page, { viewCount: 3 });
  await fill(page, { Titre: 'Premier jet' });
  const counts = { viewCount: 41, likeCount: 7, completedCount: 5, shareCount: 2 };
  await db.doc(path).update(counts);

  await network.silence(/saveExercise/);
  const sent = page.waitForRequest(/saveExercise/);
  await button(page, 'Enregistrer').click();
  await sent;
  await fill(page, { Titre: 'Second jet' });
  await network.restore({ deliverLate: true });
  await expect(toast(page, 'Enregistré et publié.')).toBeVisible();
  await expectStored(path, { ...counts, title: 'Premier jet' });
  await expect(shown(page, 'Modifications non enregistrées')).toBeVisible();
  await saveAndRead(page, 'Enregistré et publié.');
  await expectStored(path, { ...counts, title: 'Second jet', version: 3 });

  await fill(page, { Titre: 'Un regret' });
  await confirm(page, 'Abandonner les modifications', 'Abandonner');
  await expect(heading(page, 'Second jet')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Titre')).toHaveValue('Second jet');
});
