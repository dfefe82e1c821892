import { matchAt, type Reader } from './piece';

const ACCENTS: Record<string, string> = {
  "'": '\u0301',
  '`': '\u0300',
  '^': '\u0302',
  '"': '\u0308',
  c: '\u0327',
};
const ACCENTED = /\\(['`^"]|c(?=[ {]c)) ?(?:\{\\?([aceiou])\}|([aceiou]))/iy;

/** Only where a tilde cannot mean "about" or "follows the law", as it does in X~B(n, p). */
function isTie(source: string, at: number): boolean {
  const around = source.slice(Math.max(0, at - 2), at).padStart(2) + source.slice(at, at + 3);
  return /^(..~[:;?!»%]|.«~|(\p{Ll}{2}|.à)~[$\\]|\p{L}\.~|.\d~[\p{L}\\€°]|.\$~\p{Ll})/u.test(
    around,
  );
}

/** The accents and the spaces of a LaTeX file's sentences: `d\'eriv\'ee`, `Soit~$f$`. */
export const readTexProse: Reader = (source, at) => {
  if (source[at] === '~' && isTie(source, at)) {
    return { end: at + 1, draw: () => ({ html: '\u00A0' }) };
  }
  const [typed, accent = '', braced, bare] = matchAt(ACCENTED, source, at) ?? [];
  if (!typed || !ACCENTS[accent]) return undefined;
  const html = `${braced ?? bare}${ACCENTS[accent]}`.normalize('NFC');
  return { end: at + typed.length, draw: () => ({ html }) };
};
