import { subscriptOf, superscriptOf } from './plain-scripts';

/** mhchem's notation, in which a digit after a symbol is an index and a closing sign a charge. */
export function plainChemistryOf(notation: string): string {
  return notation
    .replace(/<=>/g, '⇌')
    .replace(/->/g, '→')
    .replace(/\^(?:\{([^{}]*)\}|(\d*[+-]?))/g, (_, braced, bare) => superscriptOf(braced ?? bare))
    .replace(/_(?:\{([^{}]*)\}|(\d+|\w))/g, (_, braced, bare) => subscriptOf(braced ?? bare))
    .replace(/(?<=[A-Za-z)\]])\d+/g, subscriptOf)
    .replace(/(?<=[\p{L}\p{N})\]])[+-](?=$|[\s,;/\]]|\((?:aq|[slg])\))/gu, superscriptOf);
}
