import { NotationError } from '@/core/markup/notation-error';
import { DOUBLE_BAR, excludedCell, intervalCell, pointCell, type DrawValue } from './cells';
import { splitList } from './lists';

const RULE = '<span class="rule"></span>';
const EXAMPLE = '\\tkzTabLine{, +, z, -, }';

/** The cells of a `\tkzTabLine`, for a table with that many values of x. */
export function drawSigns(list: string, points: number, draw: DrawValue): string {
  const entries = splitList(list, ',');
  const length = 2 * points - 1;
  if (entries.length < length - 1 || entries.slice(length).some(Boolean)) {
    throw new NotationError(
      `\\tkzTabLine a ${entries.length} cases au lieu de ${length} : une par valeur de x et une par intervalle, comme ${EXAMPLE}.`,
    );
  }

  return Array.from({ length }, (_, index) => {
    const entry = entries[index] ?? '';
    const isPoint = index % 2 === 0;
    if ((isPoint ? /^\$?[-+–−h]\$?$/ : /^[ztd]$/).test(entry)) {
      throw new NotationError(
        `« ${entry} » est mal placé dans \\tkzTabLine : z, t et d vont sous une valeur de x, les signes et h entre deux, comme ${EXAMPLE}.`,
      );
    }
    if (/^(?![ztdh])[a-zA-Z]$/.test(entry)) {
      throw new NotationError(
        `« ${entry} » est inconnu dans \\tkzTabLine : écris z, t, d, h, un signe ou une formule entre deux $.`,
      );
    }
    if (!isPoint) return entry === 'h' ? excludedCell() : intervalCell(draw(entry));

    const sides = { before: entries[index - 1] === 'h', after: entries[index + 1] === 'h' };
    if (entry === 'd') return pointCell(DOUBLE_BAR, sides);
    if (entry === 'z') return pointCell(RULE + draw('0'), sides);
    return pointCell(entry === 't' ? RULE : draw(entry), sides);
  }).join('');
}
