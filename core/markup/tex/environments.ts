import { NotationError } from '@/core/markup/notation-error';
import { columnCount, fillColumns, readColumns } from './columns';
import type { Notation, Notations } from './notation';
import { readRows, writeRows } from './rows';

const MAX_ROWS = 100;

/** Environments that KaTeX lacks, and the nearest that it has. */
const NEAREST = new Map([
  ['eqnarray', 'darray'],
  ['flalign', 'aligned'],
  ['multline', 'gathered'],
  ['displaymath', 'gathered'],
  ['math', 'gathered'],
  ['split', 'aligned'],
]);

/** Those that are a formula even with no dollars around them. */
export const MATH_ENVIRONMENT =
  /^(equation|(fl)?align(at|ed|edat)?|gather(ed)?|multline|split|(display)?math|(eqn|d)?array|[dr]?cases|([pbBvV]|small)?matrix)\*?$/;

const environment: Notation = ({ command, cursor, math }) => {
  const typed = cursor.word(command);
  const name = NEAREST.get(typed.replace('*', '')) ?? typed;
  if (/^(array|aligned|gathered)$/.test(typed) && cursor.accept('[')) {
    const position = cursor.takeWhile(/^[tcb]$/);
    if (!cursor.accept(']')) cursor.putBack(['[', ...position]);
  }

  const spec = /^(d|sub)?array$/.test(typed)
    ? readColumns(cursor.argument(`\\begin{${typed}}`))
    : undefined;
  let header = spec ? `{${spec.known}}` : '';
  if (typed.startsWith('eqnarray')) header = '{rcl}';
  if (/^align(ed)?at/.test(typed)) header = `{${columnCount(cursor.word(command))}}`;

  const typedRows = readRows(cursor.until('\\begin', '\\end', `\\begin{${typed}}`));
  if (typedRows.length > MAX_ROWS) {
    throw new NotationError(`La formule a plus de ${MAX_ROWS} lignes : coupe-la en plusieurs.`);
  }
  const rows = typedRows.map((row) => ({
    ...row,
    cells: fillColumns(row.cells, spec?.columns ?? []).map((cell) => math(cell)),
  }));
  const closing = cursor.word('\\end');
  return `\\begin{${name}}${header}${writeRows(rows)}\\end{${closing === typed ? name : closing}}`;
};

export const ENVIRONMENTS: Notations = { '\\begin': environment };
