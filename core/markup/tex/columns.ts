import { NotationError } from '@/core/markup/notation-error';
import { TexCursor } from './cursor';
import { writeTex, type TexNode } from './tree';

const MAX_COLUMNS = 40;
/** Every row repeats what the columns hold, so that is kept short. */
const MAX_SPEC_LENGTH = 1_000;

const ALIGNMENTS: Record<string, string> = { l: 'l', c: 'c', r: 'r', X: 'c', S: 'c', C: 'c' };

type Column = {
  /** Set for `!{=}` and `@{=}`, whose sign becomes a column of its own. */
  fixed?: TexNode[];
  before?: TexNode[];
  after?: TexNode[];
};

const tooWide = () =>
  new NotationError(`Un tableau a de 1 à ${MAX_COLUMNS} colonnes : corrige leur nombre.`);

export function columnCount(typed: string): number {
  if (!/^[1-9]\d*$/.test(typed) || Number(typed) > MAX_COLUMNS) throw tooWide();
  return Number(typed);
}

/** Writes out each `*{3}{c}`. */
function unroll(spec: TexNode[]): TexNode[] {
  const cursor = new TexCursor(spec);
  const unrolled: TexNode[] = [];
  let length = 0;
  for (let node = cursor.next(); node !== undefined; node = cursor.next()) {
    const times = node === '*' ? columnCount(cursor.word('*')) : 1;
    const repeated = node === '*' ? unroll(cursor.argument('*')) : [node];
    length += times * writeTex(repeated).length;
    if (length > MAX_SPEC_LENGTH) throw tooWide();
    for (let done = 0; done < times; done += 1) unrolled.push(...repeated);
  }
  return unrolled;
}

/** Reduces an array's columns to the l, c, r and rules that KaTeX knows. */
export function readColumns(spec: TexNode[]): { known: string; columns: Column[] } {
  const cursor = new TexCursor(unroll(spec));
  const content = (name: string) => cursor.argument(name).filter((node) => node !== '$');
  const columns: Column[] = [];
  let known = '';
  let before: TexNode[] = [];

  for (let node = cursor.next(); node !== undefined; node = cursor.next()) {
    const name = writeTex([node]);
    if (/^[|: ]$/.test(name)) {
      known += name.trim();
    } else if (name === '>') {
      before = content(name);
    } else if (name === '<') {
      Object.assign(columns[columns.length - 1] ?? {}, { after: content(name) });
    } else if (name === '@' || name === '!') {
      const fixed = content(name);
      if (/^(\\[,;:! ]|\\q?quad|\\hspace\*?\{[^}]*\}|\{\}|[ ~])*$/.test(writeTex(fixed))) continue;
      columns.push({ fixed });
      known += 'c';
    } else if (ALIGNMENTS[name] || /^[pmb]$/.test(name)) {
      if (!ALIGNMENTS[name]) cursor.argument(name);
      columns.push({ before });
      known += ALIGNMENTS[name] ?? 'l';
      before = [];
    } else {
      throw new NotationError(
        `Colonne « ${name} » inconnue : écris l, c ou r, comme \\begin{array}{lcr}.`,
      );
    }
  }
  if (columns.length > MAX_COLUMNS) throw tooWide();
  return { known, columns };
}

/** Adds to a row's cells what its columns hold. */
export function fillColumns(cells: TexNode[][], columns: Column[]): TexNode[][] {
  if (cells.length === 1 && cells.flat().every((node) => node === ' ')) return cells;
  const left = [...cells];
  const filled: TexNode[][] = [];
  for (const { fixed, before = [], after = [] } of columns) {
    const cell = fixed ?? left.shift();
    if (!cell) break;
    filled.push([...before, ...cell, ...after]);
  }
  return [...filled, ...left];
}
