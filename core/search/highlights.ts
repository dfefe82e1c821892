import type { MarkedText } from '@/core/schemas/search';

import { GRAMMAR_WORDS, termOf } from './french';
import type { Finding } from './ranking';
import { type Word, wordsOf } from './words';

/** In characters: two lines of a card, with the match starting on the first. */
const EXCERPT = { length: 90, lead: 30 };

type Mark = Word & { finding: Finding };

function marksIn(text: string, findings: Finding[]): Mark[] {
  return wordsOf(text).flatMap((word) => {
    const term = termOf(word.spelling);
    const finding = findings.find(({ termsToMark }) => termsToMark.includes(term));
    return finding && !GRAMMAR_WORDS.has(word.spelling) ? { ...word, finding } : [];
  });
}

export function markText(text: string, findings: Finding[]): MarkedText {
  const parts: MarkedText = [];
  let done = 0;
  for (const { start, end } of marksIn(text, findings)) {
    const between = text.slice(done, start);
    const previous = parts.at(-1);
    if (previous && /^[ -]?$/.test(between)) previous.text += text.slice(done, end);
    else {
      parts.push({ text: between, matched: false });
      parts.push({ text: text.slice(start, end), matched: true });
    }
    done = end;
  }
  return [...parts, { text: text.slice(done), matched: false }].filter((part) => part.text);
}

/** The passage with the most words that neither the title nor the lesson shows. */
export function excerptOf(statement: string, findings: Finding[]): MarkedText {
  const topics = findings.filter(({ required }) => required);
  const unexplained = topics.filter(({ field }) => field === 'statement');
  if (unexplained.length === 0) return [];

  const marks = marksIn(statement, unexplained);
  const [richest] = marks
    .map((mark, at) => ({ mark, variety: varietyFrom(mark, marks.slice(at, at + EXCERPT.lead)) }))
    .sort((a, b) => b.variety - a.variety);
  return richest ? markText(passageAround(statement, richest.mark), topics) : [];
}

function varietyFrom(first: Mark, following: Mark[]): number {
  const reach = first.start + EXCERPT.length - EXCERPT.lead;
  return new Set(following.filter(({ end }) => end <= reach).map(({ finding }) => finding)).size;
}

/** Cut between words. */
function passageAround(text: string, { start, end }: Word): string {
  const from =
    start <= EXCERPT.lead
      ? 0
      : Math.min(start, text.indexOf(' ', start - EXCERPT.lead) + 1 || start);
  const limit = from + EXCERPT.length;
  const to = limit >= text.length ? text.length : Math.max(end, text.lastIndexOf(' ', limit));
  return `${from > 0 ? '… ' : ''}${text.slice(from, to)}${to < text.length ? ' …' : ''}`;
}
