import { checkAccess } from '@/test/browser/support/access';
import { expect, test } from '@/test/browser/support/fixtures';
import { exerciseCards, expectCards, filterBy, sortBy } from '@/test/browser/support/lists';
import { button, card, heading, sheet, shown } from '@/test/browser/support/locators';
import { createFilledLesson, markDone } from '@/test/browser/support/server-data';
import { startAt } from '@/test/browser/support/start';
import { createAttempt, createStudent } from '@/test/support/data';

test('acceptance check 6: Hard and Verified list only hard exercises with a verified solution', async ({
  page,
}) => {
  const lesson = await createFilledLesson({}, [
    { title: 'Enclos', complexity: 'hard', relevance: 5, solution: {} },
    { title: 'Quotient', complexity: 'hard', relevance: 4, solution: { status: 'pending' } },
    { title: 'Paraboles', complexity: 'hard', relevance: 3 },
    { title: 'Tangente', complexity: 'easy', relevance: 2, solution: {} },
    { title: 'Citerne', complexity: 'hard', relevance: 1, solution: {} },
  ]);
  await startAt(page, `/lesson/${lesson.id}`);
  await filterBy(page, ['Difficile', 'Vérifié'], 'Voir 2 exercices');
  await expectCards(page, ['Enclos', 'Citerne']);

  await test.step('the count is live, and closing the sheet applies nothing', async () => {
    await button(page, 'Filtres · 2').click();
    await sheet(page).getByRole('radio', { name: 'Au moins 3 sur 5' }).click();
    await expect(button(page, 'Voir 1 exercice')).toBeVisible();
    await checkAccess(page);
    await button(page, 'Fermer').click();
    await expectCards(page, ['Enclos', 'Citerne']);
  });

  await test.step('every filter stays in sight, and a tap takes it off', async () => {
    await filterBy(page, ['Moyen', 'Avancé', 'Sans corrigé'], 'Voir 3 exercices');
    const chips = await page.getByRole('button', { name: 'Retirer le filtre' }).all();
    expect(chips).toHaveLength(5);
    for (const chip of chips) await expect(chip).toBeInViewport({ ratio: 1 });
    await button(page, 'Retirer le filtre Difficile').click();
  });

  await expect(heading(page, 'Aucun exercice ne correspond à ces filtres')).toBeVisible();
  await button(page, 'Effacer les filtres').click();
  await expectCards(page, ['Enclos', 'Quotient', 'Paraboles', 'Tangente', 'Citerne']);
});

test('acceptance check 7: Most liked orders likes of 3, 7 and 0 as 7, 3, 0', async ({
  page,
  network,
}) => {
  const lesson = await createFilledLesson({}, [
    { title: 'Trois', likeCount: 3, relevance: 4 },
    { title: 'Sept', likeCount: 7, relevance: 1 },
    { title: 'Zéro', likeCount: 0, relevance: 5 },
  ]);
  await startAt(page, `/lesson/${lesson.id}`);
  await expectCards(page, ['Zéro', 'Trois', 'Sept']);

  await network.cut();
  await sortBy(page, 'Plus aimés');
  await expectCards(page, ['Sept', 'Trois', 'Zéro']);
  await expect(card(page, 'Sept').getByRole('img', { name: '7 j’aime' })).toBeVisible();
});

test('a card shows its minutes, the time spent, its tick and a missing solution', async ({
  page,
  network,
}) => {
  const student = await createStudent();
  const lesson = await createFilledLesson({}, [
    { id: 'started', title: 'Polynôme', unlockMinutes: 10, solution: {} },
    { id: 'bare', title: 'Paraboles', unlockMinutes: 25 },
    { id: 'done', title: 'Tangente' },
    { title: 'Brouillon', published: false },
  ]);
  await createAttempt(student.uid, 'started', { secondsSpent: 216 });
  await createAttempt(student.uid, 'bare', { secondsSpent: 90 });
  await markDone(student, 'done');

  await test.step('while the list loads, the filter sheet claims no count', async () => {
    await network.silence(/runQuery/);
    await startAt(page, `/lesson/${lesson.id}`, student);
    await filterBy(page, [], 'Voir les exercices');
    await network.restore({ deliverLate: true });
  });

  await expect(shown(page, '3 exercices · 1 terminé')).toBeVisible();
  await expect(card(page, 'Polynôme')).toHaveText(/10\smin.*encore 06:24.*Corrigé vérifié/);
  await expect(card(page, 'Paraboles')).toHaveText(/25\smin.*01:30 de travail.*Sans corrigé/);
  await expect(card(page, 'Tangente').getByRole('img', { name: 'Terminé' })).toBeVisible();
});

test('a list keeps its filters, its sort and its place after Back', async ({ page }) => {
  const lesson = await createFilledLesson(
    {},
    Array.from({ length: 60 }, (_, rank) => ({
      title: `Numéro ${rank}.`,
      complexity: rank % 6 === 0 ? 'easy' : 'hard',
      likeCount: 100 - rank,
    })),
  );
  // A browser that is never idle must still draw the cards that come into sight.
  await page.addInitScript('requestIdleCallback = () => 1');
  await startAt(page, `/lesson/${lesson.id}`);
  await filterBy(page, ['Avancé'], 'Aucun exercice');
  await button(page, 'Effacer les filtres').click();
  await filterBy(page, ['Difficile'], 'Voir 50 exercices');
  await sortBy(page, 'Plus aimés');

  const far = card(page, 'Numéro 50.');
  await expect(async () => {
    await exerciseCards(page).evaluateAll((cards) => cards.at(-1)?.scrollIntoView(false));
    expect(await far.count()).toBe(1);
  }).toPass({ intervals: [50], timeout: 30_000 });
  await far.evaluate((element) => element.scrollIntoView({ block: 'center' }));

  for (const goBack of [() => button(page, 'Retour').click(), () => page.goBack()]) {
    await far.click();
    await expect(heading(page, 'Numéro 50.')).toBeVisible();
    await expect(page.locator('iframe:visible').contentFrame().getByText('Calcule')).toBeVisible();
    await goBack();
    await expect(far).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Retirer le filtre Difficile')).toBeVisible();
    await expect(card(page, 'Plus aimés')).toBeVisible();
  }
});
