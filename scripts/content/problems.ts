/** Messages are in French, like the renderer's: teachers read them. */
export type FileProblem = { file: string; line: number; message: string };

/** Text out of a file, with the line on which it starts. */
export type Passage = { file: string; line: number; text: string };

export function lineWithin({ line, text }: Passage, offset: number): number {
  return line + text.slice(0, offset).split('\n').length - 1;
}

/** A file being read, and where its problems go. */
export type SourceFile = { path: string; report(line: number, message: string): void };

export function sourceFile(path: string, problems: FileProblem[]): SourceFile {
  return { path, report: (line, message) => problems.push({ file: path, line, message }) };
}

/** `file:line: message`, the form that editors and terminals turn into links. */
export function formatProblems(problems: FileProblem[]): string {
  return [...problems]
    .sort((a, b) => a.file.localeCompare(b.file) || a.line - b.line)
    .map(({ file, line, message }) => `${file}:${line}: ${message.replace(/\s*\n\s*/g, ' ')}`)
    .join('\n');
}
