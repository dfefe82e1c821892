import { escapeHtml } from '@/core/markup/escape-html';
import { NotationError } from '@/core/markup/notation-error';
import type { MarkupProblem } from '@/core/markup/protocol';
import { Typesetter } from '@/core/markup/tex/typeset';
import { readCharacter } from './characters';
import { readCode } from './code';
import { readCommand } from './commands';
import { readEnvironment } from './environments';
import { readFormula } from './formulas';
import { readLink } from './links';
import { readPicture } from './pictures';
import { matchAt, type Found, type Piece, type Tools } from './piece';
import { fillSlots, slotFor } from './slots';
import { readTexProse } from './tex-prose';
import { readVariationTable } from './variation-tables';

export type Scan = {
  /** The source with a slot in the place of each piece. */
  text: string;
  pieces: Piece[];
  /** For each line of `text`, its line in the source. */
  sourceLines: number[];
  problems: MarkupProblem[];
};

const READERS = [
  readCode,
  readFormula,
  readVariationTable,
  readEnvironment,
  readTexProse,
  readCommand,
  readPicture,
  readLink,
  readCharacter,
];

/** A line end, or a character that a piece may start with. */
const LANDMARK = /\((?=\$)|[\\$`![>~%\p{Cc}\p{Co}\uFDD0\uFDD1\uFFFD]/gu;

export const sourceInPlace = (source: string) =>
  `<code class="problem">${escapeHtml(source)}</code>`;

/** Takes formulas, tables, pictures and code out of a text, in one pass from left to right. */
export function scanSource(source: string, typesetter = new Typesetter()): Scan {
  const tools: Tools = { typesetter, phrase: (words) => drawPhrase(words, typesetter) };
  const scan: Scan = { text: '', pieces: [], sourceLines: [1], problems: [] };
  let line = 1;
  let copied = 0;
  let next = 0;

  for (let mark; (mark = matchAt(LANDMARK, source, next));) {
    const found = findPiece(source, mark.index, tools);
    next = found?.end ?? mark.index + mark[0].length;
    if (mark[0] === '\n') scan.sourceLines.push((line += 1));
    if (!found) continue;

    const typed = source.slice(mark.index, found.end);
    const piece = drawPiece(found, typed, line, scan.problems);
    const slot = slotFor(scan.pieces.push(piece) - 1);
    scan.text += source.slice(copied, mark.index) + (piece.flow === 'block' ? `\n${slot}\n` : slot);
    if (piece.flow === 'block') scan.sourceLines.push(line, line + countBreaks(typed));
    line += countBreaks(typed);
    copied = found.end;
  }
  scan.text += source.slice(copied);
  return scan;
}

const countBreaks = (text: string) => text.split('\n').length - 1;

function findPiece(source: string, at: number, tools: Tools): Found | undefined {
  for (const read of READERS) {
    const found = read(source, at, tools);
    if (found) return found;
  }
  return undefined;
}

function drawPiece(found: Found, typed: string, line: number, problems: MarkupProblem[]): Piece {
  try {
    return found.draw();
  } catch (failure) {
    const { message, culprit } =
      failure instanceof NotationError
        ? failure
        : new NotationError('Ce passage est trop complexe : simplifie-le.');
    const before = typed.slice(0, Math.max(0, typed.indexOf(culprit)));
    problems.push({ line: line + countBreaks(before), message });
    return { html: sourceInPlace(typed) };
  }
}

function drawPhrase(words: string, typesetter: Typesetter): string {
  const { text, pieces, problems } = scanSource(words, typesetter);
  if (problems[0]) throw new NotationError(problems[0].message, words);
  return fillSlots(escapeHtml(text), pieces);
}
