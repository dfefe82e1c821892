import type { MarkdownIt, StateBlock } from 'markdown-it';
import { readLabel } from './label-forms';
import { INTERRUPTS, lineAt } from './plugin';

const BULLET = /^[-–*•]\s+/;

/** In "- 5 + x" the dash is a minus; in "- 5 boules rouges" it is a bullet. */
const CALCULATION = /^[-–*]\s+(\d[\d,.]*[a-z]?|[a-z]|\([^)]*\))[²³]?\s*([-+–−=<>×*/^(]|$)/;

/** A word processor's bullets. The first five are private signs of its Symbol and Wingdings fonts. */
const PASTED_BULLET = /^([ \t]*)(?:[\uF076\uF0A7\uF0B7\uF0D8\uF0FC▪●◦➢➤❖](?=[ \t])|[o·](?=\t))/gm;

export const plainBullets = (text: string) => text.replace(PASTED_BULLET, '$1•');

export const isItem = (text: string) => BULLET.test(text) && !CALCULATION.test(text);

/** Unlike Markdown's, this list ends at the first line that is neither an item nor indented. */
function list(state: StateBlock, start: number, end: number, silent: boolean): boolean {
  if (!isItem(lineAt(state, start))) return false;
  if (silent) return true;
  const isIndented = (line: number) => (state.sCount[line] ?? 0) > (state.sCount[start] ?? 0) + 1;
  const continues = (line: number) => {
    const text = lineAt(state, line);
    return isIndented(line) && /^[^|][^\t]*$/.test(text) && !isItem(text) && !readLabel(text);
  };

  state.push('bullet_list_open', 'ul', 1);
  let line = start;
  while (line < end && isItem(lineAt(state, line))) {
    const item = state.push('list_item_open', 'li', 1);
    if (isIndented(line)) item.attrSet('class', 'nested');
    let content = lineAt(state, line).replace(BULLET, '');
    for (line += 1; line < end && continues(line); line += 1) content += `\n${lineAt(state, line)}`;
    Object.assign(state.push('inline', '', 0), { content, children: [] });
    state.push('list_item_close', 'li', -1);
  }
  state.push('bullet_list_close', 'ul', -1);
  state.line = line;
  return true;
}

export function bullets(markdown: MarkdownIt): void {
  markdown.block.ruler.before('paragraph', 'bullets', list, INTERRUPTS);
}
