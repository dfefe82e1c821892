import { CHEMISTRY } from './chemistry';
import { TexCursor } from './cursor';
import { readNumber } from './decimals';
import { DERIVATIVES } from './derivatives';
import { ENVIRONMENTS } from './environments';
import { faceBrackets } from './intervals';
import { LAYOUT } from './layout';
import { keepBracketsWhole } from './line-breaks';
import type { Notations } from './notation';
import { PASTED_ROOT } from './pasted';
import { QUANTITIES } from './quantities';
import { SCRIPTS } from './scripts';
import { isSet } from './sets';
import { checkLength, SIZE_LIMITS } from './size-limits';
import { SYSTEMS } from './systems';
import { joinTex, type TexNode } from './tree';
import { LETTER, MATH_SIGN, readLetters, readLinkWord, WORDS } from './words';

/** These yield mathematics, also when they are met among words. */
const MATH_NOTATIONS: Notations = {
  ...CHEMISTRY,
  ...DERIVATIVES,
  ...ENVIRONMENTS,
  ...PASTED_ROOT,
  ...QUANTITIES,
  ...SCRIPTS,
  ...SYSTEMS,
  '\\ensuremath': ({ command, cursor }) => math(cursor.argument(command)),
};

const ANY_MODE_NOTATIONS: Notations = {
  ...LAYOUT,
  ...WORDS,
  // To TeX this starts a comment, which would silently hide the rest of the line.
  '%': () => '\\%',
  '#': () => '\\#',
};

/** Rewrites a formula as French teachers type it into one that KaTeX draws the French way. */
export const translateTex = math;

function math(nodes: TexNode[]): string {
  const atoms = walk(nodes, mathGroup, (command, cursor) => {
    if (command === ' ') return readLinkWord(cursor);
    if (/^\d$/.test(command)) return readNumber(command, cursor);
    if (LETTER.test(command)) return readLetters(command, cursor);
    const notation = MATH_NOTATIONS[command] ?? ANY_MODE_NOTATIONS[command];
    return notation ? notation({ command, cursor, math, text }) : command;
  });
  const spaced = keepBracketsWhole(faceBrackets(atoms)).map(spacePercent);
  return checkLength(joinTex(spaced), SIZE_LIMITS.formula);
}

function text(nodes: TexNode[]): string {
  const atoms = walk(nodes, textGroup, (command, cursor) => {
    const call = { command, cursor, math, text };
    if (command === '$') return amongWords(math(cursor.until('$', '$')));
    if (command === '\\(') return amongWords(math(cursor.until('\\(', '\\)')));
    if (MATH_SIGN.test(command)) {
      if (command.length > 1 && cursor.peek() === ' ') cursor.next();
      return amongWords(command);
    }
    const formula = MATH_NOTATIONS[command]?.(call);
    return formula === undefined
      ? (ANY_MODE_NOTATIONS[command]?.(call) ?? command)
      : amongWords(formula);
  });
  return joinTex(atoms);
}

type WriteGroup = (...place: Parameters<typeof isSet>) => string;

const mathGroup: WriteGroup = (nodes, before, next) =>
  isSet(nodes, before, next) ? `{\\{${math(nodes)}\\}}` : `{${math(nodes)}}`;
const textGroup: WriteGroup = (nodes) => `{${text(nodes)}}`;

const amongWords = (formula: string) => `{$${formula}$}`;

const spacePercent = (atom: string, index: number, atoms: string[]) =>
  atom === '\\%' && /\d$/.test(atoms[index - 1] ?? '') ? '\\,\\%' : atom;

function walk(
  nodes: TexNode[],
  group: WriteGroup,
  token: (token: string, cursor: TexCursor) => string,
): string[] {
  const cursor = new TexCursor(nodes);
  const atoms: string[] = [];
  for (let node = cursor.next(); node !== undefined; node = cursor.next()) {
    const atom = typeof node === 'string' ? token(node, cursor) : group(node, atoms, cursor.peek());
    if (atom) atoms.push(atom);
  }
  return atoms;
}
