import { renderPassage } from './check/markup';
import { type FileProblem, sourceFile } from './problems';
import { findFrontMatter } from './read/front-matter';
import { attachPictures } from './read/pictures';
import { sectionOpenedBy } from './read/sections';
import { passageOf, readLines } from './read/text';

/** Where each text starts. The app renders an exercise's sections apart, macros and limits too. */
function textStarts(lines: string[]): number[] {
  const span = findFrontMatter(lines);
  const hasFields = span && lines.slice(0, span.bodyStart).some((line) => /^title\s*:/i.test(line));
  if (!hasFields) return [0];
  const headings = lines.flatMap((line, index) =>
    index > span.bodyStart && sectionOpenedBy(line) ? [index] : [],
  );
  return [span.bodyStart, ...headings];
}

export function previewFile(path: string): { html: string; problems: FileProblem[] } {
  const problems: FileProblem[] = [];
  const file = sourceFile(path, problems);
  const lines = readLines(file) ?? [];
  const rendered = textStarts(lines)
    .map((start, rank, starts) => passageOf(file, lines, start, starts[rank + 1]))
    .map((passage) => renderPassage(attachPictures(file, passage, { id: 'preview', figures: [] })));
  return {
    html: rendered.map(({ html }) => html).join(''),
    problems: [...problems, ...rendered.flatMap((part) => part.problems)],
  };
}
