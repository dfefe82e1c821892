import SearchableMap from 'minisearch/SearchableMap';

import { soundOf, termOf } from './french';

/** Below these lengths, a word is one letter away from too many others. */
const SHORTEST = { swapped: 3, mistyped: 4, unfinished: 5, misheard: 7 };

function withNeighboursSwapped(spelling: string): string[] {
  return Array.from(
    spelling.slice(1),
    (next, at) => spelling.slice(0, at) + next + spelling.charAt(at) + spelling.slice(at + 2),
  );
}

/** The spellings met so far, to tell which terms a student may have meant. */
export class Vocabulary {
  private readonly spellings = new SearchableMap<string>();
  private readonly sounds = new SearchableMap<Set<string>>();

  /** Returns the spelling's term. */
  learn(spelling: string): string {
    const term = termOf(spelling);
    this.spellings.set(spelling, term).set(term, term);
    this.sounds.fetch(soundOf(term), () => new Set()).add(term);
    return term;
  }

  knows(spelling: string): boolean {
    return this.spellings.has(termOf(spelling));
  }

  startingWith(start: string): string[] {
    return [...this.spellings.atPrefix(start).values()];
  }

  /** Terms that sound the same, or are one slip of the thumb away. */
  near(spelling: string): string[] {
    // H₂O and H₃O are different things: among digits, only a zero typed for an O is forgiven.
    if (/\d/.test(spelling)) return [spelling.replaceAll('0', 'o')].filter((s) => this.knows(s));
    if (spelling.length < SHORTEST.swapped) return [];

    const term = termOf(spelling);
    const sound = soundOf(term);
    const nearest = [
      ...(this.sounds.get(sound) ?? []),
      ...this.oneSlipFrom(spelling),
      ...(term.length > SHORTEST.mistyped ? this.oneSlipFrom(term) : []),
    ];
    if (nearest.length > 0 || sound.length < SHORTEST.misheard) return nearest;
    return [...this.sounds.fuzzyGet(sound, 1).values()].flatMap(([terms]) => [...terms]);
  }

  private oneSlipFrom(spelling: string): string[] {
    const swapped = withNeighboursSwapped(spelling).flatMap((swap) =>
      swap.length < SHORTEST.unfinished
        ? (this.spellings.get(swap) ?? [])
        : this.startingWith(swap),
    );
    if (spelling.length < SHORTEST.mistyped) return swapped;
    return [
      ...swapped,
      ...[...this.spellings.fuzzyGet(spelling, 1).values()].map(([term]) => term),
    ];
  }
}
