import { LIMITS } from '@/core/limits';
import { checkAccess } from '@/test/browser/support/access';
import { expectRefusal } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import {
  button,
  field,
  markup,
  openTab,
  select,
  shown,
  toast,
} from '@/test/browser/support/locators';
import { expectStored } from '@/test/browser/support/server-data';
import { readCollection } from '@/test/support/database';

import {
  addFigure,
  fill,
  LAPTOP,
  openOwnExercise,
  preview,
  publishSwitch,
  saveAndRead,
} from './steps';

test.use({ viewport: LAPTOP });

test('each limit shows at its field, and a problem is saved only where no student sees it', async ({
  page,
}) => {
  const { exercise, path } = await openOwnExercise(page);
  await fill(page, { Titre: 'é'.repeat(121), 'Corrigé après': '2,5' });
  await openTab(page, 'Ressources');
  await button(page, 'Ajouter une ressource').click();
  await fill(page, { Titre: 'Le cours', Adresse: 'http://example.com' });
  await saveAndRead(page, 'Corrige les champs en rouge');
  await expect(shown(page, 'Le titre est limité à 120 caractères.')).toBeVisible();
  await expect(shown(page, 'un nombre entier de minutes, de 1 à 60')).toBeVisible();

  await fill(page, { Titre: 'Bref', 'Corrigé après': ' 15 ', Énoncé: 'Bon.\nMais $\\fracc{1}$.' });
  await expect(shown(page, /^Ligne 2.*fracc/)).toBeVisible();
  await checkAccess(page);
  await saveAndRead(page, 'qui commence par https://');
  await button(page, 'Retirer la ressource 1').click();

  expectRefusal(page, /saveExercise|saveSolution/);
  await saveAndRead(page, 'Corrige les problèmes du texte');
  await expect(shown(page, /^Ligne 2/)).toBeVisible();
  await expectStored(path, { version: 1 });
  await publishSwitch(page).click();
  await saveAndRead(page, 'Enregistré, sans être publié.');
  await expectStored(path, { title: 'Bref', unlockMinutes: 15, published: false });

  await openTab(page, 'Corrigé');
  await fill(page, { Corrigé: '1) Un.\n2) Deux.\n3) $\\sqrtt{9}$' });
  await expect(preview(page).locator('section[data-question]')).toHaveCount(3);
  await expect(shown(page, /^Ligne 3/)).toBeVisible();
  await saveAndRead(page, 'Corrige les problèmes du texte');
  await select(page, 'État du corrigé').focus();
  for (const [key, name] of [
    ['ArrowDown', 'À vérifier'],
    ['v', 'Vérifié'],
    ['ArrowUp', 'À vérifier'],
    ['Home', 'Brouillon'],
  ] as const) {
    await page.keyboard.press(key);
    await expect(page.getByRole('menuitem', { name })).toBeFocused();
  }
  await page.keyboard.press('Enter');
  await saveAndRead(page, 'Corrigé enregistré.');
  await expectStored(`solutions/${exercise.id}`, { status: 'draft' });
});

/** Runs in the page: noise, which no format packs well, around a transparent corner. */
function drawHeavyPicture() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1400, height: 700 });
  const noise = new ImageData(1200, 700);
  noise.data.forEach((_, at) => (noise.data[at] = at % 4 === 3 ? 255 : ((at * at) % 65521) % 256));
  canvas.getContext('2d')?.putImageData(noise, 200, 0);
  return canvas.toDataURL().split(',')[1] ?? '';
}

/** Runs in the page. */
function inspect(image: HTMLImageElement) {
  const pixel = document.createElement('canvas').getContext('2d');
  pixel?.drawImage(image, 0, 0);
  const corner = pixel?.getImageData(0, 0, 1, 1).data.join();
  return { corner, shape: Math.round((10 * image.naturalWidth) / image.naturalHeight) / 10 };
}

test('the tools write at the caret, and a heavy picture is scaled down to fit', async ({
  page,
}) => {
  await openOwnExercise(page, { statement: 'Calcule .' });
  const statement = field(page, 'Énoncé');
  await statement.press('End');
  await statement.press('ArrowLeft');
  await button(page, 'Fraction').click();
  await button(page, 'Racine carrée').click();
  await page.keyboard.type('17');
  await expect(statement).toHaveValue('Calcule $\\dfrac{\\sqrt{17}}{b}$.');
  await expect(preview(page).locator('.katex')).toContainText('17');
  await statement.press('End');
  await button(page, 'Tableau de variations').click();
  await expect(statement).toHaveValue(/\.\n\\tkzTabInit/);

  await addFigure(page, 'image/png', Buffer.from('not a picture'));
  const refusal = toast(page, 'Choisis une image SVG, PNG ou JPEG.');
  await expect(refusal).toBeVisible();
  const heavy = Buffer.from(await page.evaluate(drawHeavyPicture), 'base64');
  expect(heavy.length).toBeGreaterThan(5 * LIMITS.figureLength);
  await addFigure(page, 'image/png', heavy);
  const image = preview(page).locator('img[src^="data:"]');
  await expect.poll(() => image.evaluate(inspect)).toEqual({ corner: '255,255,255,255', shape: 2 });
  await expect(refusal).toBeHidden();
  await addFigure(page, 'image/svg+xml', Buffer.from('<svg viewBox="0 0 9 9"><circle r="2"/>'));
  await expect(refusal).toBeVisible();
  expect(await readCollection('figures')).toHaveLength(1);

  await button(page, 'Aide-mémoire').click();
  await expect(markup(page, 'Aide-mémoire')).toContainText('Unités et chimie');
});
