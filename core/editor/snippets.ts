export interface Selection {
  start: number;
  end: number;
}

/** `sample` goes between `before` and `after`. A formula takes the selected text in its place. */
export interface Snippet {
  kind: 'formula' | 'block';
  before: string;
  sample: string;
  after: string;
}

const formula = (before: string, sample: string, after: string): Snippet => ({
  kind: 'formula',
  before,
  sample,
  after,
});

export const FORMULAS = {
  fraction: formula('\\dfrac{', 'a', '}{b}'),
  root: formula('\\sqrt{', 'x', '}'),
  power: formula('', 'x', '^{n}'),
  vector: formula('\\vec{', 'u', '}'),
  limit: formula('\\lim_{x \\to +\\infty} ', 'f(x)', ''),
  chemistry: formula('\\ce{', 'H2O', '}'),
};

export const VARIATION_TABLE: Snippet = {
  kind: 'block',
  before: "\\tkzTabInit{$x$/1, $f'(x)$/1, $f$/2}{$-\\infty$, $",
  sample: '0',
  after:
    '$, $+\\infty$}\n\\tkzTabLine{, -, z, +, }\n\\tkzTabVar{+/$+\\infty$, -/$1$, +/$+\\infty$}',
};

export function figureSnippet(figureId: string, caption: string): Snippet {
  return { kind: 'block', before: '![', sample: caption, after: `](figure:${figureId})` };
}

function endsInFormula(text: string): boolean {
  const marks = text.match(/\\.|\$\$?/g) ?? [];
  return marks.filter((mark) => /^\$|[()[\]]/.test(mark)).length % 2 === 1;
}

/** A formula gets its dollars unless it lands in one, and a block gets lines of its own. */
function marginsOf({ kind }: Snippet, head: string, tail: string): [string, string] {
  if (kind === 'formula') return endsInFormula(head) ? ['', ''] : ['$', '$'];
  return [/(^|\n)$/.test(head) ? '' : '\n', tail.startsWith('\n') ? '' : '\n'];
}

/** The end of the caret's line, or of the formula or the table that the line is part of. */
function placeForBlock(text: string, from: number): Selection {
  const end = `${text}\n`.indexOf('\n', Math.min(from, text.length));
  const goesOn = endsInFormula(text.slice(0, end)) || /^\s*\\tkzTab(?!Init)/.test(text.slice(end));
  return goesOn && end < text.length ? placeForBlock(text, end + 1) : { start: end, end };
}

/** The text with the snippet in it, and the part of the snippet to type over. */
export function insertSnippet(text: string, at: Selection, snippet: Snippet) {
  const { start, end } = snippet.kind === 'block' ? placeForBlock(text, at.end) : at;
  const [head, tail] = [text.slice(0, start), text.slice(end)];
  const [open, close] = marginsOf(snippet, head, tail);
  // Two dollars that touch would open a centred formula.
  const join = (a: string, b: string) => (a.endsWith('$') && b[0] === '$' ? `${a} ${b}` : a + b);
  const lead = join(head, open) + snippet.before;
  const inner = text.slice(start, end) || snippet.sample;
  return {
    text: lead + inner + snippet.after + join(close, tail),
    selection: { start: lead.length, end: lead.length + inner.length },
  };
}

/** Lines count from 1, as a problem's do. */
export function selectionOfLine(text: string, line: number): Selection {
  const lines = text.split('\n').slice(0, line);
  const end = lines.join('\n').length;
  return { start: end - (lines.at(-1)?.length ?? 0), end };
}
