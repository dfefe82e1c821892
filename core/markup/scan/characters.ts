import { escapeHtml } from '@/core/markup/escape-html';
import { NotationError } from '@/core/markup/notation-error';
import { matchAt, refused, type Piece, type Reader } from './piece';

const LITERALS: [typed: RegExp, draw: (typed: string) => Piece][] = [
  [/\\[$%*_#&|`.>+-]/y, (typed) => ({ html: escapeHtml(typed.slice(1)) })],
  [/\\[,;:]/y, () => ({ html: '\u202F' })],
  [/\\\\(\[[\d.,]+[a-z]{2}\])?/y, () => ({ html: '<br>', flow: 'line' })],
  // Only "> " before words starts a quotation: in "> 0" and "> x + 1" the sign must stay.
  [/>((?! +[\p{L}*_«$]|\n)|(?= +[a-z] ?([-+–−×/^²(\n]|$)))/uy, () => ({ html: '&gt;' })],
];

/** Control codes, and the private signs that a word processor's Symbol font leaves behind. */
const UNREADABLE = /((?![\n\t])[\p{Cc}\p{Co}\uFDD0\uFDD1\uFFFD])+/uy;

/** Single characters that Markdown would misread or lose. */
export const readCharacter: Reader = (source, at) => {
  for (const [pattern, draw] of LITERALS) {
    const typed = matchAt(pattern, source, at)?.[0];
    if (typed) return { end: at + typed.length, draw: () => draw(typed) };
  }
  const unreadable = matchAt(UNREADABLE, source, at)?.[0];
  if (!unreadable) return undefined;
  const message = 'Caractère illisible, sans doute collé depuis un autre logiciel : retape-le.';
  return refused(at + unreadable.length, new NotationError(message));
};
