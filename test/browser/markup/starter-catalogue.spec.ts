import { expect, test } from '@playwright/test';

import { starterCatalogueFolder } from '@/scripts/content/catalogue';
import { readCatalogue } from '@/scripts/content/read/read-catalogue';
import { openMarkupPage } from '@/test/browser/support/markup-page';

test('the whole catalogue fits 320 px, with every figure drawn', async ({ page }) => {
  test.slow();
  const { lessons, exercises } = readCatalogue(starterCatalogueFolder()).catalogue;
  const { frame, show, send } = await openMarkupPage(page);
  const measure = () =>
    frame.locator('body').evaluate((body) => ({
      beside: body.scrollWidth - window.innerWidth,
      tooWide: [...body.querySelectorAll('.scrolls')].map((box) => box.textContent),
      drawn: [...body.querySelectorAll('img')].filter((image) => image.naturalWidth > 0).length,
    }));
  expect(lessons).not.toEqual([]);

  for (const { id } of lessons) {
    const own = exercises.filter(({ fields }) => fields.lessonId === id);
    const sources = own.flatMap(({ fields, solution = '' }) => [
      fields.statement,
      fields.instructions,
      solution,
    ]);
    const figures = own.flatMap((exercise) => exercise.figures).map((each) => [each.id, each]);
    await show(sources.map((source, index) => ({ key: `${id}-${index}`, source })));
    await send({ type: 'figures', figures: Object.fromEntries(figures) });

    const drawn = sources.join().split('](figure:').length - 1;
    await expect.poll(measure, id).toEqual({ beside: 0, tooWide: [], drawn });
  }
});
