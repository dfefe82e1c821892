import { renderMarkup } from '@/core/markup/render';
import type { Passage, FileProblem } from '@/scripts/content/problems';

/** Renders a passage as the app does, with its problems at the lines of the file. */
export function renderPassage({ file, line, text }: Passage): {
  html: string;
  problems: FileProblem[];
} {
  const { html, problems } = renderMarkup(text);
  return {
    html,
    problems: problems.map((found) => ({
      file,
      line: line + found.line - 1,
      message: found.message,
    })),
  };
}
