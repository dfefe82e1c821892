import type { Notation, Notations } from './notation';

/** The physics package's `\dv{x}{t}`, `\dv[2]{x}{t}`, and `\dv{t}` for the operator alone. */
const derivative =
  (d: string): Notation =>
  ({ command, cursor, math }) => {
    cursor.accept('*');
    const order = cursor.option();
    const power = order ? `^{${math(order)}}` : '';
    const first = cursor.argument(command);
    cursor.takeWhile(/^ $/);
    const [top, bottom] = Array.isArray(cursor.peek())
      ? [first, cursor.argument(command)]
      : [[], first];
    return `\\frac{${d}${power} ${math(top)}}{${d} ${math(bottom)}${power}}`;
  };

export const DERIVATIVES: Notations = {
  '\\dv': derivative('\\mathrm{d}'),
  '\\pdv': derivative('\\partial'),
};
