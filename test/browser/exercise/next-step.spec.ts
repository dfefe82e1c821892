import type { Locator, Page } from '@playwright/test';

import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import { expectCards, filterBy } from '@/test/browser/support/lists';
import { button, card, heading, sheet, toggle } from '@/test/browser/support/locators';
import { createFilledLesson, markUnlocked } from '@/test/browser/support/server-data';
import { startAt } from '@/test/browser/support/start';
import { createHandout, createStudent } from '@/test/support/data';

async function finish(page: Page, title: string, nextStep: string) {
  await expect(heading(page, title)).toBeVisible();
  await toggle(page, 'Terminé').click();
  await button(page, nextStep).click();
}

/** The second tap lands on the same spot, as soon as a timer is there. */
const doubleTap = (target: Locator) =>
  target.evaluate((element: HTMLElement) => {
    const { right, y, height } = element.getBoundingClientRect();
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[role="timer"]')?.checkVisibility()) return;
      observer.disconnect();
      (document.elementFromPoint(right - 20, y + height / 2) as HTMLElement).click();
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    element.click();
  });

test.beforeEach(async () => {
  await createFilledLesson({ id: 'derivation', title: 'Dérivation', order: 1 }, [
    { id: 'easy', title: 'Tangente' },
    { id: 'medium', title: 'Polynôme', complexity: 'medium', solution: {} },
    { id: 'hard', title: 'Enclos', complexity: 'hard' },
  ]);
  await createFilledLesson({ title: 'Suites', order: 2 }, [{ title: 'Tontine' }]);
});

test('the next step climbs the lesson, returns to what is left, then moves on', async ({
  page,
}) => {
  await startAt(page, '/subject/math');
  await card(page, 'Dérivation').click();
  await filterBy(page, ['Moyen'], 'Voir 1 exercice');
  await card(page, 'Polynôme').click();
  await finish(page, 'Polynôme', 'Exercice suivant');
  await finish(page, 'Enclos', 'Exercice suivant');
  await finish(page, 'Tangente', 'Leçon suivante');
  await expectCards(page, ['Tontine']);

  await page.goBack();
  await expect(card(page, 'Dérivation')).toContainText('3 terminés');
  await card(page, 'Suites').click();
  await card(page, 'Tontine').click();
  await finish(page, 'Tontine', 'Accueil');
  await expect(heading(page, 'Salut, Awa')).toBeVisible();
});

test('from a solution, a double tap only opens the next exercise, and Back the list', async ({
  page,
}) => {
  const student = await createStudent();
  await markUnlocked(student, 'medium');
  await startAt(page, '/lesson/derivation', student);

  for (const goBack of [() => button(page, 'Retour').click(), () => page.goBack()]) {
    await card(page, 'Polynôme').click();
    await button(page, 'Voir le corrigé').click();
    await expect(button(page, 'Exercice suivant')).toBeEnabled();
    await doubleTap(button(page, 'Exercice suivant'));
    await expect(heading(page, 'Enclos')).toBeVisible();
    await expect(sheet(page)).toBeHidden();
    await expect(page).toHaveURL('/exercise/hard');
    await goBack();
    await expect(card(page, 'Tangente')).toBeVisible();
    await expect(page).toHaveURL(/lesson\/derivation/);
  }
});

test('a withdrawn handout gives way to the lesson', async ({ page }) => {
  await createHandout({ id: 'gone', published: false, exerciseIds: ['medium', 'easy'] });
  expectRefusal(page, /documents:(batchGet|runQuery)/);
  await startAt(page, '/exercise/medium?handout=gone');
  await finish(page, 'Polynôme', 'Exercice suivant');
  await expect(page).toHaveURL('/exercise/hard');
  await button(page, 'Retour').click();
  await expect(heading(page, 'Salut, Awa')).toBeVisible();
});

test('offline, a lesson that was never read does not pass for finished', async ({
  page,
  network,
}) => {
  await startAt(page, '/exercise/medium');
  await expect(heading(page, 'Dérivation')).toBeVisible();
  await network.cut();
  await finish(page, 'Polynôme', 'Voir la leçon');
  await expect(heading(page, 'Cette page a besoin d’une connexion')).toBeVisible();
  await network.restore();
  await expect(card(page, 'Enclos')).toBeVisible();
});
