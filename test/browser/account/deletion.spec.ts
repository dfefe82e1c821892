import type { Page } from '@playwright/test';

import { leaveApp, returnToApp } from '@/test/browser/support/background';
import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, heading, openTab, toast, toggle } from '@/test/browser/support/locators';
import { expectStored } from '@/test/browser/support/server-data';
import { signIn } from '@/test/browser/support/sign-in';
import { startAt } from '@/test/browser/support/start';
import { auth } from '@/test/support/admin';
import { createExercise, createReport, createStudent } from '@/test/support/data';
import { readDatabase } from '@/test/support/database';

import { askForCode, codeField, codeIn, NUMBER } from './steps';

const everythingOnServer = async () =>
  JSON.stringify([await readDatabase(), await auth.listUsers()]);

const everythingOnPhone = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

async function typeTheWord(page: Page, word: string) {
  await button(page, 'Supprimer mes données').click();
  await page.getByLabel('Écris SUPPRIMER').fill(word.slice(0, 4));
  await expect(button(page, 'Supprimer définitivement')).toBeDisabled();
  await page.getByLabel('Écris SUPPRIMER').fill(word);
}

test('acceptance check 11: deletion signs out, and signing in again starts a fresh profile', async ({
  page,
  network,
}) => {
  const student = await startAt(page, '/profile');
  await typeTheWord(page, ' Supprimer ');
  await network.cut();
  await button(page, 'Supprimer définitivement').click();
  await expect(toast(page, 'Pas de connexion')).toBeVisible();
  await network.restore();
  // What the phone asks meanwhile is refused, as is the sign-in that precedes a new account.
  expectRefusal(page, /./);
  await button(page, 'Supprimer définitivement').click();
  await expect(toast(page, 'Tes données ont été supprimées.')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');

  await signIn(page, student);
  await expect(heading(page, 'Faisons connaissance')).toBeVisible();
  await expect(page.getByLabel('Ton prénom')).toHaveValue('');
  expect((await auth.getUserByEmail(student.email)).uid).not.toBe(student.uid);
});

test('deletion leaves no trace on the server or on either phone, and keeps the counts', async ({
  page,
  secondPhone,
  sms,
}) => {
  const student = await createStudent({ displayName: 'Aïssatou', phoneNumber: NUMBER });
  const traces = new RegExp(`${student.uid}|Aïssatou|${NUMBER.slice(4)}`);
  const { id } = await createExercise();
  await createReport(student.uid, id, { id: 'kept' });

  await page.addInitScript('navigator.share = async () => {}');
  await page.goto(`/exercise/${id}`);
  await askForCode(page, NUMBER);
  await codeField(page).fill(codeIn(await sms.next(NUMBER)));
  await toggle(page, 'J’aime').click();
  await button(page, 'Partager').click();
  const counts = { viewCount: 1, likeCount: 1, shareCount: 1, completedCount: 0 };
  await expectStored(`exercises/${id}`, counts);

  await startAt(secondPhone.page, `/exercise/${id}`, student);
  await expect(toggle(secondPhone.page, 'J’aime')).toBeChecked();
  await secondPhone.network.cut();
  await toggle(secondPhone.page, 'Terminé').click();
  await leaveApp(secondPhone.page);
  expect(await everythingOnServer()).toMatch(traces);
  expect(await everythingOnPhone(page)).toMatch(traces);

  await button(page, 'Retour').click();
  await openTab(page, 'Profil');
  await typeTheWord(page, 'delete');
  await button(page, 'Supprimer définitivement').click();
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => everythingOnPhone(page)).not.toMatch(traces);

  expectRefusal(secondPhone.page, /./);
  await secondPhone.network.restore();
  await returnToApp(secondPhone.page);
  await expect(secondPhone.page).toHaveURL(/sign-in/);
  await expect.poll(() => everythingOnPhone(secondPhone.page)).not.toMatch(traces);

  expect(await everythingOnServer()).not.toMatch(traces);
  await expectStored(`exercises/${id}`, counts);
  await expectStored('reports/kept', { state: 'open', userId: null });
});

test('a deletion whose answer is lost says so and clears the phone', async ({ page, network }) => {
  const { uid } = await startAt(page, '/profile');
  await typeTheWord(page, 'SUPPRIMER');
  await network.loseAnswers(/deleteAccount/);
  expectRefusal(page, /./);
  await button(page, 'Supprimer définitivement').click();
  await expect(page).toHaveURL('/sign-in');
  await expect(toast(page, 'Tes données ont été supprimées.')).toBeVisible();
  await expect.poll(() => everythingOnPhone(page)).not.toContain(uid);
});
