import type { TexCursor } from './cursor';
import type { TexNode } from './tree';

export type Translate = (nodes: TexNode[]) => string;

export type Call = {
  command: string;
  /** Stands just after the command. */
  cursor: TexCursor;
  math: Translate;
  text: Translate;
};

/** Reads a command's arguments and returns TeX that KaTeX knows. */
export type Notation = (call: Call) => string;

export type Notations = Record<string, Notation>;

/** Gives one meaning to several commands, named without their backslash. */
export function named<Meaning>(names: string, meaning: Meaning): Record<string, Meaning> {
  return Object.fromEntries(names.split(' ').map((name) => [`\\${name}`, meaning]));
}
