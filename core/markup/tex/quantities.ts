import { NotationError } from '@/core/markup/notation-error';
import { named, type Call, type Notation, type Notations } from './notation';
import { writeNumber } from './numbers';
import { isStyle } from './quantity-forms';
import { DEGREE } from './scripts';
import { splitAt, type TexNode } from './tree';
import { writeUnit } from './units';

const argument = ({ command, cursor }: Call) => cursor.argument(command);
const unit = (call: Call) => writeUnit(argument(call), call.math);

/** A unit stands a thin space away from its number, except for the degree of an angle. */
const spaced = (symbols: string) => (symbols === `\\mathrm{${DEGREE}}` ? symbols : `\\,${symbols}`);

/** Skips the options, and refuses the physics package's brackets, `\qty(…)` and `\qty[…]`. */
const styled =
  (notation: Notation): Notation =>
  (call) => {
    if (!isStyle(call.cursor.option() ?? []) || call.cursor.accept('(')) {
      throw new NotationError(
        `${call.command} attend des accolades, comme dans \\qty{5}{\\metre}.`,
        call.command,
      );
    }
    return notation(call);
  };

/** The notations for some numbers, then for the same with a unit. `link` precedes the last one. */
function series(
  bare: string,
  withUnit: string,
  read: (call: Call) => TexNode[][],
  link = '',
): Notations {
  const write = (hasUnit: boolean) =>
    styled((call) => {
      const numbers = read(call);
      const symbols = hasUnit ? spaced(unit(call)) : '';
      const all = numbers.map((nodes) => writeNumber(nodes, call.math, hasUnit) + symbols);
      return [all.slice(0, -1).join('\\,;'), ...all.slice(-1)].filter(Boolean).join(link);
    });
  return { ...named(bare, write(false)), ...named(withUnit, write(true)) };
}

const one = (call: Call) => [argument(call)];
const range = (call: Call) => [argument(call), argument(call)];
const list = (call: Call) => splitAt(argument(call), ';');

/** Numbers and quantities, as the numprint and siunitx packages write them. */
export const QUANTITIES: Notations = {
  ...series('num np numprint nombre', 'qty SI', one),
  ...series('numrange', 'qtyrange SIrange', range, '\\text{ à }'),
  ...series('numlist', 'qtylist SIlist', list, '\\text{ et }'),
  ...named('unit si', styled(unit)),
  '\\ang': styled((call) =>
    list(call)
      .map((part, rank) =>
        part.length > 0 ? writeNumber(part, call.math) + ("'".repeat(rank) || DEGREE) : '',
      )
      .join(''),
  ),
};
