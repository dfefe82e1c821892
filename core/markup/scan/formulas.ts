import { NotationError } from '@/core/markup/notation-error';
import { findFormulaEnd } from './formula-end';
import { matchAt, refused, type Found, type Reader, type Tools } from './piece';

const CLOSERS: Record<string, string> = { $: '$', $$: '$$', '\\(': '\\)', '\\[': '\\]' };

/** A formula of up to this many signs reads better whole than broken over two lines. */
const UNBROKEN_SIGNS = 12;

const PUNCTUATION = /\)?(([.,]|[ \u00A0\u202F]?[;:?!])(?=\s|$))?/y;

type Formula = { tex: string; display: boolean; end: number; bracket?: string };

/** Punctuation and brackets join the formula, so that they never stand alone beside its box. */
export function foundFormula(source: string, formula: Formula, tools: Tools): Found {
  const { tex, display, end, bracket = '' } = formula;
  const punctuation = matchAt(PUNCTUATION, source, end)?.[0] ?? '';
  return {
    end: end + punctuation.length,
    draw: () => {
      const math = tools.typesetter.typeset(tex, display);
      const displayed = math.startsWith('<span class="katex-display');
      const isLong =
        tex.replace(/\\[a-zA-Z]+/g, 'x').replace(/[\s{}^_]/g, '').length > UNBROKEN_SIGNS;
      const kind = displayed ? ' displayed' : isLong ? ' breakable' : '';
      return {
        html: `<span class="formula${kind}">${bracket}${math}${punctuation.replace(' ', '\u00A0')}</span>`,
        flow: displayed ? 'line' : undefined,
        isFormula: true,
      };
    },
  };
}

export const readFormula: Reader = (source, at, tools) => {
  const [typed, bracket, opener] = matchAt(/(\()?(\$\$?|\\[()[\]])/y, source, at) ?? [];
  if (!typed || !opener) return undefined;
  const start = at + typed.length;
  const closer = CLOSERS[opener];
  if (!closer) {
    const message = `${opener} ferme une formule qui n’est pas ouverte : écris la formule entre deux $.`;
    return refused(start, new NotationError(message));
  }

  const end = findFormulaEnd(source, start, closer);
  if (end === undefined) {
    const price = opener === '$' ? ', ou écris \\$ pour le signe dollar' : '';
    const message = `La formule ouverte par ${opener} n’est jamais fermée : ajoute ${closer} à sa fin${price}.`;
    return refused(start, new NotationError(message));
  }
  const display = opener === '$$' || opener === '\\[';
  return foundFormula(
    source,
    { tex: source.slice(start, end), display, end: end + closer.length, bracket },
    tools,
  );
};
