import { NotationError } from '@/core/markup/notation-error';
import { readGroup } from '@/core/markup/scan/groups';
import type { Tools } from '@/core/markup/scan/piece';
import { unknownCommand } from '@/core/markup/tex/explain';
import { intervalCell, pointCell, type DrawValue } from './cells';
import { splitList } from './lists';
import { drawSigns } from './signs';
import { drawVariations } from './variations';

export type TableCommand = { name: string; values: string[]; typed: string };

const ROWS: Record<string, { kind: string; drawCells: typeof drawSigns }> = {
  '\\tkzTabLine': { kind: 'signs', drawCells: drawSigns },
  '\\tkzTabVar': { kind: 'variations', drawCells: drawVariations },
};

/** The table chooses its own size, to fit the screen. */
const FONT_SIZE = /\\(tiny|small|(script|footnote|normal)size|[lL]arge)\b/g;

const INIT = '\\tkzTabInit';

/** Draws a table of signs and variations. Throws a NotationError. */
export function drawTable(commands: TableCommand[], tools: Tools): string {
  const unknown = commands.find(({ name }) => name !== INIT && !ROWS[name]);
  if (unknown) throw unknownCommand(unknown.name);

  const [init, ...rows] = commands;
  const [labelList = '', pointList = '', ...extra] = init?.values ?? [];
  const [variable = '', ...labels] = splitList(labelList, ',').filter(Boolean).map(withoutHeight);
  const points = splitList(pointList, ',');
  if (init?.name !== INIT || points.length < 2 || extra.length > 0) {
    throw new NotationError(
      `Un tableau commence par ses lignes et au moins deux valeurs de x : écris ${INIT}{$x$/1, $f(x)$/1}{$0$, $1$}.`,
    );
  }

  const draw: DrawValue = (typed) => drawValue(typed, tools);
  const row = (kind: string, label: string, cells: string) =>
    `<tr class="${kind}"><th scope="row">${draw(label)}</th>${cells}</tr>`;
  const head = row(
    'points',
    variable,
    points.map((x) => pointCell(draw(x))).join(intervalCell('')),
  );
  const body = rows.map((command, index) =>
    row(ROWS[command.name]?.kind ?? '', labels[index] ?? '', drawRow(command, points.length, draw)),
  );
  if (rows.length !== labels.length) {
    throw new NotationError(
      `${INIT} annonce ${labels.length} ligne(s) sous celle de x, et il y en a ${rows.length} : écris un \\tkzTabLine ou un \\tkzTabVar par ligne.`,
    );
  }
  return `<div class="box"><table class="variation-table">${head}${body.join('')}</table></div>`;
}

const withoutHeight = (label: string) => label.replace(/\/ *[\d.]* ?(cm)?$/, '').trim();

function drawRow({ name, values, typed }: TableCommand, points: number, draw: DrawValue): string {
  const [list, ...extra] = values;
  if (list === undefined || /[^\s/]/.test(extra.join(''))) {
    throw new NotationError(
      `${name} attend une seule liste : écris ${name}{…} et vérifie ses accolades.`,
      typed,
    );
  }
  try {
    return ROWS[name]?.drawCells(list, points, draw) ?? '';
  } catch (failure) {
    throw failure instanceof NotationError ? new NotationError(failure.message, typed) : failure;
  }
}

/** A cell holds words and formulas. With no dollars and no word, it is a formula all the same. */
function drawValue(typed: string, { phrase, typesetter }: Tools): string {
  const group = readGroup(typed, 0);
  const value = (group?.end === typed.length ? group.content : typed).replace(FONT_SIZE, '').trim();
  if (/^(\$\s*\$)?$/.test(value)) return '';
  const hasWords = value.includes('$') || /^\p{L}{3,}(\s|$)/u.test(value);
  return hasWords ? phrase(value) : `<span class="formula">${typesetter.typeset(value)}</span>`;
}
