export type Label = {
  /** As typed, without any stars around it. */
  text: string;
  /** Missing for a sub-question alone, such as a). */
  number?: number;
  /** The « A. » of A.1., the « II- » of II-1). */
  prefix?: string;
  /** What follows the number, which tells one list from another. */
  style: string;
  /** Whether it names a part of its question, as 2) b) and 2.2. do. */
  hasPart: boolean;
};

const SENTENCE = String.raw`(?=\s+(?:\p{Lu}\p{Ll}|\p{Lu}[’']|À|[a-h]\)))`;
/** Also a formula's slot or words in lower case, but not the "x = 3" of "2- x = 3". */
const WORDS = String.raw`(?:${SENTENCE}|(?=\s+(?:\uFDD0|(?:\p{L}[\s’'])?\p{L}{2,}(?:[\s,:]|$))))`;
const GAP = String.raw`(?=[\s*]|$)`;
const LETTER = String.raw`(?:\(?(?:[a-z]|[ivx]{2,4})\)${GAP}|[a-h]\)|[a-h]\.${GAP}|[a-h][-/]${WORDS})`;
const SUB_NUMBER = String.raw`(?:[.-]\d{1,2}){1,2}(?:\)|[.-]${GAP}|${SENTENCE}|(?= +\uFDD0))`;
const SUB_LETTER = String.raw`[a-h](?:\)|\.${SENTENCE})|\.[a-h]${SENTENCE}`;
/** « 1-Calculer », but not « 2-Méthylpropane ». */
const GLUED_WORD = String.raw`(?=\p{Lu}[\p{Ll}’']+(?:\s|$))(?!\S*(?:yl|oro|omo))`;
const STYLE = String.raw` ?[°º]? ?\)|[°º]?\.(?:${GAP}|(?=[a-h][.)]|\p{Lu}\p{Ll}))|[°º][-/]|[-–/]${WORDS}|[-/](?:(?= ?${LETTER})|${GLUED_WORD})|(?:[°º]| [-–])${SENTENCE}`;
const PREFIX = String.raw`(?:[A-E]|I{1,3}|IV|V)(?:[-./]|[-./)] (?=\d°?\)))`;

const NUMBERED = new RegExp(
  String.raw`^(${PREFIX})?(\d{1,2})(?:(${SUB_NUMBER}|${SUB_LETTER})|(${STYLE})(\s*${LETTER})?)`,
  'u',
);
const SPELT_OUT = new RegExp(
  String.raw`^()(?:Question\s|Q(?=\d+(?:[.)]|(?:\s?[-:])?${SENTENCE})))(\d{1,2})\b()(\s?[-.:)]|(?=\*|$)|${SENTENCE})`,
  'u',
);
const LETTERED = new RegExp(`^(?!\\([d-z]\\))${LETTER}`, 'u');

/** Reads the 1), 1., 1°), 1.2., 1-, A.1., Q1., a) or 2) a) that starts a line, in bold or not. */
export function readLabel(line: string): Label | undefined {
  const bare = line.replace(/^\*\*/, '');
  const [text, prefix, number, subNumber, style = '.', letter] =
    NUMBERED.exec(bare) ?? SPELT_OUT.exec(bare) ?? [];
  if (text)
    return { text, prefix, number: Number(number), style, hasPart: Boolean(subNumber || letter) };
  const lettered = LETTERED.exec(bare)?.[0];
  return lettered ? { text: lettered, style: '', hasPart: true } : undefined;
}

/** « B/ » or « Exercice 2 », which is a title only if the numbering starts again under it. */
export const mayBeTitle = (line: string) =>
  /^([A-E] ?[-./)](\s|$)|(Exercice|EXERCICE) \d)/.test(line);

/** « Partie B », « Deuxième partie » or « II. », under which the numbering may start again. */
export const isPartTitle = (line: string) =>
  /^[*_]{0,2}((Partie|PARTIE)\s+([A-H]|[IV]+|\d)(?![\p{L}’'])|\p{L}+(ère|ème) partie\s*([-–—:.*]|$)|(I{1,3}|IV|V)\s?[-–.)/]\s)/u.test(
    line,
  );
