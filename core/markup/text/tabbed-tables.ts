import type { MarkdownIt, StateBlock } from 'markdown-it';
import { isItem } from './bullets';
import { isPartTitle, readLabel } from './label-forms';
import { INTERRUPTS, lineAt } from './plugin';

const cellsAt = (state: StateBlock, line: number) =>
  state.src
    .slice(state.bMarks[line], state.eMarks[line])
    .split('\t')
    .map((cell) => cell.trim());

/** A word processor also puts a tab after a question's number and after a bullet. */
function isRow(state: StateBlock, line: number): boolean {
  const text = lineAt(state, line);
  const hasCells = cellsAt(state, line).slice(0, -1).some(Boolean);
  return hasCells && !isItem(text) && !readLabel(text) && !isPartTitle(text);
}

function pushRow(state: StateBlock, cells: string[], columns: number): void {
  state.push('tr_open', 'tr', 1);
  for (const content of cells) {
    state.push('td_open', 'td', 1);
    Object.assign(state.push('inline', '', 0), { content, children: [] });
    state.push('td_close', 'td', -1);
  }
  if (cells.length < columns) {
    state.push('td_open', 'td', 1).attrSet('colspan', String(columns - cells.length));
    state.push('td_close', 'td', -1);
  }
  state.push('tr_close', 'tr', -1);
}

function table(state: StateBlock, start: number, end: number, silent: boolean): boolean {
  const hasTwoRows = start + 1 < end && isRow(state, start) && isRow(state, start + 1);
  if (!hasTwoRows || !lineAt(state, start).includes('\t')) return false;
  if (silent) return true;

  const rows: string[][] = [];
  for (state.line = start; state.line < end && isRow(state, state.line); state.line += 1) {
    rows.push(cellsAt(state, state.line));
  }
  const filled = new Set(rows.flatMap((row) => row.flatMap((cell, at) => (cell ? at : []))));
  state.push('table_open', 'table', 1);
  for (const row of rows) {
    const cells = row.filter((_, at) => filled.has(at));
    pushRow(state, cells, filled.size);
  }
  state.push('table_close', 'table', -1);
  return true;
}

/** A table pasted from a word processor or a spreadsheet, which has a tab between its cells. */
export function tabbedTables(markdown: MarkdownIt): void {
  markdown.block.ruler.before('paragraph', 'tabbed_table', table, INTERRUPTS);
}
