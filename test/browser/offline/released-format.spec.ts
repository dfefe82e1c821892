import { expect, test } from '@/test/browser/support/fixtures';
import { button, card, expectTimer, markup } from '@/test/browser/support/locators';
import { ALL_BUT_AUTH, reconnect } from '@/test/browser/support/network';
import { expectStored } from '@/test/browser/support/server-data';
import { signIn } from '@/test/browser/support/sign-in';
import { loadDocuments, V1, WAITING_ID } from '@/test/fixtures/released-formats';
import { db } from '@/test/support/admin';
import { createAccount } from '@/test/support/data';

test('a phone left by version 1 opens whole offline, and its waiting work is sent', async ({
  page,
  clock,
  network,
}) => {
  const [awa] = await Promise.all([createAccount({ uid: 'awa' }), loadDocuments(db, V1.firestore)]);
  await page.addInitScript((phone) => {
    if (window !== top) return;
    for (const key in phone) localStorage.setItem(key, JSON.stringify(phone[key]));
  }, V1.phone);
  await network.cut(ALL_BUT_AUTH);
  await signIn(page, awa);

  await card(page, 'Réviser la dérivation').click();
  await expect(card(page, 'Dérivée d’un produit')).toBeVisible();
  await expect(page.getByText('2/2 terminés').filter({ visible: true })).toBeVisible();
  await button(page, 'Retour').click();

  await card(page, '1 leçon').click();
  await card(page, 'Dérivation').click();
  await card(page, 'Nombre dérivé et tangente').click();
  await expect(markup(page, 'Énoncé').locator('img[src^="data:image/svg"]')).toBeVisible();
  await expect(page.getByText('Le cours')).toBeVisible();
  await button(page, 'Voir le corrigé').click();
  await expect(markup(page, 'Corrigé')).toContainText('Le nombre dérivé vaut six');
  await button(page, 'Retour').click();
  await button(page, 'Retour').click();

  await card(page, 'Dérivée d’un produit').click();
  await expectTimer(page, 'Connecte-toi pour récupérer le corrigé');
  await reconnect(page, network, clock);
  await button(page, 'Voir le corrigé').click();
  await expect(markup(page, 'Corrigé')).toContainText('La formule du produit');
  await expectStored(`exercises/${WAITING_ID}`, { likeCount: 1, completedCount: 1, shareCount: 1 });
  await expectStored(`attempts/awa_${WAITING_ID}`, { secondsSpent: 60 });
});
