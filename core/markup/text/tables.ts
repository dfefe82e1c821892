import type { MarkdownIt, StateBlock, StateCore } from 'markdown-it';
import { lineAt, proseEnv } from './plugin';

const cellsOf = (row: string) => row.replace(/^[\s>]*\||\|\s*$/g, '').split('|');

/** Its opening, its text and its closing. */
const TOKENS_PER_CELL = 3;

/** Markdown would take the sentence under a table for one more row. */
function endsTable(state: StateBlock, line: number, _end: number, silent: boolean): boolean {
  return silent && state.parentType === 'table' && !lineAt(state, line).includes('|');
}

/** Markdown drops the cells that a row has too many, and shows a malformed table as text. */
function checkTables({ tokens, src, env }: StateCore): void {
  const { scan, problems } = proseEnv(env);
  const lines = src.split('\n');
  let columns = 0;

  tokens.forEach(({ type, map, content }, index) => {
    if (!map) return;
    const row = lines[map[0]] ?? '';
    const report = (message: string) =>
      problems.push({ line: scan.sourceLines[map[0]] ?? 1, message });

    if (type === 'table_open') columns = cellsOf(row).length;
    if (type === 'inline' && /^ *\| .*\| *\n *\|[ :-].*\| *$/m.test(content)) {
      report(
        'Tableau mal formé : sous sa première ligne, écris |---|---| avec un --- par colonne.',
      );
    }
    const lastCell =
      type === 'tr_open' &&
      cellsOf(row).length > columns &&
      tokens[index + TOKENS_PER_CELL * columns - 1];
    if (lastCell) {
      lastCell.content = cellsOf(row)
        .slice(columns - 1)
        .join('|')
        .trim();
      report(
        `Cette ligne a ${cellsOf(row).length} cases pour ${columns} colonnes : supprime un | ou ajoute une colonne.`,
      );
    }
  });
}

export function tables(markdown: MarkdownIt): void {
  markdown.block.ruler.before('paragraph', 'table_end', endsTable, { alt: ['blockquote'] });
  markdown.core.ruler.after('block', 'check_tables', checkTables);
  markdown.renderer.rules.table_open = () => '<div class="box"><table class="grid">\n';
  markdown.renderer.rules.table_close = () => '</table></div>\n';
}
