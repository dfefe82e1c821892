import type { TexNode } from './tree';

const TAKES_SET = /^(\\(in|notin|cup|cap|subset|(small)?setminus|backslash)|[∈∉∪∩⊂∖])$/;
const NUMBER_SET = /^\{(\\mathbb\{[A-Z]\}|[NZQRC])\}$|^[ℕℤℚℝℂ]$/;
/** A number, a constant or a pair. */
const ELEMENT =
  /^-?(\d+(,\d+)?|\\[dt]?frac\{\}\{\}|\\(sqrt|ln) ?(\{\}|\d+|\(\d+\))|e(\^(\d|\{\}))?|\([^()]*;[^()]*\))$/;
const HAS_OWN_BRACKETS = /[[\]]|\\([{}]|left|begin|color|[a-z]*brac[ek])/;

/**
 * Whether braces were typed to be seen, as in `S = {1 ; 2}` and `\R - {0}`, where LaTeX hides
 * them. `before` holds the atoms already read, and `next` is the node after the braces.
 */
export function isSet(nodes: TexNode[], before: string[], next: TexNode | undefined): boolean {
  const [sign = '', left = ''] = before.slice(-2).reverse();
  const wantsSet = TAKES_SET.test(sign) || (/^(-|\\ )$/.test(sign) && NUMBER_SET.test(left));
  if ((!wantsSet && sign !== '=') || next === '^' || next === '_') return false;

  const outline = nodes.map((node) => (typeof node === 'string' ? node : '{}')).join('');
  if (HAS_OWN_BRACKETS.test(outline)) return false;
  const isList = /[;,]/.test(outline.replace(/\([^()]*\)|\d+,\d+/g, ''));
  return isList || ((wantsSet || left === 'S') && ELEMENT.test(outline.trim()));
}
