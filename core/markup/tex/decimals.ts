import type { TexCursor } from './cursor';

/**
 * Reads the number that starts with `first`. A comma between digits is decimal and takes no gap,
 * unless there are several, as in {1,2,3}. A space before three digits separates thousands, and
 * a `\unit` stands a thin space away.
 */
export function readNumber(first: string, cursor: TexCursor): string {
  const run = first + cursor.takeWhile(/^[\d,]$/).join('');
  const digits = /^\d+(,\d+)*/.exec(run)?.[0] ?? first;
  cursor.putBack([...run.slice(digits.length)]);
  const number = digits.split(',').length === 2 ? digits.replace(',', '{,}') : digits;

  const space = cursor.takeWhile(/^ $/);
  const following = cursor.takeWhile(/^\d$/);
  const hasUnit =
    following.length === 0 && (cursor.peek() === '\\unit' || cursor.peek() === '\\si');
  cursor.putBack([...space, ...following]);
  return following.length === 3 || hasUnit ? `${number}\\,` : number;
}
