import { cribSource } from '@/core/editor/crib';
import {
  figureSnippet,
  FORMULAS,
  insertSnippet,
  selectionOfLine,
  type Snippet,
  VARIATION_TABLE,
} from '@/core/editor/snippets';
import { renderMarkup } from '@/core/markup/render';
import { crib as english } from '@/lib/i18n/en/editor-forms';
import { crib as french } from '@/lib/i18n/fr/editor-forms';

/** The selection is written between ‹ and ›, going in and coming out. */
function insert(marked: string, snippet: Snippet) {
  const at = { start: marked.indexOf('‹'), end: marked.indexOf('›') - 1 };
  const { text, selection } = insertSnippet(marked.replace(/[‹›]/g, ''), at, snippet);
  const { start, end } = selection;
  return `${text.slice(0, start)}‹${text.slice(start, end)}›${text.slice(end)}`;
}

test.each([
  ['Soit ‹›.', 'Soit $\\sqrt{‹x›}$.'],
  ['Soit ‹2›.', 'Soit $\\sqrt{‹2›}$.'],
  ['$1 + ‹›$', '$1 + \\sqrt{‹x›}$'],
  ['$$1 + ‹›$$', '$$1 + \\sqrt{‹x›}$$'],
  ['\\(1 + ‹›\\)', '\\(1 + \\sqrt{‹x›}\\)'],
  ['$$a \\\\[4pt] ‹›$$', '$$a \\\\[4pt] \\sqrt{‹x›}$$'],
  ['5 \\$ ‹›', '5 \\$ $\\sqrt{‹x›}$'],
  ['$a$‹›$b$', '$a$ $\\sqrt{‹x›}$ $b$'],
])('a formula in %s', (before, after) => expect(insert(before, FORMULAS.root)).toBe(after));

test('a figure gets a line of its own, with its caption ready to be typed over', () => {
  const figure = figureSnippet('abc', 'Figure');
  expect(insert('Un ‹mot› ici', figure)).toBe('Un mot ici\n![‹Figure›](figure:abc)\n');
  expect(insert('$$a‹›\nb$$\nFin', figure)).toBe('$$a\nb$$\n![‹Figure›](figure:abc)\nFin');
  expect(insert(insert('‹›', VARIATION_TABLE), figure)).toMatch(/tkzTabVar.*\n!\[‹Figure›/);
  expect(insert('Avant\n‹›\naprès', figure)).toBe('Avant\n![‹Figure›](figure:abc)\naprès');
});

test.each(Object.entries({ ...FORMULAS, VARIATION_TABLE }))(
  '%s draws as inserted',
  (_, snippet) => {
    const { problems, html } = renderMarkup(insertSnippet('', { start: 0, end: 0 }, snippet).text);
    expect(problems).toEqual([]);
    expect(html).toContain('katex');
  },
);

test.each([french, english])('the crib shows only notation that works', (words) => {
  const { problems, formulaCount } = renderMarkup(cribSource((topic) => words[topic]));
  expect(problems).toEqual([]);
  expect(formulaCount).toBeGreaterThan(5);
});

test('a problem’s line is selected whole', () => {
  expect(selectionOfLine('un\ndeux\ntrois', 1)).toEqual({ start: 0, end: 2 });
  expect(selectionOfLine('un\ndeux\ntrois', 2)).toEqual({ start: 3, end: 7 });
});
