import type { TexCursor } from './cursor';
import { named, type Notation, type Notations } from './notation';

export const LETTER = /^[a-zA-ZÀ-ÖØ-öø-ÿŒœ]$/;
const LINK_WORD = /^(ou|et|si|donc|avec|pour|alors|soit|car|où)$/;
/** LaTeX would run « nombre de cas » together. */
const TWO_WORDS = /(\p{L}\p{Ll}|à) (\p{Ll}{2}|à)/u;

/** Reads the letters that start with `first`. With an accent they are a word, not a product. */
export function readLetters(first: string, cursor: TexCursor): string {
  const letters = first + cursor.takeWhile(LETTER).join('');
  const word = /^[a-zA-Z]+$/.test(letters) ? letters : `{\\text{${letters}}}`;
  const following = [...cursor.takeWhile(/^ $/), ...cursor.takeWhile(LETTER)];
  cursor.putBack(following);
  const next = following.join('');
  return TWO_WORDS.test(letters + next) && !LINK_WORD.test(next.trim()) ? `${word}\\ ` : word;
}

/** Reads the word after a space in `x = 2 ou x = 3`, which LaTeX would draw as 2oux. */
export function readLinkWord(cursor: TexCursor): string {
  const letters = cursor.takeWhile(LETTER);
  const word = letters.join('');
  if (LINK_WORD.test(word) && cursor.peek() === ' ') return `\\text{ ${word} }`;
  cursor.putBack(letters);
  return '';
}

const words =
  (known?: string): Notation =>
  ({ command, cursor, text }) => {
    while (command.endsWith('box') && cursor.option());
    return `${known ?? command}{${text(cursor.argument(command))}}`;
  };

/** The commands whose argument is words. */
export const WORDS: Notations = {
  ...named('text textrm textbf textit textsf texttt textup textmd textnormal emph', words()),
  ...named('mbox hbox makebox textsc', words('\\text')),
  ...named('textsl', words('\\textit')),
  ...named('fbox framebox psframebox', words('\\fbox')),
  ...named('intertext shortintertext', (call) => `${words('\\text')(call)}\\\\`),
};

/** Signs that KaTeX has only as mathematics, and that are often typed among words. */
export const MATH_SIGN =
  /^([\u0391-\u03C9\u2190-\u22FF]|\\(alpha|beta|gamma|[dD]elta|theta|lambda|mu|pi|rho|sigma|tau|[oO]mega|ell|times|cdot|pm|leq|geq|approx|infty|circ|bullet))$/;
