import type { MarkdownIt, RendererRule, StateBlock } from 'markdown-it';
import { escapeHtml } from '@/core/markup/escape-html';
import { fillSlots, firstPiece, lastPiece } from '@/core/markup/scan/slots';
import { INTERRUPTS, lineAt, proseEnv } from './plugin';

/** The spaces of French punctuation and of 16 000 must not end a line. */
const keepTogether = (text: string) =>
  text.replace(/ (?=[:;?!»%])|(«|\d(?= \d{3}\b)) /g, '$1\u00A0');

/** A piece that stands between paragraphs, or a rule. A line of `____` is a blank to fill in. */
function standalone(state: StateBlock, line: number, _end: number, silent: boolean): boolean {
  const text = lineAt(state, line);
  const piece = firstPiece(text, proseEnv(state.env).scan.pieces);
  if (piece?.flow !== 'block' && !/^-{3,}$/.test(text)) return false;
  if (silent) return true;
  state.push('html_block', '', 0).content = piece?.html ?? '<hr>';
  state.line = line + 1;
  return true;
}

/** Puts the pieces back, into text only, and keeps the line breaks that were typed. */
export function pieces(markdown: MarkdownIt): void {
  markdown.block.ruler.before('table', 'standalone', standalone, INTERRUPTS);

  markdown.renderer.rules.text = (tokens, index, _options, env) =>
    fillSlots(escapeHtml(keepTogether(tokens[index]?.content ?? '')), proseEnv(env).scan.pieces);

  const lineBreak: RendererRule = (tokens, index, _options, env) => {
    const all = proseEnv(env).scan.pieces;
    const before = lastPiece(tokens[index - 1]?.content ?? '', all);
    const after = firstPiece(tokens[index + 1]?.content ?? '', all);
    const isBrokenAlready = before?.flow || (after?.flow && after.html);
    return isBrokenAlready ? '\n' : '<br>\n';
  };
  markdown.renderer.rules.softbreak = lineBreak;
  markdown.renderer.rules.hardbreak = lineBreak;
}
