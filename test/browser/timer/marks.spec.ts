import type { Page } from '@playwright/test';

import { DAY, utcDay } from '@/core/time';
import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, heading, toggle } from '@/test/browser/support/locators';
import { expectStored } from '@/test/browser/support/server-data';
import { signIn } from '@/test/browser/support/sign-in';
import { startInLesson } from '@/test/browser/support/start';
import { db } from '@/test/support/admin';
import { createExercise, createStudent } from '@/test/support/data';
import { readCollection } from '@/test/support/database';

const sign = (page: Page, name: string) => page.getByRole('img', { name, exact: true });

test('a view counts once a day; a like and a done mark show at once and can be undone', async ({
  page,
  clock,
  network,
}) => {
  const { open, exercisePath, attemptPath } = await startInLesson(page, { likeCount: 4 });
  await network.silence();
  await open();
  await toggle(page, 'J’aime').click();
  await toggle(page, 'Terminé').click();
  await button(page, 'Retour').click();
  const signs = ['1 vue', '5 j’aime', 'Terminé'];
  for (const name of signs) await expect(sign(page, name)).toBeVisible();

  await network.restore({ deliverLate: true });
  await expectStored(exercisePath, { viewCount: 1, likeCount: 5, completedCount: 1 });
  await clock.pass(10);
  for (const name of signs) await expect(sign(page, name)).toBeVisible();

  await open();
  await toggle(page, 'J’aime').click({ clickCount: 3 });
  await toggle(page, 'Terminé').click({ clickCount: 2 });
  await button(page, 'Annuler').click();
  await expect(toggle(page, 'Terminé')).not.toBeChecked();
  await expectStored(exercisePath, { viewCount: 1, likeCount: 4, completedCount: 0 });
  await button(page, 'Retour').click();
  await expect(sign(page, '4 j’aime')).toBeVisible();
  await expect(sign(page, 'Terminé')).toBeHidden();

  await db.doc(attemptPath).update({ lastViewDay: utcDay(Date.now() - DAY) });
  await clock.moveDate(DAY);
  await open();
  await expectStored(exercisePath, { viewCount: 2 });
});

test('a slow read of the exercise does not take back the counts that overtook it', async ({
  page,
}) => {
  const { open, exercisePath } = await startInLesson(page);
  await db.doc(exercisePath).update({ title: 'Titre corrigé' });
  const liked = page.waitForResponse(/setLiked/);
  const read = new Promise((resolve) =>
    page.route(/batchGet/, async (route) => {
      const response = await route.fetch();
      if (route.request().postData()?.includes(exercisePath)) resolve(response);
      await (await liked).finished();
      await route.fulfill({ response });
    }),
  );

  await open();
  await read;
  await toggle(page, 'J’aime').click();
  await expect(heading(page, 'Titre corrigé')).toBeVisible();
  await button(page, 'Retour').click();
  await expect(sign(page, '1 j’aime')).toBeVisible();
});

test('an unknown, unpublished or malformed id gives a plain page with a way home', async ({
  page,
}) => {
  expectRefusal(page, /batchGet/);
  const unpublished = await createExercise({ published: false });
  await signIn(page, await createStudent());

  for (const id of ['inconnu', unpublished.id, 'a%2Fb', '_']) {
    await page.goto(`/exercise/${id}`);
    await expect(heading(page, 'Exercice introuvable')).toBeVisible();
    await expect(page.getByRole('timer')).toBeHidden();
    await button(page, 'Retour à l’accueil').click();
    await expect(heading(page, 'Salut, Awa')).toBeVisible();
  }
  expect(await readCollection('attempts')).toEqual([]);
});
