import { DEV_PROJECT, LOOPBACK } from '@/dev/addresses';
import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, field, heading, toast } from '@/test/browser/support/locators';
import { expectStored } from '@/test/browser/support/server-data';
import { continueWith } from '@/test/browser/support/sign-in';
import { TEST_PORTS } from '@/test/support/addresses';
import { auth } from '@/test/support/admin';
import { createExercise, createStudent } from '@/test/support/data';

import { expectHome, setUpProfile } from './steps';

const SENT_MAIL = `http://${LOOPBACK}:${TEST_PORTS.auth}/emulator/v1/projects/${DEV_PROJECT}/oobCodes`;
const accounts = async () => (await auth.listUsers()).users;

test.beforeEach(({ page }) => expectRefusal(page, /signInWithPassword|signUp/));

test('acceptance check 1: a new Première account with no catalogue is told so on Home', async ({
  page,
}) => {
  await page.goto('/');
  await continueWith(page, 'ndeye@example.com', 'mot-de-passe');
  await setUpProfile(page, ' N’Dèye ');

  await expectHome(page, 'N’Dèye');
  await expect(heading(page, 'Pas encore d’exercices pour ta classe.')).toBeVisible();
  const [{ uid }] = await accounts();
  await expectStored(`users/${uid}`, { displayName: 'N’Dèye', grade: 11, role: 'student' });
});

test('a link opened with no account leads through sign-in and setup to its exercise', async ({
  page,
}) => {
  const exercise = await createExercise();
  await page.goto(`/exercise/${exercise.id}`);
  await continueWith(page, 'khadija@example.com', 'mot-de-passe');
  await setUpProfile(page, 'خديجة');

  await expect(heading(page, exercise.title)).toBeVisible();
  await button(page, 'Retour').click();
  await expectHome(page, 'خديجة');
});

test('a bad e-mail, password or name is named at its field, and what was typed stays', async ({
  page,
}) => {
  await page.goto('/');
  await continueWith(page, 'awa@example', 'abc');
  await expect(page.getByText('Écris une adresse complète')).toBeVisible();
  await expect(page.getByText('Le mot de passe doit avoir de 8 à 128 caractères.')).toBeVisible();
  await expect(field(page, 'Adresse e-mail')).toHaveValue('awa@example');
  await expect(field(page, 'Mot de passe')).toHaveValue('abc');

  await continueWith(page, 'awa@example.com', '1234567');
  await expect(page.getByText('trop court pour un nouveau compte')).toBeVisible();
  expect(await accounts()).toEqual([]);

  await continueWith(page, 'awa@example.com', '12345678');
  await field(page, 'Ton prénom').fill('   ');
  await button(page, 'C’est parti').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Ton prénom doit avoir de 2 à 40 caractères.',
    'Choisis une classe.',
    'Choisis une série.',
  ]);
  await expect(field(page, 'Ton prénom')).toHaveValue('   ');
});

test('an address as a phone keyboard types it is the same account', async ({ page }) => {
  const { password } = await createStudent({ email: 'eleve@example.com' });
  await page.goto('/');
  await continueWith(page, ' Eleve@Example.com ', password);
  await expectHome(page);
  expect(await accounts()).toHaveLength(1);
});

test('a wrong password makes no second account, and the reset link lets the student in', async ({
  page,
}) => {
  const { email } = await createStudent();
  await page.goto('/');
  await continueWith(page, email, 'nouveau-secret');
  await expect(toast(page, 'Mot de passe incorrect')).toContainText('Réessayer');
  expect(await accounts()).toHaveLength(1);

  await page.getByRole('button', { name: 'Mot de passe oublié' }).click();
  await expect(page.getByText(`Si ${email} a un compte`)).toBeVisible();
  const { oobCodes: mails } = await (await fetch(SENT_MAIL)).json();
  const { oobLink } = mails.find((mail) => mail.email === email);
  expect((await fetch(`${oobLink}&newPassword=nouveau-secret`)).ok).toBe(true);

  await button(page, 'Continuer').click();
  await expectHome(page);
});

test('with no network or a lost answer, sign-in and setup end by « Réessayer »', async ({
  page,
  network,
}) => {
  const retry = toast(page, 'Pas de connexion').getByRole('button', { name: 'Réessayer' });
  await network.cut();
  await page.goto('/');
  await continueWith(page, 'ba@example.com', 'mot-de-passe');
  await expect(retry).toBeVisible();

  await network.loseAnswers(/signUp/);
  await retry.click();
  await expect.poll(accounts).toHaveLength(1);
  await expect(retry).toBeVisible();

  await network.cut(/createProfile/);
  await retry.click();
  await setUpProfile(page, 'Ba');
  await expect(retry).toBeVisible();

  await network.restore();
  await retry.click();
  await expectHome(page, 'Ba');
  expect(await accounts()).toHaveLength(1);
});
