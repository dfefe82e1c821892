/** Draws what a cell holds. */
export type DrawValue = (typed: string) => string;

/** A drawn mark, with its name for a screen reader. */
const mark = (kind: string, name: string) =>
  `<span class="${kind}" role="img" aria-label="${name}"></span>`;

export const DOUBLE_BAR = mark('double-bar', 'double barre');

/** Columns alternate: one under each value of x, one for the interval up to the next. */
export function pointCell(html: string, excluded = { before: false, after: false }): string {
  const zones = `${excluded.before ? ' ends-zone' : ''}${excluded.after ? ' starts-zone' : ''}`;
  return `<td class="point${zones}">${html}</td>`;
}

export const intervalCell = (html: string, columns = 1) =>
  `<td class="interval" colspan="${columns}">${html}</td>`;

export const excludedCell = (columns = 1) => intervalCell(mark('excluded', 'zone exclue'), columns);
