import { utcDay } from '@/core/time';
import { checkAccess } from '@/test/browser/support/access';
import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, heading, openTab, shown } from '@/test/browser/support/locators';
import { auth, db } from '@/test/support/admin';

import { askForCode, codeField, codeIn, NUMBER } from './steps';

const NO_SMS = 'Nous ne pouvons pas envoyer de SMS pour le moment.';

test.beforeEach(({ page }) => expectRefusal(page, /PhoneCode/));

test('a code by SMS signs in, after a wrong one and a resend', async ({ page, sms, clock }) => {
  await page.goto('/');
  await askForCode(page, '77.000.00.01');
  await expect(shown(page, 'Envoyé au +221 77 000 00 01')).toBeVisible();
  await expect(codeField(page)).toHaveAttribute('autocomplete', 'one-time-code');
  const first = codeIn(await sms.next(NUMBER));

  await codeField(page).fill('123');
  await button(page, 'Continuer').click();
  await expect(shown(page, 'Le code a 6 chiffres.')).toBeVisible();
  await codeField(page).fill(first === '000000' ? '111111' : '000000');
  await expect(shown(page, 'Ce n’est pas le bon code.')).toBeVisible();
  await checkAccess(page);

  await clock.pass(45);
  await expect(shown(page, 'Nouveau code dans 00:15')).toBeVisible();
  await clock.pass(15);
  // The minute passes for the server too.
  const [stored] = await db.collection('phoneCodes').listDocuments();
  await stored.update({ sentAt: [] });
  await button(page, 'Renvoyer le code').click();
  await expect(codeField(page)).toHaveValue('');

  await codeField(page).fill(await sms.next(NUMBER));
  await expect(heading(page, 'Faisons connaissance')).toBeVisible();
  expect((await auth.listUsers()).users).toMatchObject([{ phoneNumber: NUMBER }]);
});

test.describe('on a phone set to Côte d’Ivoire', () => {
  test.use({ locale: 'fr-CI' });

  test('the country is preset, and only a mobile number gets an SMS, once', async ({
    page,
    sms,
  }) => {
    await page.goto('/');
    await openTab(page, 'Téléphone');
    const country = page.getByRole('combobox', { name: 'Pays' });
    await expect(country).toContainText('Côte d’Ivoire');
    await country.click();
    await page.getByRole('menu').getByText('Sénégal').click();

    for (const typed of ['77 000 00', '33 800 00 01']) {
      await askForCode(page, typed);
      await expect(shown(page, 'Ce n’est pas un numéro de portable.')).toBeVisible();
    }
    expect(await db.collection('phoneCodes').listDocuments()).toEqual([]);

    await askForCode(page, '+225 07 00 00 00 01');
    const code = codeIn(await sms.next('+2250700000001'));
    await button(page, 'Changer de numéro').click();
    await button(page, 'Continuer').click();
    await expect(shown(page, 'Un code vient d’être envoyé.')).toBeVisible();
    await codeField(page).fill(code);
    await expect(heading(page, 'Faisons connaissance')).toBeVisible();
    expect(sms.count('+2250700000001')).toBe(1);
  });
});

test('when no SMS can go, the student is told so and offered e-mail', async ({ page, sms }) => {
  await page.goto('/');
  await askForCode(page, '+33 6 12 34 56 78');
  await expect(shown(page, 'Nous n’envoyons pas encore de SMS dans ce pays.')).toBeVisible();

  const total = db.doc(`smsQuotas/${utcDay(Date.now())}_total`);
  await total.set({ count: 1_000_000 });
  await askForCode(page, NUMBER);
  await expect(shown(page, NO_SMS)).toBeVisible();
  expect(sms.count(NUMBER)).toBe(0);

  await test.step('a second try does not claim that a code is coming', async () => {
    await Promise.all([
      page.waitForResponse(/requestPhoneCode/),
      button(page, 'Continuer').click(),
    ]);
    await expect(shown(page, NO_SMS)).toBeVisible();
    await expect(codeField(page)).toBeHidden();
  });

  await button(page, 'Utiliser l’e-mail').click();
  await expect(page.getByLabel('Adresse e-mail')).toBeVisible();
});
