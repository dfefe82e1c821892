import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, card, markup, openTab, shown, toast } from '@/test/browser/support/locators';
import { expectStored } from '@/test/browser/support/server-data';
import { startAt } from '@/test/browser/support/start';
import { db } from '@/test/support/admin';
import { createEditor, createExercise, createReport, SOLUTION_TEXT } from '@/test/support/data';

import { expectRows, fill, openOwnExercise, publishSwitch, saveAndRead } from './steps';

test('a change to the statement or the solution voids the verdict, and one tap renews it', async ({
  page,
}) => {
  const { exercise } = await openOwnExercise(page, { solution: {} });
  const path = `solutions/${exercise.id}`;

  for (const tabs of [['Énoncé'], ['Corrigé'], ['Énoncé', 'Corrigé']]) {
    for (const tab of tabs) {
      await openTab(page, tab);
      await fill(page, { [tab]: `Changé : ${tabs.join(' et ')}.` });
    }
    await expect(shown(page, 'le corrigé sera de nouveau à vérifier')).toBeVisible();
    await saveAndRead(page, 'nregistré');
    await expectStored(path, { status: 'pending', verifiedBy: null });
    await button(page, 'Marquer vérifié').click();
    await expect(toast(page, 'Le corrigé est vérifié.')).toBeVisible();
  }
  await expectStored(path, { status: 'verified', text: 'Changé : Énoncé et Corrigé.' });
});

test('a verdict on text that has changed is refused until it is read again', async ({ page }) => {
  const { id } = await createExercise({ solution: { status: 'pending' } });
  await startAt(page, `/editor/verify/${id}`, await createEditor());
  await expect(markup(page, 'Corrigé')).toContainText(SOLUTION_TEXT);
  await db.doc(`solutions/${id}`).update({ text: 'Tout autre chose.', version: 2 });

  expectRefusal(page, /saveSolution/);
  await button(page, 'Marquer vérifié').click();
  await expect(shown(page, 'Le texte a changé')).toBeVisible();
  await expect(button(page, 'Marquer vérifié')).toBeDisabled();
  await expectStored(`solutions/${id}`, { status: 'pending' });

  await button(page, 'Relire').click();
  await expect(markup(page, 'Corrigé')).toContainText('Tout autre chose.');
  await button(page, 'Marquer vérifié').click();
  await expect(toast(page, 'Le corrigé est vérifié.')).toBeVisible();
  await expectStored(`exercises/${id}`, { answerKeyStatus: 'verified' });

  await page.goto(`/editor/verify/${id}`);
  await expect(shown(page, 'Vérifié le')).toBeVisible();
});

test('reports are grouped, oldest first; any editor writes a missing solution or dismisses one', async ({
  page,
}) => {
  const editor = await createEditor();
  const recent = await createExercise({ title: 'Signalé hier', ownerUid: 'colleague' });
  const old = await createExercise({ title: 'Signalé jadis', ownerUid: 'colleague' });
  await createReport('a', old.id, { createdAt: 1_000, reason: 'wrong_solution' });
  const typo = await createReport('b', recent.id, { createdAt: 2_000, reason: 'typo' });
  await createReport('c', old.id, { createdAt: 3_000, reason: 'other' });

  await startAt(page, '/editor/reports', editor);
  await expectRows(page, [old.title, recent.title]);
  await expect(page.getByRole('group')).toHaveText([/dans le corrigé/, /Autre/, /de frappe/]);

  await card(page, old.title).click();
  await expect(publishSwitch(page)).toBeDisabled();
  await fill(page, { Corrigé: 'Le voici.' });
  await saveAndRead(page, 'Corrigé enregistré.');
  await expectStored(`solutions/${old.id}`, { ownerUid: editor.uid, status: 'pending' });

  await button(page, 'Retour').click();
  await button(page, 'Écarter').last().click();
  await expectRows(page, [old.title]);
  await expectStored(`reports/${typo.id}`, { state: 'dismissed' });
});
