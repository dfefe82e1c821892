import { checkAccess } from '@/test/browser/support/access';
import { expect, test } from '@/test/browser/support/fixtures';
import { button, markup } from '@/test/browser/support/locators';
import { SAMPLE_FIGURE } from '@/test/browser/support/markup-page';
import { startInLesson } from '@/test/browser/support/start';
import { db } from '@/test/support/admin';

test('a figure enlarges on a tap, and is still there offline after a restart', async ({
  page,
  network,
}) => {
  await db.doc('figures/montage').set({ ownerUid: 'editor', dataUri: SAMPLE_FIGURE });
  const { open } = await startInLesson(page, { statement: '![Montage](figure:montage)' });
  const figure = markup(page, 'Énoncé').getByRole('button', { name: 'Agrandir la figure' });
  await open();

  await figure.click();
  await expect(markup(page, 'Montage').getByRole('img')).toHaveJSProperty(
    'width',
    page.viewportSize().width,
  );
  await button(page, 'Fermer la figure').click();
  await checkAccess(page);

  await network.cut();
  await page.reload();
  await expect(figure).toBeVisible();
});
