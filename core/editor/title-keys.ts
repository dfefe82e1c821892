import { wordsOf } from '@/core/search/words';

// Firestore cannot look inside a text. So an exercise stores how its title's words begin, a query
// asks for those beginnings, and `titleMatches` checks the few exercises that come back.

const SHORT = 3;
const LONG = 5;

const spellingsOf = (text: string) => wordsOf(text).map(({ spelling }) => spelling);

/** An exercise's `titleKeys`. A map, since a query may ask a list for only one of its values. */
export function titleKeysOf(title: string): Record<string, true> {
  const keys = spellingsOf(title).flatMap((word) => [word.slice(0, SHORT), word.slice(0, LONG)]);
  return Object.fromEntries(keys.map((key) => [key, true]));
}

/** The keys that a matching title has. One or two letters, typed alone, are a whole word: pH. */
export function keysToSeek(typed: string): string[] {
  const words = spellingsOf(typed);
  const keys = words
    .filter((word) => word.length >= SHORT)
    .map((word) => word.slice(0, word.length < LONG ? SHORT : LONG));
  return [...new Set(keys.length > 0 ? keys : words)];
}

/** Whether each typed word begins a word of the title, whatever the case and the accents. */
export function titleMatches(title: string, typed: string): boolean {
  const words = spellingsOf(title);
  return spellingsOf(typed).every((start) => words.some((word) => word.startsWith(start)));
}
