import type { SubjectId } from '@/core/schemas/school';

import { FILLER_TERMS, GRAMMAR_WORDS, rootOf, SUBJECT_TERMS, termOf } from './french';
import { isCommandName } from './plain-formula';
import { Vocabulary } from './vocabulary';
import { wordsOf } from './words';

/** One word of a query: the terms that may stand for it, each with its closeness, up to 1. */
export interface Sought {
  terms: Map<string, number>;
  required: boolean;
}

/** `faint` is low enough that pH in a statement comes before « photon » in a title. */
export const CLOSENESS = { same: 1, begun: 0.8, akin: 0.7, faint: 0.1 };

/** A pasted sentence is told from all others well before its end. */
const MOST_WORDS = 12;

const padding = new Vocabulary();
[...FILLER_TERMS, ...GRAMMAR_WORDS].forEach((word) => padding.learn(word));

const isAside = (spelling: string) => spelling.length === 1 || FILLER_TERMS.has(termOf(spelling));

/** The spellings worth looking for. None for a lone letter, an emoji or punctuation. */
export function spellingsToSeek(text: string): string[] {
  const words = wordsOf(text.normalize('NFC'));
  if (words.every(({ start, end }) => end - start < 2)) return [];

  const spellings = [...new Set(words.map((word) => word.spelling))];
  const telling = spellings.filter((spelling) => !GRAMMAR_WORDS.has(spelling));
  // On its own, « sur » is « surface » half typed.
  return telling.length > 0 ? telling.slice(0, MOST_WORDS) : spellings.slice(-1);
}

/** « exercices de chimie » names no topic, so it asks for the whole subject. */
export function wholeSubjectsIn(spellings: string[]): SubjectId[] {
  if (!spellings.every(isAside)) return [];
  return spellings.flatMap((spelling) => SUBJECT_TERMS.get(termOf(spelling)) ?? []);
}

/** Ways to understand a query, the most literal first. The first to find something is right. */
export function* readingsOf(spellings: string[], vocabulary: Vocabulary): Generator<Sought[]> {
  const isUnknown = (spelling: string) => vocabulary.startingWith(termOf(spelling)).length === 0;

  const read = (words: string[], isDoubted: (spelling: string) => boolean): Sought[] => {
    const topics = words.filter(
      (word) => !isAside(word) && !(isUnknown(word) && resemblesPadding(word)),
    );
    return words.map((word) => ({
      terms: termsFor(word, vocabulary, isDoubted(word) && !isAside(word)),
      required: topics.length > 0 ? topics.includes(word) : word.length > 1,
    }));
  };

  yield read(spellings, isUnknown);
  yield read(respaced(spellings, vocabulary), isUnknown);
  // A slip can make another real word: « forme de frottement ».
  if (spellings.length > 1) yield read(spellings, () => true);
}

function resemblesPadding(spelling: string): boolean {
  return padding.near(spelling).length + padding.startingWith(spelling).length > 0;
}

function termsFor(spelling: string, vocabulary: Vocabulary, doubted: boolean): Sought['terms'] {
  const term = termOf(spelling);
  const terms = new Map<string, number>();
  const offer = (offered: string[], closeness: number) =>
    offered.forEach((each) => terms.set(each, closeness));

  // Whoever types `frac` has not mistyped « franc ».
  if (doubted && !isCommandName(spelling)) offer(vocabulary.near(spelling), CLOSENESS.akin);
  if (/^\p{L}./u.test(spelling)) {
    const isSymbol = term.length <= 3 || /\d/.test(term);
    if (!isSymbol) offer(vocabulary.startingWith(rootOf(term)), CLOSENESS.akin);
    offer(vocabulary.startingWith(spelling), isSymbol ? CLOSENESS.faint : CLOSENESS.begun);
  }
  return terms.set(term, CLOSENESS.same);
}

/** Mends a space too many (« oxydo réduction ») or too few (« seconddegré »). */
function respaced([first, ...rest]: string[], vocabulary: Vocabulary): string[] {
  if (!first) return [];
  const joined = first + (rest[0] ?? '');
  if (vocabulary.knows(joined)) return [joined, ...respaced(rest.slice(1), vocabulary)];

  const isWord = (part: string) =>
    GRAMMAR_WORDS.has(part) || (/^\p{L}{4,}$/u.test(part) && vocabulary.knows(part));
  const cuts = Array.from(first, (_, at) => [first.slice(0, at), first.slice(at)]);
  const halves = vocabulary.knows(first) ? undefined : cuts.find((parts) => parts.every(isWord));
  const mended = halves?.filter((half) => !GRAMMAR_WORDS.has(half)) ?? [first];
  return [...mended, ...respaced(rest, vocabulary)];
}
