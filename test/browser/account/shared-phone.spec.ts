import { expect, test } from '@/test/browser/support/fixtures';
import { button, card, expectTimer, sheet, toggle } from '@/test/browser/support/locators';
import { expectStored } from '@/test/browser/support/server-data';
import { askToSignOut, signIn } from '@/test/browser/support/sign-in';
import { startInLesson } from '@/test/browser/support/start';
import { watchForText } from '@/test/browser/support/watch';
import { createStudent, readDocument } from '@/test/support/data';

import { expectHome, expectSignIn } from './steps';

test('a second student sees nothing of the first, whose unsent work waits for her', async ({
  page,
  clock,
  network,
}) => {
  const { open, student: awa, exercise, attemptPath, exercisePath } = await startInLesson(page);
  await network.cut();
  await open();
  await clock.work(40);
  await toggle(page, 'J’aime').click();
  await button(page, 'Retour').click();
  await button(page, 'Retour').click();
  await askToSignOut(page);
  await expect(sheet(page)).toContainText(/hors ligne.*pas encore envoyée/);
  await button(page, 'Me déconnecter quand même').click();

  await network.restore();
  await signIn(page, await createStudent({ displayName: 'Moussa' }));
  await expectHome(page, 'Moussa');
  await card(page, 'Mathématiques').click();
  await expect(page.getByText('À reprendre')).toHaveCount(0);
  await card(page, 'Dérivation').click();
  await open();
  await expectTimer(page, '02:00');
  await expect(toggle(page, 'J’aime')).not.toBeChecked();
  await expectStored(exercisePath, { viewCount: 1, likeCount: 0 });
  expect(await readDocument(attemptPath)).toBeUndefined();

  await page.goto('/');
  await askToSignOut(page);
  await signIn(page, awa);
  await expect(card(page, exercise.title)).toContainText('01:20');
  await expectStored(attemptPath, { secondsSpent: 40, liked: true });
  await expectStored(exercisePath, { viewCount: 2, likeCount: 1 });
});

test('a sign-out on a silent network holds at once, also after a restart', async ({
  page,
  clock,
  network,
}) => {
  const student = await createStudent();
  await signIn(page, student);
  await expectHome(page);
  await network.silence();
  await page.reload();
  await askToSignOut(page);
  await clock.pass(6, { silent: true });
  await button(page, 'Me déconnecter quand même').click();
  await expectSignIn(page);

  const sawHome = await watchForText(page, 'Salut, Awa');
  await page.goto('about:blank');
  await network.restore();
  await page.goto('/');
  await expectSignIn(page);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toMatch(/authUser/);
  expect(await sawHome()).toBe(false);

  await signIn(page, student);
  await expectHome(page);
});
