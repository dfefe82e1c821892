import { leaveApp, returnToApp } from '@/test/browser/support/background';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, expectTimer, markup } from '@/test/browser/support/locators';
import { expectStored } from '@/test/browser/support/server-data';
import { startInLesson } from '@/test/browser/support/start';
import { SOLUTION_TEXT } from '@/test/support/data';

test('acceptance check 3: two minutes on an exercise open its verified solution', async ({
  page,
  clock,
}) => {
  const { open, attemptPath } = await startInLesson(page, { unlockMinutes: 2 });
  await open();
  await expect(markup(page, 'Énoncé').locator('.katex')).toHaveCount(3);
  await expect(markup(page, 'Énoncé')).toContainText('Justifie chaque étape.');
  await expectTimer(page, 'Corrigé disponible dans 02:00');

  await clock.work(15);
  await expectStored(attemptPath, { secondsSpent: 15 });
  await clock.work(104);
  await expectTimer(page, 'Corrigé disponible dans 00:01');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(SOLUTION_TEXT);

  await clock.work(1);
  await button(page, 'Voir le corrigé').click();
  await expect(markup(page, 'Corrigé')).toContainText(SOLUTION_TEXT);
  await expect(page.getByText('Vérifié', { exact: true })).toBeVisible();
  await expectStored(attemptPath, { secondsSpent: 120, unlockedAt: expect.anything() });
  expect(await clock.screenIsAwake()).toBe(false);
});

test('acceptance check 4: a minute, a pause elsewhere and another minute unlock', async ({
  page,
  clock,
}) => {
  const { open, attemptPath } = await startInLesson(page, { unlockMinutes: 2 });
  await open();
  await clock.work(60);
  await button(page, 'Retour').click();
  await expectStored(attemptPath, { secondsSpent: 60 });
  await clock.pass(30);

  await open();
  await expectTimer(page, '01:00');
  await clock.work(60);
  await expect(button(page, 'Voir le corrigé')).toBeEnabled();
});

test('acceptance check 5: five minutes in the background leave the timer unchanged', async ({
  page,
  clock,
}) => {
  const { open, attemptPath } = await startInLesson(page, { unlockMinutes: 2 });
  await open();
  await clock.work(7);

  await leaveApp(page);
  await expectStored(attemptPath, { secondsSpent: 7 });
  expect(await clock.screenIsAwake()).toBe(false);
  await clock.pass(300);
  await returnToApp(page);
  await expectTimer(page, '01:53');

  await clock.work(3);
  await expectTimer(page, '01:50');
});
