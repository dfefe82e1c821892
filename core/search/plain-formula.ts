import katex from 'katex';

import { TexCursor } from '@/core/markup/tex/cursor';
import { named } from '@/core/markup/tex/notation';
import { parseTex, type TexNode } from '@/core/markup/tex/tree';

import { plainChemistryOf } from './plain-chemistry';
import { asOperand, subscriptOf, superscriptOf } from './plain-scripts';

type Reading = (argument: () => string, cursor: TexCursor) => string;

/** For arguments that are sizes, colours or names, and are not shown. */
function skip(cursor: TexCursor, count: number): string {
  for (let skipped = 0; skipped < count; skipped += 1) cursor.argument('');
  return ' ';
}

/** The commands that arrange their arguments. Any other stands for a sign, or for nothing. */
const READINGS: Record<string, Reading> = {
  '^': (argument) => superscriptOf(argument()),
  _: (argument) => subscriptOf(argument()),
  ...named<Reading>(
    'frac dfrac tfrac cfrac',
    (argument) => ` ${asOperand(argument())}/${asOperand(argument())} `,
  ),
  ...named<Reading>('binom dbinom tbinom', (argument) => `C(${argument()} ; ${argument()})`),
  '\\sqrt': (argument, cursor) =>
    `${superscriptOf(read(cursor.option() ?? []))}√${asOperand(argument())}`,
  ...named<Reading>('bar overline', (argument) => argument().replace(/\p{L}/gu, '$&\u0305')),
  '\\mathbb': (argument) => argument().replace(/[CNQRZ]/g, (set) => SETS[set] ?? set),
  '\\operatorname': (argument) => ` ${argument()} `,
  '\\not': (argument) => `${argument()}\u0338`.normalize('NFC'),
  '\\ce': (_, cursor) => read(parseTex(plainChemistryOf(cursor.word('\\ce'))), AMONG_WORDS),
  ...named<Reading>(
    'text textrm textbf textit textsf texttt textup textnormal emph pu',
    (_, cursor) => read(cursor.argument('\\text'), AMONG_WORDS),
  ),
  '\\begin': (argument, cursor) => skip(cursor, /array|align(ed)?at/.test(argument()) ? 1 : 0),
  '\\\\': () => '\n',
  ...named<Reading>('left right', (_, cursor) => (cursor.accept('.') ? ' ' : '')),
  ...named<Reading>(
    'end color textcolor colorbox hspace phantom hphantom vphantom tag',
    (_, cursor) => skip(cursor, 1),
  ),
  ...named<Reading>('rule fcolorbox', (_, cursor) => skip(cursor, 2)),
};

export function isCommandName(word: string): boolean {
  return `\\${word}` in READINGS;
}

const SETS: Record<string, string> = { C: 'ℂ', N: 'ℕ', Q: 'ℚ', R: 'ℝ', Z: 'ℤ' };
const AMONG_WORDS: Record<string, string> = { '~': ' ', $: '' };
const IN_MATHEMATICS: Record<string, string> = { '~': ' ', '&': ' ', ' ': '', '-': '−', "'": '′' };

const LENGTH_OPTION = /\[-?[\d.]+(?:e[mx]|[cm]m|pt)\]/g;

/** KaTeX's signs that are escaped, or that have a twin in every font. */
const COMMONER_SIGNS: Record<string, string> = {
  '&lt;': '<',
  '&gt;': '>',
  '&amp;': '&',
  '⋅': '·',
  '∣': '|',
  '⩽': '≤',
  '⩾': '≥',
  '⟶': '→',
};

const signs = new Map<string, string>();

/** KaTeX knows every sign, and is asked once for each: `\leq` is ≤, `\ln` is ln, `\vec` is nothing. */
function signOf(command: string): string {
  let sign = signs.get(command);
  if (sign === undefined) {
    const options = { output: 'mathml', throwOnError: false, strict: 'ignore' } as const;
    const [, drawn = ''] =
      /<semantics>(.*)<annotation/.exec(katex.renderToString(command, options)) ?? [];
    sign = drawn
      .replace(/<mspace[^>]*>/g, ' ')
      .replace(/<[^>]*>|\\\w*|\p{Cf}/gu, '')
      .replace(/^[a-z]{2,}$/, ' $& ');
    sign = COMMONER_SIGNS[sign] ?? sign;
    signs.set(command, sign);
  }
  return sign;
}

function read(nodes: TexNode[], characters = IN_MATHEMATICS): string {
  const cursor = new TexCursor(nodes);
  const argument = () => read(cursor.argument(''), characters).trim();
  let text = '';
  for (let node = cursor.next(); node !== undefined; node = cursor.next()) {
    if (typeof node !== 'string') text += read(node, characters);
    else if (node in READINGS) text += READINGS[node]?.(argument, cursor);
    else text += node.startsWith('\\') ? signOf(node) : (characters[node] ?? node);
  }
  return text;
}

/** Writes TeX that KaTeX knows on one line: `\frac{x^2}{2}\leq\ln x` is x²/2 ≤ ln x. */
export function plainFormulaOf(tex: string): string {
  return read(parseTex(tex.replace(LENGTH_OPTION, '')))
    .replace(/\n(?!\s*(?:[=→⇌+]|$))/g, ';')
    .replace(/[=<>≤≥≠≈∈∉⊂∪∩×→↦⇒⇔⟹⟺;]/g, ' $& ')
    .replace(/(?<=[\p{L}\p{N}\p{M})′°!]) *([+−]) */gu, ' $1 ')
    .replace(/,(?=\p{L})/gu, ', ')
    .replace(/\s+/g, ' ')
    .replace(/(?<=\() | (?=[),\p{No}])|(?<=\b(?:ln|log|exp|lim|sin|cos|tan)) (?=\()/gu, '')
    .trim();
}
