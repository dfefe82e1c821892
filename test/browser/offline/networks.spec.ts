import { expect, test } from '@/test/browser/support/fixtures';
import {
  button,
  card,
  expectTimer,
  heading,
  markup,
  offlineStrip,
  toast,
} from '@/test/browser/support/locators';
import { FUNCTIONS, reconnect } from '@/test/browser/support/network';
import { expectStored } from '@/test/browser/support/server-data';
import { signIn } from '@/test/browser/support/sign-in';
import { startInLesson } from '@/test/browser/support/start';
import { watchRequests } from '@/test/browser/support/watch';
import { createExercise, createStudent, SOLUTION_TEXT } from '@/test/support/data';

test('a slow network says that the app is trying; a silent one ends as offline', async ({
  page,
  clock,
  network,
}) => {
  const [slow, unanswered] = await Promise.all([
    createExercise({ subjectId: 'math' }),
    createExercise({ subjectId: 'physics', title: 'Pendule' }),
  ]);
  await signIn(page, await createStudent());
  const stillTrying = page.getByText('Le réseau est lent. On essaie toujours…');
  async function openLessonInSilence(subject: string) {
    await card(page, subject).click();
    await clock.pass(1);
    await network.silence();
    await Promise.all([page.waitForRequest(/runQuery/), card(page, 'Dérivation').click()]);
    await clock.pass(5, { silent: true });
    await expect(stillTrying).toBeVisible();
  }

  await openLessonInSilence('Mathématiques');
  await network.restore({ deliverLate: true });
  await expect(card(page, slow.title)).toBeVisible();
  await expect(stillTrying).toBeHidden();
  await button(page, 'Retour').click();
  await button(page, 'Retour').click();

  await openLessonInSilence('Physique');
  await clock.jump(15);
  await expect(heading(page, 'Cette page a besoin d’une connexion')).toBeVisible();
  await expect(toast(page, 'Pas de connexion')).toContainText('Réessayer');
  await reconnect(page, network, clock);
  await expect(card(page, unanswered.title)).toBeVisible();
});

test('the strip follows the phone’s own word on the network, with nothing to send', async ({
  page,
  clock,
  context,
}) => {
  await startInLesson(page);
  await clock.pass(1);
  await context.setOffline(true);
  await expect(offlineStrip(page)).toBeVisible();
  await context.setOffline(false);
  await expect(offlineStrip(page)).toBeHidden();
});

test('with the functions down while Firestore answers, the app waits calmly', async ({
  page,
  clock,
  network,
}) => {
  const { open, exercise, attemptPath } = await startInLesson(page, { unlockMinutes: 1 });
  await network.cut(FUNCTIONS);
  await open();
  await clock.work(60);
  await expectStored(attemptPath, { secondsSpent: 60 });
  await expectTimer(page, 'Le serveur ne répond pas');

  await page.goto(`/exercise/${exercise.id}/solution`);
  await expect(toast(page, 'Pas de connexion')).toBeVisible();
  await clock.pass(60);
  const requests = watchRequests(page);
  for (let seconds = 0; seconds < 120; seconds += 5) {
    await clock.pass(5);
    expect(await page.getByRole('alert').or(offlineStrip(page)).count()).toBe(0);
  }
  expect(requests.length).toBeGreaterThan(0);
  expect(requests.length).toBeLessThan(40);

  await network.restore();
  await clock.pass(70);
  await expect(markup(page, 'Corrigé')).toContainText(SOLUTION_TEXT);
});
