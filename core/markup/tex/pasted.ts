import { NotationError } from '@/core/markup/notation-error';
import type { Notations } from './notation';

const PLAIN_FORMS: [pasted: RegExp, plain: string][] = [
  [/[\u00AD\u200B-\u200F\u2060-\u2064\uFEFF]/g, ''],
  [/[’‘′´]/g, "'"],
  [/″/g, "''"],
  [/[‐‑‒–—−]/g, '-'],
  [/∶/g, ':'],
  [/[º˚]/g, '°'],
  [/℃/g, '°C'],
  [/[µμ]/g, '\\mu '],
  [/[∆Δ]/g, '\\Delta '],
  [/Ω/g, '\\Omega '],
  [/π/g, '\\pi '],
  [/×/g, '\\times '],
  [/[·⋅∙•]/g, '\\cdot '],
  [/≤/g, '\\leq '],
  [/≥/g, '\\geq '],
  [/∞/g, '\\infty '],
  [/(\d+)⁄(\d+)/g, '\\frac{$1}{$2}'],
  [/([a-zA-Z])\u20D7/g, '\\vec{$1}'],
];

/** Rewrites what a word processor puts in a formula as what one types in LaTeX. */
export function plainForms(tex: string): string {
  if (/^[\n -~]*$/.test(tex)) return tex;
  const unfolded = tex
    .replace(/[⁰¹²³⁴-⁾ⁿⁱˣʸᵃᵇᵉᵏᵐᵖʳᵗ]+/g, (run) => `^{${run.normalize('NFKC')}}`)
    .replace(/[₀-₎ₐ-ₜᵢ-ᵥⱼ]+/g, (run) => `_{${run.normalize('NFKC')}}`)
    .replace(
      /[¼-¾⅐-⅞ℎ\u{1D434}-\u{1D467}\u{1D6E2}-\u{1D71B}]/gu,
      (sign) => `{${sign.normalize('NFKC')}}`,
    );
  return PLAIN_FORMS.reduce((text, [pasted, plain]) => text.replace(pasted, plain), unfolded);
}

const NOT_A_WHOLE_TERM = /^([-+[|]|\\(left|[dt]?frac|ln|log|exp|sin|cos|tan))$/;

export const PASTED_ROOT: Notations = {
  '√': ({ cursor, math }) => {
    cursor.takeWhile(/^ $/);
    const digits = cursor.takeWhile(/^[\d,]$/);
    if (digits[digits.length - 1] === ',') cursor.putBack(digits.splice(-1));
    if (digits.length > 0) return `\\sqrt{${math(digits)}}`;
    if (cursor.accept('(')) return `\\sqrt{${math(cursor.until('(', ')'))}}`;
    const next = cursor.peek();
    if (typeof next === 'string' && NOT_A_WHOLE_TERM.test(next)) {
      throw new NotationError('On ne sait pas où s’arrête la racine √ : écris \\sqrt{…}.', '√');
    }
    return `\\sqrt{${math(cursor.argument('\\sqrt'))}}`;
  },
};
