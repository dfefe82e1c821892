import { SIZE_LIMITS } from '@/core/markup/tex/size-limits';
import { readGroup } from './groups';
import { matchAt } from './piece';

const LANDMARK = /\\[a-zA-Z]+|\\[^\n]|[$\n]/g;
const HOLDS_WORDS = /^\\(text(?!color|style)[a-z]*|[a-z]+box|emph|tag|intertext|ce)$/;
const NEW_PARAGRAPH = /\n[^\S\n]*(\n|(\d{1,2}°?\)|\d{1,2}\.|[a-h]\)|#+) )/y;
const BLANK_BEFORE_MATH = /\s{1,40}[\\$]/y;

/**
 * Finds the delimiter that closes a formula. One that was left open must not swallow the text up
 * to the next formula, so the search ends with the paragraph or the question.
 */
export function findFormulaEnd(source: string, start: number, closer: string): number | undefined {
  let environments = 0;
  let next = start;
  for (let mark; (mark = matchAt(LANDMARK, source, next));) {
    const [token] = mark;
    const at = mark.index;
    next = at + token.length;
    if (source.startsWith(closer, at)) {
      return closer === '$' && isAnotherDollar(source, start, at) ? undefined : at;
    }
    if (token === '\\(' || token === '\\[' || environments > SIZE_LIMITS.depth) return undefined;
    if (token === '\\begin') environments += 1;
    if (token === '\\end') environments -= 1;
    if (HOLDS_WORDS.test(token)) next = skipWords(source, next);

    if (environments <= 0 && matchAt(NEW_PARAGRAPH, source, at)) {
      const goesOn = closer !== '$' && (at === start || matchAt(BLANK_BEFORE_MATH, source, at));
      if (!goesOn) return undefined;
    }
  }
  return undefined;
}

const countDollars = (text: string) => text.replace(/\\./g, '').split('$').length - 1;

/** Words inside a formula may hold formulas of their own, as in `\text{si $x>0$}`. */
function skipWords(source: string, at: number): number {
  let end = at;
  for (let group; (group = readGroup(source, end)) && countDollars(group.content) % 2 === 0;) {
    end = group.end;
  }
  return end;
}

/** Whether the dollar at `end` is a second price, or opens a formula on a later line. */
function isAnotherDollar(source: string, start: number, end: number): boolean {
  const content = source.slice(start, end);
  const followsNumber = /\d\s?\$$/.test(source.slice(Math.max(0, start - 3), start));
  if (followsNumber && /^[,.]?\s+(\p{L}{2,}|à)\s([^\\=^_<>+]*\s)?[\d,]+\s?$/u.test(content))
    return true;

  if (!content.includes('\n') || content.includes('\\end')) return false;
  const restOfLine = matchAt(/.*/y, source, end + 1)?.[0] ?? '';
  return /[\s(’']$/.test(content) && /^\S/.test(restOfLine) && countDollars(restOfLine) % 2 === 1;
}
