import type { Page, Route } from '@playwright/test';

import { keyOf } from '@/lib/storage/format';
import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import {
  button,
  card,
  heading,
  markup,
  openTab,
  shown,
  toggle,
} from '@/test/browser/support/locators';
import { createFilledLesson, markDone, markUnlocked } from '@/test/browser/support/server-data';
import { startAt } from '@/test/browser/support/start';
import { createExercise, createHandout, createStudent } from '@/test/support/data';

const rows = (page: Page) => page.getByRole('button', { name: 'Facile' });
const IN_ORDER = [/Quotient/, /Enclos/, /Tangente/];

test.beforeEach(async () => {
  await createFilledLesson({ id: 'derivation' }, [
    { id: 'tangente', title: 'Tangente', statement: 'Trace la tangente.' },
    { id: 'enclos', title: 'Enclos', solution: {} },
    { id: 'hors-fiche', title: 'Citerne', relevance: 5 },
    { id: 'brouillon', title: 'Brouillon', published: false },
  ]);
  await createExercise({ id: 'quotient', title: 'Quotient' });
  await createExercise({ id: 'moved', title: 'Passé en terminale', grade: 12 });
  await createHandout({
    id: 'fiche',
    exerciseIds: ['quotient', 'enclos', 'brouillon', 'moved', 'tangente'],
  });
});

test('a handout lists and counts its published exercises, and leads through them', async ({
  page,
}) => {
  const student = await createStudent();
  await createExercise({ id: 'car', subjectId: 'physics' });
  await createHandout({ title: 'Énergies', subjectId: 'physics', exerciseIds: ['car'] });
  await createHandout({ id: 'draft', published: false, exerciseIds: ['enclos'] });
  await markDone(student, 'quotient');
  await markDone(student, 'brouillon');
  await markUnlocked(student, 'enclos');
  await startAt(page, '/', student);

  const handouts = page.getByRole('button', { name: 'terminés' });
  await expect(handouts).toHaveText([/Énergies0\/1/, /Réviser la dérivation1\/3/]);
  await openTab(page, 'Fiches');
  await expect(page.getByRole('main')).toHaveText(/Mathématiques.*dérivation.*Physique.*Énergies/);
  await card(page, 'Réviser la dérivation').click();
  await expect(markup(page, 'Introduction')).toContainText('Tout le chapitre en une séance.');
  await expect(shown(page, '1/3 terminés')).toBeVisible();
  await expect(rows(page)).toHaveText(IN_ORDER);

  await button(page, 'Continuer la fiche').click();
  await button(page, 'Voir le corrigé').click();
  await expect(page).toHaveURL('/exercise/enclos/solution?handout=fiche');
  await toggle(page, 'Terminé').click();
  await button(page, 'Exercice suivant').click();
  await expect(heading(page, 'Tangente')).toBeVisible();
  await toggle(page, 'Terminé').click();
  await button(page, 'Voir la fiche').click();
  await expect(shown(page, '3/3 terminés')).toBeVisible();
  await expect(shown(page, 'Fiche terminée')).toBeVisible();
  await page.goBack();
  await expect(handouts).toHaveText([/3\/3/, /0\/1/]);

  expectRefusal(page, /documents:(batchGet|runQuery)/);
  await page.goto('/handout/draft');
  await expect(heading(page, 'Fiche introuvable')).toBeVisible();
});

test('a handout once opened works offline, and one partly stored shows no false count', async ({
  page,
  network,
}) => {
  const { uid } = await startAt(page, '/handouts');
  await card(page, 'Réviser la dérivation').click();
  await expect(markup(page, 'Introduction')).toContainText('Tout le chapitre');
  await page.waitForFunction((key) => key in localStorage, keyOf(uid, 'copy', 'handout:fiche'));

  await network.cut();
  await page.goto('/handouts');
  await card(page, 'Réviser la dérivation 0/3').click();
  await expect(rows(page)).toHaveText(IN_ORDER);
  await card(page, 'Tangente').click();
  await expect(markup(page, 'Énoncé')).toContainText('Trace la tangente.');
  await toggle(page, 'Terminé').click();
  await button(page, 'Exercice suivant').click();
  await expect(heading(page, 'Quotient')).toBeVisible();
  await button(page, 'Retour').click();
  await expect(shown(page, '1/3 terminés')).toBeVisible();

  await test.step('one exercise gives way on a full phone', async () => {
    await page.evaluate(
      (key) => localStorage.removeItem(key),
      keyOf(uid, 'copy', 'exercise:enclos'),
    );
    await page.reload();
    await expect(heading(page, 'Cette page a besoin d’une connexion')).toBeVisible();
    await expect(shown(page, 'terminés')).toBeHidden();
    await network.restore();
    await expect(shown(page, '1/3 terminés')).toBeVisible();
  });
});

test('a handout’s rows do not move when its intro is typeset', async ({ page }) => {
  const held: Route[] = [];
  await page.route(/\.html$/, (route) => held.push(route));
  await startAt(page, '/handout/fiche');
  const before = await card(page, 'Quotient').boundingBox();

  await expect.poll(() => held.length).toBe(1);
  await held[0].fallback();
  await expect(shown(page, 'Tout le chapitre')).toBeHidden();
  await expect(markup(page, 'Introduction')).toContainText('Tout le chapitre');
  const after = await card(page, 'Quotient').boundingBox();
  expect(Math.abs(after!.y - before!.y)).toBeLessThan(4);
});
