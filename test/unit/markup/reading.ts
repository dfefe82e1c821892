import katex from 'katex';

import { renderMarkup } from '@/core/markup/render';

export const tex = String.raw;

/** The HTML of a text that must have no problem. */
export function clean(source: string) {
  const { html, problems } = renderMarkup(source);
  expect(problems).toEqual([]);
  return html;
}

const withoutMathMl = (html: string) => html.replace(/<math[^]*?<\/math>/g, '');

/** The characters on the screen. */
export const visibleText = (html: string) =>
  withoutMathMl(html)
    .replace(/<[^>]*>|\u200B/g, '')
    .replace(/&(lt|gt|quot|amp);/g, (_, name) => ({ lt: '<', gt: '>', quot: '"', amp: '&' })[name])
    .replace(/\s+/g, ' ')
    .trim();

/** Expects a text to draw exactly what plain KaTeX draws for `reference`, gaps included. */
export function expectDrawnAs(source: string, reference: string, displayMode = false) {
  const expected = katex.renderToString(reference, { displayMode, strict: 'ignore' });
  expect(withoutMathMl(clean(source))).toContain(withoutMathMl(expected));
}

export const count = (html: string, part: string) => html.split(part).length - 1;
