import { readFileSync, statSync } from 'node:fs';

import type { Passage, SourceFile } from '@/scripts/content/problems';

/** Far more than three texts at their limit, so that a stray dump is refused unread. */
const MAX_FILE_BYTES = 1_000_000;

/** The file's lines, the same whichever system saved it. */
export function readLines(file: SourceFile): string[] | undefined {
  if (statSync(file.path).size > MAX_FILE_BYTES) {
    file.report(1, `Ce fichier dépasse ${MAX_FILE_BYTES / 1e6} Mo.`);
    return undefined;
  }
  const text = new TextDecoder().decode(readFileSync(file.path));
  const lines = text.normalize('NFC').split(/\r\n?|\n/);
  const garbled = lines.findIndex((line) => line.includes('\uFFFD') || line.includes('\0'));
  if (garbled < 0) return lines;
  file.report(
    garbled + 1,
    'Caractère illisible : si le fichier n’est pas en UTF-8, enregistre-le en UTF-8, sinon retape la ligne.',
  );
  return undefined;
}

/** The lines from index `start` up to `end`, less the blank ones around them. */
export function passageOf(file: SourceFile, lines: string[], start: number, end?: number): Passage {
  const taken = lines.slice(start, end);
  const firstFilled = taken.findIndex((line) => line.trim());
  const blank = Math.max(0, firstFilled);
  return {
    file: file.path,
    line: start + blank + 1,
    text: taken.slice(blank).join('\n').trimEnd(),
  };
}
