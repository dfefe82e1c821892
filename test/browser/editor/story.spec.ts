import { driveClock } from '@/test/browser/support/clock';
import { expect, test } from '@/test/browser/support/fixtures';
import {
  button,
  card,
  field,
  heading,
  markup,
  openTab,
  shown,
  toast,
  toggle,
} from '@/test/browser/support/locators';
import { askToSignOut, signIn } from '@/test/browser/support/sign-in';
import { startAt } from '@/test/browser/support/start';
import { createEditor, createStudent } from '@/test/support/data';
import { readCollection } from '@/test/support/database';

import {
  addFigure,
  choose,
  fill,
  LAPTOP,
  preview,
  publishSwitch,
  saveAndRead,
  section,
} from './steps';

const TITLE = 'La tangente au sommet';
const DRAWING = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 3"><circle r="2"/></svg>';

test('from an empty database to a corrected and verified solution', async ({
  page,
  secondPhone: { page: phone },
}) => {
  test.slow();
  const [owner, colleague] = await Promise.all([createEditor(), createEditor()]);
  await page.setViewportSize(LAPTOP);

  await test.step('an editor creates a subject and a lesson', async () => {
    await startAt(page, '/editor', owner);
    await section(page, 'Matières').click();
    await button(page, 'Nouvelle matière').click();
    await saveAndRead(page, 'Matière enregistrée.');
    await section(page, 'Leçons').click();
    await button(page, 'Nouvelle leçon').click();
    await fill(page, { Titre: 'Dérivation', Position: '5' });
    await toggle(page, 'Scientifique').click();
    await saveAndRead(page, 'Leçon enregistrée.');
    await expect(card(page, 'Dérivation')).toContainText(
      /^5.*Aucun exercice publié · Scientifique/,
    );
  });

  await test.step('and publishes an exercise with a figure, a resource and a solution', async () => {
    await section(page, 'Exercices').click();
    await button(page, 'Nouvel exercice').click();
    await choose(page, 'Leçon', 'Dérivation');
    await fill(page, {
      Titre: TITLE,
      Énoncé: 'Dérive $x^2$ en $3$.',
      Consignes: 'Justifie.',
      'Corrigé après': '1',
    });
    await addFigure(page, 'image/svg+xml', Buffer.from(DRAWING));
    await expect(preview(page).getByRole('button', { name: 'Agrandir la figure' })).toBeVisible();
    await openTab(page, 'Corrigé');
    await fill(page, { Corrigé: 'On trouve cinq.' });
    await openTab(page, 'Ressources');
    await button(page, 'Ajouter une ressource').click();
    await fill(page, { Titre: 'Le cours', Adresse: 'https://example.com/cours.pdf' });
    await publishSwitch(page).click();
    await saveAndRead(page, 'Enregistré et publié.');
    await expect(section(page, 'À vérifier')).toContainText('1');
  });

  await test.step('a student unlocks it and reports it', async () => {
    const clock = await driveClock(phone);
    await signIn(phone, await createStudent());
    for (const name of ['Mathématiques', 'Dérivation', TITLE]) await card(phone, name).click();
    await expect(markup(phone, 'Énoncé').getByRole('button', { name: 'Agrandir' })).toBeVisible();
    await expect(card(phone, 'Le cours')).toBeVisible();
    await clock.work(60);
    await button(phone, 'Voir le corrigé').click();
    await expect(markup(phone, 'Corrigé')).toContainText('On trouve cinq.');
    await expect(shown(phone, 'Pas encore vérifié')).toBeVisible();
    await button(phone, 'Signaler un problème').click();
    await phone.getByRole('radio', { name: 'Erreur dans le corrigé' }).click();
    await button(phone, 'Envoyer').click();
    await expect(toast(phone, 'Merci, nous allons vérifier.')).toBeVisible();
  });

  await test.step('its owner corrects it, one tap from the report and one back', async () => {
    await section(page, 'Signalements').click();
    await expect(section(page, 'Signalements')).toContainText('1');
    await card(page, TITLE).click();
    await fill(page, { Corrigé: 'On trouve six.' });
    await saveAndRead(page, 'Corrigé enregistré.');
    await button(page, 'Retour').click();
    await expect(heading(page, 'Signalements')).toBeVisible();
    await button(page, 'Espace élève').click();
    await askToSignOut(page);
  });

  await test.step('a colleague cannot change it, but verifies it and resolves the report', async () => {
    await signIn(page, colleague);
    await openTab(page, 'Profil');
    await button(page, 'Espace éditeur').click();
    await card(page, TITLE).click();
    await expect(shown(page, 'seul son auteur peut le modifier')).toBeVisible();
    await expect(field(page, 'Énoncé')).not.toBeEditable();
    await openTab(page, 'Corrigé');
    await expect(field(page, 'Corrigé')).not.toBeEditable();
    await expect(button(page, 'Enregistrer')).toBeHidden();

    await section(page, 'À vérifier').click();
    await card(page, TITLE).click();
    await expect(markup(page, 'Énoncé')).toContainText('Dérive');
    await expect(markup(page, 'Corrigé')).toContainText('On trouve six.');
    await button(page, 'Marquer vérifié').click();
    await expect(heading(page, 'Aucun corrigé à vérifier')).toBeVisible();
    await section(page, 'Signalements').click();
    await button(page, 'Résoudre').click();
    await expect(heading(page, 'Aucun signalement en attente')).toBeVisible();
    expect(await readCollection('reports')).toMatchObject([{ state: 'resolved' }]);
    expect(await readCollection('solutions')).toMatchObject([
      { ownerUid: owner.uid, verifiedBy: colleague.uid, verifiedAt: expect.anything() },
    ]);
  });

  await test.step('the student sees the correction', async () => {
    await phone.reload();
    await expect(markup(phone, 'Corrigé')).toContainText('On trouve six.');
    await expect(shown(phone, /^Vérifié$/)).toBeVisible();
  });
});
