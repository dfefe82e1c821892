import { NotationError } from '@/core/markup/notation-error';
import { drawTable, type TableCommand } from '@/core/markup/tkz/table';
import { readGroup } from './groups';
import { matchAt, refused, type Reader } from './piece';

/** White space and LaTeX comments. */
const GAP = String.raw`(?:\s|%.*\n)*`;
const OPTIONS = String.raw`(?:\s*\[[^\]]{0,300}\])?`;

const OPENING = new RegExp(
  String.raw`(\\begin\{center\}${GAP})?(\\begin\{tikzpicture\}${OPTIONS}${GAP})?(?=\\tkzTab)`,
  'y',
);
const COMMAND = new RegExp(String.raw`(${GAP})(\\tkzTab[a-zA-Z]*)${OPTIONS}`, 'y');
const ARGUMENT = new RegExp(String.raw`${GAP}\{`, 'y');
const PICTURE_END = '\\end{tikzpicture}';

function readCommands(source: string, start: number): { commands: TableCommand[]; end: number } {
  const commands: TableCommand[] = [];
  let end = start;
  for (let match; (match = matchAt(COMMAND, source, end));) {
    const [head, gap = '', name = ''] = match;
    if (name === '\\tkzTabInit' && commands.some((command) => command.name === name)) break;
    const values: string[] = [];
    end += head.length;
    for (let group; (group = readGroup(source, end, ARGUMENT)); end = group.end) {
      values.push(group.content);
    }
    commands.push({ name, values, typed: source.slice(match.index + gap.length, end) });
  }
  return { commands, end };
}

/** A tkz-tab table, with or without `tikzpicture` and `center` around it. */
export const readVariationTable: Reader = (source, at, tools) => {
  const [opening, centred, inPicture] = matchAt(OPENING, source, at) ?? [];
  if (opening === undefined) return undefined;
  const { commands, end: tableEnd } = readCommands(source, at + opening.length);
  let end = tableEnd;
  let extra = '';

  if (inPicture) {
    const closing = source.indexOf(PICTURE_END, end);
    if (closing < 0) {
      return refused(
        end,
        new NotationError(`Le tableau n’est jamais fermé : ajoute ${PICTURE_END}.`),
      );
    }
    extra = source
      .slice(end, closing)
      .replace(/%.*/g, '')
      .replace(/^[\s;]+/, '');
    end = closing + PICTURE_END.length;
  }
  if (centred) end += matchAt(/\s*\\end\{center\}/y, source, end)?.[0].length ?? 0;

  return {
    end,
    draw: () => {
      const html = drawTable(commands, tools);
      const [stray] = /^\\?[^\s\\[{(]*/.exec(extra) ?? [];
      if (!extra) return { html, flow: 'block', isFormula: true };
      throw new NotationError(
        `Un tableau ne peut pas contenir de dessin TikZ (${stray}) : garde un seul \\tkzTabInit, puis \\tkzTabLine et \\tkzTabVar.`,
        stray,
      );
    },
  };
};
