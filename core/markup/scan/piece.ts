import type { Typesetter } from '@/core/markup/tex/typeset';

/** A stretch of the source that Markdown must not read, already drawn. */
export type Piece = {
  html: string;
  /** `line` takes a line of its own inside a paragraph; `block` stands between paragraphs. */
  flow?: 'line' | 'block';
  isFormula?: boolean;
  figureId?: string;
};

export type Tools = {
  typesetter: Typesetter;
  /** Draws a few words with formulas, such as a caption. Throws a NotationError. */
  phrase: (source: string) => string;
};

export type Found = {
  end: number;
  /** Throws a NotationError, and the stretch then shows as its source. */
  draw: () => Piece;
};

/** Recognises one kind of piece where it starts. */
export type Reader = (source: string, at: number, tools: Tools) => Found | undefined;

/** Matches a sticky pattern at a position. */
export function matchAt(pattern: RegExp, source: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(source);
}

export const refused = (end: number, error: Error): Found => ({
  end,
  draw: () => {
    throw error;
  },
});
