const BRACKET = /^(?:\\[bB]igg?)?([[\]])$/;
const SPACE = /^(~|\\[,;:! ]|\\q?quad)$/;

/**
 * Tells TeX which way French brackets face. It takes `]` for a closing sign, so the minus of
 * ]-1 ; 2[ would be spaced as a subtraction; the same goes for |-3|.
 */
export function faceBrackets(atoms: string[]): string[] {
  const open: { separatorAt?: number }[] = [];
  const barsArePaired = atoms.filter((atom) => atom === '|').length % 2 === 0;
  let bars = 0;

  return atoms.map((atom, index) => {
    const innermost = open[open.length - 1];
    if (innermost && /^(;|,|\d+\{,\}\d+)$/.test(atom)) innermost.separatorAt ??= index;
    if (atom === ';' && index > 0 && !SPACE.test(atoms[index - 1] ?? '')) return '\\,;';
    if (atom === '|' && barsArePaired) {
      bars += 1;
      return bars % 2 === 1 && /^[-+]$/.test(atoms[index + 1] ?? '') ? '\\mathopen{|}' : atom;
    }

    // Alone between two brackets, 0,1 is the two ends of an interval.
    const isBracketed =
      BRACKET.test(atoms[index - 1] ?? '') && BRACKET.test(atoms[index + 1] ?? '');
    if (isBracketed && innermost?.separatorAt === index) return atom.replace('{,}', ',');

    const bracket = BRACKET.exec(atom)?.[1];
    if (!bracket) return atom;
    const endsInterval =
      innermost?.separatorAt !== undefined && !/^[;,]$/.test(atoms[index - 1] ?? '');
    if (bracket === ']' ? innermost : endsInterval) {
      open.pop();
      return bracket === '[' ? `\\mathclose{${atom}}` : atom;
    }
    open.push({});
    return bracket === ']' ? `\\mathopen{${atom}}` : atom;
  });
}
