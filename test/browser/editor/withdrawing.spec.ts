import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, card, openTab, toast } from '@/test/browser/support/locators';
import { expectStored, markDone } from '@/test/browser/support/server-data';
import { startAt } from '@/test/browser/support/start';
import { createEditor, createExercise, createLesson } from '@/test/support/data';

import { choose, confirm, LAPTOP, publishSwitch, saveAndRead } from './steps';

test.use({ viewport: LAPTOP });

test('withdrawing and moving keep every count and the progress right, with no reload', async ({
  page,
}) => {
  const editor = await createEditor();
  const [first, second] = [await createLesson(), await createLesson({ title: 'Suites' })];
  await createExercise({ lessonId: first.id });
  const counts = { viewCount: 9, completedCount: 1 };
  const moved = { ...counts, title: 'Le voyageur', lessonId: first.id, ownerUid: editor.uid };
  const { id } = await createExercise(moved);
  await markDone(editor, id);

  async function openItsForm() {
    await openTab(page, 'Profil');
    await button(page, 'Espace éditeur').click();
    await card(page, moved.title).click();
  }

  async function expectOnHome(text: RegExp) {
    await button(page, 'Espace élève').click();
    await expect(card(page, 'Mathématiques')).toHaveAccessibleName(text);
  }

  await startAt(page, '/', editor);
  await expect(card(page, 'Mathématiques')).toContainText('2 exercices');

  await openItsForm();
  expectRefusal(page, /deleteContent/);
  await confirm(page, 'Supprimer l’exercice', 'Supprimer');
  await expect(toast(page, 'Suppression impossible')).toBeVisible();
  await publishSwitch(page).click();
  await saveAndRead(page, 'Enregistré, sans être publié.');
  await expectOnHome(/1 leçon · 1 exercice/);

  await openItsForm();
  await choose(page, 'Leçon', 'Suites');
  await publishSwitch(page).click();
  await saveAndRead(page, 'Enregistré et publié.');
  await expectOnHome(/2 leçons · 2 exercices/);
  await card(page, 'Mathématiques').click();
  await expect(card(page, 'Suites')).toContainText('1 terminé');
  await expect(card(page, 'Dérivation')).not.toContainText('1 terminé');
  await expectStored(`exercises/${id}`, { ...counts, lessonId: second.id });
});
