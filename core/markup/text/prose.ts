import MarkdownIt from 'markdown-it';
import type { Scan } from '@/core/markup/scan/scan';
import { bullets } from './bullets';
import { carefulEmphasis } from './emphasis';
import { labels } from './labels';
import { paragraphs } from './paragraphs';
import { pieces } from './pieces';
import type { ProseEnv } from './plugin';
import { questions } from './questions';
import { tabbedTables } from './tabbed-tables';
import { tables } from './tables';

// Only the rules named here are on: the others renumber questions, eat signs or let HTML through.
const markdown = new MarkdownIt('zero')
  .enable(['table', 'heading', 'blockquote', 'newline', 'emphasis', 'entity'])
  .use(paragraphs)
  .use(pieces)
  .use(labels)
  .use(questions)
  .use(bullets)
  .use(tables)
  .use(tabbedTables)
  .use(carefulEmphasis);

/** Lays out the text around the pieces, and puts them back in. */
export function renderProse(scan: Scan) {
  const env: ProseEnv = { scan, problems: [], questions: [] };
  const html = markdown.render(scan.text, env);
  return { html, problems: env.problems, questions: env.questions };
}
