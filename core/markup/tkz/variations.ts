import { NotationError } from '@/core/markup/notation-error';
import { DOUBLE_BAR, excludedCell, intervalCell, pointCell, type DrawValue } from './cells';
import { splitList } from './lists';

type Side = { high: boolean; value: string };

/** What stands under one value of x: a single value, or a limit on each side. */
type Stop = { left: Side; right: Side; split: boolean; barred: boolean; excludesNext: boolean };

/** + and - are heights; D is a double bar, C a value on one, V a jump, H an excluded zone. */
const CODE = /^([+-][CD]?H?|D[+-]|[+-](D|CD|DC|V)[+-])$/;

/** `R` gives no stop: the arrow runs on. */
function readStop(entry: string, index: number, entries: string[]): Stop | undefined {
  const [typed = '', ...rest] = splitList(entry, '/');
  const code = typed.replace(/[\s{}]/g, '').replace(/[–−]/g, '-');
  if (code !== 'R' && !CODE.test(code)) {
    throw new NotationError(
      `« ${typed} » est inconnu dans \\tkzTabVar : écris +/valeur, -/valeur, -D+/gauche/droite, +H/valeur ou R/.`,
    );
  }
  const heights = code.match(/[+-]/g) ?? [];
  const values = heights.length === 2 ? rest : rest.filter(Boolean);
  if (values.slice(heights.length).some(Boolean)) {
    throw new NotationError(
      `« ${entry} » a une valeur de trop dans \\tkzTabVar : supprime-la, ou mets la fraction entre deux $.`,
    );
  }
  if (code === 'R') return undefined;

  // At either end of the table a lone limit can only stand inside, whichever side was typed.
  const isLoneLimit = /^([+-]D|D[+-])$/.test(code);
  const isOnRight = index === 0 || (code.startsWith('D') && index < entries.length - 1);
  const [first = '', second = ''] = isLoneLimit && isOnRight ? ['', ...values] : values;
  return {
    left: { high: heights[0] === '+', value: first },
    right: { high: heights[heights.length - 1] === '+', value: second },
    split: /[DV]/.test(code),
    barred: /[CD]/.test(code),
    excludesNext: code.endsWith('H'),
  };
}

function drawStop(stop: Stop, afterExcluded: boolean, draw: DrawValue): string {
  const side = ({ high, value }: Side) =>
    `<span class="${high ? 'high' : 'low'}">${draw(value)}</span>`;
  const values = stop.split
    ? `<span class="values split">${side(stop.left)}${side(stop.right)}</span>`
    : `<span class="values">${side(stop.left)}</span>`;
  const sides = { before: afterExcluded, after: stop.excludesNext };
  return pointCell((stop.barred ? DOUBLE_BAR : '') + values, sides);
}

function drawArrow(from: Side, to: Side): string {
  const name = from.high === to.high ? 'constante' : to.high ? 'croissante' : 'décroissante';
  const y = ({ high }: Side) => (high ? '0' : '100%');
  const line = `<line x1="0" y1="${y(from)}" x2="100%" y2="${y(to)}"></line>`;
  return `<svg class="arrow" role="img" aria-label="${name}">${line}</svg>`;
}

/** The cells of a `\tkzTabVar`, for a table with that many values of x. */
export function drawVariations(list: string, points: number, draw: DrawValue): string {
  const stops = splitList(list, ',').filter(Boolean).map(readStop);
  if (stops.length !== points) {
    throw new NotationError(
      `\\tkzTabVar a ${stops.length} cases au lieu de ${points} : une par valeur de x, avec R/ là où la flèche continue.`,
    );
  }
  if (!stops[0] || !stops[points - 1]) {
    throw new NotationError('\\tkzTabVar ne peut ni commencer ni finir par R : écris +/ ou -/.');
  }

  let from = { stop: stops[0], index: 0 };
  let html = drawStop(from.stop, false, draw);
  stops.forEach((stop, index) => {
    if (!stop || index === 0) return;
    const columns = 2 * (index - from.index) - 1;
    const { excludesNext, right } = from.stop;
    html += excludesNext
      ? excludedCell(columns)
      : intervalCell(drawArrow(right, stop.left), columns);
    html += drawStop(stop, excludesNext, draw);
    from = { stop, index };
  });
  return html;
}
