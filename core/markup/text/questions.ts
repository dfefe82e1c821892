import type { MarkdownIt, StateCore } from 'markdown-it';
import { isPartTitle, mayBeTitle, readLabel } from './label-forms';
import { proseEnv } from './plugin';

type Numbered = { number: number; style: string; indent: number; prefix?: string };

/** A title since the last label. `at` is its first token. */
type Title = { at: number; isPart: boolean };

/** A paragraph or a heading is three tokens: its opening, its text and its closing. */
const TOKENS_PER_LINE = 3;

/** Whether a numbered line is a step of a list inside the current question. */
function isInnerStep(line: Numbered, question: Numbered, lastStep: number): boolean {
  const isSetApart = line.indent > question.indent + 1 || line.style !== question.style;
  return isSetApart && line.number === lastStep + 1;
}

/** The token at which each top-level question starts, with its number. */
function findQuestions({ tokens, src }: StateCore): Map<number, number> {
  const lines = src.split('\n');
  const starts = new Map<number, number>();
  let question: Numbered | undefined;
  let title: Title | undefined;
  let lastStep = 0;

  tokens.forEach(({ type, level, map }, at) => {
    if (level > 0 || !map || (type !== 'paragraph_open' && type !== 'heading_open')) return;
    const text = tokens[at + 1]?.content ?? '';
    const label = readLabel(text);
    if (label?.number === undefined) {
      const isPart = isPartTitle(text);
      const isTitle =
        isPart ||
        type === 'heading_open' ||
        mayBeTitle(text) ||
        /^\*\*[^*\n]+\*\*(\n|$)/.test(text);
      if (isTitle && !label && !title?.isPart) title = { at, isPart };
      return;
    }

    const indent = (lines[map[0]] ?? '').replace(/\t/g, '    ').search(/\S/);
    const prefix = label.prefix ?? question?.prefix;
    const line = { number: label.number, style: label.style, indent, prefix };
    if (question && !title?.isPart && prefix === question.prefix) {
      if (label.hasPart && line.number === question.number) return;
      if (isInnerStep(line, question, lastStep)) {
        lastStep = line.number;
        return;
      }
    }
    const restarts = question !== undefined && line.number <= question.number;
    const followsHeading =
      title?.at === at - TOKENS_PER_LINE && tokens[title.at]?.type === 'heading_open';
    starts.set(title && (title.isPart || restarts || followsHeading) ? title.at : at, line.number);
    [question, title, lastStep] = [line, undefined, 0];
  });
  return starts;
}

function wrapQuestions(state: StateCore): void {
  const starts = findQuestions(state);
  const found = proseEnv(state.env).questions;
  const html = (content: string) =>
    Object.assign(new state.Token('html_block', '', 0), { content });

  state.tokens = state.tokens.flatMap((token, at) => {
    const number = starts.get(at);
    if (number === undefined) return token;
    const closing = found.push(String(number)) > 1 ? '</section>\n' : '';
    return [html(`${closing}<section data-question="${number}">\n`), token];
  });
  if (found.length > 0) state.tokens.push(html('</section>\n'));
}

/** Wraps each top-level question in a section, so that a solution can open one at a time. */
export function questions(markdown: MarkdownIt): void {
  markdown.core.ruler.after('block', 'questions', wrapQuestions);
}
