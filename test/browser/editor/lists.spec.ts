import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import {
  button,
  card,
  field,
  heading,
  shown,
  toast,
  toggle,
} from '@/test/browser/support/locators';
import { expectStored } from '@/test/browser/support/server-data';
import { startAt } from '@/test/browser/support/start';
import { db } from '@/test/support/admin';
import { createEditor, createExercise, createLesson } from '@/test/support/data';
import { readCollection } from '@/test/support/database';

import { choose, confirm, expectRows, fill, LAPTOP, rows, saveAndRead, section } from './steps';

test.use({ viewport: LAPTOP });

test('narrowing reaches every exercise, and no request reads more than a page', async ({
  page,
}) => {
  const editor = await createEditor();
  const { id: lessonId } = await createLesson();
  const suites = await createLesson({ title: 'Suites' });
  // All older than a whole page of others.
  const old = { lessonId, createdAt: 1 };
  await Promise.all([
    ...Array.from({ length: 30 }, (_, n) => createExercise({ lessonId, title: `Étude ${n}` })),
    createExercise({ ...old, title: 'Étude d’un bénéfice', ownerUid: editor.uid }),
    createExercise({ ...old, title: 'Le caché', published: false }),
    createExercise({ ...old, title: 'Le brouillon', solution: { status: 'draft' } }),
    createExercise({ title: 'La tontine', lessonId: suites.id, createdAt: 1 }),
    createExercise({ title: 'Le vinaigre', subjectId: 'chemistry', createdAt: 0 }),
  ]);
  const sizes: Promise<number>[] = [];
  page.on('response', (response) => {
    if (/runQuery/.test(response.url())) sizes.push(response.json().then(({ length }) => length));
  });

  await startAt(page, '/editor', editor);
  await expect(shown(page, '35 exercices')).toBeVisible();
  await fill(page, { 'Chercher un titre': 'BENEF etud' });
  await expectRows(page, ['Étude d’un bénéfice']);

  const narrowings: [string, Record<string, string>][] = [
    ['Le caché', { Publication: 'Non publié' }],
    ['Le brouillon', { Corrigé: 'Corrigé en brouillon' }],
    ['Le vinaigre', { Matière: 'Chimie' }],
    ['La tontine', { Matière: 'Mathématiques', Classe: 'Première', Leçon: 'Suites' }],
  ];
  for (const [title, choices] of narrowings) {
    await button(page, 'Tout afficher').click();
    for (const [name, option] of Object.entries(choices)) await choose(page, name, option);
    await expectRows(page, [title]);
  }
  await toggle(page, 'Les miens').click();
  await button(page, 'Effacer les filtres').click();
  await toggle(page, 'Les miens').click();
  await expectRows(page, ['Étude d’un bénéfice']);

  await toggle(page, 'Les miens').click();
  await expect(rows(page)).toHaveCount(25);
  await button(page, 'Voir la suite').click();
  await expect(rows(page)).toHaveCount(35);
  expect(Math.max(...(await Promise.all(sizes)))).toBeLessThan(30);
});

test('several exercises are published at once, and one with a problem says why not', async ({
  page,
}) => {
  const editor = await createEditor();
  const { id: lessonId } = await createLesson();
  const mine = { lessonId, ownerUid: editor.uid, published: false };
  const resources = [{ type: 'link' as const, title: 'Cours', url: 'https://example.com' }];
  const sound = [await createExercise(mine), await createExercise({ ...mine, resources })];
  await createExercise({ ...mine, title: 'Le fautif', statement: '$\\fracc{1}$' });
  await createExercise({ ...mine, title: 'Le sien', ownerUid: 'colleague' });

  await startAt(page, '/editor/exercises', editor);
  await toggle(page, 'Cocher les 3 non publiés').click();
  expectRefusal(page, /saveExercise/);
  await button(page, 'Publier 3 exercices').click();
  await expect(toast(page, '2 exercices publiés. 1 refusé')).toBeVisible();
  await expect(card(page, 'Le fautif')).toContainText(/Corrige les problèmes.*Non publié/);
  await expect(card(page, 'Le sien')).toContainText(/Lecture seule.*Non publié/);
  const [lesson] = await readCollection('lessons');
  expect(lesson?.exerciseIds.sort()).toEqual(sound.map(({ id }) => id).sort());
  expect(await readCollection('resources')).toMatchObject(resources);
});

test('a lesson is not saved over a newer one, and content is deleted once nothing depends on it', async ({
  page,
}) => {
  const editor = await createEditor();
  const { lessonId, title } = await createExercise({ ownerUid: editor.uid, solution: {} });
  await startAt(page, `/editor/lessons/${lessonId}`, editor);
  await fill(page, { Titre: 'Dérivées' });
  await db.doc(`lessons/${lessonId}`).update({ order: 7 });
  await saveAndRead(page, 'Une version plus récente');
  await expect(field(page, 'Titre')).toHaveValue('Dérivées');
  await button(page, 'Comparer').click();
  await button(page, 'Prendre cette version').click();
  await fill(page, { Titre: 'Dérivées' });
  await saveAndRead(page, 'Leçon enregistrée.');
  await expectStored(`lessons/${lessonId}`, { title: 'Dérivées', order: 7 });
  await expect(card(page, 'Dérivées')).toContainText('1 exercice publié');

  for (const [list, name, what, empty] of [
    ['Exercices', title, 'l’exercice', 'Pas encore d’exercice'],
    ['Leçons', 'Dérivées', 'la leçon', 'Pas encore de leçon'],
    ['Matières', 'Mathématiques', 'la matière', 'Pas encore de matière'],
  ] as const) {
    await section(page, list).click();
    await card(page, name).click();
    await confirm(page, `Supprimer ${what}`, 'Supprimer');
    await expect(heading(page, empty)).toBeVisible();
  }
  expect(await readCollection('subjects')).toEqual([]);
});
