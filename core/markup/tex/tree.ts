import { NotationError } from '@/core/markup/notation-error';
import { checkDepth } from './size-limits';

/** A command, a single character, or the content of a pair of braces. */
export type TexNode = string | TexNode[];

export function parseTex(tex: string): TexNode[] {
  const parents: TexNode[][] = [];
  let nodes: TexNode[] = [];
  for (const token of tex.match(/\\[a-zA-Z]+|\\[^]|\s+|[^]/gu) ?? []) {
    if (token === '{') {
      checkDepth(parents.push(nodes));
      nodes = [];
    } else if (token === '}') {
      const parent = parents.pop();
      if (!parent) throw new NotationError('Accolade } en trop : supprime-la ou ouvre-la avec {.');
      parent.push(nodes);
      nodes = parent;
    } else {
      nodes.push(token.replace(/\s+/, ' '));
    }
  }
  if (parents.length > 0) throw new NotationError('Accolade { jamais fermée : ajoute }.');
  return nodes;
}

/** Joins bits of TeX, with a space only where a command would run into a letter. */
export function joinTex(parts: string[]): string {
  return parts
    .filter(Boolean)
    .map((part, index, all) =>
      /^[a-zA-Z@]/.test(part) && /\\[a-zA-Z]+$/.test(all[index - 1] ?? '') ? ` ${part}` : part,
    )
    .join('');
}

export function writeTex(nodes: TexNode[]): string {
  return joinTex(nodes.map((node) => (typeof node === 'string' ? node : `{${writeTex(node)}}`)));
}

/** Splits at a separator, except inside a nested environment. */
export function splitAt(nodes: TexNode[], separator: string): TexNode[][] {
  let part: TexNode[] = [];
  const parts = [part];
  let depth = 0;
  for (const node of nodes) {
    if (node === '\\begin') depth += 1;
    if (node === '\\end') depth -= 1;
    if (node === separator && depth === 0) parts.push((part = []));
    else part.push(node);
  }
  return parts;
}
