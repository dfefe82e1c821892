import type { Page } from '@playwright/test';

import { utcDay } from '@/core/time';
import { checkAccess } from '@/test/browser/support/access';
import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, sheet, toast } from '@/test/browser/support/locators';
import { markUnlocked } from '@/test/browser/support/server-data';
import { startAt } from '@/test/browser/support/start';
import { db } from '@/test/support/admin';
import { createExercise, createReport, createStudent } from '@/test/support/data';
import { readCollection } from '@/test/support/database';

const comment = (page: Page) => page.getByLabel('Commentaire');

test('acceptance check 9 (student): a report needs a reason, and is then stored as open', async ({
  page,
}) => {
  const { id } = await createExercise();
  const { uid } = await startAt(page, `/exercise/${id}`);
  await button(page, 'Signaler').click();
  await button(page, 'Envoyer').click();
  await expect(sheet(page)).toContainText('Choisis un motif.');

  await page.getByRole('radio', { name: 'Erreur dans l’énoncé' }).click();
  await comment(page).fill('é'.repeat(501));
  await button(page, 'Envoyer').click();
  await expect(sheet(page)).toContainText('Le commentaire est limité à 500 caractères.');
  await checkAccess(page);
  expect(await readCollection('reports')).toEqual([]);

  await comment(page).fill('é'.repeat(500));
  await button(page, 'Envoyer').click();
  await expect(toast(page, 'Merci, nous allons vérifier.')).toBeVisible();
  expect(await readCollection('reports')).toMatchObject([
    {
      exerciseId: id,
      userId: uid,
      state: 'open',
      reason: 'wrong_statement',
      comment: 'é'.repeat(500),
    },
  ]);
});

test('from the solution, each refusal has its message and what was typed stays', async ({
  page,
  network,
}) => {
  const student = await createStudent();
  const { id } = await createExercise({ solution: {} });
  await markUnlocked(student, id);
  expectRefusal(page, /submitReport/);
  await startAt(page, `/exercise/${id}/solution`, student);
  await button(page, 'Signaler un problème').click();
  await page.getByRole('radio', { name: 'Erreur dans le corrigé' }).click();
  await comment(page).fill('Il manque l’unité.');

  async function expectAnswer(text: string) {
    await button(page, 'Envoyer').click();
    await expect(sheet(page)).toContainText(text);
  }

  await createReport(student.uid, id, { id: 'earlier' });
  await expectAnswer('Tu as déjà signalé cet exercice.');
  await db.doc('reports/earlier').delete();

  const quota = db.doc(`quotas/${student.uid}`);
  await quota.set({ reports: { day: utcDay(Date.now()), count: 5 } });
  await expectAnswer('Tu as déjà envoyé 5 signalements aujourd’hui.');
  await quota.delete();

  await db.doc(`exercises/${id}`).update({ published: false });
  await expectAnswer('Ce contenu n’est plus disponible.');
  await db.doc(`exercises/${id}`).update({ published: true });

  await button(page, 'Fermer').click();
  await expect(sheet(page)).toBeHidden();
  await button(page, 'Signaler un problème').click();
  await network.cut();
  await expectAnswer('Pas de connexion.');
  await network.restore();
  await button(page, 'Réessayer').click();
  await expect(sheet(page)).toBeHidden();
  expect(await readCollection('reports')).toMatchObject([
    { reason: 'wrong_solution', comment: 'Il manque l’unité.' },
  ]);
});
