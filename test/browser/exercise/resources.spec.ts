import type { Page, Route } from '@playwright/test';

import type { Resource } from '@/core/schemas/resource';
import { expectError } from '@/test/browser/support/faults';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, card, sheet, shown, toast } from '@/test/browser/support/locators';
import { startAt } from '@/test/browser/support/start';
import { watchOpenedLinks } from '@/test/browser/support/watch';
import { APP_URL } from '@/test/support/addresses';
import { createExercise } from '@/test/support/data';
import { readCollection } from '@/test/support/database';

/** Another origin than the app's. Only this file's routes answer there. */
const SITE = `${APP_URL.replace('http:', 'https:')}/site/`;

type Files = Record<string, [type: Resource['type'], answer: (route: Route) => unknown]>;

/** Opens an exercise that has a resource for each file, titled by its name. */
async function openExerciseWith(page: Page, files: Files) {
  const asked: string[] = [];
  await page.route(`${SITE}*`, (route, request) => {
    const name = request.url().slice(SITE.length);
    asked.push(name);
    return files[name][1](route);
  });
  expectError(page, /\/site\//);
  const opened = await watchOpenedLinks(page);
  const resources = Object.entries(files).map(([title, [type]]) => ({
    type,
    title,
    url: SITE + title,
  }));
  await startAt(page, `/exercise/${(await createExercise({ resources })).id}`);
  await expect(shown(page, 'Facultatif')).toBeVisible();
  return { asked, opened };
}

const status = (code: number) => (route: Route) => route.fulfill({ status: code, body: 'Page' });

/** A real WebM file, filmed from a canvas. */
async function filmVideo(page: Page) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const drawing = canvas.getContext('2d')!;
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const filmed = new Promise<BlobEvent>((resolve) => (recorder.ondataavailable = resolve));
    let framesLeft = Infinity;
    recorder.onstart = () => (framesLeft = 15);
    recorder.start();
    while (framesLeft-- > 0) {
      drawing.fillRect(performance.now() % 300, 0, 10, 150);
      await new Promise(requestAnimationFrame);
    }
    recorder.stop();
    return [...new Uint8Array(await (await filmed).data.arrayBuffer())];
  });
  return Buffer.from(bytes);
}

test('nothing loads before a tap; a video file then plays here, and all else opens outside', async ({
  page,
}) => {
  const body = await filmVideo(page);
  const unreadable = { 'Access-Control-Allow-Origin': 'null' };
  const outside: Files = {
    'cours.pdf': ['pdf', status(200)],
    'page-de-la-video': ['video', status(200)],
    'refuse-head': ['link', status(405)],
    illisible: ['link', (route) => route.fulfill({ headers: unreadable })],
  };
  const { asked, opened } = await openExerciseWith(page, {
    ...outside,
    'film.webm': ['video', (route) => route.fulfill({ body, contentType: 'video/webm' })],
  });
  expect(asked).toEqual([]);

  for (const name of Object.keys(outside)) {
    await card(page, name).click();
    await expect.poll(() => opened.at(-1)).toBe(SITE + name);
  }
  await card(page, 'film.webm').click();
  await expect(sheet(page).locator('video')).toHaveJSProperty('ended', true);
  await button(page, 'Fermer').click();
  await expect(page.locator('video')).toHaveCount(0);
  await expect(shown(page, 'Ressource indisponible')).toBeHidden();
  expect(opened).toHaveLength(4);
});

test('a broken resource says so, and offers a report with its reason chosen', async ({ page }) => {
  const files: Files = {
    'perdu.pdf': ['pdf', status(404)],
    'hote-disparu': ['link', (route) => route.abort('namenotresolved')],
    'abime.mp4': ['video', status(200)],
  };
  const { opened } = await openExerciseWith(page, files);
  const notices = page.getByRole('status').filter({ hasText: 'Ressource indisponible' });
  for (const [index, name] of Object.keys(files).entries()) {
    await card(page, name).click();
    await expect(notices).toHaveCount(index + 1);
  }
  await expect(sheet(page)).toBeHidden();
  expect(opened).toEqual([]);

  await button(page, 'Ouvrir quand même').nth(1).click();
  await expect.poll(() => opened).toEqual([`${SITE}hote-disparu`]);

  await notices.first().getByRole('button', { name: 'Signaler' }).click();
  await expect(page.getByRole('radio', { name: 'Ressource indisponible' })).toBeChecked();
  await button(page, 'Envoyer').click();
  await expect(toast(page, 'Merci, nous allons vérifier.')).toBeVisible();
  expect(await readCollection('reports')).toMatchObject([{ reason: 'broken_resource' }]);
});

test('offline, a resource is not called broken', async ({ page, network }) => {
  await openExerciseWith(page, {
    'cours.pdf': ['pdf', (route) => route.abort('internetdisconnected')],
  });
  await network.cut();
  await card(page, 'cours.pdf').click();
  await expect(toast(page, 'Pas de connexion')).toContainText('Réessayer');
  await expect(shown(page, 'Ressource indisponible')).toBeHidden();
});
