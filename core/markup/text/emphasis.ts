import type { MarkdownIt, StateInline } from 'markdown-it';
import { matchAt } from '@/core/markup/scan/piece';

const ENDS_FACTOR = /[\p{L}\p{N})\]%!\uFDD1]/u;
const STARTS_FACTOR = /[-−]?[\p{L}\p{N}([√\uFDD0]/uy;
const STAR_AS_SIGN = /[-(+₊−]\*+[),.;:]/y;

/** Keeps the marks of 2*3*4, (*), ℝ+*, [A]_{0} and ____, which Markdown would eat. */
function literalMarks(state: StateInline, silent: boolean): boolean {
  const { src, pos } = state;
  const run = matchAt(/\*+|_{2,}|_(?=\{)/y, src, pos)?.[0];
  if (!run) return false;
  const isProduct =
    ENDS_FACTOR.test(src[pos - 1] ?? '') && matchAt(STARTS_FACTOR, src, pos + run.length);
  const isOpen = state.delimiters[state.delimiters.length - 1]?.open;
  const isSign = !isOpen && pos > 0 && matchAt(STAR_AS_SIGN, src, pos - 1);
  const closesBold = run === '**' && isOpen;
  if (run.startsWith('*') && (!(isProduct || isSign) || closesBold)) return false;
  if (!silent) state.pending += run;
  state.pos += run.length;
  return true;
}

export function carefulEmphasis(markdown: MarkdownIt): void {
  markdown.inline.ruler.before('emphasis', 'literal_marks', literalMarks);
}
