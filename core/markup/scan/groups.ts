import { SIZE_LIMITS } from '@/core/markup/tex/size-limits';
import { matchAt } from './piece';

export type Group = { content: string; end: number };

/** Reads the `{…}` that comes next, once `lead` is skipped. */
export function readGroup(source: string, at: number, lead = / *\{/y): Group | undefined {
  const opening = matchAt(lead, source, at);
  if (!opening) return undefined;
  const start = at + opening[0].length;
  let depth = 1;
  for (let index = start; index < source.length && depth <= SIZE_LIMITS.depth; index += 1) {
    if (source[index] === '\\') index += 1;
    else if (source[index] === '{') depth += 1;
    else if (source[index] === '}') depth -= 1;
    if (depth === 0) return { content: source.slice(start, index), end: index + 1 };
  }
  return undefined;
}

/** Where a command's arguments end: at most `count` groups, each perhaps after its options. */
export function skipArguments(source: string, at: number, count: number): number {
  let end = at;
  for (let done = 0; done < count; done += 1) {
    end = readGroup(source, end, /\*?(\[[^\]\n]{0,200}\]){0,2} ?\{/y)?.end ?? end;
  }
  return source.startsWith('{}', end) ? end + 2 : end;
}
