import { NotationError } from '@/core/markup/notation-error';
import { findFormulaEnd } from './formula-end';
import { matchAt, refused, type Found, type Reader, type Tools } from './piece';

const CLOSERS: Record<string, string> = { $: '$', $$: '$$', '\\(': '\\)', '\\[': '\\]' };

/** A formula of up to this many signs reads better whole than broken over two lines. */
const UNBROKEN_SIGNS = 12;

type Formula = { tex: string; display: boolean; end: number };

/** The punctuation that follows joins the formula, so that it never starts a line alone. */
export function foundFormula(source: string, { tex, display, end }: Formula, tools: Tools): Found {
  const punctuation = matchAt(/([.,]|[ \u00A0\u202F]?[;:?!])(?=\s|$)/y, source, end)?.[0] ?? '';
  return {
    end: end + punctuation.length,
    draw: () => {
      const math = tools.typesetter.typeset(tex, display);
      const displayed = math.startsWith('<span class="katex-display');
      const isLong =
        tex.replace(/\\[a-zA-Z]+/g, 'x').replace(/[\s{}^_]/g, '').length > UNBROKEN_SIGNS;
      const kind = displayed ? ' displayed' : isLong ? ' breakable' : '';
      return {
        html: `<span class="formula${kind}">${math}${punctuation.replace(' ', '\u00A0')}</span>`,
        flow: displayed ? 'line' : undefined,
        isFormula: true,
      };
    },
  };
}

export const readFormula: Reader = (source, at, tools) => {
  const opener = matchAt(/\$\$?|\\[()[\]]/y, source, at)?.[0];
  if (!opener) return undefined;
  const start = at + opener.length;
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
    { tex: source.slice(start, end), display, end: end + closer.length },
    tools,
  );
};
