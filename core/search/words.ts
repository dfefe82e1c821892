/** A word of a text, where it stands, and how it is spelt without case or accents. */
export interface Word {
  spelling: string;
  start: number;
  end: number;
}

const ORDINAL = /\d+(?:nde?|re|[eè]re?|[eè]me)\b/;
/** It ends at a letter, so that 2H₂O holds H₂O. */
const NUMBER = /\p{N}+(?:[.,]\d+)?/u;
/** It stands alone, as in Δt. */
const GREEK_LETTER = /\p{sc=Greek}/u;
/** With its digits and its charge, as in Cu²⁺. */
const NAME = /\p{L}(?:(?!\p{sc=Greek})[\p{L}\p{M}\p{N}])*(?:[⁺⁻](?![\p{L}\p{N}]))?/u;

const WORD = new RegExp(
  [ORDINAL, NUMBER, GREEK_LETTER, NAME].map((kind) => kind.source).join('|'),
  'gu',
);
const ELISION = /\b(?:[cdjlmnst]|(?:jus|lors|puis)?qu)['’‘ʼ`´]/gi;

/** What a student types for the letters that a phone's keyboard lacks. */
const SPELT_OUT: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  α: 'alpha',
  β: 'beta',
  γ: 'gamma',
  δ: 'delta',
  θ: 'theta',
  λ: 'lambda',
  π: 'pi',
  σ: 'sigma',
  τ: 'tau',
  ω: 'omega',
  '.': ',',
};

export function spellingOf(word: string): string {
  return word
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}+−]/gu, '')
    .replace(/^1er$/, 'premier')
    .replace(/^1e?re$/, 'premiere')
    .replace(/^2nd/, 'second')
    .replace(/[^a-z0-9]/g, (letter) => SPELT_OUT[letter] ?? letter);
}

const unelided = (text: string) => text.replace(ELISION, (elision) => ' '.repeat(elision.length));

/** The words as they are written: all that indexing needs, at a fraction of the cost. */
export function splitWords(text: string): string[] {
  return unelided(text).match(WORD) ?? [];
}

export function wordsOf(text: string): Word[] {
  return Array.from(unelided(text).matchAll(WORD), ({ 0: word, index }) => ({
    spelling: spellingOf(word),
    start: index,
    end: index + word.length,
  }));
}
