import { HOUR } from '@/core/time';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, expectTimer, heading, sheet, toggle } from '@/test/browser/support/locators';
import { expectStored } from '@/test/browser/support/server-data';
import { startInLesson } from '@/test/browser/support/start';
import { createExercise } from '@/test/support/data';

test('not a second is gained from the date, a suspension or a sheet', async ({ page, clock }) => {
  const { open } = await startInLesson(page);
  await open();

  for (const change of [HOUR, -HOUR, -HOUR, 3_000]) {
    await clock.moveDate(change);
    await clock.work(1);
  }
  await expectTimer(page, '01:56');

  await clock.jump(300);
  await clock.work(1);
  await expectTimer(page, '01:55');

  await button(page, 'Signaler').click();
  await expect(sheet(page)).toBeVisible();
  await clock.pass(30);
  await page.keyboard.press('Escape');
  await clock.work(1);
  await expectTimer(page, '01:54');
});

test('straight from one exercise to the next, each has its own time', async ({ page, clock }) => {
  const next = await createExercise({ title: 'Pendule', unlockMinutes: 5, solution: {} });
  const { open, attemptPath } = await startInLesson(page, { lessonId: next.lessonId });
  const ring = page.getByRole('timer').locator('path').last();
  await open();
  await clock.work(42);
  await expect(ring).not.toHaveAttribute('stroke-dashoffset', '0');
  await toggle(page, 'Terminé').click();
  await button(page, 'Exercice suivant').click();

  await expect(heading(page, 'Pendule')).toBeVisible();
  await expectTimer(page, '05:00');
  await expect(ring).toHaveAttribute('stroke-dashoffset', '0');
  await clock.work(10);
  await expectTimer(page, '04:50');
  await expectStored(attemptPath, { secondsSpent: 42 });
});

test('an app killed at 01:47 has lost at most 5 s', async ({ page, clock, network }) => {
  const { open } = await startInLesson(page);
  await network.cut();
  await open();
  for (let second = 0; second < 13; second += 1) await clock.work(1);
  await expectTimer(page, '01:47');

  // A page that closes is told so, and saves. A killed app is not.
  await page.evaluate(() =>
    addEventListener('visibilitychange', (event) => event.stopPropagation(), { capture: true }),
  );
  await page.reload();
  await expectTimer(page, /01:(4[7-9]|5[0-2])/);
});
