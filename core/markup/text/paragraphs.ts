import type { MarkdownIt, StateBlock } from 'markdown-it';

function paragraph(state: StateBlock, start: number, end: number): boolean {
  const interrupters = state.md.block.ruler.getRules('paragraph');
  const endsAt = (line: number) =>
    state.isEmpty(line) || interrupters.some((rule) => rule(state, line, end, true));
  let next = start + 1;
  while (next < end && !endsAt(next)) next += 1;

  const content = state.getLines(start, next, state.blkIndent, false).trim();
  const { map } = Object.assign(state.push('paragraph_open', 'p', 1), { map: [start, next] });
  Object.assign(state.push('inline', '', 0), { content, map, children: [] });
  state.push('paragraph_close', 'p', -1);
  state.line = next;
  return true;
}

/** Markdown's own paragraph would swallow a question, a list or a table indented by a tab. */
export function paragraphs(markdown: MarkdownIt): void {
  markdown.block.ruler.at('paragraph', paragraph);
}
