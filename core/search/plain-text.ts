import MarkdownIt from 'markdown-it';

import { escapeHtml } from '@/core/markup/escape-html';
import type { Piece } from '@/core/markup/scan/piece';
import { scanSource } from '@/core/markup/scan/scan';
import { plainForms } from '@/core/markup/tex/pasted';
import { translateTex } from '@/core/markup/tex/translate';
import { parseTex } from '@/core/markup/tex/tree';
import { Typesetter } from '@/core/markup/tex/typeset';
import { plainBullets } from '@/core/markup/text/bullets';
import { renderProse } from '@/core/markup/text/prose';

import { plainFormulaOf } from './plain-formula';

const { unescapeAll } = new MarkdownIt().utils;

/** Writes formulas in Unicode. It also spares KaTeX, which is too slow to run on a whole grade. */
class PlainTypesetter extends Typesetter {
  override typeset(tex: string): string {
    return escapeHtml(plainFormulaOf(translateTex(this.macros.expand(parseTex(plainForms(tex))))));
  }
}

/** Not a variation table, a picture, or the source of something that could not be drawn. */
function isQuotable({ flow, html }: Piece): boolean {
  return flow !== 'block' && !/<img |<code class="problem"/.test(html);
}

/** A statement as one line of readable text: what the renderer shows, less the layout. */
export function plainTextOf(markup: string): string {
  const source = plainBullets(markup.replace(/\r\n?/g, '\n').normalize('NFC'));
  const scan = scanSource(source, new PlainTypesetter());
  const pieces = scan.pieces.map((piece) => (isQuotable(piece) ? piece : { ...piece, html: ' ' }));
  const text = renderProse({ ...scan, pieces })
    .html.replace(/<\/?(?:a|code|em|s|span|strong)\b[^>]*>/g, '')
    .replace(/<[^>]*>/g, ' ');
  return unescapeAll(text).replace(/\s+/g, ' ').trim();
}
