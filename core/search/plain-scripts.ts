function shifter(plain: string, shifted: string) {
  const table = new Map(Array.from(plain, (character, at) => [character, shifted.charAt(at)]));
  return (text: string): string | null => {
    const characters = Array.from(text.replaceAll(' ', ''), (character) => table.get(character));
    return characters.includes(undefined) ? null : characters.join('');
  };
}

const raise = shifter('0123456789+-−()iknptxer∘°′*', '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁽⁾ⁱᵏⁿᵖᵗˣᵉʳ°°′*');
const lower = shifter('0123456789+-−()aeikmnpx', '₀₁₂₃₄₅₆₇₈₉₊₋₋₍₎ₐₑᵢₖₘₙₚₓ');

/** In brackets, unless it reads as one thing without them. */
export function asOperand(text: string): string {
  return /^[\p{L}\p{N}\p{M},√]*$/u.test(text) ? text : `(${text})`;
}

export function superscriptOf(text: string): string {
  return raise(text) ?? `^${asOperand(text)}`;
}

/** Unicode lowers few letters. The others are written as students type them: Ec, zA. */
export function subscriptOf(text: string): string {
  return lower(text) ?? (/^\p{L}{1,2}$/u.test(text) ? text : `(${text})`);
}
