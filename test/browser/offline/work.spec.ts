import { driveClock } from '@/test/browser/support/clock';
import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import {
  button,
  card,
  expectTimer,
  markup,
  offlineStrip,
  toggle,
} from '@/test/browser/support/locators';
import { reconnect } from '@/test/browser/support/network';
import { expectStored } from '@/test/browser/support/server-data';
import { signIn } from '@/test/browser/support/sign-in';
import { startInLesson } from '@/test/browser/support/start';
import { watchForText } from '@/test/browser/support/watch';
import { createExercise, SOLUTION_TEXT } from '@/test/support/data';

test('a lesson opened once is worked offline; its solution comes, counts and stays', async ({
  page,
  clock,
  network,
}) => {
  const counts = { viewCount: 10, likeCount: 20, completedCount: 30 };
  const { open, exercise, exercisePath } = await startInLesson(page, counts);
  await network.cut();
  await page.reload();

  await open();
  await expect(markup(page, 'Énoncé').locator('.katex')).toHaveCount(3);
  for (let send = 0; send < 8; send += 1) {
    await clock.work(15);
    await expect(offlineStrip(page)).toBeVisible();
    expect(await page.getByRole('alert').count()).toBe(0);
  }
  await expectTimer(page, 'Connecte-toi pour récupérer le corrigé');
  await toggle(page, 'J’aime').click();
  await toggle(page, 'Terminé').click();

  await reconnect(page, network, clock);
  await button(page, 'Voir le corrigé').click();
  await expect(markup(page, 'Corrigé')).toContainText(SOLUTION_TEXT);
  await expectStored(exercisePath, { viewCount: 11, likeCount: 21, completedCount: 31 });

  await network.cut();
  await page.reload();
  await expect(markup(page, 'Corrigé')).toContainText(SOLUTION_TEXT);
  await page.goto(`/lesson/${exercise.lessonId}`);
  await expect(card(page, exercise.title)).toHaveAccessibleName(/Terminé.*11 vues 21 j’aime/);
});

test('back online on Home, earned time unlocks, though another exercise was withdrawn', async ({
  page,
  clock,
  network,
}) => {
  expectRefusal(page, /recordView|batchGet/);
  const withdrawn = await createExercise({ title: 'Pendule' });
  const { lessonId } = withdrawn;
  const { open, exercise, exercisePath } = await startInLesson(page, {
    lessonId,
    unlockMinutes: 1,
  });
  await clock.pass(1);
  await network.cut();
  for (const [{ title }, seconds] of [
    [withdrawn, 20],
    [exercise, 60],
  ] as const) {
    await card(page, title).click();
    await clock.work(seconds);
    await button(page, 'Retour').click();
  }
  const wasTold = await watchForText(page, 'Un exercice sur lequel tu as travaillé a été retiré.');
  await page.goto('/');
  await expect(card(page, 'Mathématiques')).toContainText('2 exercices');
  await createExercise({ ...withdrawn, published: false });

  await reconnect(page, network, clock);
  await expect.poll(wasTold).toBe(true);
  await expectStored(exercisePath, { viewCount: 1 });
  await clock.pass(10);

  await network.cut();
  await page.goto(`/lesson/${lessonId}`);
  await expect(card(page, exercise.title)).toHaveAccessibleName(/1 vue/);
  await expect(card(page, withdrawn.title)).toBeHidden();
  await open();
  await button(page, 'Voir le corrigé').click();
  await expect(markup(page, 'Corrigé')).toContainText(SOLUTION_TEXT);
});

test('a minute on a phone that hears no answer and a minute on another make two', async ({
  page,
  clock,
  network,
  secondPhone,
}) => {
  const { open, student, exercise, attemptPath, exercisePath } = await startInLesson(page);
  await network.loseAnswers();
  await open();
  await clock.work(60);

  const secondClock = await driveClock(secondPhone.page);
  await secondPhone.page.goto(`/exercise/${exercise.id}`);
  await signIn(secondPhone.page, student);
  await secondClock.work(60);

  await reconnect(page, network, clock);
  await expect(button(page, 'Voir le corrigé')).toBeVisible();
  await secondPhone.page.reload();
  await expect(button(secondPhone.page, 'Voir le corrigé')).toBeVisible();
  await expectStored(attemptPath, { unlockedAt: expect.anything() });
  await expectStored(exercisePath, { viewCount: 1 });
});

test('a tab left open carries on from what another did offline', async ({
  page,
  context,
  network,
}) => {
  const { open, exercise } = await startInLesson(page);
  await network.cut();
  const otherTab = await context.newPage();
  const clock = await driveClock(otherTab);
  await otherTab.goto(`/exercise/${exercise.id}`);
  await clock.work(20);
  await toggle(otherTab, 'J’aime').click();
  await otherTab.close();

  await expect(card(page, exercise.title)).toContainText('encore 01:40');
  await open();
  await page.reload();
  await expect(toggle(page, 'J’aime')).toBeChecked();
});

test('corrupt copies and a full disk cost no work', async ({ page, clock, network }) => {
  const { open, attemptPath } = await startInLesson(page);
  await network.cut();
  await page.evaluate(() => {
    for (let size = 2 ** 22, key = 0; size >= 1; key += 1) {
      try {
        localStorage.setItem(String(key), 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await open();
  await clock.work(20);
  await toggle(page, 'J’aime').click();

  await page.evaluate(() => {
    const copies = Object.keys(localStorage).filter((key) => /:(copy|earned):/.test(key));
    for (const key of copies) localStorage.setItem(key, '{"savedAt":1,"val');
  });
  await page.reload();
  await reconnect(page, network, clock);
  await expectTimer(page, '01:40');
  await expectStored(attemptPath, { secondsSpent: 20, liked: true });
});
