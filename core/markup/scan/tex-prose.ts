import { COMMENT_ADVICE } from '@/core/markup/advice';
import { NotationError } from '@/core/markup/notation-error';
import { matchAt, refused, type Reader } from './piece';

const ACCENTS: Record<string, string> = {
  "'": '\u0301',
  '`': '\u0300',
  '^': '\u0302',
  '"': '\u0308',
  c: '\u0327',
};
const ACCENTED = /\\(['`^"]|c(?=[ {]c)) ?(?:\{\\?([aceiou])\}|([aceiou]))/iy;
const COMMENT = /%(?! ?(\(|d[’']|(de|en|massique|molaire|volumique)\b)|.*\S\t).*/y;
const MAX_INDENT = 40;

/** Only where a tilde cannot mean "about" or "follows the law", as it does in X~B(n, p). */
function isTie(source: string, at: number): boolean {
  const around = source.slice(Math.max(0, at - 2), at).padStart(2) + source.slice(at, at + 3);
  return /^(..~[:;?!»%]|.«~|(\p{Ll}{2}|.à)~[$\\]|\p{L}\.~|.\d~[\p{L}\\€°]|.\$~\p{Ll})/u.test(
    around,
  );
}

/** A % that starts a line, unless it reads « % massique » or heads a pasted table's row. */
function readComment(source: string, at: number): string | undefined {
  const before = at > MAX_INDENT ? source.slice(at - MAX_INDENT, at) : `\n${source.slice(0, at)}`;
  return /\n[ \t]*$/.test(before) ? matchAt(COMMENT, source, at)?.[0] : undefined;
}

/** The accents, spaces and comments of a LaTeX file's sentences: `d\'eriv\'ee`, `Soit~$f$`. */
export const readTexProse: Reader = (source, at) => {
  if (source[at] === '~' && isTie(source, at)) {
    return { end: at + 1, draw: () => ({ html: '\u00A0' }) };
  }
  const comment = source[at] === '%' && readComment(source, at);
  if (comment) return refused(at + comment.length, new NotationError(COMMENT_ADVICE));

  const [typed, accent = '', braced, bare] = matchAt(ACCENTED, source, at) ?? [];
  if (!typed || !ACCENTS[accent]) return undefined;
  const html = `${braced ?? bare}${ACCENTS[accent]}`.normalize('NFC');
  return { end: at + typed.length, draw: () => ({ html }) };
};
