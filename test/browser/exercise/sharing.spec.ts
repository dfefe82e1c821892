import type { Page } from '@playwright/test';

import { expect, test } from '@/test/browser/support/fixtures';
import { button, heading, toast, toggle } from '@/test/browser/support/locators';
import { expectStored } from '@/test/browser/support/server-data';
import { startAt } from '@/test/browser/support/start';
import { APP_URL } from '@/test/support/addresses';
import { createExercise } from '@/test/support/data';
import { readCollection } from '@/test/support/database';

const TITLE = 'L’enclos & <la> clôture à 5 $';
const LINK = `${APP_URL}/exercise/enclos`;

/** Stands in for the system's sheet, which a test cannot tap. */
async function provideShareSheet(page: Page) {
  const shareSheet = { dismisses: false, messages: [] as string[] };
  await page.exposeFunction('pickTarget', (text: string) => {
    shareSheet.messages.push(text);
    return !shareSheet.dismisses;
  });
  await page.addInitScript(`navigator.share = async ({ text }) => {
    if (!(await pickTarget(text))) throw new DOMException('Share canceled', 'AbortError');
  }`);
  return shareSheet;
}

test.beforeEach(() => createExercise({ id: 'enclos', title: TITLE }));

test('acceptance check 8: a share holds the title and a link to the exercise, and counts one', async ({
  page,
  secondPhone,
}) => {
  const { messages } = await provideShareSheet(page);
  await startAt(page, '/exercise/enclos');
  await button(page, 'Partager').click();
  await expectStored('exercises/enclos', { shareCount: 1 });
  expect(await readCollection('shareEvents')).toHaveLength(1);

  const [words, link] = messages[0].split('\n');
  expect(words).toContain(TITLE);
  expect(link).toBe(LINK);
  await startAt(secondPhone.page, link);
  await expect(heading(secondPhone.page, TITLE)).toBeVisible();
});

test('a dismissed sheet counts nothing, and a share whose answer is lost counts once', async ({
  page,
  network,
}) => {
  const shareSheet = await provideShareSheet(page);
  await startAt(page, '/exercise/enclos');
  shareSheet.dismisses = true;
  await button(page, 'Partager').click();
  await toggle(page, 'J’aime').click();
  await expectStored('exercises/enclos', { likeCount: 1, shareCount: 0 });

  shareSheet.dismisses = false;
  await network.loseAnswers(/recordShare/);
  await button(page, 'Partager').click();
  await expectStored('exercises/enclos', { shareCount: 1 });
  await Promise.all([page.waitForResponse(/recordShare/), network.restore()]);
  expect(shareSheet.messages).toHaveLength(2);
  await expectStored('exercises/enclos', { shareCount: 1 });
  expect(await readCollection('shareEvents')).toHaveLength(1);
});

test('a browser with no share sheet copies the link', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript('delete Navigator.prototype.share');
  await startAt(page, '/exercise/enclos');
  await button(page, 'Partager').click();
  await expect(toast(page, 'Lien copié')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(LINK);
});
