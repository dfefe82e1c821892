import { LIMITS } from '@/core/limits';
import { scanSource, sourceInPlace } from '@/core/markup/scan/scan';
import { plainBullets } from './text/bullets';
import { renderProse } from '@/core/markup/text/prose';
import type { MarkupReport } from './protocol';

type RenderedMarkup = MarkupReport & { html: string };

/**
 * Turns Markdown with LaTeX into HTML. What cannot be drawn is listed as a problem, and its source
 * shows in place. Formulas are taken out first, so Markdown never reaches inside one.
 */
export function renderMarkup(source: string): RenderedMarkup {
  const text = source.replace(/^\uFEFF/, '').replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
  if (text.length > LIMITS.markupLength) return refuseLongText(text);

  const scan = scanSource(plainBullets(text.normalize('NFC')));
  const prose = renderProse(scan);
  return {
    html: prose.html,
    problems: [...scan.problems, ...prose.problems].sort((a, b) => a.line - b.line),
    questions: prose.questions,
    figureIds: [...new Set(scan.pieces.flatMap((piece) => piece.figureId ?? []))],
    formulaCount: scan.pieces.filter((piece) => piece.isFormula).length,
  };
}

function refuseLongText(text: string): RenderedMarkup {
  const allowed = text.slice(0, LIMITS.markupLength);
  const limit = String(LIMITS.markupLength).replace(/\B(?=\d{3}$)/, ' ');
  const message = `Le texte dépasse ${limit} caractères : raccourcis-le ou fais-en deux exercices.`;
  return {
    html: `<p>${sourceInPlace(`${allowed}…`)}</p>`,
    problems: [{ line: allowed.split('\n').length, message }],
    questions: [],
    figureIds: [],
    formulaCount: 0,
  };
}
