import katex from 'katex';
import { NotationError } from '@/core/markup/notation-error';
import { explainFailure, unknownCommand } from './explain';
import { Macros } from './macros';
import { plainForms } from './pasted';
import { SIZE_LIMITS } from './size-limits';
import { checkFormula } from './slips';
import { translateTex } from './translate';
import { parseTex, type TexNode } from './tree';

/** KaTeX commands that link, load, log, or define macros out of reach of our own limits. */
const REFUSED =
  /\\(href|url|includegraphics|html[A-Z][a-z]+|[gex]?def|(future)?let|(new|renew|provide)command|expandafter|(err)?message|show)(?![a-zA-Z])/;

/** A definition's lines often end with %, which keeps the line break from being a space. */
const EMPTY_COMMENT = /([^\\\d]|#\d)% *\n/g;

const DISPLAY_ONLY = /\\tag\b|\\begin\{(align|alignat|gather|equation|CD)\*?\}/;

/** KaTeX caps widths and heights, but not a shift or a negative space. */
const MAX_SIZE_EM = 20;
const OUTSIZED =
  /style="[^"]*(:-?([3-9]\d\d|\d{4,}|[\d.]+e\+\d+)|margin-\w+:-([2-9]\d|\d{3}))(\.\d+)?em/;

/** Typesets the formulas of one text, which share their macros with no other. */
export class Typesetter {
  readonly macros = new Macros();
  private readonly done = new Map<string, string>();
  private texLength = 0;
  private htmlLength = 0;

  /** Takes in a `\newcommand`. Throws a NotationError. */
  define(tex: string): void {
    this.read(tex.replace(EMPTY_COMMENT, '$1\n'));
  }

  /** Returns a formula's HTML. Throws a NotationError. */
  typeset(tex: string, display = false): string {
    if (this.texLength > SIZE_LIMITS.texPerText || this.htmlLength > SIZE_LIMITS.htmlPerText) {
      throw new NotationError(
        'Ce texte a trop de formules : raccourcis-le ou fais-en deux exercices.',
      );
    }
    const key = `${this.macros.generation} ${display} ${tex}`;
    const html = this.done.get(key) ?? this.draw(tex, display);
    this.done.set(key, html);
    this.htmlLength += html.length;
    return html;
  }

  private read(typed: string): TexNode[] {
    const tex = plainForms(typed);
    checkFormula(tex);
    return this.macros.expand(parseTex(tex));
  }

  private draw(typed: string, display: boolean): string {
    const tex = translateTex(this.read(typed));
    const refused = REFUSED.exec(tex)?.[0];
    if (refused) throw unknownCommand(refused);
    this.texLength += tex.length;

    const html = runKatex(tex, display || DISPLAY_ONLY.test(tex));
    if (OUTSIZED.test(html)) {
      throw new NotationError('La formule est trop grande pour un écran : réduis ses dimensions.');
    }
    return html;
  }
}

function runKatex(tex: string, displayMode: boolean): string {
  try {
    return katex.renderToString(tex, {
      displayMode,
      strict: 'ignore',
      maxSize: MAX_SIZE_EM,
      // KaTeX's own spaces and arrows are macros, so a long formula needs more than the default.
      maxExpand: 1_000 + 5 * tex.length,
    });
  } catch (failure) {
    throw explainFailure(failure instanceof katex.ParseError ? failure.rawMessage : '', tex);
  }
}
