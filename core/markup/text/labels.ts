import type { MarkdownIt, StateBlock, StateCore } from 'markdown-it';
import { escapeHtml } from '@/core/markup/escape-html';
import { slotFor } from '@/core/markup/scan/slots';
import { isPartTitle, mayBeTitle, readLabel } from './label-forms';
import { confirmLabels } from './label-sequence';
import { INTERRUPTS, lineAt, proseEnv } from './plugin';

/** Only ends the paragraph above: the labelled line is then a paragraph like any other. */
function startsParagraph(state: StateBlock, line: number, _end: number, silent: boolean): boolean {
  const text = lineAt(state, line);
  return silent && (readLabel(text) !== undefined || isPartTitle(text) || mayBeTitle(text));
}

function confirm(state: StateCore): void {
  const mark = slotFor(proseEnv(state.env).scan.pieces.push({ html: '' }) - 1);
  state.src = confirmLabels(state.src, mark);
}

function embolden({ tokens, env }: StateCore): void {
  const { pieces } = proseEnv(env).scan;
  tokens.forEach((token, index) => {
    if (tokens[index - 1]?.type !== 'paragraph_open') return;
    const label = readLabel(token.content)?.text;
    if (label && token.content.startsWith(label)) {
      const slot = slotFor(pieces.push({ html: `<strong>${escapeHtml(label)}</strong>` }) - 1);
      token.content = slot + token.content.slice(label.length);
    } else if (isPartTitle(token.content)) {
      token.content = token.content.replace(
        /^[^*_\n]{1,60}(?=\n|$)/,
        (title) => `**${title.trim()}**`,
      );
    }
  });
}

/** Gives each question a line of its own, with the label that was typed. */
export function labels(markdown: MarkdownIt): void {
  markdown.core.ruler.before('block', 'confirm_labels', confirm);
  markdown.block.ruler.before('paragraph', 'label', startsParagraph, INTERRUPTS);
  markdown.core.ruler.before('inline', 'embolden', embolden);
}
