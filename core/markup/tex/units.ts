import { NotationError } from '@/core/markup/notation-error';
import { TexCursor } from './cursor';
import type { Translate } from './notation';
import { parseTex, writeTex, type TexNode } from './tree';
import { PREFIXES, UNITS } from './unit-names';

type Factor = { symbol: TexNode[]; power: string; inverse: boolean };

const POWER_BEFORE: Record<string, string> = { '\\square': '2', '\\cubic': '3' };
const POWER_AFTER: Record<string, string> = { '\\squared': '2', '\\cubed': '3' };
const PRODUCT = /^([.~]|\\cdot|\\,|\\usk)$/;

/** `^\circ C` and `\degree\celsius` are one symbol, neither a power nor a product. */
const joinDegrees = (nodes: TexNode[]) =>
  parseTex(
    writeTex(nodes)
      .replace(/(\{\})?\^(\{\\circ\}|\\circ\b)|\\degree\b/g, '°')
      .replace(/° ?(\\celsius|\\?C)\b/g, '°C'),
  );

const blank = (): Factor => ({ symbol: [], power: '', inverse: false });

/** Writes `\mole\per\litre` and `mol.L^{-1}` alike, upright: mol·L⁻¹. */
export function writeUnit(nodes: TexNode[], math: Translate): string {
  const factors = readFactors(new TexCursor(joinDegrees(nodes)), math).map(
    ({ symbol, power, inverse }) => {
      const exponent = inverse ? `-${power || '1'}`.replace('--', '') : power;
      return math(symbol) + (exponent && `^{${exponent}}`);
    },
  );
  const product = factors
    .join('{\\cdot}')
    .replace(/\{\\cdot\}(?=[/)])/g, '')
    // KaTeX's own mu is italic.
    .replace(/\\mu\b ?|μ/g, '\\text{μ}');
  return `\\mathrm{${product}}`;
}

function readFactors(cursor: TexCursor, math: Translate): Factor[] {
  const factors: Factor[] = [];
  let factor = blank();
  const close = () => {
    if (factor.symbol.length === 0) return;
    factors.push(factor);
    factor = blank();
  };
  const power = (command: string) =>
    math([...cursor.argument(command), ...cursor.takeWhile(/^\d$/)]);

  for (let node = cursor.next(); node !== undefined; node = cursor.next()) {
    const name = typeof node === 'string' ? node : '';
    const symbol = PREFIXES.get(name) ?? UNITS.get(name);
    if (symbol) {
      factor.symbol.push(...parseTex(symbol));
      if (UNITS.has(name)) close();
    } else if (name === '^' || name === '\\tothe' || POWER_AFTER[name]) {
      close();
      (factors[factors.length - 1] ?? factor).power = POWER_AFTER[name] ?? power(name);
    } else if (name === '\\raiseto' || POWER_BEFORE[name]) {
      close();
      factor.power = POWER_BEFORE[name] ?? power(name);
    } else if (name === '\\per' || name === '\\reciprocal') {
      close();
      factor.inverse = true;
    } else if (PRODUCT.test(name)) {
      close();
    } else if (name === ' ') {
      if (/^[a-zA-Z]{2}$/.test(`${factor.symbol.slice(-1)}${cursor.peek()}`)) close();
    } else {
      factor.symbol.push(node);
    }
  }
  close();
  if (factor.inverse || factor.power) {
    throw new NotationError('Unité incomplète : écris par exemple \\metre\\per\\second\\squared.');
  }
  return factors;
}
