import { columnCount } from './columns';
import { TexCursor } from './cursor';
import { readGap } from './layout';
import { splitAt, type TexNode } from './tree';

type Row<Cell> = {
  cells: Cell[];
  /** The gap and the rules above the row. */
  above?: string;
};

/** Keeps a full-size fraction from touching the rows and rules around it. */
const FRACTION_STRUT = '\\rule[-0.95em]{0pt}{2.55em}';

export function readRows(body: TexNode[]): Row<TexNode[]>[] {
  return splitAt(body, '\\\\').map((nodes, index) => {
    const cursor = new TexCursor(nodes);
    let above = index > 0 ? readGap(cursor) : '';
    for (;;) {
      if (cursor.accept('\\cline')) cursor.argument('\\cline');
      else if (!cursor.accept('\\hline')) break;
      above += '\\hline ';
    }
    return { above, cells: splitAt(cursor.rest(), '&').flatMap(spreadColumns) };
  });
}

/** KaTeX merges no cells, so a `\multicolumn` stands in the middle one of those that it covers. */
function spreadColumns(cell: TexNode[]): TexNode[][] {
  const command = '\\multicolumn';
  const cursor = new TexCursor(cell);
  if (!cursor.accept(command)) return [cell];
  const length = columnCount(cursor.word(command));
  cursor.argument(command);
  const content = cursor.rest();
  return Array.from({ length }, (_, index) =>
    index === Math.floor((length - 1) / 2) ? content : [],
  );
}

export function writeRows(rows: Row<string>[]): string {
  return rows
    .map(({ above = '', cells }) => {
      const row = cells.join('&');
      // The space keeps a row that starts with a bracket from being read as a gap.
      return `${above} ${row}${row.includes('\\dfrac') ? FRACTION_STRUT : ''}`;
    })
    .join('\\\\');
}
