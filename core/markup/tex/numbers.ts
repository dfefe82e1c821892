import type { Translate } from './notation';
import { parseTex, writeTex, type TexNode } from './tree';

const DIGITS = String.raw`\d*(?:[.,]\d+|\.(?=e))?`;
const SIGN = String.raw`(?:[<>]|\\(?:[lg]eq?|approx|sim|pm))?[-+]?`;
const ERROR = String.raw`(?:\\pm(\d${DIGITS})|(\(\d+\)))?`;
const EXPONENT = String.raw`(?:[eEdD]\{?\+?(-?\d+(?:[.,]\d+)?)\}?)?`;
const NUMBER = new RegExp(`^(${SIGN})(${DIGITS})${ERROR}${EXPONENT}$`);

/** In 6,02.10^{23} the point multiplies. */
const TIMES_TEN = /\.10\^(?=\{?[-+]?[\d.,]+\}?$)/;

const groupThousands = (digits: string) =>
  [...digits]
    .map((digit, at) => (at > 0 && (digits.length - at) % 3 === 0 ? `\\,${digit}` : digit))
    .join('');

const groupDecimals = (digits: string) =>
  digits.length > 4 ? digits.replace(/\d{3}(?=\d)/g, '$&\\,') : digits;

function writeDigits(typed: string): string {
  const [whole = '', decimals] = typed.split(/[.,]/);
  return decimals
    ? `${groupThousands(whole || '0')}{,}${groupDecimals(decimals)}`
    : groupThousands(whole);
}

/** Writes 12345.6e3 as 12 345,6 × 10³. Anything else is left to read as a formula. */
export function writeNumber(nodes: TexNode[], math: Translate, hasUnit = false): string {
  const typed = writeTex(nodes).replace('+-', '\\pm ');
  const compact = typed.replace(/\\[, ]|[ ~]|\{(,)\}/g, '$1').replace(TIMES_TEN, 'e');
  const [matched, sign, value = '', error, shortError = '', exponent] = NUMBER.exec(compact) ?? [];
  if (!matched) return math(parseTex(typed.replace(/(\d)\.(?=\d)(?!10\^)/g, '$1,')));

  let digits = writeDigits(value) + (error ? `\\pm${writeDigits(error)}` : shortError);
  if (error && (exponent || hasUnit)) digits = `(${digits})`;
  const power = exponent ? `${digits && '\\times'}10^{${exponent.replace(/[.,]/, '{,}')}}` : '';
  return `${sign}{${digits}${power}}`;
}
