import { named, type Call, type Notation, type Notations } from './notation';
import { DEGREE } from './scripts';
import { splitAt, writeTex, type TexNode } from './tree';
import { writeUnit } from './units';

const NUMBER = /^([-+]?)(\d*)(?:[.,](\d+))?(?:[eEdD]\+?(-?\d+))?$/;

/** In 6,02.10^{23} the point multiplies. */
const TIMES_TEN = /\.10\^\{?([-+]?\d+)\}?$/;

const groupThousands = (digits: string) =>
  [...digits]
    .map((digit, at) => (at > 0 && (digits.length - at) % 3 === 0 ? `\\,${digit}` : digit))
    .join('');

const groupDecimals = (digits: string) =>
  digits.length > 4 ? digits.replace(/\d{3}(?=\d)/g, '$&\\,') : digits;

/** Writes 12345.6e3 as 12 345,6 × 10³. Anything else is left to read as a formula. */
function writeNumber(nodes: TexNode[], { math }: Call): string {
  const typed = writeTex(nodes)
    .replace(/\\[, ]|[ ~]|\{(,)\}/g, '$1')
    .replace(TIMES_TEN, 'e$1');
  const [matched, sign = '', whole = '', decimals, exponent] = NUMBER.exec(typed) ?? [];
  if (!matched)
    return math(nodes.map((node) => (node === '.' ? ',' : node))).replace('+-', '\\pm ');

  const digits = decimals
    ? `${groupThousands(whole || '0')}{,}${groupDecimals(decimals)}`
    : groupThousands(whole);
  const power = exponent ? `${digits && '\\times'}10^{${exponent}}` : '';
  return `${sign}{${digits}${power}}`;
}

const number = (call: Call) => writeNumber(call.cursor.argument(call.command), call);
const unit = (call: Call) => writeUnit(call.cursor.argument(call.command), call.math);

/** A unit stands a thin space away from its number, except for the degree of an angle. */
const spaced = (symbols: string) => (symbols === `\\mathrm{${DEGREE}}` ? symbols : `\\,${symbols}`);

/** siunitx's options choose a style, and the style here is always the French one. */
const styled =
  (notation: Notation): Notation =>
  (call) => {
    call.cursor.option();
    return notation(call);
  };

/** Numbers and quantities, as the numprint and siunitx packages write them. */
export const QUANTITIES: Notations = {
  ...named<Notation>('np numprint nombre', (call) => {
    const symbols = call.cursor.option();
    return number(call) + (symbols ? spaced(writeUnit(symbols, call.math)) : '');
  }),
  ...named('num', styled(number)),
  ...named('unit si', styled(unit)),
  ...named(
    'qty SI',
    styled((call) => number(call) + spaced(unit(call))),
  ),
  ...named(
    'numrange',
    styled((call) => `${number(call)}\\text{ à }${number(call)}`),
  ),
  ...named(
    'qtyrange SIrange',
    styled((call) => {
      const [from, to, symbols] = [number(call), number(call), spaced(unit(call))];
      return `${from}${symbols}\\text{ à }${to}${symbols}`;
    }),
  ),
  ...named(
    'ang',
    styled((call) =>
      splitAt(call.cursor.argument(call.command), ';')
        .map((part, rank) =>
          part.length > 0 ? writeNumber(part, call) + ("'".repeat(rank) || DEGREE) : '',
        )
        .join(''),
    ),
  ),
};
