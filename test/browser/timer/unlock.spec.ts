import { Timestamp } from 'firebase-admin/firestore';

import { HOUR } from '@/core/time';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, expectTimer, heading, markup } from '@/test/browser/support/locators';
import { expectStored } from '@/test/browser/support/server-data';
import { startInLesson } from '@/test/browser/support/start';
import { db } from '@/test/support/admin';
import { createAttempt, SOLUTION_TEXT } from '@/test/support/data';

test('with no solution, then a draft, the time stands for when the solution comes', async ({
  page,
  clock,
}) => {
  const { open, exercise, exercisePath } = await startInLesson(page, {
    solution: undefined,
    unlockMinutes: 1,
  });
  async function writeSolution(status: string) {
    await button(page, 'Retour').click();
    await db.doc(`solutions/${exercise.id}`).set({ text: SOLUTION_TEXT, status });
    const solutionIsDraft = status === 'draft';
    await db.doc(exercisePath).update({ answerKeyStatus: 'pending', solutionIsDraft });
    await open();
  }

  await open();
  await clock.work(40);
  await expectTimer(page, 'Corrigé pas encore disponible');

  await writeSolution('draft');
  await expectTimer(page, /00:20.*Corrigé en préparation/);
  await clock.work(20);
  await expectTimer(page, /en préparation.*temps de travail est acquis/);

  await writeSolution('pending');
  await button(page, 'Voir le corrigé').click();
  await expect(markup(page, 'Corrigé')).toContainText(SOLUTION_TEXT);
});

test('more time than the account has existed waits for the server, then opens', async ({
  page,
  clock,
}) => {
  const fields = { unlockMinutes: 60 };
  const { student, exercise } = await startInLesson(page, fields, { createdAt: Date.now() });
  await createAttempt(student.uid, exercise.id, { secondsSpent: 3_600 });
  await page.goto(`/exercise/${exercise.id}/solution`);
  await expect(heading(page, 'Cherche d’abord')).toBeVisible();
  await button(page, 'Aller à l’exercice').click();
  await expectTimer(page, /Corrigé disponible dans (5\d|60):\d\d/);

  await db
    .doc(`users/${student.uid}`)
    .update({ createdAt: Timestamp.fromMillis(Date.now() - HOUR) });
  await clock.pass(1);
  await clock.jump(3_600);
  await expect(button(page, 'Voir le corrigé')).toBeVisible();
});

test('raised minutes count before the unlock but not after, and a correction shows', async ({
  page,
  clock,
}) => {
  const { open, exercise, exercisePath, attemptPath } = await startInLesson(page, {
    unlockMinutes: 1,
    solution: { status: 'pending' },
  });
  await open();
  await clock.work(30);
  await db.doc(exercisePath).update({ unlockMinutes: 2 });
  await clock.work(30);
  await expectTimer(page, '01:00');
  await clock.work(60);
  await button(page, 'Voir le corrigé').click();
  await expect(markup(page, 'Corrigé')).toContainText(SOLUTION_TEXT);

  await db.doc(exercisePath).update({ unlockMinutes: 30, answerKeyStatus: 'verified' });
  await db.doc(`solutions/${exercise.id}`).update({ text: 'C’est sept.', status: 'verified' });
  await page.goto(`/exercise/${exercise.id}`);
  await expect(page.getByText('Corrigé vérifié')).toBeVisible();
  await button(page, 'Voir le corrigé').click();
  await expect(markup(page, 'Corrigé')).toContainText('C’est sept.');
  await expect(page.getByText('Vérifié', { exact: true })).toBeVisible();
  await expectStored(attemptPath, { secondsSpent: 120 });
});
