/** Longer brackets may still break, or they might not fit a phone's line. */
const SHORT_BRACKET_ATOMS = 10;

/** TeX would end a line in the middle of (a + b), which a textbook never does. */
export function keepBracketsWhole(atoms: string[]): string[] {
  const kept = [...atoms];
  const opened: number[] = [];
  atoms.forEach((atom, end) => {
    if (atom === '(') opened.push(end);
    const start = atom === ')' ? opened.pop() : undefined;
    if (start === undefined || end - start > SHORT_BRACKET_ATOMS) return;
    for (let at = start + 2; at < end; at += 1) {
      const isOperation = /^([-+=<>]|\\(times|c[au]p|[lg]eq(slant)?))$/.test(kept[at] ?? '');
      if (isOperation && !/^[_^]/.test(atoms[at + 1] ?? '')) kept[at] += '\\nobreak';
    }
  });
  return kept;
}
