import type { Page, Route } from '@playwright/test';

import { expect, test } from '@/test/browser/support/fixtures';
import { exerciseCards, expectCards, filterBy, sortBy } from '@/test/browser/support/lists';
import {
  button,
  card,
  heading,
  markup,
  openTab,
  shown,
  toggle,
} from '@/test/browser/support/locators';
import { createFilledLesson, expectStored } from '@/test/browser/support/server-data';
import { startAt } from '@/test/browser/support/start';
import { db } from '@/test/support/admin';

const box = (page: Page) => page.getByRole('searchbox');

/** The texts that reach the server from now on. */
function watchSearches(page: Page) {
  const texts: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('searchExercises')) texts.push(request.postDataJSON().data.text);
  });
  return texts;
}

test.beforeEach(async () => {
  await createFilledLesson({}, [{ title: 'Dérivée d’un quotient' }]);
  await createFilledLesson({ subjectId: 'physics', title: 'Travail' }, [
    { title: 'Freinage', statement: 'Applique le théorème de l’énergie cinétique.', relevance: 5 },
    { id: 'car', title: 'Énergie cinétique d’un car rapide', statement: 'Un car roule.' },
  ]);
});

test('a search waits for a pause, ranks titles first and says why each hit matched', async ({
  page,
}) => {
  const searches = watchSearches(page);
  await page.clock.install();
  await Promise.all([
    page.waitForResponse(/searchExercises/, { timeout: 0 }),
    startAt(page, '/search'),
  ]);
  await expect(heading(page, 'Que veux-tu réviser')).toBeVisible();
  expect(searches, 'The tab wakes the index').toEqual(['']);

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  for (const letter of 'energie cinetik') {
    await box(page).pressSequentially(letter);
    await page.clock.runFor(100);
  }
  await page.clock.resume();
  await expectCards(page, [
    'Physique · TravailÉnergie cinétique d’un car rapide',
    'Freinage.*théorème de l’énergie cinétique',
  ]);
  await expect(shown(page, '2 résultats')).toBeVisible();
  expect(searches).toEqual(['', 'energie cinetik']);

  await test.step('Back finds the same results, with the like just given', async () => {
    await card(page, 'car rapide').click();
    await toggle(page, 'J’aime').click();
    await expectStored('exercises/car', { likeCount: 1 });
    await button(page, 'Retour').click();
    await expect(card(page, 'car rapide').getByRole('img', { name: '1 j’aime' })).toBeVisible();
  });
});

test('a late reply never replaces a newer one, and a cleared search does not come back', async ({
  page,
  network,
}) => {
  await startAt(page, '/search');
  const held: Route[] = [];
  await page.route(/searchExercises/, (route, request) =>
    request.postData()?.includes('freinage') ? held.push(route) : route.fallback(),
  );
  await box(page).fill('freinage');
  await expect.poll(() => held.length).toBe(1);
  await box(page).fill('quotient');
  await expectCards(page, ['quotient']);
  await held[0].fallback();
  await (await held[0].request().response())?.finished();
  await expect(shown(page, '1 résultat')).toBeVisible();
  await expectCards(page, ['quotient']);

  await button(page, 'Effacer la recherche').click();
  await expect(box(page)).toBeFocused();
  await expect(heading(page, 'Que veux-tu réviser')).toBeVisible();
  await network.silence(/searchExercises/);
  await box(page).fill('rapide');
  await expect(shown(page, 'Recherche en cours…')).toBeVisible();
  expect(await exerciseCards(page).count()).toBe(0);
});

test('filters and sorts reach past the first page, and pages never repeat a hit', async ({
  page,
}) => {
  await createFilledLesson(
    { title: 'Suites numériques' },
    Array.from({ length: 23 }, (_, rank) => ({
      id: `terme-${rank}`,
      title: `Terme ${rank}.`,
      complexity: rank === 22 ? 'advanced' : 'easy',
      likeCount: 100 - rank,
    })),
  );
  await page.setViewportSize({ width: 360, height: 3_400 });
  await startAt(page, '/search');
  await box(page).fill('exercice sur les suites');
  await expect(shown(page, '23 résultats')).toBeVisible();
  await sortBy(page, 'Plus aimés');
  const titles = Array.from({ length: 20 }, (_, rank) => `Terme ${rank}\\.`);
  await expectCards(page, titles);

  await db.doc('exercises/terme-21').update({ likeCount: 200, countedAt: new Date() });
  await button(page, 'Voir plus de résultats').click();
  await expectCards(page, [...titles, 'Terme 20', 'Terme 22']);
  await expect(button(page, 'Voir plus de résultats')).toBeHidden();

  await filterBy(page, ['Avancé'], 'Voir 1 exercice');
  await expectCards(page, ['Terme 22']);
  await box(page).fill('quotient');
  await button(page, 'Effacer les filtres').click();
  await expectCards(page, ['quotient']);
});

test('bad input gets a calm answer, and a text that is too long is not sent', async ({ page }) => {
  const searches = watchSearches(page);
  await startAt(page, '/search');
  for (const [typed, answer] of [
    ['😀😀', 'Aucun résultat'],
    ['e', 'Que veux-tu réviser'],
    ['?!…(*', 'Aucun résultat'],
    ['   ', 'Que veux-tu réviser'],
    ['a'.repeat(201), 'La recherche est limitée à 200 caractères.'],
    ['  DÉRIVÉES ', '1 résultat'],
  ]) {
    await box(page).fill(typed);
    await expect(shown(page, answer)).toBeVisible();
  }
  expect(searches.filter(Boolean)).toEqual(['😀😀', '?!…(*', 'DÉRIVÉES']);
});

test('acceptance check 10: offline, search says that it needs a connection and offers the recents', async ({
  page,
  network,
}) => {
  const needsConnection = shown(page, 'La recherche a besoin d’une connexion');
  await startAt(page, '/');
  await expect(card(page, 'Physique')).toBeVisible();
  await network.cut();
  await openTab(page, 'Recherche');
  await expect(needsConnection).toBeVisible();

  await test.step('what was typed is searched by itself on reconnecting', async () => {
    await box(page).fill('car rapide');
    await network.restore();
    await exerciseCards(page).click();
    await expect(markup(page, 'Énoncé')).toContainText('Un car roule.');
    await button(page, 'Retour').click();
    await button(page, 'Effacer la recherche').click();
    await expect(button(page, 'car rapide')).toBeVisible();
  });

  await network.cut();
  await page.reload();
  await button(page, 'car rapide').click();
  await expect(box(page)).toHaveValue('car rapide');
  await expect(needsConnection).toBeVisible();
  await card(page, 'Énergie cinétique d’un car rapide').click();
  await expect(markup(page, 'Énoncé')).toContainText('Un car roule.');
});
