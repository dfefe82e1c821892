import type { Env, StateBlock } from 'markdown-it';
import type { MarkupProblem } from '@/core/markup/protocol';
import type { Scan } from '@/core/markup/scan/scan';

/** What the Markdown plugins share while one text is rendered. */
export type ProseEnv = { scan: Scan; problems: MarkupProblem[]; questions: string[] };

export const proseEnv = (env: Env | undefined) => env as ProseEnv;

/** Lets a block rule start with no blank line above it. */
export const INTERRUPTS = { alt: ['paragraph', 'blockquote'] };

export const lineAt = (state: StateBlock, line: number) =>
  state.src.slice(state.bMarks[line], state.eMarks[line]).trim();
