import { adviceFor, isDrawing } from '@/core/markup/advice';
import { NotationError } from '@/core/markup/notation-error';
import { MATH_ENVIRONMENT } from '@/core/markup/tex/environments';
import { unknownEnvironment } from '@/core/markup/tex/explain';
import { foundFormula } from './formulas';
import { matchAt, refused, type Reader } from './piece';

function findEnd(source: string, start: number, name: string): number | undefined {
  const [opening, closing] = [`\\begin{${name}}`, `\\end{${name}}`];
  let [opened, closed] = [start, start];
  do {
    closed = source.indexOf(closing, closed) + closing.length;
    if (closed < closing.length) return undefined;
    opened = source.indexOf(opening, opened) + 1;
  } while (opened > 0 && opened < closed);
  return closed;
}

/** `\begin{…}` outside any formula. */
export const readEnvironment: Reader = (source, at, tools) => {
  const [typed, side, name] = matchAt(/\\(begin|end) ?\{([a-zA-Z]+\*?)\}/y, source, at) ?? [];
  if (!typed || !name) return undefined;
  const start = at + typed.length;
  if (side === 'end') {
    const stray = `${typed} ne ferme aucune formule : supprime-le.`;
    return refused(start, new NotationError(adviceFor(name, typed) ?? stray));
  }

  const end = findEnd(source, start, name);
  if (MATH_ENVIRONMENT.test(name)) {
    return end === undefined
      ? refused(start, new NotationError(`${typed} n’est jamais fermé : ajoute \\end{${name}}.`))
      : foundFormula(source, { tex: source.slice(at, end), display: true, end }, tools);
  }
  // A drawing or a table is one problem; a list still has text to show inside it.
  const isOneThing = isDrawing(name.replace('*', '')) || /^(tabular|tablvar)/.test(name);
  return refused(isOneThing ? (end ?? start) : start, unknownEnvironment(name));
};
