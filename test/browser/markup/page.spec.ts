import { expect, type FrameLocator, test } from '@playwright/test';

import { buildMarkupPage } from '@/scripts/build/markup-page';
import { openMarkupPage, SAMPLE_FIGURE } from '@/test/browser/support/markup-page';

const tex = String.raw;
const SUM = [...'abcdefghijklmn'].join('+');

/** Nothing is cut, there is no blank below, and the page has nothing to scroll sideways. */
const expectExactFit = (frame: FrameLocator) =>
  expect
    .poll(() =>
      frame.locator('body').evaluate((body) => ({
        beside: body.scrollWidth - window.innerWidth,
        below: Math.ceil(body.getBoundingClientRect().bottom) - window.innerHeight,
      })),
    )
    .toEqual({ beside: 0, below: 0 });

test.beforeAll(buildMarkupPage);

test('the page draws with its own fonts and script, and reports on the text', async ({ page }) => {
  const noise: string[] = [];
  page.on('request', (request) => noise.push(request.url()));
  page.on('console', (message) => noise.push(message.text()));
  page.on('pageerror', (error) => noise.push(error.message));
  const { frame, show } = await openMarkupPage(page);

  const reports = await show({ source: '1) $\\R$ et $\\ce{H2O}$\n2) $\\faux$' });

  expect(reports.text).toMatchObject({
    questions: ['1', '2'],
    formulaCount: 2,
    problems: [{ line: 2 }],
  });
  await expect(frame.getByText('$\\faux$')).toBeVisible();
  await expect(frame.getByRole('math')).toHaveCount(2);
  const fonts = await frame
    .locator('body')
    .evaluate(() => [...document.fonts].map((font) => font.status));
  expect(new Set(fonts)).toEqual(new Set(['loaded']));
  expect(noise).toEqual([]);
});

for (const [name, source] of Object.entries({
  'displayed formula': tex`$$\int_0^1 ${SUM}$$`,
  'inline bracket': tex`Soit $\left(${SUM}\right)$.`,
  'inline reaction': tex`On a $\ce{MnO4- + 5Fe^2+ + 8H+ -> Mn^2+ + 5Fe^3+ + 4H2O}$.`,
  table: `${'| 1000 '.repeat(9)}|\n${'|---'.repeat(9)}|`,
  'sign table': tex`\tkzTabInit{$x$/1}{100, 200, 300, 400, 500, 600, 700, 800, 900}`,
})) {
  test(`a wide ${name} scrolls in its own box, until the phone is turned`, async ({ page }) => {
    const { frame, show } = await openMarkupPage(page);
    await show({ source });
    const box = frame.locator('.scrolls');
    const arrows = () =>
      box.evaluate((element) =>
        ['::before', '::after'].map((side) => getComputedStyle(element, side).visibility),
      );

    await expectExactFit(frame);
    expect(await arrows()).toEqual(['hidden', 'visible']);
    await box.evaluate((element) => element.scrollTo(9999, 0));
    await expect.poll(arrows).toEqual(['visible', 'hidden']);

    await page.setViewportSize({ width: 740, height: 320 });
    await expect(box).toHaveCount(0);
    await expectExactFit(frame);
  });
}

test('punctuation never starts a line, and large text is not cut', async ({ page }) => {
  const { frame, show } = await openMarkupPage(page);
  const source = Array.from({ length: 30 }, (_, n) => `${'i'.repeat(n % 7)} $x_{${n}}$,`).join(' ');
  await show({ source }, 2);

  await expect(frame.locator('p')).toHaveCSS('font-size', '32px');
  await expectExactFit(frame);
  const heights = await frame
    .locator('.formula')
    .evaluateAll((formulas) => formulas.map((formula) => formula.getBoundingClientRect().height));
  expect(Math.max(...heights)).toBeLessThan(2 * 32);
});

test('a variation table fits, with each value under its x and at its height', async ({ page }) => {
  const { frame, show } = await openMarkupPage(page);
  await show({
    source: tex`\tkzTabInit{$x$/1, $f'(x)$/1, $f$/2}{$-\infty$, $-1$, $1$, $3$, $+\infty$}
\tkzTabLine{, +, z, -, d, -, z, +, }
\tkzTabVar{-/$-\infty$, +/$-2$, -D+/$-\infty$/$+\infty$, -/$6$, +/$+\infty$}`,
  });
  const centre = async (selector: string, index: number) => {
    const { x, y, width, height } = await frame.locator(selector).nth(index).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };

  await expect(frame.locator('.scrolls')).toHaveCount(0);
  await expectExactFit(frame);
  const [maximum, leftLimit, rightLimit] = await Promise.all(
    [1, 2, 3].map((index) => centre('.values .formula', index)),
  );
  const bar = await centre('.double-bar', 1);
  expect(maximum.x).toBeCloseTo((await centre('.points td .formula', 1)).x, 0);
  expect(bar.x).toBeCloseTo((await centre('.points td .formula', 2)).x, 0);
  expect([leftLimit.x < bar.x, bar.x < rightLimit.x]).toEqual([true, true]);
  expect(leftLimit.y - rightLimit.y).toBeGreaterThan(25);
});

test('questions open one at a time without being typeset again', async ({ page }) => {
  const { frame, show } = await openMarkupPage(page);
  const source = `Intro\n1) Un $x$\n2) Deux $$${SUM}$$`;
  await show({ source, visibleQuestions: 1 });
  const formula = await frame.locator('.katex').first().elementHandle();
  await expect(frame.getByText('Intro')).toBeVisible();
  await expect(frame.getByText('Deux')).toBeHidden();

  await show({ source, visibleQuestions: 2 });

  await expect(frame.getByText('Deux')).toBeVisible();
  expect(await formula.evaluate((element) => element.isConnected)).toBe(true);
  await expectExactFit(frame);
});

test('texts typeset ahead stay unseen, and only the one asked for shows', async ({ page }) => {
  const { frame, show, send } = await openMarkupPage(page);
  await send({ type: 'prepare', sources: ['Premier $x$', '1) Second $y$'] });
  await show({ source: 'Autre' });

  const reports = await show({ source: '1) Second $y$' });

  expect(reports.text).toMatchObject({ questions: ['1'], formulaCount: 1 });
  await expect(frame.locator('.blocks p')).toHaveText([/Second/]);
  await expectExactFit(frame);
});

test('a figure shows its caption until it arrives, then enlarges on a tap', async ({ page }) => {
  const { frame, show, send, last } = await openMarkupPage(page);
  await show({ source: '![Montage](figure:a)\nFin' });
  await send({ type: 'figures', figures: { a: 'offline' } });
  await expect(frame.getByText('Montage')).toBeVisible();
  await expect(frame.locator('.figure')).toHaveAttribute('data-notice', 'Hors ligne');

  await send({ type: 'figures', figures: { a: { dataUri: SAMPLE_FIGURE } } });
  await expect(frame.getByText('Montage')).toBeHidden();
  await expectExactFit(frame);
  await frame.getByRole('button', { name: 'Agrandir – Montage' }).click();

  await expect
    .poll(() => last('enlarge'))
    .toMatchObject({ uri: SAMPLE_FIGURE, caption: 'Montage' });
});

test('a picture that cannot load leaves its caption, and a link goes to the app', async ({
  page,
}) => {
  await page.route('https://127.0.0.1/**', (route) => route.abort());
  const { frame, show, last } = await openMarkupPage(page);
  await show({ source: '[cours](https://127.0.0.1/cours) ![Circuit](https://127.0.0.1/a.png)' });
  await expect(frame.locator('.figure')).toHaveAttribute('data-notice', 'Indisponible');

  await frame.getByRole('link').click();

  await expect.poll(() => last('link')?.url).toBe('https://127.0.0.1/cours');
  await expect(frame.getByText('Circuit')).toBeVisible();
});
