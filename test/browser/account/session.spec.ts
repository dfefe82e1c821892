import { HOUR } from '@/core/time';
import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import {
  button,
  expectTimer,
  heading,
  offlineStrip,
  toast,
  toggle,
} from '@/test/browser/support/locators';
import { ALL_BUT_AUTH, reconnect } from '@/test/browser/support/network';
import { expectStored } from '@/test/browser/support/server-data';
import { signIn } from '@/test/browser/support/sign-in';
import { startInLesson } from '@/test/browser/support/start';
import { watchForText } from '@/test/browser/support/watch';
import { auth } from '@/test/support/admin';
import { createExercise, createStudent } from '@/test/support/data';

import { expectHome, expectSignIn } from './steps';

test('a restart online, offline or on a silent network opens Home, never sign-in', async ({
  page,
  network,
}) => {
  const subject = page.getByRole('button', { name: /Mathématiques.*1 exercice/ });
  await createExercise();
  await signIn(page, await createStudent());
  await expect(subject).toBeVisible();
  const sawSignIn = await watchForText(page, 'Adresse e-mail');

  for (const setNetwork of [network.restore, network.cut, network.silence]) {
    await setNetwork();
    await page.reload();
    await expectHome(page);
    await expect(subject).toBeVisible();
  }
  // So Home did not wait for a request to give up.
  await expect(offlineStrip(page)).toBeHidden();
  expect(await sawSignIn()).toBe(false);
});

test('a token that expires with no network leaves the student offline, not signed out', async ({
  page,
  clock,
  network,
}) => {
  const { open, attemptPath } = await startInLesson(page);
  await network.cut();
  await clock.moveDate(2 * HOUR);
  await Promise.all([page.waitForRequest(/securetoken/), page.reload()]);

  await open();
  await toggle(page, 'J’aime').click();
  await reconnect(page, network, clock);
  await expectStored(attemptPath, { liked: true });
});

test('a token that only the server knows to have expired is renewed', async ({ page }) => {
  expectRefusal(page, /setLiked/);
  const { open, attemptPath } = await startInLesson(page);
  let renewed = false;
  page.on('request', (request) => (renewed ||= /securetoken/.test(request.url())));
  const expired = { status: 401, json: { error: { status: 'UNAUTHENTICATED' } } };
  await page.route(/setLiked/, (route) => (renewed ? route.fallback() : route.fulfill(expired)));

  await open();
  await toggle(page, 'J’aime').click();
  await expectStored(attemptPath, { liked: true });
});

test('an expired session returns to sign-in, then to the same exercise and its time', async ({
  page,
  clock,
}) => {
  expectRefusal(page, /securetoken/);
  const { open, student, exercise, attemptPath, exercisePath } = await startInLesson(page);
  await open();
  await expectStored(exercisePath, { viewCount: 1 });
  await clock.work(8);
  await auth.updateUser(student.uid, { disabled: true });
  await clock.moveDate(2 * HOUR);
  await toggle(page, 'J’aime').click();
  await expect(toast(page, 'Ta session a expiré')).toBeVisible();
  await expectSignIn(page);

  await auth.updateUser(student.uid, { disabled: false });
  await signIn(page, student);
  await expect(page).toHaveURL(`/exercise/${exercise.id}`);
  await expectTimer(page, '01:52');
  await expectStored(attemptPath, { secondsSpent: 8, liked: true });
});

test('a profile that cannot be read offers « Réessayer », never the setup', async ({
  page,
  network,
  clock,
}) => {
  const sawSetup = await watchForText(page, 'Faisons connaissance');
  await network.cut(ALL_BUT_AUTH);
  await signIn(page, await createStudent());
  await expect(heading(page, 'Cette page a besoin d’une connexion')).toBeVisible();
  await clock.pass(15);

  // Only the profile gets through, so the app cannot have found the network by itself.
  await network.cut(/runQuery/);
  await button(page, 'Réessayer').click();
  await expectHome(page);
  expect(await sawSetup()).toBe(false);
});
