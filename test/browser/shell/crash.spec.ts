import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import type { Page } from '@playwright/test';

import { LOOPBACK } from '@/dev/addresses';
import { checkAccess } from '@/test/browser/support/access';
import { expectError } from '@/test/browser/support/faults';
import { expect, test as base } from '@/test/browser/support/fixtures';
import { heading, openTab } from '@/test/browser/support/locators';
import { signIn } from '@/test/browser/support/sign-in';
import { watchRequests } from '@/test/browser/support/watch';
import { createExercise, createStudent } from '@/test/support/data';

const test = base.extend<{ reports: string[] }>({
  /** Collects what arrives at a DSN, which is written into the settings as a build would. */
  async reports({ page }, provide) {
    const reports: string[] = [];
    const server = createServer(async (request, response) => {
      reports.push([request.url, ...request.rawHeaders, await text(request)].join('\n'));
      response.setHeader('Access-Control-Allow-Origin', '*').end();
    });
    await once(server.listen(0, LOOPBACK), 'listening');
    const dsn = `http://key@${LOOPBACK}:${server.address().port}/1`;

    await page.route('**/*.js', async (route) => {
      const script = await (await route.fetch()).text();
      const body = script.replace(/(\\*")settings\1:\{/, `$&$1sentryDsn$1:$1${dsn}$1,`);
      await route.fulfill({ body, contentType: 'text/javascript' });
    });
    await provide(reports);
    server.close();
  },
});

/** Every screen names the page, so a browser that refuses one title breaks that screen. */
async function breakScreen(page: Page, title: string, message: string) {
  expectError(page, /RangeError/);
  await page.addInitScript(
    ([title, message]) =>
      Object.defineProperty(document, 'title', {
        get: () => 'Leerna',
        set(value) {
          if (value.startsWith(title)) throw new RangeError(message);
        },
      }),
    [title, message],
  );
}

const crashHeading = (page: Page) => page.getByRole('heading', { name: /rencontré un problème/ });

test('a link that crashes the app leaves a way home, and with no DSN nothing is sent', async ({
  page,
}) => {
  const { id, title } = await createExercise();
  const requested = watchRequests(page);
  await breakScreen(page, title, 'Broken');
  await signIn(page, await createStudent());

  await page.goto(`/exercise/${id}`);
  await expect(crashHeading(page)).toBeVisible();
  await checkAccess(page);
  await page.getByRole('button', { name: 'Retour à l’accueil' }).click();

  await expect(heading(page, 'Salut, Awa')).toBeVisible();
  expect(requested.filter((url) => /sentry|envelope/.test(url))).toEqual([]);
});

test('each crash is reported once, with nothing of the student’s', async ({ page, reports }) => {
  const student = await createStudent({ displayName: 'Fatoumata', phoneNumber: '+221770000001' });
  const secrets = [
    student.email,
    student.password,
    student.uid,
    'Fatoumata',
    '770000001',
    'mangue',
  ];
  // Each line looks like a frame of the stack.
  const message = secrets.map((secret) => `${secret} 3/4:1`).join('\n');
  await breakScreen(page, 'Profil', message);
  await signIn(page, student);
  await openTab(page, 'Recherche');
  await page.getByRole('searchbox').fill('mangue');
  await expect(page.getByRole('heading', { name: /^Aucun résultat/ })).toBeVisible();
  expect(reports).toEqual([]);

  await page.evaluate((message) => void Promise.reject(new RangeError(message)), message);
  await expect.poll(() => reports.length).toBe(1);
  await openTab(page, 'Profil');
  await expect(crashHeading(page)).toBeVisible();
  await expect.poll(() => reports.length).toBe(2);

  expect(reports[1]).toMatch(/"type":"RangeError".*"filename":"[^"]+\.js"/);
  for (const secret of secrets) expect(reports.join()).not.toContain(secret);
});
