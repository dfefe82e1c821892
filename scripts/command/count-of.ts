/** `1 lesson`, `3 lessons` */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** `1 lesson, 6 exercises`, in the order of `nouns`, or `nothing`. */
export function tallyOf(nouns: readonly string[], count: (noun: string) => number): string {
  const present = nouns.filter((noun) => count(noun) > 0);
  return present.map((noun) => countOf(count(noun), noun)).join(', ') || 'nothing';
}
